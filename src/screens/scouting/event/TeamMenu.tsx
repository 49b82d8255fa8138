import {type ReactElement, useState} from 'react';

import {MenuRow} from '../../../components/MenuRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {reviseRecord} from '../../../domain/reviseRecord';
import {validateTeamName} from '../../../domain/scouting/eventEdits';
import type {Team} from '../../../domain/scouting/scoutingEvent';
import {useServices} from '../../../services/ServicesContext';
import {DeleteRow} from '../../common/DeleteRow';
import {NameSheet} from '../../common/NameSheet';
import {useAppNavigation} from '../../routes';
import type {EventSheetProps} from './EventSheetProps';

export function TeamMenu({overview, team, onClose}: EventSheetProps & {team: Team}): ReactElement {
  const {eventRepository, clock} = useServices();
  const navigation = useAppNavigation();
  const [isRenaming, setIsRenaming] = useState(false);
  const gameIds = new Set(overview.games.filter(game => game.teamId === team.id).map(game => game.id));
  const pointCount = overview.points.filter(point => gameIds.has(point.gameId)).length;

  function openScreen(name: 'Analytics' | 'ScoutingReport'): void {
    onClose();
    navigation.navigate(name, {eventId: team.eventId, teamId: team.id});
  }

  if (isRenaming) {
    const otherTeams = overview.teams.filter(({id}) => id !== team.id);
    return (
      <NameSheet
        title="Rename team"
        initialName={team.name}
        validateName={name => validateTeamName(name, otherTeams)}
        onSubmit={name => eventRepository.saveTeam(reviseRecord(team, {name}, clock.getWallTimeMs()))}
        onClose={onClose}
      />
    );
  }
  return (
    <MenuSheet title={team.name} onClose={onClose}>
      <MenuRow
        label="Scouting report"
        icon="clipboard-text-outline"
        onPress={() => openScreen('ScoutingReport')}
      />
      <MenuRow label="Analytics" icon="chart-bar" onPress={() => openScreen('Analytics')} />
      <MenuRow label="Rename" icon="pencil-outline" trailing={null} onPress={() => setIsRenaming(true)} />
      <DeleteRow
        label="Delete team"
        recordName={team.name}
        cascadeCounts={{game: gameIds.size, 'scouted point': pointCount}}
        note="This cannot be undone."
        onDelete={() => eventRepository.deleteTeam(team.id).then(onClose)}
      />
    </MenuSheet>
  );
}
