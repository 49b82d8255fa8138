import {TOURNAMENT_FIELD_SIZE} from './fieldSize';
import {formatFieldSize, formatLength, stepLength} from './lengthUnits';

it.each([
  ['feet', '150 × 120 ft'],
  ['metres', '45.7 × 36.6 m'],
])('formats a tournament field in %s', (unit, expected) => {
  expect(formatFieldSize(TOURNAMENT_FIELD_SIZE, unit)).toBe(expected);
});

it.each([
  ['feet', 1, '155 ft'],
  ['feet', -1, '145 ft'],
  ['metres', 1, '46 m'],
  ['metres', -1, '45 m'],
])('steps 45.72 m in %s by %d to %s', (unit, direction, expected) => {
  expect(formatLength(stepLength(45.72, unit, direction), unit)).toBe(expected);
});

it('returns null for a step below the smallest field', () => {
  expect(stepLength(15, 'metres', -1)).toBeNull();
});
