import type {ReactElement} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import type {MarkedPoint} from '../../../domain/scouting/scoutPoint';
import {useServices} from '../../../services/ServicesContext';
import {DeleteRow} from '../../common/DeleteRow';
import {useAppNavigation} from '../../routes';

export function PointMenu({point, onClose}: {point: MarkedPoint; onClose: () => void}): ReactElement {
  const {pointRepository} = useServices();
  const navigation = useAppNavigation();
  const {id: pointId, gameId, number, players, lanes} = point;

  function openBoard(): void {
    onClose();
    navigation.navigate('ScoutBoard', {gameId, pointId});
  }

  function openExport(): void {
    onClose();
    navigation.navigate('Export', {kind: 'game', gameId, pointId});
  }

  return (
    <MenuSheet title={`Point ${number}`} onClose={onClose}>
      <MenuRow label="Edit point" icon="pencil-outline" onPress={openBoard} />
      <MenuRow label="Export point" icon="share-variant-outline" onPress={openExport} />
      <DeleteRow
        label="Delete point"
        recordName={`point ${number}`}
        cascadeCounts={{player: players.length, lane: lanes.length}}
        note="The other points keep their numbers."
        onDelete={() => pointRepository.deletePoint(point).then(onClose)}
      />
    </MenuSheet>
  );
}
