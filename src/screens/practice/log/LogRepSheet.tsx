import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {EMPTY_POINT_DRAFT} from '../../../domain/practice/practicePoint';
import {formatDuration} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {useSheetDiscardGuard} from '../../common/useSheetDiscardGuard';
import {PointSheet} from './PointSheet';

/** Logs or skips the ended rep. Closing the sheet does neither: the rep stays on the clock. */
export const LogRepSheet = observer(function LogRepSheet({onClose}: {onClose: () => void}) {
  const {practiceStore, tapGuard} = useServices();
  const closeGuard = useSheetDiscardGuard(onClose);
  const skipGuard = useSheetDiscardGuard(() => practiceStore.discardRep());
  return (
    <PointSheet
      title={`Log this rep · ${formatDuration(practiceStore.state.durationMs)}`}
      initialDraft={EMPTY_POINT_DRAFT}
      secondaryButton={
        <Button label="Skip" onPress={tapGuard.guardHandler(skipGuard.requestClose)} style={styles.button} />
      }
      onEdit={() => [closeGuard, skipGuard].forEach(guard => guard.setEdited(true))}
      onSave={entry => practiceStore.logRep(entry)}
      onDismiss={tapGuard.guardHandler(closeGuard.requestClose)}
    />
  );
});

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
