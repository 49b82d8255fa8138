import {observer} from 'mobx-react-lite';
import {type ReactNode, useEffect} from 'react';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {isUpToDate} from '../../../domain/backup/importReport';
import {formatCount} from '../../../domain/text/numbers';
import {useServices} from '../../../services/ServicesContext';
import type {ImportState} from '../../../stores/backup/ImportStore';
import {useSave} from '../../common/useSave';
import {type ScreenProps, useAppNavigation} from '../../routes';
import {ImportProgress} from './ImportProgress';
import {ImportRefusal} from './ImportRefusal';
import {PreviewList} from './PreviewList';

const PRIMARY_BUTTON_PROPS = {fill: 'accent', size: 'large'} as const;

export const ImportScreen = observer(function ImportScreen({navigation}: ScreenProps<'Import'>) {
  const {importStore} = useServices();
  useEffect(() => () => importStore.closeFile(), [importStore]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Import" onBack={navigation.goBack} />}
      footer={<ImportButton />}
    >
      <ImportContent state={importStore.state} />
    </Screen>
  );
});

function ImportContent({state}: {state: ImportState}): ReactNode {
  switch (state.status) {
    case 'idle':
      return null;
    case 'checking':
      return (
        <ImportProgress
          title="Checking the file"
          message="Nothing changes until you have seen what it holds."
          progress={state.progress}
        />
      );
    case 'refused':
      return <ImportRefusal error={state.error} />;
    case 'preview':
      return <PreviewList preview={state.preview} />;
    case 'saving':
      return (
        <ImportProgress title="Importing" message="Keep the app open. A large file can take a moment." />
      );
    case 'imported':
      return (
        <EmptyState
          picture={<IconPicture icon="check-bold" />}
          title="Import complete"
          message="The file is now merged with the data on this phone."
        />
      );
  }
}

/** The one primary action, which follows the state. It is guarded, because a tap replaces it. */
const ImportButton = observer(function ImportButton() {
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
    <Button size="large" label={`${formatCount(unansweredCount, 'point')} to choose`} disabled />
  ) : (
    <Button
      {...PRIMARY_BUTTON_PROPS}
      label="Import"
      icon="tray-arrow-down"
      onPress={tapGuard.guardHandler(saveImport)}
    />
  );
});
