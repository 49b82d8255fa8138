import {type ReactElement, useState} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import type {GameData} from '../../../domain/scouting/eventData';
import {reviseRecord} from '../../../domain/scouting/eventEdits';
import {formatCount} from '../../../domain/text/numbers';
import {useServices} from '../../../services/ServicesContext';
import {NameSheet} from '../../common/NameSheet';
import {useAppNavigation} from '../../routes';
import {DeleteRow} from '../DeleteRow';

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
        message={`This also deletes its ${formatCount(points.length, 'scouted point')}. ${team.name} stays in the event.`}
        onDelete={() => eventRepository.deleteGame(game.id).then(() => navigation.goBack())}
      />
    </MenuSheet>
  );
}
