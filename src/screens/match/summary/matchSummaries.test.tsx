import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../../test/renderApp';

it('awards a buzzer hit with "Change" on the fresh summary', async () => {
  const app = await renderApp();
  await pressControl('Set up');
  await pressControl('Duel', 'radio');
  await pressControl('Start match');
  await app.advanceTime(315_000);

  await pressControl('Change');
  await app.advanceTime(1000);
  await pressControl('Team B');

  expect(screen.getByRole('heading', {name: 'Team B wins'})).toBeOnTheScreen();
});

it('returns from the first summary of a split deck to the running clock', async () => {
  const app = await renderApp();
  await pressControl('Set up');
  await pressControl('More rules');
  await pressControl('Split deck', 'switch');
  await pressControl('Start match');
  await app.advanceTime(20_000);
  await pressControl('End');
  await pressControl('End match');
  await app.advanceTime(5000);
  await pressControl(/^Final/);

  await pressControl('Back to the clock');

  expect(screen.getByRole('timer', {name: 'Next horn, 0:55'})).toBeOnTheScreen();
});
