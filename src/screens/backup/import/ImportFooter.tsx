import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {type Backup, findBackupSubject} from '../../../domain/backup/backupFile';
import {isUpToDate} from '../../../domain/backup/importReport';
import {formatCount} from '../../../domain/text/numbers';
import {useServices} from '../../../services/ServicesContext';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';

const PRIMARY_BUTTON_PROPS = {fill: 'accent', size: 'large'} as const;

/** The actions of the import's current state. They are guarded, because a tap replaces them. */
export const ImportFooter = observer(function ImportFooter({onShowConflict}: {onShowConflict: () => void}) {
  const {importStore, tapGuard} = useServices();
  const saveImport = useSave(() => importStore.saveImport());
  const {state} = importStore;

  if (state.status === 'imported' || (state.status === 'preview' && isUpToDate(state.preview.report))) {
    return <ExitButtons backup={state.preview.backup} />;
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

function ExitButtons({backup}: {backup: Backup}): ReactElement {
  const {tapGuard} = useServices();
  const navigation = useAppNavigation();
  const goBack = tapGuard.guardHandler(navigation.goBack);
  const event = backup.kind === 'event' && findBackupSubject(backup);

  if (!event) return <Button {...PRIMARY_BUTTON_PROPS} label="Done" onPress={goBack} />;
  return (
    <Row align="stretch">
      <Button size="large" label="Done" onPress={goBack} style={layoutStyles.fill} />
      <Button
        {...PRIMARY_BUTTON_PROPS}
        label="Open event"
        onPress={tapGuard.guardHandler(() => navigation.replace('EventDetail', {eventId: event.id}))}
        style={styles.primaryAction}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primaryAction: {flex: 2},
});
