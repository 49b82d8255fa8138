import {formatCascade} from './formatCascade';

it.each([
  [{team: 1, game: 2, point: 3}, 'This also deletes its 1 team, 2 games and 3 points.'],
  [{game: 2, point: 0}, 'This also deletes its 2 games.'],
  [{game: 0, point: 0}, ''],
])('formats %j as "%s"', (countsByNoun, expected) => {
  expect(formatCascade(countsByNoun)).toBe(expected);
});
