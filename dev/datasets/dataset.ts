export interface DatasetOptions {
  /** "sample" is a believable season. "large" holds 10,000 records of each kind, for the benchmarks. */
  size: 'sample' | 'large';
  /** The season ends at this wall time. */
  nowMs: number;
  /** Seeded: returns the next number in [0, 1). */
  getRandom: () => number;
}

export const DATASET_SEED = 20_270_313;
export const LARGE_RECORD_COUNT = 10_000;
export const DAY_MS = 86_400_000;

/** Returns a Lehmer generator. `seed` must be a positive integer. */
export function createRandomGenerator(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickRandomItem<Item>(items: readonly Item[], getRandom: () => number): Item {
  const item = items[Math.floor(getRandom() * items.length)];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}
