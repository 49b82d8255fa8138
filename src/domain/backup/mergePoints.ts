import type {MarkedPoint} from '../scouting/scoutPoint';
import {mergeById} from './mergeRecords';
import type {PointChoice} from './pointChoice';
import {indexById} from './recordIds';

export type PointSource = 'stored' | 'incoming';

/** Two different points with the same number in one game. */
export interface PointConflict extends Record<PointSource, MarkedPoint> {
  /** True if an import on another phone has already kept the incoming point. */
  isIncomingPreferred: boolean;
}

interface PointMergeInput extends Record<PointSource, readonly MarkedPoint[]> {
  /** The choices of both sides. */
  pointChoices: readonly PointChoice[];
  /** The point to keep, by the id of the conflict's incoming point. */
  answers: ReadonlyMap<string, PointSource>;
  nowMs: number;
}

interface PointMerge {
  points: MarkedPoint[];
  pointChoices: PointChoice[];
  conflicts: PointConflict[];
}

function getNumberKey({gameId, number}: MarkedPoint): string {
  return `${gameId}/${number}`;
}

/** A conflict without an answer keeps the stored point, and is reported again by the next import. */
export function mergePoints({stored, incoming, pointChoices, answers, nowMs}: PointMergeInput): PointMerge {
  const storedById = indexById(stored);
  const storedByNumber = new Map(stored.map(point => [getNumberKey(point), point]));
  const choicesById = indexById(pointChoices);
  const acceptedPoints: MarkedPoint[] = [];
  const replacedIds = new Set<string>();
  const conflicts: PointConflict[] = [];

  /** Returns -1 if `kept` has never been chosen over `discarded`. */
  function getChoiceTime(kept: MarkedPoint, discarded: MarkedPoint): number {
    const choice = choicesById.get(discarded.id);
    return choice?.keptPointId === kept.id ? choice.updatedAt : -1;
  }

  function isPreferred(point: MarkedPoint, other: MarkedPoint): boolean {
    return getChoiceTime(point, other) > getChoiceTime(other, point);
  }

  function recordChoice(kept: MarkedPoint, discarded: MarkedPoint): void {
    if (isPreferred(kept, discarded)) return;
    // The new choice must outrank the opposite one, even if that came from a phone whose clock is ahead.
    const updatedAt = Math.max(nowMs, getChoiceTime(discarded, kept) + 1);
    choicesById.set(discarded.id, {id: discarded.id, updatedAt, eventId: kept.eventId, keptPointId: kept.id});
  }

  function resolveConflict(storedPoint: MarkedPoint, point: MarkedPoint): void {
    conflicts.push({
      stored: storedPoint,
      incoming: point,
      isIncomingPreferred: isPreferred(point, storedPoint),
    });
    const answer = answers.get(point.id);
    if (answer === 'stored') {
      recordChoice(storedPoint, point);
    } else if (answer === 'incoming') {
      recordChoice(point, storedPoint);
      replacedIds.add(storedPoint.id);
      acceptedPoints.push(point);
    }
  }

  for (const point of incoming) {
    const sameIdPoint = storedById.get(point.id);
    const sameNumberPoint = storedByNumber.get(getNumberKey(point));
    if (sameIdPoint) {
      // No edit in the app moves or renumbers a point.
      acceptedPoints.push({...point, gameId: sameIdPoint.gameId, number: sameIdPoint.number});
    } else if (!sameNumberPoint) {
      acceptedPoints.push(point);
    } else if (!isPreferred(sameNumberPoint, point)) {
      resolveConflict(sameNumberPoint, point);
    }
  }

  return {
    points: mergeById(stored, acceptedPoints).filter(point => !replacedIds.has(point.id)),
    pointChoices: [...choicesById.values()],
    conflicts,
  };
}
