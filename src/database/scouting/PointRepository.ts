import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {GameData} from '../../domain/scouting/eventData';
import type {PointAddress} from '../../domain/scouting/pointDraft';
import type {Game} from '../../domain/scouting/scoutingEvent';
import type {MarkedPoint, ScoutPoint} from '../../domain/scouting/scoutPoint';
import type {AppDatabase} from '../AppDatabase';
import {
  eventsTable,
  gamesTable,
  SCOUTING_TABLES,
  scoutPointsTable,
  teamsTable,
} from '../tables/scoutingTables';
import type {PointDraftRepository} from './PointDraftRepository';
import {attachMarks, prepareDeletePoints, prepareSavePoint} from './pointQueries';

/** Stores each point with its marks as one unit. */
export class PointRepository {
  constructor(
    private readonly database: AppDatabase,
    private readonly draftRepository: PointDraftRepository,
  ) {}

  findGameData(gameId: string): Promise<GameData | null> {
    return this.database.readConsistently(async () => {
      const game = await this.database.findRecord(gamesTable, gameId);
      if (!game) return null;
      const [event, team, points] = await Promise.all([
        this.database.findRecord(eventsTable, game.eventId),
        this.database.findRecord(teamsTable, game.teamId),
        this.listPoints(Q.where('gameId', gameId), Q.sortBy('number')),
      ]);
      return event && team && {event, team, game, points};
    });
  }

  observeGameData(gameId: string): Observable<GameData | null> {
    return this.database.observeQuery(SCOUTING_TABLES, () => this.findGameData(gameId));
  }

  /** Returns the points of the same team's other games, oldest first. */
  async listOtherGamePoints({id, teamId}: Game): Promise<MarkedPoint[]> {
    const gameIds = await this.database.listIds(
      gamesTable,
      Q.where('teamId', teamId),
      Q.where('id', Q.notEq(id)),
    );
    return this.listPoints(Q.where('gameId', Q.oneOf(gameIds)), Q.sortBy('createdAt'), Q.sortBy('number'));
  }

  /** Replaces the stored point and all its marks, and deletes the draft at `draftAddress`, in one batch. */
  savePoint(point: MarkedPoint, draftAddress: PointAddress): Promise<void> {
    return this.database.writeBatch(async () => [
      ...(await prepareDeletePoints(this.database, [point.id])),
      ...prepareSavePoint(point),
      this.draftRepository.prepareDeleteDraft(draftAddress),
    ]);
  }

  deletePoint({id, gameId}: ScoutPoint): Promise<void> {
    return this.database.writeBatch(async () => [
      ...(await prepareDeletePoints(this.database, [id])),
      this.draftRepository.prepareDeleteDraft({gameId, pointId: id}),
    ]);
  }

  private async listPoints(...clauses: Q.Clause[]): Promise<MarkedPoint[]> {
    return attachMarks(this.database, await this.database.listRecords(scoutPointsTable, ...clauses));
  }
}
