import {action, computed, makeObservable, observable, observableShallow} from 'mobx';

import type {Backup} from '../../domain/backup/backupFile';
import type {ImportReport} from '../../domain/backup/importReport';
import type {GameConflicts} from '../../domain/backup/mergeBackup';
import type {PointConflict, PointSource} from '../../domain/backup/mergePoints';

/** A valid file, what importing it would change, and the user's answers to its conflicts. */
export class ImportPreview {
  readonly keptPoints = new Map<string, PointSource>();
  readonly separateGameIds = new Set<string>();
  /** False while every answer is one that the sender preselected. */
  hasUserAnswers = false;

  constructor(
    readonly backup: Backup,
    readonly report: ImportReport,
  ) {
    for (const conflict of this.conflicts) {
      if (conflict.isIncomingPreferred) this.keptPoints.set(conflict.incoming.id, 'incoming');
    }
    makeObservable(this, {
      keptPoints: observableShallow,
      separateGameIds: observableShallow,
      hasUserAnswers: observable,
      conflicts: computed,
      counts: computed,
      unansweredCount: computed,
      commonAnswer: computed,
      answerConflicts: action,
      setGameSeparate: action,
    });
  }

  /** The conflicts that need an answer: those of a game that stays separate do not. */
  get conflicts(): PointConflict[] {
    return this.report.conflictingGames.flatMap(game => (this.isGameSeparate(game) ? [] : game.conflicts));
  }

  /** The report's counts, in which a game that stays separate is new, with all its points. */
  get counts(): ImportReport['counts'] {
    const {games, points} = this.report.counts;
    const conflictCount = this.conflicts.length;
    const addedCount = points.addedCount + points.conflictCount - conflictCount;
    return {
      ...this.report.counts,
      games: {...games, addedCount: games.addedCount + this.separateGameIds.size},
      points: {...points, addedCount, conflictCount},
    };
  }

  get unansweredCount(): number {
    return this.conflicts.filter(conflict => this.findAnswer(conflict) === null).length;
  }

  /** Null unless every conflict has the same answer. */
  get commonAnswer(): PointSource | null {
    const [answer = null, ...otherAnswers] = new Set(
      this.conflicts.map(conflict => this.findAnswer(conflict)),
    );
    return otherAnswers.length === 0 ? answer : null;
  }

  findAnswer(conflict: PointConflict): PointSource | null {
    return this.keptPoints.get(conflict.incoming.id) ?? null;
  }

  isGameSeparate({separableGameId}: GameConflicts): boolean {
    return separableGameId !== null && this.separateGameIds.has(separableGameId);
  }

  answerConflicts(conflicts: readonly PointConflict[], keptSource: PointSource): void {
    this.hasUserAnswers = true;
    conflicts.forEach(conflict => this.keptPoints.set(conflict.incoming.id, keptSource));
  }

  setGameSeparate(gameId: string, isSeparate: boolean): void {
    this.hasUserAnswers = true;
    if (isSeparate) {
      this.separateGameIds.add(gameId);
    } else {
      this.separateGameIds.delete(gameId);
    }
  }
}
