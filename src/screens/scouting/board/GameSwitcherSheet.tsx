import {CommonActions} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {layoutStyles} from '../../../components/layoutStyles';
import {Row} from '../../../components/Row';
import {Sheet, SheetContent} from '../../../components/Sheet';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useQuery} from '../../common/useQuery';
import {useSave} from '../../common/useSave';
import {useAppNavigation} from '../../routes';
import {AddGameSheet} from '../event/AddGameSheet';
import type {BoardProps} from './BoardProps';
import {GameOptions} from './GameOptions';

export function GameSwitcherSheet({board}: BoardProps): ReactElement {
  const {eventRepository} = useServices();
  const navigation = useAppNavigation();
  const {event, game} = board.data;
  const query = useQuery(() => eventRepository.observeEventOverview(event.id), [eventRepository, event.id]);
  const [isAddingGame, setIsAddingGame] = useState(false);
  const closeSheet = (): void => board.setActiveSheet(null);

  const switchGame = useSave(async (gameId: string) => {
    await board.openNextPoint(gameId);
    // The game screen under the board switches too, so that "Save" returns to the game of the saved point.
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute?.name === 'Game')
      navigation.dispatch({...CommonActions.setParams({gameId}), source: previousRoute.key});
  });

  function openLayout(): void {
    closeSheet();
    navigation.navigate('EventLayout', {eventId: event.id});
  }

  if (isAddingGame && query.value) {
    return <AddGameSheet overview={query.value} onAdded={switchGame} onClose={closeSheet} />;
  }
  const footer = (
    <Row align="stretch">
      <Button label="Edit layout" onPress={openLayout} style={layoutStyles.fill} />
      <Button
        label="Add game"
        icon="plus"
        fill="accent"
        onPress={() => setIsAddingGame(true)}
        style={layoutStyles.fill}
      />
    </Row>
  );
  return (
    <Sheet onDismiss={closeSheet}>
      <SheetContent title="Switch game" onClose={closeSheet} footer={footer}>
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
