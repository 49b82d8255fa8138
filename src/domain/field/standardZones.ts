import type {Bunker, Zone} from './fieldLayout';

/** From y = 0 to y = 1, for a snake along y = 1. */
const ZONE_NAMES = ['Dorito side', 'Centre', 'Snake side'];

/**
 * Returns three equal bands from end line to end line, with "Snake side" where most snake beams are.
 * They cross the center line, so they have no mirrors.
 */
export function createStandardZones(bunkers: readonly Bunker[], createId: (index: number) => string): Zone[] {
  const beams = bunkers.filter(bunker => bunker.shape === 'snakeBeam');
  const isReversed = beams.filter(beam => beam.y < 0.5).length > beams.length / 2;
  const names = isReversed ? [...ZONE_NAMES].reverse() : ZONE_NAMES;
  return names.map((name, index) => {
    const minY = index / names.length;
    const maxY = (index + 1) / names.length;
    return {
      id: createId(index),
      name,
      mirrorOf: null,
      points: [
        [0, minY],
        [1, minY],
        [1, maxY],
        [0, maxY],
      ],
    };
  });
}
