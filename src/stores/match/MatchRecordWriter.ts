import {compareStructural} from 'mobx';

import type {MatchRepository} from '../../database/MatchRepository';
import type {WriteOperation} from '../../database/operations';
import type {MatchRecord} from '../../domain/match/matchRecord';
import type {Clock} from '../../platform/Clock';

export type FinishedMatch = Omit<MatchRecord, 'updatedAt'>;

/**
 * Keeps the stored MatchRecords in step with the run. A change stays staged until a write succeeds,
 * so a result that a full disk refused is still saved after the next match has started.
 */
export class MatchRecordWriter {
  private readonly latestMatches = new Map<string, FinishedMatch | null>();
  private readonly stagedOperations = new Set<WriteOperation>();

  constructor(
    private readonly repository: MatchRepository,
    private readonly clock: Clock,
  ) {}

  /** A null `match` is unfinished and must have no record. */
  stageMatch(matchId: string, match: FinishedMatch | null): void {
    if (compareStructural(this.latestMatches.get(matchId) ?? null, match)) return;
    this.latestMatches.set(matchId, match);
    this.stagedOperations.add(
      match
        ? this.repository.prepareSaveMatch({...match, updatedAt: this.clock.getWallTimeMs()})
        : this.repository.prepareDeleteMatch(matchId),
    );
  }

  discardStagedMatches(): void {
    this.stagedOperations.clear();
  }

  async commitStagedMatches(
    writeBatch: (operations: readonly WriteOperation[]) => Promise<void>,
  ): Promise<void> {
    const operations = [...this.stagedOperations];
    await writeBatch(operations);
    operations.forEach(operation => this.stagedOperations.delete(operation));
  }
}
