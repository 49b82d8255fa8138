import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {DrillSession} from '../domain/drill/drillSession';
import type {AppDatabase} from './AppDatabase';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {drillSessionsTable} from './tables/drillTables';

/** Every list of sessions is newest first. */
export class DrillSessionRepository {
  constructor(private readonly database: AppDatabase) {}

  observeAllSessions(): Observable<DrillSession[]> {
    return this.observeSessions();
  }

  observeLatestSessions(limit: number): Observable<DrillSession[]> {
    return this.observeSessions(Q.take(limit));
  }

  observeSessionCountSince(wallTimeMs: number): Observable<number> {
    return this.database.observeQuery([drillSessionsTable], () =>
      this.database.countRecords(drillSessionsTable, Q.where('createdAt', Q.gte(wallTimeMs))),
    );
  }

  saveSession(session: DrillSession): Promise<void> {
    return this.database.writeBatch([this.prepareSaveSession(session)]);
  }

  prepareSaveSession(session: DrillSession): WriteOperation {
    return prepareSave(drillSessionsTable, session);
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(drillSessionsTable, sessionId)]);
  }

  private observeSessions(...clauses: Q.Clause[]): Observable<DrillSession[]> {
    return this.database.observeQuery([drillSessionsTable], () =>
      this.database.listRecords(drillSessionsTable, Q.sortBy('createdAt', Q.desc), ...clauses),
    );
  }
}
