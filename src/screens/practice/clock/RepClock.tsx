import {observer} from 'mobx-react-lite';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ShareBar} from '../../../components/charts/ShareBar';
import {ClockDigits} from '../../../components/ClockDigits';
import {PhasePill} from '../../../components/PhasePill';
import {Row} from '../../../components/Row';
import type {RepState} from '../../../domain/practice/practiceRep';
import {formatCountdown, formatDuration, getCountdownSeconds, SECOND_MS} from '../../../domain/time/duration';
import {useServices} from '../../../services/ServicesContext';
import type {ToneColor} from '../../../theme/createColors';
import {MAX_CONTENT_WIDTH, spacing} from '../../../theme/layout';
import {useComputed} from '../../common/useComputed';

const DIGITS_ASPECT_RATIO = 2;

export function getRepStyle({phase, isPaused, durationMs, timeLimitMs}: RepState): {
  label: string;
  color: ToneColor;
} {
  if (isPaused) return {label: 'Paused', color: 'secondaryText'};
  if (phase === 'live') return {label: 'Live', color: 'live'};
  if (phase === 'ended') return {label: durationMs === timeLimitMs ? 'Time up' : 'Stopped', color: 'break'};
  return {label: 'Ready', color: 'accent'};
}

export const RepClock = observer(function RepClock() {
  const {practiceStore} = useServices();
  const {width} = useWindowDimensions();
  const digitProps = useComputed(() => {
    const {phase, timeToHornMs, durationMs} = practiceStore.state;
    return phase === 'countdown'
      ? {text: formatCountdown(timeToHornMs), accessibilityLabel: 'Next horn'}
      : {text: formatDuration(durationMs), accessibilityLabel: 'Rep clock'};
  });
  return (
    <View style={styles.clock}>
      <PhasePill {...useComputed(() => getRepStyle(practiceStore.state))} />
      <ClockDigits
        {...digitProps}
        color={practiceStore.isPaused ? 'secondaryText' : 'text'}
        style={[styles.digits, {maxHeight: Math.min(width, MAX_CONTENT_WIDTH) / DIGITS_ASPECT_RATIO}]}
      />
      <TimeLimitProgress />
    </View>
  );
});

const TimeLimitProgress = observer(function TimeLimitProgress() {
  const {practiceStore} = useServices();
  const progress = useComputed(() => {
    const {timeLimitMs, durationMs} = practiceStore.state;
    if (timeLimitMs === null) return null;
    return {timeLimitMs, remainingMs: getCountdownSeconds(timeLimitMs - durationMs) * SECOND_MS};
  });
  if (!progress) return null;
  return (
    <>
      <ShareBar share={1 - progress.remainingMs / progress.timeLimitMs} />
      <Row justify="space-between" style={styles.timeLimit}>
        <AppText color="secondaryText">Time limit {formatCountdown(progress.timeLimitMs)}</AppText>
        <AppText variant="numberSmall">{formatCountdown(progress.remainingMs)} left</AppText>
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  clock: {flexGrow: 1, justifyContent: 'center', gap: spacing.small},
  timeLimit: {flexWrap: 'wrap'},
  digits: {flex: 1, minHeight: 96},
});
