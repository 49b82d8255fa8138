import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Row';
import {SegmentBar} from '../../../components/SegmentBar';
import type {DrillState} from '../../../domain/drill/drillRun';
import {formatDuration, getCountdownSeconds, SECOND_MS} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {PHASE_STYLES} from '../phaseStyles';
import {useDrillValue} from './useDrillValue';

/** The current work phase counts as a fraction, which changes once a second. */
function countElapsedRounds({phase, roundNumber, phaseRemainingMs, phaseDurationMs}: DrillState): number {
  if (phase === 'prep') return 0;
  if (phase !== 'work') return roundNumber;
  return roundNumber - getCountdownSeconds(phaseRemainingMs) / getCountdownSeconds(phaseDurationMs);
}

export const RoundProgress = observer(function RoundProgress() {
  const {rounds} = useServices().drillStore.preset;
  const {roundNumber, elapsedRoundCount, remainingTime} = useDrillValue(state => ({
    roundNumber: state.roundNumber,
    elapsedRoundCount: countElapsedRounds(state),
    remainingTime: formatDuration(getCountdownSeconds(state.totalRemainingMs) * SECOND_MS),
  }));
  return (
    <View style={styles.progress}>
      <Row justify="space-between" style={styles.labels}>
        <AppText variant="title">{`Round ${roundNumber}/${rounds}`}</AppText>
        <AppText color="secondaryText" style={styles.remainingTime}>{`${remainingTime} left`}</AppText>
      </Row>
      <SegmentBar segmentCount={rounds} filledCount={elapsedRoundCount} color={PHASE_STYLES.work.color} />
    </View>
  );
});

const styles = StyleSheet.create({
  progress: {gap: 6, paddingBottom: spacing.small},
  labels: {flexWrap: 'wrap'},
  remainingTime: {fontVariant: ['tabular-nums']},
});
