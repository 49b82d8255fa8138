import {FlashList} from '@shopify/flash-list';
import {memo, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {IconPicture} from '../../../components/IconPicture';
import {useHasSidePanel} from '../../../components/SidePanelScreen';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {groupBy} from '../../../domain/groupBy';
import type {EventOverview} from '../../../domain/scouting/eventData';
import {spacing} from '../../../theme/layout';
import {UnsavedPoints} from '../UnsavedPoints';
import type {OpenSheet} from './EventSheetProps';
import {EventSummaryCard} from './EventSummaryCard';
import {TeamCard} from './TeamCard';
import {UnsavedLayout} from './UnsavedLayout';

interface Props {
  overview: EventOverview;
  onOpenSheet: (sheet: OpenSheet) => void;
}

export const TeamList = memo(function TeamList({overview, onOpenSheet}: Props) {
  const hasSidePanel = useHasSidePanel();
  const gamesByTeamId = groupBy(overview.games, game => game.teamId);
  const pointsByGameId = groupBy(overview.points, point => point.gameId);
  const header = (
    <View>
      <UnsavedPoints
        includesGame={game => game.eventId === overview.event.id}
        buttonStyle={styles.headerItem}
      />
      <UnsavedLayout eventId={overview.event.id} buttonStyle={styles.headerItem} />
      {!hasSidePanel && <EventSummaryCard overview={overview} style={styles.headerItem} />}
    </View>
  );

  if (overview.teams.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {header}
        <NoTeams />
      </ScrollView>
    );
  }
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
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{disabled: true}}
    />
  );
});

function NoTeams(): ReactElement {
  const {isShort, isLandscape} = useScreenLayout();
  return (
    <EmptyState
      picture={(!isShort || isLandscape) && <IconPicture icon="account-group" />}
      title="No teams yet"
      message="Add the game you are about to watch, and its team is added with it."
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  headerItem: {marginBottom: spacing.gap},
});
