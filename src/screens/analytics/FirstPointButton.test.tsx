import {screen} from '@testing-library/react-native';

import {prepareEventRecords} from '../../../dev/datasets/scoutingRecords';
import {buildEventData} from '../../../test/analyticsBuilders';
import {pressControl, renderApp, typeText} from '../../../test/renderApp';

async function openEmptyAnalytics(overrides = {}) {
  await renderApp({records: prepareEventRecords({...buildEventData([]), ...overrides})});
  await pressControl('Scouting');
  await pressControl('Spring Open');
  await pressControl('Northside options');
  await pressControl('Analytics');
}

it('opens the Scout Board when the team has a game', async () => {
  await openEmptyAnalytics();

  await pressControl('Scout a point');

  expect(await screen.findByRole('button', {name: 'Save and next point'})).toBeOnTheScreen();
});

it('opens the Scout Board after creating a game when the team has none', async () => {
  await openEmptyAnalytics({games: []});

  await pressControl('Scout a point');
  await typeText('Opponent', 'Outlaws');
  await pressControl('Create game');

  expect(await screen.findByRole('button', {name: 'Save and next point'})).toBeOnTheScreen();
});
