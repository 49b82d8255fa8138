import {getNextValue, getPreviousValue} from './stepping';

const RULES = {range: {min: 5, max: 100}, step: 15};

it.each([
  [null, 15],
  [20, 30],
  [90, 100],
  [500, 100],
])('steps up from %s to %s', (value, expected) => {
  expect(getNextValue(value, RULES)).toBe(expected);
});

it.each([
  [20, 15],
  [15, 5],
  [5, 5],
  [500, 100],
])('steps down from %s to %s', (value, expected) => {
  expect(getPreviousValue(value, RULES)).toBe(expected);
});

it('steps below the range to null when canBeOff is true', () => {
  expect(getPreviousValue(15, {...RULES, canBeOff: true})).toBeNull();
});
