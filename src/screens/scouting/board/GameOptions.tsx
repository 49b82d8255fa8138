import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {layoutStyles} from '../../../components/layoutStyles';
import {RadioCard} from '../../../components/RadioCard';
import {GameScore} from '../../../components/scouting/GameScore';
import {groupBy} from '../../../domain/groupBy';
import {type EventOverview, sortGamesByActivity} from '../../../domain/scouting/eventData';
import {formatResults} from '../../../domain/scouting/pointResults';
import type {ScoutPoint} from '../../../domain/scouting/scoutPoint';
import {joinLabels} from '../../../domain/text/joinLabels';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme/layout';
import {useQuery} from '../../common/useQuery';

interface Props {
  overview: EventOverview;
  currentGameId: string;
  onSelect: (gameId: string) => void;
}

export function GameOptions({overview, currentGameId, onSelect}: Props): ReactElement {
  const {pointDraftRepository} = useServices();
  const drafts = useQuery(() => pointDraftRepository.observeDrafts(), [pointDraftRepository]).value ?? [];
  const teamNames = new Map(overview.teams.map(team => [team.id, team.name]));
  const pointsByGameId = groupBy(overview.points, point => point.gameId);
  // With the current game first, the game that alternates with it is always the second row.
  const games = sortGamesByActivity(overview).sort(
    (first, second) => Number(second.id === currentGameId) - Number(first.id === currentGameId),
  );
  return (
    <View role="radiogroup" aria-label="Game" style={styles.options}>
      {games.map(game => (
        <GameOption
          key={game.id}
          teamName={teamNames.get(game.teamId) ?? ''}
          gameLabel={game.label}
          points={pointsByGameId.get(game.id) ?? []}
          hasDraft={drafts.some(draft => draft.gameId === game.id && draft.pointId === null)}
          isSelected={game.id === currentGameId}
          onPress={() => onSelect(game.id)}
        />
      ))}
    </View>
  );
}

interface OptionProps {
  teamName: string;
  gameLabel: string;
  points: readonly ScoutPoint[];
  /** Whether the game's next point is already started. */
  hasDraft: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function GameOption({teamName, gameLabel, points, hasDraft, isSelected, onPress}: OptionProps): ReactElement {
  const draftLabel = hasDraft && 'Unsaved point';
  return (
    <RadioCard
      isSelected={isSelected}
      accessibilityLabel={joinLabels([teamName, gameLabel])}
      accessibilityHint={joinLabels([formatResults(points), draftLabel])}
      onPress={onPress}
      style={styles.option}
    >
      {isSelected && <Icon name="check-circle" color="accent" />}
      <View style={layoutStyles.fill}>
        <AppText variant="titleSmall" numberOfLines={2}>
          {teamName}
        </AppText>
        <AppText variant="caption" color={hasDraft ? 'break' : 'secondaryText'}>
          {joinLabels([gameLabel, draftLabel])}
        </AppText>
      </View>
      <GameScore points={points} />
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.small},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.gap,
  },
});
