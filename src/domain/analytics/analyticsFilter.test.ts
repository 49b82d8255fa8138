import {analyzePoints, buildEventData, formatRows} from '../../../test/analyticsBuilders';
import {normalizeFilter} from './analyticsFilter';

it.each([
  [{}, 'Home 1/4'],
  [{teamId: 'northside'}, 'Home 1/3'],
  [{gameId: 'prelim'}, 'Home 1/2'],
  [{gameId: 'prelim', side: 'left'}, 'Home 1/1'],
])('takes the denominator from filter %j', (filter, expectedRow) => {
  const points = [{players: ['Home']}, {side: 'right'}, {gameId: 'final'}, {gameId: 'scrimmage'}];

  expect(formatRows(analyzePoints(points, {filter}).occupancy)).toEqual([expectedRow]);
});

it('selects the team of the selected game', () => {
  expect(normalizeFilter(buildEventData([]), {gameId: 'scrimmage'})).toEqual({
    teamId: 'static',
    gameId: 'scrimmage',
  });
});

it('drops a team and a game that are not in the event', () => {
  expect(normalizeFilter(buildEventData([]), {teamId: 'other', gameId: 'other', side: 'right'})).toEqual({
    side: 'right',
  });
});
