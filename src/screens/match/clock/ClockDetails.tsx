import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {MODE_LABELS} from '../../../domain/match/matchLabels';
import {MODE_TRAITS} from '../../../domain/match/matchModes';
import {getPeriodLengthMs, getTimeToHalftimeMs} from '../../../domain/match/matchState';
import {clampToRange} from '../../../domain/range';
import {formatCountdown, formatDuration} from '../../../domain/time/duration';
import {radius, spacing} from '../../../theme/layout';
import {useAppTheme} from '../../../theme/useAppTheme';
import {type MatchContext, useMatchValue} from '../useMatchValue';
import {isLastMinute} from './clockStatus';

/** Returns the percentage left of each half, or of the one period. */
function listRemainingPercentages({setup, match}: MatchContext): number[] {
  const remainingShare = match.gameRemainingMs / getPeriodLengthMs(setup, match.period);
  const hasHalves = setup.config.halftimeMs !== null && match.period === 'regulation';
  const shares = hasHalves ? [remainingShare * 2 - 1, remainingShare * 2] : [remainingShare];
  return shares.map(share => clampToRange(Math.ceil(share * 100), {min: 0, max: 100}));
}

const GameProgressBar = observer(function GameProgressBar() {
  const {colors} = useAppTheme();
  return (
    <Row aria-hidden gap={spacing.tiny}>
      {useMatchValue(listRemainingPercentages).map((percentage, index) => (
        <View key={index} style={[styles.track, {backgroundColor: colors.outline}]}>
          <View style={[layoutStyles.fill, {width: `${percentage}%`, backgroundColor: colors.text}]} />
        </View>
      ))}
    </Row>
  );
});

function LabeledTime({label, time, isLarge}: {label: string; time: string; isLarge?: boolean}): ReactElement {
  return (
    <Row accessible aria-label={`${label}, ${time}`} gap={6}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant={isLarge ? 'number' : 'numberSmall'}>{time}</AppText>
    </Row>
  );
}

export const LiveDetails = observer(function LiveDetails() {
  const {pointLabel, pointTime, timeToHalftime, hasPenaltyWarning} = useMatchValue(context => {
    const {setup, match} = context;
    const timeToHalftimeMs = getTimeToHalftimeMs(setup, match);
    return {
      pointLabel: `This ${MODE_LABELS[setup.mode].pointNoun.toLowerCase()}`,
      pointTime: formatDuration(match.pointElapsedMs),
      timeToHalftime: timeToHalftimeMs === null ? null : formatCountdown(timeToHalftimeMs),
      hasPenaltyWarning: MODE_TRAITS[setup.mode].hasLeagueRules && isLastMinute(context),
    };
  });

  return (
    <View style={styles.liveDetails}>
      <GameProgressBar />
      <Row justify="space-between" style={styles.wrappingRow}>
        <LabeledTime label={pointLabel} time={pointTime} />
        {timeToHalftime !== null && <LabeledTime label="Halftime in" time={timeToHalftime} />}
        {hasPenaltyWarning && (
          <AppText variant="label" color="error">
            Major penalty loses the point
          </AppText>
        )}
      </Row>
    </View>
  );
});

export const BreakDetails = observer(function BreakDetails() {
  const {clockLabel, gameTime, lastPoint} = useMatchValue(({setup, match}) => ({
    clockLabel: `${MODE_LABELS[setup.mode].clockNoun} clock`,
    gameTime: formatCountdown(match.gameRemainingMs),
    lastPoint: match.points.at(-1),
  }));
  const isBreak = useMatchValue(({phase}) => phase !== 'countdown');

  return (
    <Row justify="space-evenly" style={styles.wrappingRow}>
      <LabeledTime label={clockLabel} time={gameTime} isLarge />
      {isBreak && lastPoint && (
        <Row gap={spacing.tiny}>
          <Icon name={lastPoint.winner ? 'swap-horizontal-bold' : 'equal'} size={22} color="break" />
          <AppText variant="bodyStrong">{lastPoint.winner ? 'Switch ends' : 'Same ends'}</AppText>
        </Row>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  liveDetails: {gap: 6},
  track: {flex: 1, height: 6, alignItems: 'flex-end', borderRadius: radius.pill, overflow: 'hidden'},
  wrappingRow: {flexWrap: 'wrap', rowGap: 0},
});
