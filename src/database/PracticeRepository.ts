import {Q} from '@nozbe/watermelondb';
import type {Observable} from 'rxjs';

import type {PracticePoint} from '../domain/practice/practicePoint';
import type {OutcomeCounts} from '../domain/practice/practiceStats';
import type {LocalDate} from '../domain/time/localDate';
import type {AppDatabase} from './AppDatabase';
import {DraftRepository} from './DraftRepository';
import {prepareDelete, prepareSave, type WriteOperation} from './operations';
import {practicePointsTable} from './tables/practiceTables';

/** Every list of points is newest first. */
export class PracticeRepository {
  private readonly timeLimitDrafts: DraftRepository<number | null>;

  constructor(private readonly database: AppDatabase) {
    this.timeLimitDrafts = new DraftRepository(database, 'practiceTimeLimit');
  }

  observeAllPoints(): Observable<PracticePoint[]> {
    return this.observePoints();
  }

  observeLatestPoints(limit: number): Observable<PracticePoint[]> {
    return this.observePoints(Q.take(limit));
  }

  observePointsOfDate(date: LocalDate): Observable<PracticePoint[]> {
    return this.observePoints(Q.where('sessionDate', date));
  }

  /** Counts all points without loading any. */
  observeOutcomeCounts(): Observable<OutcomeCounts> {
    return this.database.observeQuery([practicePointsTable], async () => {
      const [pointCount, wonCount, lostCount] = await Promise.all([
        this.database.countRecords(practicePointsTable),
        this.database.countRecords(practicePointsTable, Q.where('outcome', 'won')),
        this.database.countRecords(practicePointsTable, Q.where('outcome', 'lost')),
      ]);
      return {pointCount, wonCount, decidedCount: wonCount + lostCount};
    });
  }

  savePoint(point: PracticePoint): Promise<void> {
    return this.database.writeBatch([this.prepareSavePoint(point)]);
  }

  prepareSavePoint(point: PracticePoint): WriteOperation {
    return prepareSave(practicePointsTable, point);
  }

  deletePoint(pointId: string): Promise<void> {
    return this.database.writeBatch([prepareDelete(practicePointsTable, pointId)]);
  }

  /** Emits null while the time limit is off. */
  observeTimeLimit(): Observable<number | null> {
    return this.timeLimitDrafts.observeDraft();
  }

  saveTimeLimit(timeLimitMs: number | null): Promise<void> {
    return this.timeLimitDrafts.saveDraft(timeLimitMs);
  }

  private observePoints(...clauses: Q.Clause[]): Observable<PracticePoint[]> {
    return this.database.observeQuery([practicePointsTable], () =>
      this.database.listRecords(practicePointsTable, Q.sortBy('createdAt', Q.desc), ...clauses),
    );
  }
}
