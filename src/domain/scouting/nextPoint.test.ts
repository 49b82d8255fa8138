import {buildPoint} from '../../../test/scoutingBuilders';
import {getNextPointNumber, proposeNextSide} from './nextPoint';

it.each([
  [[], 1],
  [[1, 2], 3],
  [[1, 3], 4],
])('numbers the point after %j as %i', (numbers, expected) => {
  expect(getNextPointNumber(numbers.map(number => buildPoint(number)))).toBe(expected);
});

it('proposes the left end for the first point', () => {
  expect(proposeNextSide([])).toBe('left');
});

it.each([
  ['left', 'won', 'right'],
  ['right', 'lost', 'left'],
  ['right', 'noPoint', 'right'],
])('after side %s and result %s, proposes side %s', (side, result, expected) => {
  expect(proposeNextSide([buildPoint(1, {side, result})])).toBe(expected);
});

it("keeps point 3's end after won, lost and no point", () => {
  const points = [
    buildPoint(1),
    buildPoint(2, {side: 'right', result: 'lost'}),
    buildPoint(3, {result: 'noPoint'}),
  ];

  expect(proposeNextSide(points)).toBe('left');
});
