import {action, compareStructural, makeObservable, observable} from 'mobx';

import type {Cue, CueSound} from '../domain/cues/cue';
import {SECOND_MS} from '../domain/time/duration';
import type {CancelTimeout, Clock} from '../platform/Clock';
import type {AudioOutput} from './AudioOutput';
import {getSoundDurationMs} from './cueSounds';

const LOOKAHEAD_MS = 15 * SECOND_MS;
const REFILL_INTERVAL_MS = SECOND_MS;
const POLL_INTERVAL_MS = 40;
/** A cue that is later than this is skipped. The margin covers a command's own cue and the start of a context. */
const MAX_LATENESS_MS = 400;
/** Larger than the steps in which audio clocks advance, so that only a real interruption moves queued cues. */
const MAX_DRIFT_MS = 100;
/** Limits flashes to three per second. */
const MIN_FLASH_INTERVAL_MS = 334;
/** A tap starts these without lookahead, and has no time to synthesize them. */
const COMMAND_SOUNDS: CueSound[] = ['pointEnd', 'matchEnd', 'warning'];

export interface CueSource {
  readElapsedMs(): number;
  /** Returns the cues in [fromMs, toMs), in time order. */
  listCues(fromMs: number, toMs: number): Cue[];
  /** True once no cue lies in the future. */
  isFinished(): boolean;
}

interface CueQueue {
  /** Audio time of `elapsedMs` 0. It is fixed for the life of the queue, which keeps the spacing of cues exact. */
  originAudioTimeS: number;
  filledUntilMs: number;
  pendingCues: {cue: Cue; audioTimeS: number; cancelSound: () => void}[];
}

/** Keeps a source's next cues queued on the audio clock, and signals a flash for each cue that cannot be heard. */
export class CueScheduler {
  flashCount = 0;
  hasAudioFailed = false;

  private source: CueSource | null = null;
  private queue: CueQueue | null = null;
  private playbackStartMs = 0;
  /** Cues that have been played or flashed, and are recent enough to be listed again. */
  private handledCues: Cue[] = [];
  private soundEndMs = 0;
  private lastFlashMs = -Infinity;
  private cancelPoll: CancelTimeout | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly clock: Clock,
    private readonly getVolume: () => number,
  ) {
    makeObservable<this, 'pollSource'>(this, {
      flashCount: observable,
      hasAudioFailed: observable,
      pollSource: action,
      stopPlayback: action,
    });
  }

  /** Plays the cues of `source` from `fromMs` on, and closes the output after the last one. */
  startPlayback(source: CueSource, fromMs: number): void {
    this.clearQueue();
    this.source = source;
    this.playbackStartMs = fromMs;
    this.handledCues = [];
    this.soundEndMs = 0;
    this.pollSource();
  }

  /** Requeues the cues after the source has changed. A cue that has started is neither cut off nor repeated. */
  rebuildQueue(source: CueSource, changedAtMs: number): void {
    if (this.source !== source) {
      this.startPlayback(source, changedAtMs);
      return;
    }
    this.clearQueue();
    this.pollSource();
  }

  stopPlayback(): void {
    this.cancelPoll?.();
    this.clearQueue();
    this.output.close();
    this.source = null;
    this.hasAudioFailed = false;
  }

  private pollSource(): void {
    const {source} = this;
    if (!source) return;
    this.cancelPoll?.();
    this.cancelPoll = this.clock.scheduleTimeout(() => this.pollSource(), POLL_INTERVAL_MS);

    this.removeStartedCues();
    const volume = this.getVolume();
    const status = volume > 0 ? this.output.pollStatus() : 'muted';
    this.hasAudioFailed = status === 'failed';

    if (status === 'running') {
      this.output.setVolume(volume);
      this.fillQueue(source);
      this.output.preloadSounds(COMMAND_SOUNDS);
    } else if (status !== 'starting') {
      this.clearQueue();
      this.flashDueCues(source);
    }
    if (status === 'muted') this.output.close();
    if (this.hasLastCueEnded(source)) this.stopPlayback();
  }

  private fillQueue(source: CueSource): void {
    const nowMs = source.readElapsedMs();
    const nowAudioTimeS = this.output.getAudioTimeS();
    const originAudioTimeS = nowAudioTimeS - nowMs / SECOND_MS;
    if (this.queue && Math.abs(originAudioTimeS - this.queue.originAudioTimeS) * SECOND_MS > MAX_DRIFT_MS) {
      this.clearQueue();
    }
    this.queue ??= {originAudioTimeS, filledUntilMs: 0, pendingCues: []};

    const {queue} = this;
    const toMs = nowMs + LOOKAHEAD_MS;
    if (toMs - queue.filledUntilMs < REFILL_INTERVAL_MS) return;
    for (const cue of this.listUnhandledCues(source, queue.filledUntilMs, toMs)) {
      const audioTimeS = Math.max(nowAudioTimeS, queue.originAudioTimeS + cue.elapsedMs / SECOND_MS);
      queue.pendingCues.push({
        cue,
        audioTimeS,
        cancelSound: this.output.scheduleSound(cue.sound, audioTimeS),
      });
    }
    queue.filledUntilMs = toMs;
  }

  private removeStartedCues(): void {
    if (!this.queue) return;
    const nowAudioTimeS = this.output.getAudioTimeS();
    const {pendingCues, originAudioTimeS} = this.queue;
    for (const {cue, audioTimeS} of pendingCues.filter(pending => pending.audioTimeS <= nowAudioTimeS)) {
      const endMs = (audioTimeS - originAudioTimeS) * SECOND_MS + getSoundDurationMs(cue.sound);
      this.soundEndMs = Math.max(this.soundEndMs, endMs);
      this.handledCues.push(cue);
    }
    this.queue.pendingCues = pendingCues.filter(pending => pending.audioTimeS > nowAudioTimeS);
  }

  private clearQueue(): void {
    this.removeStartedCues();
    this.queue?.pendingCues.forEach(pending => pending.cancelSound());
    this.queue = null;
  }

  private flashDueCues(source: CueSource): void {
    const monotonicTimeMs = this.clock.getMonotonicTimeMs();
    for (const cue of this.listDueCues(source)) {
      this.handledCues.push(cue);
      if (cue.sound !== 'click' && monotonicTimeMs - this.lastFlashMs >= MIN_FLASH_INTERVAL_MS) {
        this.lastFlashMs = monotonicTimeMs;
        this.flashCount++;
      }
    }
  }

  private hasLastCueEnded(source: CueSource): boolean {
    // The margin lets the output's own buffer drain, which takes longest over Bluetooth.
    return (
      source.isFinished() &&
      source.readElapsedMs() > this.soundEndMs + MAX_LATENESS_MS &&
      this.listDueCues(source).length === 0
    );
  }

  private listDueCues(source: CueSource): Cue[] {
    return this.listUnhandledCues(source, 0, source.readElapsedMs() + 1);
  }

  private listUnhandledCues(source: CueSource, fromMs: number, toMs: number): Cue[] {
    const earliestMs = Math.max(this.playbackStartMs, source.readElapsedMs() - MAX_LATENESS_MS);
    this.handledCues = this.handledCues.filter(cue => cue.elapsedMs >= earliestMs);
    return source
      .listCues(Math.max(fromMs, earliestMs), toMs)
      .filter(cue => !this.handledCues.some(handledCue => compareStructural(handledCue, cue)));
  }
}
