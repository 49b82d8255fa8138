import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {ColumnsScreen} from '../../components/ColumnsScreen';
import {FormCard} from '../../components/FormCard';
import {MenuRow} from '../../components/MenuRow';
import {ScreenHeader} from '../../components/ScreenHeader';
import type {ExportScope} from '../../domain/backup/backupFile';
import type {ScreenProps} from '../routes';
import {DeleteAllRow} from './DeleteAllRow';
import {EventPickerSheet, FieldPickerSheet} from './ExportPickerSheets';
import {StoredDataCard} from './StoredDataCard';
import {useFileExport} from './useFileExport';
import {useFileImport} from './useFileImport';

export function BackupScreen({navigation}: ScreenProps<'Backup'>): ReactElement {
  const [openSheet, setOpenSheet] = useState<'event' | 'field' | null>(null);
  const {isExporting, exportFile} = useFileExport();
  const startImport = useFileImport();
  const closeSheet = (): void => setOpenSheet(null);

  function startExport(scope: ExportScope): void {
    closeSheet();
    exportFile(scope);
  }

  const menus = (
    <>
      <FormCard>
        <MenuRow
          icon="tray-arrow-down"
          label="Import a file"
          description="A backup, or another scout’s work"
          onPress={startImport}
        />
        <MenuRow
          icon="binoculars"
          label="Share an event"
          description="Its layout, teams, games and points"
          onPress={() => setOpenSheet('event')}
        />
        <MenuRow
          icon="shape"
          label="Share a field"
          description="Its bunkers, gaps and zones"
          onPress={() => setOpenSheet('field')}
        />
      </FormCard>
      <FormCard>
        <DeleteAllRow />
      </FormCard>

      {openSheet === 'event' && <EventPickerSheet onSelect={startExport} onClose={closeSheet} />}
      {openSheet === 'field' && <FieldPickerSheet onSelect={startExport} onClose={closeSheet} />}
    </>
  );

  return (
    <ColumnsScreen
      backdropColor="accent"
      header={<ScreenHeader title="Backups and data" onBack={navigation.goBack} />}
      first={<StoredDataCard />}
      second={menus}
      footer={
        <Button
          label={isExporting ? 'Sharing…' : 'Back up everything'}
          icon="tray-arrow-up"
          fill="accent"
          size="large"
          disabled={isExporting}
          onPress={() => startExport({kind: 'all'})}
        />
      }
      footerColumn="second"
    />
  );
}
