import {groupBy} from '../groupBy';
import type {ScoutingEvent} from '../scouting/scoutingEvent';
import {joinLabels} from '../text/joinLabels';
import type {BackupData} from './backupData';
import {matchGamesByLabel, matchSharedGames} from './matchGames';
import {mergeEvents} from './mergeEvents';
import {mergePoints, type PointConflict, type PointSource} from './mergePoints';
import {mergeById, mergeWithUniqueNames} from './mergeRecords';
import {mergeTeams} from './mergeTeams';
import {indexById, translateId} from './recordIds';

export interface MergeAnswers {
  /** The point to keep, by the id of the conflict's incoming point. */
  keptPoints: ReadonlyMap<string, PointSource>;
  /** Ids of incoming games that are not the stored game of the same team and label. */
  separateGameIds: ReadonlySet<string>;
  answeredAt: number;
}

export const NO_ANSWERS: MergeAnswers = {keptPoints: new Map(), separateGameIds: new Set(), answeredAt: 0};

/** The conflicts of one game, by point number. */
export interface GameConflicts {
  gameId: string;
  event: ScoutingEvent;
  title: string;
  /** The incoming game's id if only its team and label matched, so that it may be another game. Otherwise null. */
  separableGameId: string | null;
  conflicts: PointConflict[];
}

interface MergeResult {
  /** Replaces the stored data. A record that does not change is the same object as the stored one. */
  data: BackupData;
  conflictingGames: GameConflicts[];
}

/** Merges a file into the stored data. Stored records keep their ids, so drafts and open screens stay valid. */
export function mergeBackup(stored: BackupData, incoming: BackupData, answers: MergeAnswers): MergeResult {
  const {events, incomingPoints} = mergeEvents(stored, incoming);
  const sharedGameIds = matchSharedGames(stored, incoming);
  const {teams, storedGames, incomingGames} = mergeTeams(stored, incoming, sharedGameIds);
  const gameIdMap = new Map(matchGamesByLabel(storedGames, incomingGames, sharedGameIds));
  answers.separateGameIds.forEach(gameId => gameIdMap.delete(gameId));
  const {points, pointChoices, conflicts} = mergePoints({
    stored: stored.points,
    incoming: incomingPoints.map(point => ({...point, gameId: translateId(point.gameId, gameIdMap)})),
    pointChoices: mergeById(stored.pointChoices, incoming.pointChoices),
    answers: answers.keptPoints,
    nowMs: answers.answeredAt,
  });

  const data: BackupData = {
    settings: mergeById(stored.settings, incoming.settings),
    matches: mergeById(stored.matches, incoming.matches),
    ruleSetPresets: mergeById(stored.ruleSetPresets, incoming.ruleSetPresets),
    leagueFormats: mergeWithUniqueNames(stored.leagueFormats, incoming.leagueFormats),
    practicePoints: mergeById(stored.practicePoints, incoming.practicePoints),
    drillPresets: mergeById(stored.drillPresets, incoming.drillPresets),
    drillSessions: mergeById(stored.drillSessions, incoming.drillSessions),
    fields: mergeById(stored.fields, incoming.fields),
    events,
    teams,
    games: mergeById(
      storedGames,
      incomingGames.map(game => ({...game, id: translateId(game.id, gameIdMap)})),
    ),
    points,
    pointChoices,
  };
  const labelMatches = [...gameIdMap].filter(([incomingId]) => !sharedGameIds.has(incomingId));
  const separableIdsByGameId = new Map(labelMatches.map(([incomingId, storedId]) => [storedId, incomingId]));
  return {data, conflictingGames: groupConflicts(conflicts, data, separableIdsByGameId)};
}

function groupConflicts(
  conflicts: readonly PointConflict[],
  data: BackupData,
  separableIdsByGameId: ReadonlyMap<string, string>,
): GameConflicts[] {
  const conflictsByGameId = groupBy(conflicts, conflict => conflict.stored.gameId);
  const eventsById = indexById(data.events);
  const teamsById = indexById(data.teams);
  return data.games.flatMap(game => {
    const gameConflicts = conflictsByGameId.get(game.id);
    const event = eventsById.get(game.eventId);
    const team = teamsById.get(game.teamId);
    if (!gameConflicts || !event || !team) return [];
    return {
      gameId: game.id,
      event,
      title: joinLabels([team.name, game.label]),
      separableGameId: separableIdsByGameId.get(game.id) ?? null,
      conflicts: gameConflicts.sort((first, second) => first.stored.number - second.stored.number),
    };
  });
}
