import type {MatchSummary} from '../../domain/match/matchResult';
import {isContinuousPlay} from '../../domain/match/matchSetup';
import {LAST_POINT_OFFSET} from '../../domain/match/matchState';

export interface ChangeablePoint {
  name: string;
  controlName: string;
  /** Counts from the end of the point log. */
  offset: number;
}

export const LAST_POINT: ChangeablePoint = {
  name: 'Last point',
  controlName: 'Change',
  offset: LAST_POINT_OFFSET,
};

/** Continuous play ends with the time from the last score to the buzzer, so its summary offers both. */
export function listChangeablePoints(match: MatchSummary): ChangeablePoint[] {
  if (!isContinuousPlay(match)) return [LAST_POINT];
  return [
    {...LAST_POINT, offset: LAST_POINT_OFFSET - 1},
    {name: 'Buzzer point', controlName: 'Change buzzer point', offset: LAST_POINT_OFFSET},
  ];
}
