import {observer} from 'mobx-react-lite';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {FittedLabel} from '../../components/FittedLabel';
import {getMatch} from '../../domain/match/deckState';
import type {MatchIndex} from '../../domain/match/matchSetup';
import {CLOCK_CONTROL_SIZE, spacing} from '../../theme/layout';
import {type ChangeablePoint, LAST_POINT} from './changeablePoints';
import {getTeamColor} from './teamColors';
import {useMatchValue} from './useMatchValue';

interface Props {
  /** Defaults to the match that played the last point. */
  matchIndex?: MatchIndex;
  target?: ChangeablePoint;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const ChangePointRow = observer(function ChangePointRow({
  matchIndex,
  target = LAST_POINT,
  onPress,
  style,
}: Props) {
  const {point, teamNames} = useMatchValue(({setup, deck}) => ({
    point: getMatch(deck, matchIndex ?? deck.lastPlayedMatchIndex).points.at(target.offset),
    teamNames: setup.teamNames[matchIndex ?? deck.lastPlayedMatchIndex],
  }));
  if (!point) return null;

  const winnerName = point.winner ? teamNames[point.winner] : 'nobody';
  return (
    <TouchableCard
      accessibilityLabel={target.controlName}
      accessibilityHint={`${target.name} to ${winnerName}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      <View style={styles.summary}>
        <FittedLabel maxLineCount={1}>{`${target.name} to`}</FittedLabel>
        <FittedLabel variant="bodyStrong" color={getTeamColor(point.winner)} maxLineCount={1}>
          {winnerName}
        </FittedLabel>
      </View>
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
  summary: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny},
  action: {fontSize: 17},
});
