import type {CueSound} from '../domain/cues/cue';
import type {Clock} from '../platform/Clock';
import type {CueAudioBuffer, CueAudioContext, CueGainNode} from '../platform/CueAudioContext';
import {synthesizeSound} from './synthesizeSound';

const STALL_TIMEOUT_MS = 300;
const REOPEN_INTERVAL_MS = 2000;

type AudioStatus = 'starting' | 'running' | 'failed';

interface Connection {
  context: CueAudioContext;
  gainNode: CueGainNode;
  polledAudioTimeS: number;
}

/**
 * Owns one audio context. Contexts have no error event and can report "running" with a frozen clock,
 * so the only evidence of working audio is a `currentTime` that advances between polls.
 */
export class AudioOutput {
  private connection: Connection | null = null;
  private status: AudioStatus = 'starting';
  /** Monotonic time of the last attempt to open or the last advance of the audio clock; null while closed. */
  private lastActivityMs: number | null = null;
  /** Buffers are not bound to a context, so each sound is synthesized once per sample rate. */
  private readonly buffers = new Map<string, CueAudioBuffer>();

  constructor(
    private readonly createContext: () => CueAudioContext,
    private readonly clock: Clock,
  ) {}

  /** Opens a context if there is none, replaces one that has failed, and returns the resulting status. */
  pollStatus(): AudioStatus {
    const nowMs = this.clock.getMonotonicTimeMs();
    const idleMs = nowMs - (this.lastActivityMs ?? nowMs);

    if (this.pollAudioClock()) {
      this.status = 'running';
      this.lastActivityMs = nowMs;
      return this.status;
    }
    if (idleMs > STALL_TIMEOUT_MS) {
      this.status = 'failed';
    }
    if (this.lastActivityMs === null || idleMs > REOPEN_INTERVAL_MS) {
      this.lastActivityMs = nowMs;
      this.openConnection();
    }
    return this.status;
  }

  /** Returns 0 while there is no context. */
  getAudioTimeS(): number {
    return this.connection?.context.currentTime ?? 0;
  }

  setVolume(volume: number): void {
    if (this.connection) this.connection.gainNode.gain.value = volume;
  }

  /** Synthesizes `sounds` now, unless they are cached, so that `scheduleSound` does not have to. */
  preloadSounds(sounds: readonly CueSound[]): void {
    const {connection} = this;
    if (connection) sounds.forEach(sound => this.getBuffer(connection.context, sound));
  }

  /** Requires status "running": nodes created on a stopped context can hang the JS thread. Returns a cancel function. */
  scheduleSound(sound: CueSound, audioTimeS: number): () => void {
    const {connection} = this;
    if (!connection) throw new Error(`scheduleSound requires status "running", got "${this.status}"`);

    const sourceNode = connection.context.createBufferSource();
    sourceNode.buffer = this.getBuffer(connection.context, sound);
    sourceNode.connect(connection.gainNode);
    sourceNode.start(audioTimeS);
    return () => {
      // The phone's audio graph frees a stopped node only while that node is still connected.
      if (this.connection === connection) sourceNode.stop();
    };
  }

  close(): void {
    this.closeConnection();
    this.status = 'starting';
    this.lastActivityMs = null;
  }

  /** Returns whether the audio clock has advanced since the previous call. */
  private pollAudioClock(): boolean {
    if (this.connection?.context.state !== 'running') return false;
    const previousAudioTimeS = this.connection.polledAudioTimeS;
    this.connection.polledAudioTimeS = this.connection.context.currentTime;
    return this.connection.polledAudioTimeS > previousAudioTimeS;
  }

  private async openConnection(): Promise<void> {
    this.closeConnection();
    try {
      const context = this.createContext();
      const gainNode = context.createGain();
      gainNode.connect(context.destination);
      this.connection = {context, gainNode, polledAudioTimeS: context.currentTime};
      await context.resume();
    } catch {
      // The audio clock does not advance after this failure, so pollStatus reports it and retries.
    }
  }

  private async closeConnection(): Promise<void> {
    const context = this.connection?.context;
    this.connection = null;
    try {
      await context?.close();
    } catch {
      // A failed context can reject close(). It is discarded either way.
    }
  }

  private getBuffer(context: CueAudioContext, sound: CueSound): CueAudioBuffer {
    const key = `${sound}@${context.sampleRate}`;
    let buffer = this.buffers.get(key);
    if (!buffer) {
      const samples = synthesizeSound(sound, context.sampleRate);
      buffer = context.createBuffer(1, samples.length, context.sampleRate);
      buffer.copyToChannel(samples, 0);
      this.buffers.set(key, buffer);
    }
    return buffer;
  }
}
