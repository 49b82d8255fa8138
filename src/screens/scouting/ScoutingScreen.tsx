import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SidePanelScreen, useHasSidePanel} from '../../components/SidePanelScreen';
import {useFileImport} from '../backup/useFileImport';
import {FieldList} from '../fields/FieldList';
import {NewFieldButton} from '../fields/NewFieldButton';
import type {ScreenProps} from '../routes';
import {EventList} from './events/EventList';

const TABS = [
  {value: 'events', label: 'Events'},
  {value: 'fields', label: 'Fields'},
] as const;

export function ScoutingScreen({navigation}: ScreenProps<'Scouting'>): ReactElement {
  const [tab, setTab] = useState<'events' | 'fields'>('events');
  const startImport = useFileImport();
  const hasSidePanel = useHasSidePanel();
  const tabs = <SegmentedControl accessibilityLabel="Section" options={TABS} value={tab} onChange={setTab} />;
  const importButton = (
    <IconButton icon="file-import-outline" accessibilityLabel="Import a file" onPress={startImport} />
  );
  const createEventButton = (
    <Button
      label="Create Event"
      icon="plus"
      fill="accent"
      size="large"
      onPress={() => navigation.navigate('CreateEvent')}
    />
  );
  return (
    <SidePanelScreen
      panelContent={tabs}
      backdropColor="accent"
      header={<ScreenHeader title="Scouting" onBack={navigation.goBack} actions={importButton} />}
      footer={tab === 'events' ? createEventButton : <NewFieldButton />}
    >
      {!hasSidePanel && tabs}
      {tab === 'events' ? <EventList /> : <FieldList />}
    </SidePanelScreen>
  );
}
