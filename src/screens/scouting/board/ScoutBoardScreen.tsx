import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {from} from 'rxjs';

import {useFieldViewport} from '../../../components/field/useFieldViewport';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import {type BoardData, loadBoardData} from '../../../stores/scouting/loadBoardData';
import {ScoutBoardStore} from '../../../stores/scouting/ScoutBoardStore';
import {PendingScreen} from '../../common/PendingScreen';
import {useComputed} from '../../common/useComputed';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {LandscapeLayout, PortraitLayout, ShortPortraitLayout} from './BoardLayouts';
import type {BoardProps, BoardSaveProps} from './BoardProps';
import {EliminationGapSheet} from './EliminationGapSheet';
import {GameSwitcherSheet} from './GameSwitcherSheet';
import {useBoardSave} from './useBoardSave';

export function ScoutBoardScreen({route}: ScreenProps<'ScoutBoard'>): ReactElement {
  const services = useServices();
  const {gameId, pointId = null} = route.params;
  const query = useQuery(() => from(loadBoardData(services, {gameId, pointId})), [services, gameId, pointId]);

  if (query.status === 'ready') return <ScoutBoard data={query.value} />;
  return <PendingScreen title="Scout Board" query={query} />;
}

/** Passes each correction of the event's layout to `board`. */
function useLayoutUpdates(board: ScoutBoardStore, eventId: string): void {
  const {eventRepository} = useServices();
  const event = useQuery(() => eventRepository.observeEvent(eventId), [eventRepository, eventId]).value;
  useEffect(() => {
    if (event) board.setLayout(event.layout);
  }, [board, event]);
}

/** Holds what must outlive a rotation: the store, and a failed save with its "Retry". */
const ScoutBoard = observer(function ScoutBoard({data}: {data: BoardData}) {
  const services = useServices();
  const [board] = useState(() => new ScoutBoardStore(services, data));
  const savePoint = useBoardSave(board);

  useEffect(() => board.startAutosave(), [board]);
  useLayoutUpdates(board, data.event.id);

  return <BoardContent board={board} onSave={savePoint} />;
});

const BoardContent = observer(function BoardContent({board, onSave}: BoardProps & BoardSaveProps) {
  const {isLandscape, isShort} = useScreenLayout();
  const nearEnd = useComputed(() => board.editor.entry.side);
  const layout = useComputed(() => board.editor.layout);
  const viewport = useFieldViewport(layout, {nearEnd, isHorizontal: isLandscape});

  const UprightLayout = isShort ? ShortPortraitLayout : PortraitLayout;
  const Layout = isLandscape ? LandscapeLayout : UprightLayout;
  return (
    <>
      <Layout board={board} viewport={viewport} onSave={onSave} />
      {board.activeSheet === 'gameSwitcher' && <GameSwitcherSheet board={board} />}
      {board.activeSheet === 'eliminationGap' && <EliminationGapSheet board={board} />}
    </>
  );
});
