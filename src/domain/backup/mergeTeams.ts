import {groupBy} from '../groupBy';
import type {Game, Team} from '../scouting/scoutingEvent';
import {normalizeName} from '../text/names';
import type {BackupData} from './backupData';
import {mergeWithUniqueNames} from './mergeRecords';
import {collectIds, type IdMap, indexById, listIds, matchIds, translateId} from './recordIds';

interface TeamMerge {
  teams: Team[];
  /** The games of each side, whose `teamId` now names one of `teams`. */
  storedGames: Game[];
  incomingGames: Game[];
}

function getNameKey({eventId, name}: Team): string {
  return `${eventId}/${normalizeName(name)}`;
}

function reassignGames(games: readonly Game[], teamIdMap: IdMap): Game[] {
  return games.map(game => {
    const teamId = translateId(game.teamId, teamIdMap);
    return teamId === game.teamId ? game : {...game, teamId};
  });
}

/** A shared game identifies a team that one scout renamed after an earlier import had matched it by name. */
function matchTeams(stored: BackupData, incoming: BackupData, sharedGameIds: IdMap): IdMap {
  const storedTeamsByName = groupBy(stored.teams, getNameKey);
  const storedGamesById = indexById(stored.games);
  const incomingGamesByTeamId = groupBy(incoming.games, game => game.teamId);

  const findByName = (team: Team) => listIds(storedTeamsByName.get(getNameKey(team)));
  const findBySharedGame = (team: Team) =>
    listIds(incomingGamesByTeamId.get(team.id)).map(
      id => storedGamesById.get(translateId(id, sharedGameIds))?.teamId,
    );
  return matchIds(stored.teams, incoming.teams, [findByName, findBySharedGame]);
}

/** Teams that the file lists separately stay separate, with a suffix if opposite renames gave them one name. */
function mergeTeamVersions(stored: readonly Team[], incoming: readonly Team[]): Team[] {
  const storedById = indexById(stored);
  return [...groupBy(incoming, team => team.eventId).values()].flatMap(eventTeams => {
    const storedVersions = eventTeams.flatMap(team => storedById.get(team.id) ?? []);
    return mergeWithUniqueNames(storedVersions, eventTeams);
  });
}

export function mergeTeams(stored: BackupData, incoming: BackupData, sharedGameIds: IdMap): TeamMerge {
  const teamIdMap = matchTeams(stored, incoming, sharedGameIds);
  const incomingTeams = incoming.teams.map(team => ({...team, id: translateId(team.id, teamIdMap)}));
  const importedTeams = mergeTeamVersions(stored.teams, incomingTeams);

  // A team that the file renames takes the games of a stored team that already has its new name.
  const importedIds = collectIds(importedTeams);
  const importedIdsByName = new Map(importedTeams.map(team => [getNameKey(team), team.id]));
  const otherTeams = stored.teams.filter(team => !importedIds.has(team.id));
  const otherIdMap = new Map(
    otherTeams.map(team => [team.id, importedIdsByName.get(getNameKey(team)) ?? team.id]),
  );

  return {
    teams: [...otherTeams.filter(team => !importedIdsByName.has(getNameKey(team))), ...importedTeams],
    storedGames: reassignGames(stored.games, otherIdMap),
    incomingGames: reassignGames(incoming.games, teamIdMap),
  };
}
