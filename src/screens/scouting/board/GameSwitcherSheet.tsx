import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {FormCard} from '../../../components/FormCard';
import {Icon} from '../../../components/Icon';
import {MenuRow} from '../../../components/MenuRow';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {groupBy} from '../../../domain/groupBy';
import {type EventOverview, sortGamesByActivity} from '../../../domain/scouting/eventData';
import {formatResults} from '../../../domain/scouting/pointResults';
import {joinLabels} from '../../../domain/text/joinLabels';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useQuery} from '../../common/useQuery';
import {useSave} from '../../common/useSave';
import {AddGameSheet} from '../event/AddGameSheet';
import type {BoardProps} from './BoardProps';

export function GameSwitcherSheet({board}: BoardProps): ReactElement {
  const {eventRepository} = useServices();
  const {event, game} = board.data;
  const query = useQuery(() => eventRepository.observeEventOverview(event.id), [eventRepository, event.id]);
  const [isAddingGame, setIsAddingGame] = useState(false);
  const switchGame = useSave((gameId: string) => board.openNextPoint(gameId));
  const closeSheet = (): void => board.setSwitcherOpen(false);

  if (isAddingGame && query.value) {
    return <AddGameSheet overview={query.value} onAdded={switchGame} onClose={closeSheet} />;
  }
  return (
    <Sheet onDismiss={closeSheet}>
      <SheetContent
        title="Switch game"
        onClose={closeSheet}
        footer={<Button label="Add game" icon="plus" onPress={() => setIsAddingGame(true)} />}
      >
        <QueryView query={query}>
          {overview =>
            overview && (
              <GameOptions
                overview={overview}
                currentGameId={game.id}
                onSelect={gameId => (gameId === game.id ? closeSheet() : switchGame(gameId))}
              />
            )
          }
        </QueryView>
      </SheetContent>
    </Sheet>
  );
}

interface GameOptionsProps {
  overview: EventOverview;
  currentGameId: string;
  onSelect: (gameId: string) => void;
}

function GameOptions({overview, currentGameId, onSelect}: GameOptionsProps): ReactElement {
  const {pointDraftRepository} = useServices();
  const drafts = useQuery(() => pointDraftRepository.observeDrafts(), [pointDraftRepository]).value ?? [];
  const teamNames = new Map(overview.teams.map(team => [team.id, team.name]));
  const pointsByGameId = groupBy(overview.points, point => point.gameId);
  // With the current game first, the game that alternates with it is always the second row.
  const games = sortGamesByActivity(overview).sort(
    (first, second) => Number(second.id === currentGameId) - Number(first.id === currentGameId),
  );
  return (
    <FormCard>
      {games.map(game => (
        <MenuRow
          key={game.id}
          role="radio"
          aria-checked={game.id === currentGameId}
          label={joinLabels([teamNames.get(game.teamId) ?? null, game.label])}
          description={joinLabels([
            formatResults(pointsByGameId.get(game.id) ?? []),
            drafts.some(draft => draft.gameId === game.id) && 'Unsaved point',
          ])}
          trailing={game.id === currentGameId && <Icon name="check-circle" color="accent" />}
          onPress={() => onSelect(game.id)}
        />
      ))}
    </FormCard>
  );
}
