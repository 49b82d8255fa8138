import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';

import {AppText} from '../../components/AppText';
import {TouchableCard} from '../../components/Card';
import {layoutStyles} from '../../components/layoutStyles';
import {useScreenLayout} from '../../components/useScreenLayout';
import {getMatch} from '../../domain/match/deckState';
import type {MatchIndex} from '../../domain/match/matchSetup';
import {formatDuration} from '../../domain/time/duration';
import {CLOCK_CONTROL_SIZE, spacing} from '../../theme/layout';
import {getTeamColor} from './teamColors';
import {useMatchValue} from './useMatchValue';

interface Props {
  /** Defaults to the match that played the last point. */
  matchIndex?: MatchIndex;
  onPress: () => void;
}

export const LastPointRow = observer(function LastPointRow({matchIndex, onPress}: Props) {
  const {point, teamNames} = useMatchValue(({setup, deck}) => ({
    point: getMatch(deck, matchIndex ?? deck.lastPointIndex).points.at(-1),
    teamNames: setup.teamNames[matchIndex ?? deck.lastPointIndex],
  }));
  const {isNarrow} = useScreenLayout();
  if (!point) return null;

  const winnerName = point.winner ? teamNames[point.winner] : 'nobody';
  return (
    <TouchableCard
      accessibilityLabel="Change"
      accessibilityHint={`Last point to ${winnerName}`}
      onPress={onPress}
      style={styles.row}
    >
      <AppText numberOfLines={2} style={layoutStyles.fill}>
        Last point to{' '}
        <AppText variant="bodyStrong" color={getTeamColor(point.winner)}>
          {winnerName}
        </AppText>
        {isNarrow ? null : ` in ${formatDuration(point.durationMs)}`}
      </AppText>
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
  action: {fontSize: 17},
});
