import type {LengthUnit} from '../settings/settings';
import {getNextValue, getPreviousValue, type StepRules} from '../stepping';
import type {FieldSize} from './fieldLayout';
import {METERS_PER_FOOT} from './fieldSize';

const UNITS: Record<LengthUnit, StepRules & {symbol: string; metersPerUnit: number}> = {
  feet: {symbol: 'ft', metersPerUnit: METERS_PER_FOOT, step: 5, range: {min: 50, max: 300}},
  metres: {symbol: 'm', metersPerUnit: 1, step: 1, range: {min: 15, max: 92}},
};

/** Rounds to one decimal. */
function convertToUnit(meters: number, unit: LengthUnit): number {
  return Math.round((meters / UNITS[unit].metersPerUnit) * 10) / 10;
}

/** Returns "150 ft" or "45.7 m". */
export function formatLength(meters: number, unit: LengthUnit): string {
  return `${convertToUnit(meters, unit)} ${UNITS[unit].symbol}`;
}

/** Returns "150 × 120 ft" or "45.7 × 36.6 m". */
export function formatFieldSize({length, width}: FieldSize, unit: LengthUnit): string {
  return `${convertToUnit(length, unit)} × ${formatLength(width, unit)}`;
}

/** Returns the adjacent round field dimension of `unit` in meters, or null at the limit of its range. */
export function stepLength(meters: number, unit: LengthUnit, direction: 1 | -1): number | null {
  const value = convertToUnit(meters, unit);
  const nextValue = (direction === 1 ? getNextValue : getPreviousValue)(value, UNITS[unit]) ?? value;
  return Math.sign(nextValue - value) === direction ? nextValue * UNITS[unit].metersPerUnit : null;
}
