import {type ReactElement, useCallback, useState} from 'react';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {PointLegend} from '../../../components/scouting/PointLegend';
import {ScoutingEmptyState} from '../../../components/scouting/ScoutingEmptyState';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SidePanelScreen} from '../../../components/SidePanelScreen';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {joinLabels} from '../../../domain/text/joinLabels';
import {useServices} from '../../../services/ServicesContext';
import {QueryView} from '../../common/QueryView';
import {useFocusedQuery} from '../../common/useFocusedQuery';
import type {ScreenProps} from '../../routes';
import {UnsavedPoints} from '../UnsavedPoints';
import {GameMenu} from './GameMenu';
import {GameSummaryCard} from './GameSummaryCard';
import {PointGrid} from './PointGrid';
import {PointMenu} from './PointMenu';

export function GameScreen({navigation, route}: ScreenProps<'Game'>): ReactElement {
  const {gameId} = route.params;
  const {pointRepository} = useServices();
  const query = useFocusedQuery(
    useCallback(() => pointRepository.observeGameData(gameId), [pointRepository, gameId]),
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [menuPoint, setMenuPoint] = useState<MarkedPoint | null>(null);
  const data = query.value;

  const header = (
    <ScreenHeader
      title={data?.team.name ?? ''}
      subtitle={data ? joinLabels([data.game.label, data.event.name]) : undefined}
      onBack={navigation.goBack}
      actions={
        data && (
          <IconButton
            icon="dots-vertical"
            accessibilityLabel="Game options"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    />
  );
  const footer = data && (
    <Button
      label="Add Point"
      icon="plus"
      fill="accent"
      size="large"
      onPress={() => navigation.navigate('ScoutBoard', {gameId})}
    />
  );
  const panelContent = data && data.points.length > 0 && (
    <>
      <GameSummaryCard data={data} />
      <PointLegend />
    </>
  );
  return (
    <SidePanelScreen panelContent={panelContent} header={header} footer={footer}>
      <UnsavedPoints includesGame={game => game.id === gameId} />
      <QueryView query={query}>
        {value =>
          value?.points.length === 0 ? (
            <ScoutingEmptyState
              title="No points yet"
              message="Tap where the five players go, pick the result and save."
            />
          ) : (
            value && <PointGrid data={value} onMenuPress={setMenuPoint} />
          )
        }
      </QueryView>
      {data && isMenuOpen && <GameMenu data={data} onClose={() => setIsMenuOpen(false)} />}
      {menuPoint && <PointMenu point={menuPoint} onClose={() => setMenuPoint(null)} />}
    </SidePanelScreen>
  );
}
