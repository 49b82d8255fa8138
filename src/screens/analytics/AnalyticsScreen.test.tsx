import {screen, within} from '@testing-library/react-native';

import {generateEventData} from '../../../dev/datasets/simulateEvent';
import {buildEventData, LAYOUT} from '../../../test/analyticsBuilders';
import {renderAnalyticsRoute} from '../../../test/renderAnalyticsRoute';
import {pressControl} from '../../../test/renderApp';

const EVENT = buildEventData([
  {players: ['Home']},
  {side: 'right'},
  {gameId: 'final'},
  {gameId: 'scrimmage'},
]);

it('asks for a point when the event has none', async () => {
  await renderAnalyticsRoute([buildEventData([])], 'Analytics', {});

  expect(await screen.findByText('Scout at least one point.')).toBeVisible();
});

it('opens from a game with that game as the filter', async () => {
  await renderAnalyticsRoute([EVENT], 'Analytics', {gameId: 'prelim'});

  expect(await screen.findByLabelText('Points scouted, 2')).toBeVisible();
});

it('clears the game filter when the team changes', async () => {
  await renderAnalyticsRoute([EVENT], 'Analytics', {gameId: 'prelim'});

  await pressControl('Team, Northside');
  await pressControl('Static', 'radio');

  expect(screen.getByLabelText('Game, All games')).toBeVisible();
});

it('shows all points of another event when the event changes', async () => {
  await renderAnalyticsRoute([EVENT, generateEventData(7)], 'Analytics', {gameId: 'prelim'});

  await pressControl('Event, Spring Open');
  await pressControl('Event 1', 'radio');

  expect(await screen.findByLabelText('Points scouted, 7')).toBeVisible();
});

it('keeps the game filter when an end without points is cleared', async () => {
  await renderAnalyticsRoute([EVENT], 'Analytics', {gameId: 'final'});
  await pressControl('Starting end, Both ends');
  await pressControl('Right end', 'radio');

  await pressControl('Show both ends');

  expect(screen.getByLabelText('Points scouted, 1')).toBeVisible();
});

it('shows a dash for an end without points', async () => {
  await renderAnalyticsRoute([buildEventData([{side: 'left'}])], 'Analytics', {});

  const card = within(await screen.findByLabelText('Point win %'));

  expect(card.getByLabelText('Right end, —, 0/0')).toBeVisible();
});

it('lists the rows beyond the fifth after "Show all"', async () => {
  const points = LAYOUT.bunkers.slice(0, 7).map(bunker => ({lanes: [[bunker.name, 'kill']]}));

  await renderAnalyticsRoute([buildEventData(points)], 'Analytics', {});

  await pressControl('Show all 7');

  expect(within(screen.getByLabelText('Lane effectiveness')).getAllByText('1/1')).toHaveLength(7);
});

it('asks for the team of the report when none is filtered', async () => {
  await renderAnalyticsRoute([EVENT], 'Analytics', {});

  await pressControl('Scouting report');
  await pressControl('Northside', 'radio');

  expect(await screen.findByText('Small sample: only 3 points scouted')).toBeVisible();
});
