import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {from} from 'rxjs';

import {useFieldViewport} from '../../../components/field/useFieldViewport';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useScreenLayout} from '../../../components/useScreenLayout';
import {useServices} from '../../../services/ServicesContext';
import {type BoardData, loadBoardData} from '../../../stores/scouting/loadBoardData';
import {ScoutBoardStore} from '../../../stores/scouting/ScoutBoardStore';
import {QueryView} from '../../common/QueryView';
import {useComputed} from '../../common/useComputed';
import {useQuery} from '../../common/useQuery';
import type {ScreenProps} from '../../routes';
import {LandscapeLayout, PortraitLayout, ShortPortraitLayout} from './BoardLayouts';
import {GameSwitcherSheet} from './GameSwitcherSheet';

export function ScoutBoardScreen({navigation, route}: ScreenProps<'ScoutBoard'>): ReactElement {
  const services = useServices();
  const {gameId, pointId = null} = route.params;
  const query = useQuery(() => from(loadBoardData(services, {gameId, pointId})), [services, gameId, pointId]);

  if (query.status === 'ready') return <ScoutBoard data={query.value} />;
  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Scout Board" onBack={navigation.goBack} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const ScoutBoard = observer(function ScoutBoard({data}: {data: BoardData}) {
  const services = useServices();
  const {isLandscape, isShort} = useScreenLayout();
  const [board] = useState(() => new ScoutBoardStore(services, data));
  const nearEnd = useComputed(() => board.editor.entry.side);
  const viewport = useFieldViewport(data.event.layout, {nearEnd, isHorizontal: isLandscape});
  useEffect(() => board.startAutosave(), [board]);

  const UprightLayout = isShort ? ShortPortraitLayout : PortraitLayout;
  const Layout = isLandscape ? LandscapeLayout : UprightLayout;
  return (
    <>
      <Layout board={board} viewport={viewport} />
      {board.isSwitcherOpen && <GameSwitcherSheet board={board} />}
    </>
  );
});
