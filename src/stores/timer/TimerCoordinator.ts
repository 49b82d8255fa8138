import {action, computed, makeObservable, observableRef, reaction} from 'mobx';

import type {AppDatabase} from '../../database/AppDatabase';
import {DraftRepository} from '../../database/DraftRepository';
import type {KeepAwake} from '../../platform/Adapters';
import type {AppLifecycle} from '../../platform/AppLifecycle';
import type {CancelTimeout} from '../../platform/Clock';
import {SleepAwareClock} from './SleepAwareClock';
import {Timer, type TimerDelegate, type TimerDependencies, type TimerKind} from './Timer';

const TICK_INTERVAL_MS = 40;

interface Dependencies extends Omit<TimerDependencies, 'sleepAwareClock'> {
  appLifecycle: AppLifecycle;
  keepAwake: KeepAwake;
  database: AppDatabase;
}

/** Drives the one running timer: its ticks, the keep-awake flag and its reaction to the app life cycle. */
export class TimerCoordinator {
  private timers: readonly Timer<unknown>[] = [];
  private readonly sleepAwareClock: SleepAwareClock;
  private readonly disposers: (() => void)[];
  private isInBackground: boolean;
  private cancelTick: CancelTimeout | null = null;

  constructor(private readonly dependencies: Dependencies) {
    const {appLifecycle, clock} = dependencies;
    this.sleepAwareClock = new SleepAwareClock(clock, appLifecycle.getStatus() === 'active');
    this.isInBackground = appLifecycle.getStatus() === 'background';
    makeObservable<this, 'timers'>(this, {
      timers: observableRef,
      runningTimer: computed,
      createTimer: action,
    });
    this.disposers = [
      appLifecycle.addListener(() => this.handleAppStatusChange()),
      reaction(
        () => this.runningTimer !== null,
        isRunning => this.setTicking(isRunning),
      ),
    ];
  }

  get runningTimer(): Timer<unknown> | null {
    return this.timers.find(timer => timer.isRunning) ?? null;
  }

  createTimer<Run>(kind: TimerKind, delegate: TimerDelegate<Run>): Timer<Run> {
    const {dependencies, sleepAwareClock} = this;
    const timer = new Timer<Run>(
      kind,
      delegate,
      new DraftRepository(dependencies.database, `timer.${kind}`),
      {...dependencies, sleepAwareClock},
    );
    this.timers = [...this.timers, timer];
    return timer;
  }

  async restoreRuns(): Promise<void> {
    await Promise.all(this.timers.map(timer => timer.restoreRun()));
    if (!this.isInBackground) this.runningTimer?.resumeCues();
  }

  discardRuns(): void {
    for (const timer of this.timers) {
      timer.delegate.discardPendingWrites?.();
      timer.discardRun();
    }
  }

  dispose(): void {
    this.disposers.forEach(disposer => disposer());
    this.setTicking(false);
    this.dependencies.cueScheduler.stopPlayback();
  }

  private setTicking(isTicking: boolean): void {
    this.dependencies.keepAwake.setEnabled(isTicking);
    this.cancelTick?.();
    if (isTicking) this.scheduleTick();
  }

  private scheduleTick(): void {
    this.cancelTick = this.dependencies.clock.scheduleTimeout(() => {
      // Scheduled first, so that a tick that finishes the run cancels its successor.
      this.scheduleTick();
      this.runningTimer?.updateElapsedTime();
    }, TICK_INTERVAL_MS);
  }

  private handleAppStatusChange(): void {
    const status = this.dependencies.appLifecycle.getStatus();
    const wasInBackground = this.isInBackground;
    this.isInBackground = status === 'background';
    this.sleepAwareClock.setAppActive(status === 'active');
    this.runningTimer?.updateElapsedTime();
    this.runningTimer?.saveSnapshot();

    if (this.isInBackground) {
      this.dependencies.cueScheduler.stopPlayback();
    } else if (wasInBackground) {
      this.runningTimer?.resumeCues();
    }
  }
}
