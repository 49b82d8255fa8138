import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactNode, type Ref, useEffect, useRef} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {type Backup, findBackupSubject} from '../../../domain/backup/backupFile';
import {isUpToDate} from '../../../domain/backup/importReport';
import {formatCount} from '../../../domain/text/numbers';
import {useServices} from '../../../services/ServicesContext';
import type {ImportState} from '../../../stores/backup/ImportStore';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import {useSave} from '../../common/useSave';
import {type ScreenProps, useAppNavigation} from '../../routes';
import {ImportProgress} from './ImportProgress';
import {ImportRefusal} from './ImportRefusal';
import {PreviewList, type PreviewListHandle} from './PreviewList';

const PRIMARY_BUTTON_PROPS = {fill: 'accent', size: 'large'} as const;

export const ImportScreen = observer(function ImportScreen({navigation}: ScreenProps<'Import'>) {
  const {importStore} = useServices();
  const {state} = importStore;
  const listRef = useRef<PreviewListHandle>(null);
  useEffect(() => () => importStore.closeFile(), [importStore]);
  useDiscardGuard({
    hasUnsavedChanges: state.status === 'preview' && state.preview.keptPoints.size > 0,
    message: 'The file has not been imported, and your choices will be lost.',
  });
  // A failed batch needs this screen for its retry.
  usePreventRemove(state.status === 'saving', () => undefined);

  return (
    <Screen
      isScrollable={false}
      backdropColor={state.status === 'refused' ? 'break' : 'accent'}
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={<ImportButton onShowConflict={() => listRef.current?.scrollToUnansweredConflict()} />}
    >
      <ImportContent state={state} listRef={listRef} />
    </Screen>
  );
});

function describeResult(backup: Backup): string {
  const subject = findBackupSubject(backup);
  return subject ? `“${subject.name}” is ready in Scouting.` : 'The backup is now on this phone.';
}

function ImportContent({state, listRef}: {state: ImportState; listRef: Ref<PreviewListHandle>}): ReactNode {
  switch (state.status) {
    case 'idle':
      return null;
    case 'checking':
      return (
        <ImportProgress
          title="Checking the file"
          message="Nothing changes until you confirm."
          progress={state.progress}
        />
      );
    case 'refused':
      return <ImportRefusal error={state.error} />;
    case 'preview':
      return <PreviewList preview={state.preview} handleRef={listRef} />;
    case 'saving':
      return (
        <ImportProgress title="Importing" message="Keep the app open. A large file can take a moment." />
      );
    case 'imported':
      return (
        <EmptyState
          picture={<IconPicture icon="check-bold" />}
          title="Import complete"
          message={describeResult(state.preview.backup)}
        />
      );
  }
}

/** The one primary action, which follows the state. It is guarded, because a tap replaces it. */
const ImportButton = observer(function ImportButton({onShowConflict}: {onShowConflict: () => void}) {
  const {importStore, tapGuard} = useServices();
  const navigation = useAppNavigation();
  const saveImport = useSave(() => importStore.saveImport());
  const {state} = importStore;

  if (state.status === 'imported' || (state.status === 'preview' && isUpToDate(state.preview.report))) {
    return (
      <Button {...PRIMARY_BUTTON_PROPS} label="Done" onPress={tapGuard.guardHandler(navigation.goBack)} />
    );
  }
  if (state.status === 'refused') {
    return (
      <Button {...PRIMARY_BUTTON_PROPS} label="Choose another file" onPress={() => importStore.pickFile()} />
    );
  }
  if (state.status !== 'preview') return null;

  const {unansweredCount} = state.preview;
  return unansweredCount > 0 ? (
    <Button
      size="large"
      label={`${formatCount(unansweredCount, 'point')} to choose`}
      icon="arrow-down"
      color="break"
      onPress={onShowConflict}
    />
  ) : (
    <Button
      {...PRIMARY_BUTTON_PROPS}
      label="Import"
      icon="tray-arrow-down"
      onPress={tapGuard.guardHandler(saveImport)}
    />
  );
});
