import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {EMPTY_POINT_DRAFT} from '../../../domain/practice/practicePoint';
import {formatDuration} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {PointSheet} from './PointSheet';
import {useDraftGuard} from './useDraftGuard';

/** Logs or skips the ended rep. Closing the sheet does neither: the rep stays on the clock. */
export const LogRepSheet = observer(function LogRepSheet({onClose}: {onClose: () => void}) {
  const {practiceStore} = useServices();
  const {markEdited, guardDiscard} = useDraftGuard();
  return (
    <PointSheet
      title={`Log this rep · ${formatDuration(practiceStore.state.durationMs)}`}
      initialDraft={EMPTY_POINT_DRAFT}
      secondaryButton={
        <Button label="Skip" onPress={guardDiscard(() => practiceStore.discardRep())} style={styles.button} />
      }
      onEdit={markEdited}
      onSave={entry => practiceStore.logRep(entry)}
      onDismiss={guardDiscard(onClose)}
    />
  );
});

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
