import {getOppositeEnd} from '../field/mirroring';
import type {FieldSide, ScoutPoint} from './scoutPoint';

/** `gamePoints` is sorted by number. A deleted number below the highest is never reused. */
export function getNextPointNumber(gamePoints: readonly ScoutPoint[]): number {
  return (gamePoints.at(-1)?.number ?? 0) + 1;
}

/** `gamePoints` is sorted by number. Teams switch ends after a scored point, and stay after a no-point. */
export function proposeNextSide(gamePoints: readonly ScoutPoint[]): FieldSide {
  const lastPoint = gamePoints.at(-1);
  if (!lastPoint) return 'left';
  return lastPoint.result === 'noPoint' ? lastPoint.side : getOppositeEnd(lastPoint.side);
}
