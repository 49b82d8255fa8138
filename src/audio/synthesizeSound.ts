import type {CueSound} from '../domain/cues/cue';
import {SECOND_MS} from '../domain/time/duration';
import {CUE_SOUNDS, getSoundDurationMs} from './cueSounds';

const WAVETABLE_LENGTH = 2048;
const ATTACK_MS = 2;

/** Returns one period of the waveform, so that a sample costs one lookup instead of one sine per harmonic. */
function buildWavetable(harmonics: readonly number[]): number[] {
  return Array.from({length: WAVETABLE_LENGTH}, (_, index) => {
    const phase = (2 * Math.PI * index) / WAVETABLE_LENGTH;
    return harmonics.reduce(
      (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin(phase * (harmonicIndex + 1)),
      0,
    );
  });
}

/** Returns the mono samples of `sound`. */
export function synthesizeSound(sound: CueSound, sampleRate: number): Float32Array<ArrayBuffer> {
  const {harmonics, tones, releaseMs, peak} = CUE_SOUNDS[sound];
  const countFrames = (durationMs: number): number => Math.floor((durationMs * sampleRate) / SECOND_MS);
  const attackFrameCount = countFrames(ATTACK_MS);
  const releaseFrameCount = countFrames(releaseMs);
  const wavetable = buildWavetable(harmonics);
  const samples = new Float32Array(countFrames(getSoundDurationMs(sound)));

  for (const tone of tones) {
    const startFrame = countFrames(tone.startMs);
    const frameCount = countFrames(tone.durationMs);
    const wavetableStep = (tone.frequencyHz * WAVETABLE_LENGTH) / sampleRate;
    for (let frame = 0; frame < frameCount; frame++) {
      const envelope = Math.min(1, frame / attackFrameCount, (frameCount - frame) / releaseFrameCount);
      const amplitude = wavetable[Math.floor(frame * wavetableStep) % WAVETABLE_LENGTH] ?? 0;
      samples[startFrame + frame] = (samples[startFrame + frame] ?? 0) + amplitude * envelope;
    }
  }

  const scale = peak / samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map(sample => sample * scale);
}
