import {buildPoint} from '../backupBuilders';

/** Returns the point of save number `saveIndex`. An even save creates a point, and the next one replaces its marks. */
export function buildSavedPoint(saveIndex) {
  const number = Math.floor(saveIndex / 2) + 1;
  const buildMarks = (kind, markCount) =>
    Array.from({length: markCount}, (_, index) => ({id: `${kind}-${saveIndex}-${index}`}));
  return buildPoint(`point-${number}`, {
    number,
    updatedAt: saveIndex,
    players: buildMarks('player', 5 - (saveIndex % 3)),
    lanes: buildMarks('lane', 1 + (saveIndex % 3)),
  });
}
