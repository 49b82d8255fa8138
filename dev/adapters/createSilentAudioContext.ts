import {SECOND_MS} from '../../src/domain/time/duration';
import type {Clock} from '../../src/platform/Clock';
import type {CueAudioContext} from '../../src/platform/CueAudioContext';

const ignoreCall = (): void => undefined;

/** An audio clock that follows `clock`. Against a manual clock, a real context would appear to stall. */
export function createSilentAudioContext(clock: Clock): CueAudioContext {
  const node = {connect: ignoreCall};
  return {
    state: 'running',
    sampleRate: 8000,
    destination: node,
    get currentTime() {
      return clock.getMonotonicTimeMs() / SECOND_MS;
    },
    createBuffer: () => ({copyToChannel: ignoreCall}),
    createBufferSource: () => ({...node, buffer: null, start: ignoreCall, stop: ignoreCall}),
    createGain: () => ({...node, gain: {value: 1}}),
    resume: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
