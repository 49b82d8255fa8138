import {computed, makeObservable} from 'mobx';
import {v4 as createUuid} from 'uuid';

import type {DrillSessionRepository} from '../../database/DrillSessionRepository';
import {listDrillCues} from '../../domain/drill/drillCues';
import {DEFAULT_DRILL_CONFIG, type DrillPreset} from '../../domain/drill/drillPreset';
import {
  computeDrillState,
  createDrillRun,
  type DrillRun,
  type DrillState,
  skipDrillPhase,
} from '../../domain/drill/drillRun';
import {buildDrillTimeline, type DrillTimeline} from '../../domain/drill/drillTimeline';
import {stopStopwatch, toggleStopwatch} from '../../domain/time/stopwatch';
import type {Clock} from '../../platform/Clock';
import type {Timer} from '../timer/Timer';
import type {TimerCoordinator} from '../timer/TimerCoordinator';
import {updateStopwatch} from '../timer/updateStopwatch';

/** A null object, which keeps `preset` and `state` defined while the status is "idle". */
const IDLE_RUN = createDrillRun('', 0, {...DEFAULT_DRILL_CONFIG, id: '', builtIn: false, updatedAt: 0});

interface Dependencies {
  clock: Clock;
  timerCoordinator: TimerCoordinator;
  drillSessionRepository: DrillSessionRepository;
}

/** The current drill. An ended drill stays stored until it is saved or discarded. */
export class DrillStore {
  private readonly timer: Timer<DrillRun>;

  constructor(private readonly dependencies: Dependencies) {
    this.timer = dependencies.timerCoordinator.createTimer<DrillRun>('drill', {
      listCues: (run, fromMs, toMs) => listDrillCues(run, this.timeline, fromMs, toMs),
      isFinished: () => this.state.phase === 'done',
      interruptRun: () => this.discardDrill(),
    });
    makeObservable(this, {status: computed, preset: computed, timeline: computed, state: computed});
  }

  get status(): 'idle' | 'running' | 'ended' {
    if (this.timer.isRunning) return 'running';
    return this.timer.run ? 'ended' : 'idle';
  }

  get preset(): DrillPreset {
    return (this.timer.run ?? IDLE_RUN).preset;
  }

  get timeline(): DrillTimeline {
    return buildDrillTimeline(this.preset);
  }

  /** Changes at every tick. Components observe values derived from it. */
  get state(): DrillState {
    return computeDrillState(this.timer.run ?? IDLE_RUN, this.timeline, this.timer.elapsedMs);
  }

  /** Replaces any current drill. */
  startDrill(preset: DrillPreset): void {
    this.timer.startRun(createDrillRun(createUuid(), this.dependencies.clock.getWallTimeMs(), preset));
  }

  togglePause(): void {
    updateStopwatch(this.timer, toggleStopwatch);
  }

  skipPhase(): void {
    this.timer.updateRun((run, elapsedMs) =>
      this.timer.isRunning ? skipDrillPhase(run, this.state, elapsedMs) : run,
    );
  }

  endDrill(): void {
    updateStopwatch(this.timer, stopStopwatch);
  }

  discardDrill(): void {
    this.timer.discardRun();
  }

  /** Saves the ended drill as a DrillSession. On failure it rejects and keeps the drill. */
  async saveSession(rating: number, note: string): Promise<void> {
    const {run} = this.timer;
    if (!run) return;
    await this.timer.commitRun([
      this.dependencies.drillSessionRepository.prepareSaveSession({
        id: run.sessionId,
        presetId: run.preset.id,
        presetName: run.preset.name,
        completedRounds: this.state.completedRounds,
        totalMs: this.state.activeMs,
        rating,
        note: note.trim(),
        createdAt: run.startedAt,
        updatedAt: this.dependencies.clock.getWallTimeMs(),
      }),
    ]);
  }
}
