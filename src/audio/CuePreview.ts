import {type Cue, selectCues} from '../domain/cues/cue';
import type {Clock} from '../platform/Clock';
import type {CueScheduler} from './CueScheduler';

/** Plays sample cues. It has its own scheduler, so that a running timer's queue is not disturbed. */
export class CuePreview {
  constructor(
    readonly scheduler: CueScheduler,
    private readonly clock: Clock,
  ) {}

  /** Replaces any preview in progress. Each cue's `elapsedMs` counts from this call. */
  playCues(cues: readonly Cue[]): void {
    const startMs = this.clock.getMonotonicTimeMs();
    const readElapsedMs = (): number => this.clock.getMonotonicTimeMs() - startMs;
    this.scheduler.startPlayback(
      {
        readElapsedMs,
        listCues: (fromMs, toMs) => selectCues(cues, fromMs, toMs),
        isFinished: () => cues.every(cue => cue.elapsedMs <= readElapsedMs()),
      },
      0,
    );
  }

  stopCues(): void {
    this.scheduler.stopPlayback();
  }
}
