import {CUE_SOUNDS} from './cueSounds';
import {synthesizeSound} from './synthesizeSound';

const SAMPLE_RATE = 48_000;

function measureAmplitude(samples, frequencyHz) {
  const computeCorrelation = wave =>
    samples.reduce(
      (sum, sample, index) => sum + sample * wave((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE),
      0,
    );
  return (2 * Math.hypot(computeCorrelation(Math.sin), computeCorrelation(Math.cos))) / samples.length;
}

it.each([523, 659, 1046, 1977, 2615, 3138, 3954])('gives the horn a strong partial at %i Hz', frequencyHz => {
  expect(measureAmplitude(synthesizeSound('startHorn', SAMPLE_RATE), frequencyHz)).toBeGreaterThan(0.03);
});

it('leaves headroom for a click during any other cue', () => {
  const maxPeak = Math.max(...Object.values(CUE_SOUNDS).map(sound => sound.peak));

  expect(maxPeak + CUE_SOUNDS.click.peak).toBeLessThanOrEqual(1);
});
