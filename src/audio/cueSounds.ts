import type {CueSound} from '../domain/cues/cue';

interface Tone {
  frequencyHz: number;
  startMs: number;
  durationMs: number;
}

interface SoundDefinition {
  /** Relative amplitude of the fundamental and of each overtone. */
  harmonics: readonly number[];
  tones: readonly Tone[];
  /** Length of each tone's fade-out. */
  releaseMs: number;
  /** Peak amplitude, 0-1. A click and any other cue add up to at most 1, so that they overlap without clipping. */
  peak: number;
}

// Phone speakers are loudest between 500 Hz and 4 kHz. Six harmonics of a 520-660 Hz fundamental fill that band.
const HORN_HARMONICS = [1, 0.9, 0.85, 0.7, 0.6, 0.45];
const BUZZER_HARMONICS = [1, 0.2, 0.8, 0.2, 0.6, 0.1, 0.4];
const CHIME_HARMONICS = [1, 0.6, 0.35, 0.2];

export const CUE_SOUNDS: Record<CueSound, SoundDefinition> = {
  click: {
    harmonics: [1, 0.4],
    tones: [{frequencyHz: 1800, startMs: 0, durationMs: 30}],
    releaseMs: 25,
    peak: 0.29,
  },
  beep: {
    harmonics: [1, 0.3, 0.2],
    tones: [{frequencyHz: 1050, startMs: 0, durationMs: 160}],
    releaseMs: 20,
    peak: 0.7,
  },
  warning: {
    harmonics: [1, 0.35],
    tones: [
      {frequencyHz: 1320, startMs: 0, durationMs: 120},
      {frequencyHz: 1760, startMs: 160, durationMs: 200},
    ],
    releaseMs: 30,
    peak: 0.7,
  },
  startHorn: {
    harmonics: HORN_HARMONICS,
    tones: [
      {frequencyHz: 523, startMs: 0, durationMs: 950},
      {frequencyHz: 659, startMs: 0, durationMs: 950},
    ],
    releaseMs: 90,
    peak: 0.7,
  },
  pointEnd: {
    harmonics: BUZZER_HARMONICS,
    tones: [
      {frequencyHz: 540, startMs: 0, durationMs: 200},
      {frequencyHz: 540, startMs: 270, durationMs: 300},
    ],
    releaseMs: 30,
    peak: 0.7,
  },
  matchEnd: {
    harmonics: HORN_HARMONICS,
    tones: [
      {frequencyHz: 659, startMs: 0, durationMs: 300},
      {frequencyHz: 587, startMs: 360, durationMs: 300},
      {frequencyHz: 523, startMs: 720, durationMs: 1000},
    ],
    releaseMs: 70,
    peak: 0.7,
  },
  // The two tones beat at 40 Hz, which gives the trill of a pea whistle.
  whistle: {
    harmonics: [1, 0.12],
    tones: [
      {frequencyHz: 2750, startMs: 0, durationMs: 650},
      {frequencyHz: 2790, startMs: 0, durationMs: 650},
    ],
    releaseMs: 60,
    peak: 0.7,
  },
  // A bell's partials are inharmonic, so each is a tone of its own.
  bell: {
    harmonics: [1],
    tones: [
      {frequencyHz: 880, startMs: 0, durationMs: 950},
      {frequencyHz: 2110, startMs: 0, durationMs: 800},
      {frequencyHz: 3320, startMs: 0, durationMs: 500},
    ],
    releaseMs: 900,
    peak: 0.7,
  },
  buzzer: {
    harmonics: BUZZER_HARMONICS,
    tones: [{frequencyHz: 500, startMs: 0, durationMs: 700}],
    releaseMs: 30,
    peak: 0.7,
  },
  rest: {
    harmonics: CHIME_HARMONICS,
    tones: [
      {frequencyHz: 784, startMs: 0, durationMs: 220},
      {frequencyHz: 523, startMs: 240, durationMs: 450},
    ],
    releaseMs: 120,
    peak: 0.7,
  },
  drillEnd: {
    harmonics: CHIME_HARMONICS,
    tones: [
      {frequencyHz: 523, startMs: 0, durationMs: 170},
      {frequencyHz: 659, startMs: 180, durationMs: 170},
      {frequencyHz: 784, startMs: 360, durationMs: 170},
      {frequencyHz: 1047, startMs: 540, durationMs: 700},
    ],
    releaseMs: 80,
    peak: 0.7,
  },
};

export function getSoundDurationMs(sound: CueSound): number {
  return Math.max(...CUE_SOUNDS[sound].tones.map(tone => tone.startMs + tone.durationMs));
}
