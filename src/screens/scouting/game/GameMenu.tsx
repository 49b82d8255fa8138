import {type ReactElement, useState} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {reviseRecord} from '../../../domain/reviseRecord';
import type {GameData} from '../../../domain/scouting/eventData';
import {useServices} from '../../../services/ServicesContext';
import {DeleteRow} from '../../common/DeleteRow';
import {NameSheet} from '../../common/NameSheet';
import {useAppNavigation} from '../../routes';

export function GameMenu({
  data: {game, team, points},
  onClose,
}: {
  data: GameData;
  onClose: () => void;
}): ReactElement {
  const {eventRepository, clock} = useServices();
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);

  if (isRenaming) {
    return (
      <NameSheet
        title="Rename game"
        initialName={game.label}
        onSubmit={label => eventRepository.saveGame(reviseRecord(game, {label}, clock.getWallTimeMs()), team)}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet title={game.label} onClose={onClose}>
      <MenuRow label="Rename" icon="pencil-outline" trailing={null} onPress={() => setIsRenaming(true)} />
      <DeleteRow
        label="Delete game"
        recordName={game.label}
        cascadeCounts={{'scouted point': points.length}}
        note={`${team.name} stays in the event.`}
        onDelete={() => eventRepository.deleteGame(game.id).then(() => navigation.goBack())}
      />
    </MenuSheet>
  );
}
