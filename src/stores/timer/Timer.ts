import {action, computed, makeObservable, observable, observableRef} from 'mobx';

import type {CueScheduler, CueSource} from '../../audio/CueScheduler';
import type {DraftRepository} from '../../database/DraftRepository';
import type {WriteOperation} from '../../database/operations';
import type {Cue} from '../../domain/cues/cue';
import type {Clock} from '../../platform/Clock';
import type {SaveStore} from '../SaveStore';
import type {SleepAwareClock} from './SleepAwareClock';

export type TimerKind = 'match' | 'practice' | 'drill';

/** The rules of one kind of timer, implemented by its store. */
export interface TimerDelegate<Run> {
  /** Returns the cues in [fromMs, toMs), in time order. */
  listCues(run: Run, fromMs: number, toMs: number): Cue[];
  isFinished(run: Run, elapsedMs: number): boolean;
  /** Ends or clears the run, because the user starts another timer. */
  interruptRun(): void;
  /** Drops the operations that `wrapWrite` would add, because all data has been deleted. */
  discardPendingWrites?(): void;
  /** Set when `wrapWrite` saves the result. Otherwise a finished run stays stored until `commitRun` or `discardRun`. */
  deletesSnapshotOnFinish?: boolean;
  /** Wraps each write of the snapshot, so that the store can add operations to its batch. */
  wrapWrite?(writeSnapshot: (otherOperations: readonly WriteOperation[]) => Promise<void>): Promise<void>;
}

interface TimerSnapshot<Run> {
  run: Run;
  /** `elapsedMs` and `wallTimeMs` describe the same instant. */
  elapsedMs: number;
  wallTimeMs: number;
}

export interface TimerDependencies {
  clock: Clock;
  sleepAwareClock: SleepAwareClock;
  cueScheduler: CueScheduler;
  saveStore: SaveStore;
}

/**
 * Gives a run its elapsed time, its cues and recovery after process death.
 * A run is immutable JSON data, typically a configuration and a list of timestamped commands.
 */
export class Timer<Run> {
  run: Run | null = null;
  /** Time since `startRun` at the latest tick or command. It includes pauses, which are commands in the run. */
  elapsedMs = 0;

  private startTimeMs = 0;
  private readonly cueSource: CueSource = {
    readElapsedMs: () => this.readElapsedMs(),
    listCues: (fromMs, toMs) => (this.run === null ? [] : this.delegate.listCues(this.run, fromMs, toMs)),
    isFinished: () => !this.isRunning,
  };

  constructor(
    readonly kind: TimerKind,
    readonly delegate: TimerDelegate<Run>,
    private readonly drafts: DraftRepository<TimerSnapshot<Run>>,
    private readonly dependencies: TimerDependencies,
  ) {
    makeObservable<this, 'setRun' | 'clearRun'>(this, {
      run: observableRef,
      elapsedMs: observable,
      isRunning: computed,
      setRun: action,
      clearRun: action,
      updateRun: action,
      updateElapsedTime: action,
    });
  }

  /** True from the start of a run to its end, also while it is paused. */
  get isRunning(): boolean {
    return this.run !== null && !this.delegate.isFinished(this.run, this.elapsedMs);
  }

  startRun(run: Run): void {
    this.setRun(run, 0);
    this.dependencies.cueScheduler.startPlayback(this.cueSource, 0);
    this.saveSnapshot();
  }

  /** Replaces the run. `getNextRun` receives the exact current time, not that of the last tick. */
  updateRun(getNextRun: (run: Run, elapsedMs: number) => Run): void {
    if (this.run === null) return;
    this.updateElapsedTime();
    const nextRun = getNextRun(this.run, this.elapsedMs);
    if (nextRun === this.run) return;
    this.run = nextRun;
    this.dependencies.cueScheduler.rebuildQueue(this.cueSource, this.elapsedMs);
    this.saveSnapshot();
  }

  /** Saves the run's result and deletes its snapshot in one batch. On failure it rejects and keeps the run. */
  async commitRun(resultOperations: readonly WriteOperation[]): Promise<void> {
    const {run} = this;
    await this.drafts.deleteDraft(resultOperations);
    this.dependencies.saveStore.clearFailure(this);
    if (this.run === run) this.clearRun();
  }

  /** Discards the run at once, and then deletes its snapshot. */
  discardRun(): void {
    if (this.run === null) return;
    if (this.isRunning) this.dependencies.cueScheduler.stopPlayback();
    this.clearRun();
    this.saveSnapshot();
  }

  /** Continues the stored run, if there is one. The wall clock measures the time without a process. */
  async restoreRun(): Promise<void> {
    const snapshot = await this.drafts.findDraft();
    if (!snapshot) return;
    const downtimeMs = Math.max(0, this.dependencies.clock.getWallTimeMs() - snapshot.wallTimeMs);
    this.setRun(snapshot.run, snapshot.elapsedMs + downtimeMs);
  }

  updateElapsedTime(): void {
    this.elapsedMs = this.readElapsedMs();
  }

  /** Queues the future cues and skips those that were missed. */
  resumeCues(): void {
    this.dependencies.cueScheduler.startPlayback(this.cueSource, this.readElapsedMs());
  }

  /** Stores the current run, or deletes the stored one if there is none. A retry stores the state of its own time. */
  saveSnapshot(): void {
    const {clock, saveStore} = this.dependencies;
    const writeSnapshot = (otherOperations: readonly WriteOperation[]): Promise<void> => {
      if (this.run === null || (this.delegate.deletesSnapshotOnFinish && !this.isRunning)) {
        return this.drafts.deleteDraft(otherOperations);
      }
      const snapshot = {run: this.run, elapsedMs: this.readElapsedMs(), wallTimeMs: clock.getWallTimeMs()};
      return this.drafts.saveDraft(snapshot, otherOperations);
    };
    saveStore.attemptSave(this, () => this.delegate.wrapWrite?.(writeSnapshot) ?? writeSnapshot([]));
  }

  private readElapsedMs(): number {
    return this.dependencies.sleepAwareClock.readTimeMs() - this.startTimeMs;
  }

  /** The elapsed time keeps counting, because the scheduler uses it to await the end of the last cue. */
  private clearRun(): void {
    this.run = null;
  }

  private setRun(run: Run, elapsedMs: number): void {
    this.startTimeMs = this.dependencies.sleepAwareClock.readTimeMs() - elapsedMs;
    this.elapsedMs = elapsedMs;
    this.run = run;
  }
}
