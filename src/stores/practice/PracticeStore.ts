import {computed, makeObservable} from 'mobx';
import {v4 as createUuid} from 'uuid';

import type {PracticeRepository} from '../../database/PracticeRepository';
import type {PointEntry} from '../../domain/practice/practicePoint';
import {
  computeRepState,
  IDLE_REP_STATE,
  listRepCues,
  type PracticeRep,
  type RepPhase,
  type RepState,
} from '../../domain/practice/practiceRep';
import {toLocalDate} from '../../domain/time/localDate';
import {STARTED_STOPWATCH, stopStopwatch, toggleStopwatch} from '../../domain/time/stopwatch';
import type {Clock} from '../../platform/Clock';
import type {Timer} from '../timer/Timer';
import type {TimerCoordinator} from '../timer/TimerCoordinator';
import {updateStopwatch} from '../timer/updateStopwatch';

interface Dependencies {
  clock: Clock;
  timerCoordinator: TimerCoordinator;
  practiceRepository: PracticeRepository;
}

/** The current practice rep. An ended rep stays stored until it is logged or discarded. */
export class PracticeStore {
  private readonly timer: Timer<PracticeRep>;

  constructor(private readonly dependencies: Dependencies) {
    this.timer = dependencies.timerCoordinator.createTimer<PracticeRep>('practice', {
      listCues: listRepCues,
      isFinished: () => this.phase === 'ended',
      interruptRun: () => this.discardRep(),
    });
    makeObservable(this, {state: computed, phase: computed, isPaused: computed});
  }

  /** Changes at every tick. Components observe values derived from it. */
  get state(): RepState {
    const {run} = this.timer;
    return run ? computeRepState(run, this.timer.elapsedMs) : IDLE_REP_STATE;
  }

  get phase(): RepPhase {
    return this.state.phase;
  }

  get isPaused(): boolean {
    return this.state.isPaused;
  }

  startRep(timeLimitMs: number | null): void {
    this.timer.startRun({pointId: createUuid(), timeLimitMs, stopwatch: STARTED_STOPWATCH});
  }

  togglePause(): void {
    updateStopwatch(this.timer, toggleStopwatch);
  }

  stopRep(): void {
    updateStopwatch(this.timer, stopStopwatch);
  }

  discardRep(): void {
    this.timer.discardRun();
  }

  /** Saves the ended rep as a PracticePoint. On failure it rejects and keeps the rep. */
  async logRep(entry: PointEntry): Promise<void> {
    const {clock, practiceRepository} = this.dependencies;
    const {run} = this.timer;
    if (!run) return;
    const nowMs = clock.getWallTimeMs();
    await this.timer.commitRun([
      practiceRepository.prepareSavePoint({
        ...entry,
        id: run.pointId,
        durationMs: this.state.durationMs,
        sessionDate: toLocalDate(nowMs),
        createdAt: nowMs,
        updatedAt: nowMs,
      }),
    ]);
  }
}
