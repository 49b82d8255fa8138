import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {MatchRecord} from '../domain/match/matchRecord';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {matchRecordsTable} from './tables/matchTables';

export class MatchRepository {
  constructor(private readonly database: AppDatabase) {}

  /** Emits the latest `limit` matches, newest first. */
  observeMatches(limit: number): Observable<MatchRecord[]> {
    return this.database.observeQuery([matchRecordsTable], () =>
      this.database.listRecords(matchRecordsTable, Q.sortBy('startedAt', Q.desc), Q.take(limit)),
    );
  }

  observeMatch(matchId: string): Observable<MatchRecord | null> {
    return this.database.observeQuery([matchRecordsTable], () =>
      this.database.findRecord(matchRecordsTable, matchId),
    );
  }

  saveMatch(record: MatchRecord): Promise<void> {
    return this.database.writeBatch([this.prepareSaveMatch(record)]);
  }

  deleteMatch(matchId: string): Promise<void> {
    return this.database.writeBatch([this.prepareDeleteMatch(matchId)]);
  }

  prepareSaveMatch(record: MatchRecord): WriteOperation {
    return prepareSave(matchRecordsTable, record);
  }

  prepareDeleteMatch(matchId: string): WriteOperation {
    return prepareDelete(matchRecordsTable, matchId);
  }
}
