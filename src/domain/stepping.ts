import {clampToRange, type Range} from './range';

export interface StepRules {
  range: Range;
  /** Steps go to the adjacent multiple of this value. Defaults to 1. */
  step?: number;
  /** Adds null ("Off") below `range.min`. */
  canBeOff?: boolean;
}

export function getNextValue(value: number | null, {range, step = 1}: StepRules): number {
  return clampToRange((Math.floor((value ?? 0) / step) + 1) * step, range);
}

export function getPreviousValue(
  value: number | null,
  {range, step = 1, canBeOff}: StepRules,
): number | null {
  if (value === null) return null;
  const previousValue = (Math.ceil(value / step) - 1) * step;
  return canBeOff && previousValue < range.min ? null : clampToRange(previousValue, range);
}
