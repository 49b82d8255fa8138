import {FlashList} from '@shopify/flash-list';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {groupBy} from '../../../domain/groupBy';
import type {EventOverview} from '../../../domain/scouting/eventData';
import {spacing} from '../../../theme/layout';
import {UnsavedPoints} from '../UnsavedPoints';
import type {OpenSheet} from './EventSheetProps';
import {EventSummaryCard} from './EventSummaryCard';
import {TeamCard} from './TeamCard';

interface Props {
  overview: EventOverview;
  onOpenSheet: (sheet: OpenSheet) => void;
}

export const TeamList = memo(function TeamList({overview, onOpenSheet}: Props) {
  const gamesByTeamId = groupBy(overview.games, game => game.teamId);
  const pointsByGameId = groupBy(overview.points, point => point.gameId);
  return (
    <FlashList
      data={overview.teams}
      keyExtractor={team => team.id}
      renderItem={({item: team}) => (
        <TeamCard
          team={team}
          games={gamesByTeamId.get(team.id) ?? []}
          pointsByGameId={pointsByGameId}
          onAddGamePress={() => onOpenSheet({kind: 'addGame', team})}
          onMenuPress={() => onOpenSheet({kind: 'teamMenu', team})}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <UnsavedPoints includesGame={game => game.eventId === overview.event.id} />
          <EventSummaryCard overview={overview} />
        </View>
      }
      ListEmptyComponent={NoTeams}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
});

function NoTeams(): ReactElement {
  const {isShort} = useScreenLayout();
  return (
    <EmptyState
      picture={!isShort && <IconPicture icon="account-group" />}
      title="No teams yet"
      message="Add the game you are about to watch, and its team is added with it."
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, paddingBottom: spacing.gap},
});
