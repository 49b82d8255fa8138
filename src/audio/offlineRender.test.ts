import {OfflineAudioContext} from 'node-web-audio-api';

import {createTestServices} from '../../test/createTestServices';
import {FakeClock} from '../../test/FakeClock';
import {XBALL_PRO} from '../../test/matchBuilders';

const SAMPLE_RATE = 48_000;

/** Renders the first 12 s of a match through the real store, scheduler and audio output. */
async function renderCountdown() {
  const clock = new FakeClock();
  const context = new OfflineAudioContext(1, 12 * SAMPLE_RATE, SAMPLE_RATE);
  // An offline context has no running clock, so this wrapper lends it the fake one.
  const createAudioContext = () => ({
    state: 'running',
    sampleRate: SAMPLE_RATE,
    destination: context.destination,
    get currentTime() {
      return clock.getMonotonicTimeMs() / 1000;
    },
    createBuffer: (...args) => context.createBuffer(...args),
    createBufferSource: () => context.createBufferSource(),
    createGain: () => context.createGain(),
    resume: async () => undefined,
  });
  const {matchStore} = await createTestServices({clock, createAudioContext});
  matchStore.startMatch(XBALL_PRO);
  clock.advanceTime(12_000);
  return (await context.startRendering()).getChannelData(0).slice();
}

function listOnsetTimesMs(samples) {
  const onsetTimesMs = [];
  let lastAudibleIndex = -Infinity;
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < 0.01) return;
    if (index - lastAudibleIndex > SAMPLE_RATE / 10) onsetTimesMs.push((index * 1000) / SAMPLE_RATE);
    lastAudibleIndex = index;
  });
  return onsetTimesMs;
}

it('starts the beeps at 7, 8 and 9 s and the horn at 10 s, each within 1 ms', async () => {
  expect(listOnsetTimesMs(await renderCountdown()).map(Math.floor)).toEqual([7000, 8000, 9000, 10_000]);
});

it('does not clip', async () => {
  const samples = await renderCountdown();

  expect(samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)).toBeCloseTo(0.7);
});
