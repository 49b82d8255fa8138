import {Q} from '@nozbe/watermelondb';

import {groupBy} from '../../domain/groupBy';
import type {MarkedPoint, ScoutPoint} from '../../domain/scouting/scoutPoint';
import type {AppDatabase} from '../AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from '../operations';
import {prepareDeleteMatching} from '../prepareDeleteMatching';
import {laneMarksTable, playerMarksTable, scoutPointsTable} from '../tables/scoutingTables';

/** Reads the marks of `points` with one query per table. `marksClause` must select all of them. */
export async function attachMarks(
  database: AppDatabase,
  points: readonly ScoutPoint[],
  marksClause: Q.Clause = Q.where('pointId', Q.oneOf(points.map(point => point.id))),
): Promise<MarkedPoint[]> {
  const [players, lanes] = await Promise.all([
    database.listRecords(playerMarksTable, marksClause),
    database.listRecords(laneMarksTable, marksClause),
  ]);
  const playersByPointId = groupBy(players, player => player.pointId);
  const lanesByPointId = groupBy(lanes, lane => lane.pointId);
  const compareSlots = (first: {slot: number}, second: {slot: number}): number => first.slot - second.slot;
  return points.map(point => ({
    ...point,
    players: playersByPointId.get(point.id)?.sort(compareSlots) ?? [],
    lanes: lanesByPointId.get(point.id)?.sort(compareSlots) ?? [],
  }));
}

export function prepareSavePoint(point: MarkedPoint): WriteOperation[] {
  return [
    prepareSave(scoutPointsTable, point),
    ...point.players.map(player => prepareSave(playerMarksTable, player)),
    ...point.lanes.map(lane => prepareSave(laneMarksTable, lane)),
  ];
}

/** Returns the deletions of the points and their marks. */
export async function prepareDeletePoints(
  database: AppDatabase,
  pointIds: string[],
): Promise<WriteOperation[]> {
  const marksClause = Q.where('pointId', Q.oneOf(pointIds));
  return [
    ...pointIds.map(id => prepareDelete(scoutPointsTable, id)),
    ...(await prepareDeleteMatching(database, [playerMarksTable, laneMarksTable], marksClause)),
  ];
}
