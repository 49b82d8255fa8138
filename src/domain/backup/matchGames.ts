import {groupBy} from '../groupBy';
import type {Game} from '../scouting/scoutingEvent';
import {normalizeName} from '../text/names';
import type {BackupData} from './backupData';
import {type IdMap, indexById, listIds, matchIds} from './recordIds';

function getLabelKey({teamId, label}: Game): string {
  return `${teamId}/${normalizeName(label)}`;
}

/** Pairs the games that are certainly the same: by id, by a shared point or by an answered conflict. */
export function matchSharedGames(stored: BackupData, incoming: BackupData): IdMap {
  const storedGameIdsByPointId = new Map(stored.points.map(point => [point.id, point.gameId]));
  for (const {id, keptPointId} of [...stored.pointChoices, ...incoming.pointChoices]) {
    const gameId = storedGameIdsByPointId.get(keptPointId) ?? storedGameIdsByPointId.get(id);
    if (gameId) storedGameIdsByPointId.set(id, gameId).set(keptPointId, gameId);
  }
  const storedGamesById = indexById(stored.games);
  const incomingPointsByGameId = groupBy(incoming.points, point => point.gameId);
  const findByPoint = (game: Game) =>
    listIds(incomingPointsByGameId.get(game.id))
      .flatMap(pointId => storedGameIdsByPointId.get(pointId) ?? [])
      .filter(gameId => storedGamesById.get(gameId)?.eventId === game.eventId);
  return matchIds(stored.games, incoming.games, [findByPoint]);
}

/** Extends `sharedGameIds` with the games of the same team and label. Two games of one side never merge. */
export function matchGamesByLabel(
  stored: readonly Game[],
  incoming: readonly Game[],
  sharedGameIds: IdMap,
): IdMap {
  const storedByLabel = groupBy(stored, getLabelKey);
  const findSharedGame = (game: Game) => [sharedGameIds.get(game.id)];
  const findByLabel = (game: Game) => listIds(storedByLabel.get(getLabelKey(game)));
  return matchIds(stored, incoming, [findSharedGame, findByLabel]);
}
