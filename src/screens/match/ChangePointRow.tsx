import {observer} from 'mobx-react-lite';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {FittedLabel} from '../../components/FittedLabel';
import {Row} from '../../components/Row';
import {getMatch} from '../../domain/match/deckState';
import type {MatchIndex} from '../../domain/match/matchSetup';
import {CLOCK_CONTROL_SIZE, spacing} from '../../theme/layout';
import {getTeamColor} from './teamColors';
import {useMatchValue} from './useMatchValue';

interface Props {
  /** Defaults to the match that played the last point. */
  matchIndex?: MatchIndex;
  /** Defaults to the last point. */
  pointIndex?: number;
  isBuzzerPoint?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const ChangePointRow = observer(function ChangePointRow({
  matchIndex,
  pointIndex = -1,
  isBuzzerPoint,
  onPress,
  style,
}: Props) {
  const {point, teamNames} = useMatchValue(({setup, deck}) => ({
    point: getMatch(deck, matchIndex ?? deck.lastPointIndex).points.at(pointIndex),
    teamNames: setup.teamNames[matchIndex ?? deck.lastPointIndex],
  }));
  if (!point) return null;

  const pointName = isBuzzerPoint ? 'Buzzer point' : 'Last point';
  const winnerName = point.winner ? teamNames[point.winner] : 'nobody';
  return (
    <TouchableCard
      accessibilityLabel={isBuzzerPoint ? 'Change buzzer point' : 'Change'}
      accessibilityHint={`${pointName} to ${winnerName}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <Row gap={0} style={styles.summary}>
        <FittedLabel maxLineCount={1}>{`${pointName} to`}</FittedLabel>
        <FittedLabel variant="bodyStrong" color={getTeamColor(point.winner)} maxLineCount={1}>
          {winnerName}
        </FittedLabel>
      </Row>
      <AppText variant="button" color="accent" style={styles.action}>
        Change
      </AppText>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: CLOCK_CONTROL_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.tiny,
  },
  summary: {flex: 1, flexWrap: 'wrap', columnGap: spacing.tiny},
  action: {fontSize: 17},
});
