import {CUE_SOUNDS} from '../src/audio/cueSounds';
import {synthesizeSound} from '../src/audio/synthesizeSound';

const SAMPLE_RATE = 8000;

function computeChecksum(samples) {
  return samples.reduce((sum, sample, index) => sum + sample * index, 0);
}

const SOUNDS_BY_CHECKSUM = new Map(
  Object.keys(CUE_SOUNDS).map(sound => [computeChecksum(synthesizeSound(sound, SAMPLE_RATE)), sound]),
);

/** Creates audio contexts that follow a FakeClock, and records the sounds scheduled on them. */
export class FakeAudioDevice {
  /** Makes context creation throw. */
  isUnavailable = false;
  openContextCount = 0;
  bufferCount = 0;
  private frozenAtMs: number | null = null;
  private scheduledSounds = [];

  constructor(private clock) {}

  /** Stops `currentTime` of all contexts, while their `state` stays "running". */
  freezeClock() {
    this.frozenAtMs = this.clock.getMonotonicTimeMs();
  }

  /** Returns `{sound, timeMs}` for each sound that has started, with `timeMs` on the monotonic clock. */
  listPlayedSounds() {
    return this.listSounds().filter(({timeMs}) => timeMs <= this.getDeviceTimeMs());
  }

  listQueuedSounds() {
    return this.listSounds().filter(({timeMs}) => timeMs > this.getDeviceTimeMs());
  }

  createContext = () => {
    if (this.isUnavailable) throw new Error('Audio device is unavailable');
    const createdAtMs = this.getDeviceTimeMs();
    const getCurrentTime = () => (this.getDeviceTimeMs() - createdAtMs) / 1000;
    const node = {connect: () => undefined};
    const context = {
      state: 'running',
      sampleRate: SAMPLE_RATE,
      destination: node,
      get currentTime() {
        return getCurrentTime();
      },
      resume: async () => undefined,
      close: async () => {
        this.openContextCount--;
        this.removeSounds(entry => entry.context === context && entry.timeMs > this.getDeviceTimeMs());
      },
      createGain: () => ({...node, gain: {value: 1}}),
      createBuffer: () => {
        this.bufferCount++;
        return {
          copyToChannel(samples) {
            this.sound = SOUNDS_BY_CHECKSUM.get(computeChecksum(samples));
          },
        };
      },
      createBufferSource: () => {
        const source = {
          ...node,
          buffer: null,
          start: startTimeS =>
            this.scheduledSounds.push({context, source, timeMs: Math.round(createdAtMs + startTimeS * 1000)}),
          // A sound that is stopped after its start also leaves the record, so tests notice a cut-off cue.
          stop: () => this.removeSounds(entry => entry.source === source),
        };
        return source;
      },
    };
    this.openContextCount++;
    return context;
  };

  private getDeviceTimeMs() {
    return this.frozenAtMs ?? this.clock.getMonotonicTimeMs();
  }

  private listSounds() {
    return this.scheduledSounds.map(({source, timeMs}) => ({sound: source.buffer.sound, timeMs}));
  }

  private removeSounds(predicate) {
    this.scheduledSounds = this.scheduledSounds.filter(entry => !predicate(entry));
  }
}
