import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactNode, type Ref, useEffect, useRef} from 'react';

import {ScreenHeader} from '../../../components/ScreenHeader';
import {SidePanelScreen} from '../../../components/SidePanelScreen';
import {useServices} from '../../../services/ServicesContext';
import type {ImportState} from '../../../stores/backup/ImportStore';
import {useDiscardGuard} from '../../common/useDiscardGuard';
import type {ScreenProps} from '../../routes';
import {FileCard} from './FileCard';
import {ImportFooter} from './ImportFooter';
import {ImportProgress} from './ImportProgress';
import {ImportRefusal} from './ImportRefusal';
import {ImportResult} from './ImportResult';
import {PreviewList, type PreviewListHandle} from './PreviewList';

export const ImportScreen = observer(function ImportScreen({navigation}: ScreenProps<'Import'>) {
  const {importStore} = useServices();
  const {state} = importStore;
  const listRef = useRef<PreviewListHandle>(null);
  useEffect(() => () => importStore.closeFile(), [importStore]);
  useDiscardGuard({
    hasUnsavedChanges: state.status === 'preview' && state.preview.hasUserAnswers,
    message: 'The file has not been imported, and your choices will be lost.',
  });
  // A failed batch needs this screen for its retry.
  usePreventRemove(state.status === 'saving', () => undefined);

  return (
    <SidePanelScreen
      panelContent={'preview' in state && <FileCard backup={state.preview.backup} />}
      backdropColor={state.status === 'refused' ? 'break' : 'accent'}
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={<ImportFooter onShowConflict={() => listRef.current?.scrollToUnansweredConflict()} />}
    >
      <ImportContent state={state} listRef={listRef} />
    </SidePanelScreen>
  );
});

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
      return <ImportResult preview={state.preview} />;
  }
}
