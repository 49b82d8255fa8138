import {type ReactElement, useState} from 'react';

import {Button} from '../../components/Button';
import {type AnalyticsFilter, matchesGame} from '../../domain/analytics/analyticsFilter';
import type {EventOverview} from '../../domain/scouting/eventData';
import {useAppNavigation} from '../routes';
import {AddGameSheet} from '../scouting/event/AddGameSheet';

interface Props {
  overview: EventOverview;
  filter: AnalyticsFilter;
}

/** Opens the Scout Board on the newest game that matches `filter`. Without one, it asks for a game first. */
export function FirstPointButton({overview, filter}: Props): ReactElement {
  const navigation = useAppNavigation();
  const [isAddingGame, setIsAddingGame] = useState(false);
  const newestGame = overview.games.findLast(game => matchesGame(filter, game));
  const openBoard = (gameId: string): void => navigation.navigate('ScoutBoard', {gameId});
  return (
    <>
      <Button
        label="Scout a point"
        icon="plus"
        fill="accent"
        size="large"
        onPress={() => (newestGame ? openBoard(newestGame.id) : setIsAddingGame(true))}
      />
      {isAddingGame && (
        <AddGameSheet
          overview={overview}
          initialTeam={overview.teams.find(({id}) => id === filter.teamId)}
          onAdded={openBoard}
          onClose={() => setIsAddingGame(false)}
        />
      )}
    </>
  );
}
