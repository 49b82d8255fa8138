import {joinLabels} from '../text/joinLabels';
import {formatCount} from '../text/numbers';
import type {FieldSide, PointResult, ScoutPoint} from './scoutPoint';

export const RESULT_LABELS: Record<PointResult, string> = {won: 'Won', lost: 'Lost', noPoint: 'No point'};
export const SIDE_LABELS: Record<FieldSide, string> = {left: 'Left end', right: 'Right end'};

function countResults(points: readonly ScoutPoint[]): Record<PointResult, number> {
  const counts = {won: 0, lost: 0, noPoint: 0};
  for (const {result} of points) counts[result]++;
  return counts;
}

/** Returns a record such as "2 won · 1 lost". */
export function formatResults(points: readonly ScoutPoint[]): string {
  const {won, lost, noPoint} = countResults(points);
  return joinLabels([`${won} won`, `${lost} lost`, noPoint > 0 && formatCount(noPoint, 'no point')]);
}

/** Returns won and lost points as "2–1". */
export function formatScore(points: readonly ScoutPoint[]): string {
  const {won, lost} = countResults(points);
  return `${won}–${lost}`;
}
