import {START_WALL_TIME_MS} from './FakeClock';

let nextId = 0;

export function buildPracticePoint({tags = [], ...overrides} = {}) {
  return {
    id: `practice-point-${nextId++}`,
    sessionDate: '2027-03-13',
    durationMs: 45_000,
    outcome: 'won',
    notes: '',
    breakoutTags: Array.from({length: 5}, (_, slotIndex) => tags[slotIndex] ?? ''),
    createdAt: START_WALL_TIME_MS,
    updatedAt: START_WALL_TIME_MS,
    ...overrides,
  };
}

/** Defaults to work 20, rest 10, 2 rounds. */
export function buildDrillPreset(overrides = {}) {
  return {
    id: 'preset',
    name: 'Corners',
    workS: 20,
    restS: 10,
    rounds: 2,
    bpm: null,
    cue: 'horn',
    builtIn: false,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildDrillSession(overrides = {}) {
  return {
    id: `drill-session-${nextId++}`,
    presetId: 'preset',
    presetName: 'Corners',
    completedRounds: 2,
    totalMs: 60_000,
    rating: 4,
    note: '',
    createdAt: START_WALL_TIME_MS,
    updatedAt: START_WALL_TIME_MS,
    ...overrides,
  };
}
