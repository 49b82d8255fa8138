import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControl('Set up');
  await screen.findByText('Game length');
});

async function typeGameLength(minutes, seconds) {
  await pressControl('Game length, 20:00');
  await typeText('Minutes', minutes);
  await typeText('Seconds', seconds);
  await pressControl('Done');
}

async function saveRaceToTenAsDefault() {
  await pressControl('Increase Race to');
  await pressControl('Save as default');
  await screen.findByText('Saved as the default for X-Ball · Pro');
}

async function reloadProDefaults() {
  await pressControl('Divisional', 'radio');
  await pressControl('Pro', 'radio');
}

it('keeps the team names when the rule set changes', async () => {
  await typeText('Team A', 'Red Tide');

  await pressControl('Divisional', 'radio');

  expect(screen.getByLabelText('Team A')).toHaveDisplayValue('Red Tide');
});

it('offers the edited rules on Home after "Back"', async () => {
  await pressControl('Divisional', 'radio');

  await pressControl('Back');

  expect(await screen.findByText('X-Ball · Divisional · 15:00 · Race to 7')).toBeOnTheScreen();
});

it('shows a typed team name on Home after "Back"', async () => {
  await typeText('Team A', 'Red Tide');

  await pressControl('Back');

  expect(await screen.findByText('Red Tide vs Team B')).toBeOnTheScreen();
});

it('asks before "Back" discards a setup with an invalid value', async () => {
  await typeGameLength('95', '0');

  await pressControl('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('opens from a tap on the Match tile', async () => {
  await pressControl('Back');

  await pressControl('Match', 'heading');

  expect(await screen.findByRole('button', {name: 'Start match'})).toBeOnTheScreen();
});

it('starts a match with a typed team name without asking', async () => {
  await typeText('Team A', 'Red Tide');

  await pressControl('Start match');

  expect(await screen.findByRole('timer', {name: 'Countdown, 10'})).toBeOnTheScreen();
});

it('shows only the point length for Duel', async () => {
  await pressControl('Duel', 'radio');

  expect(screen.getByRole('button', {name: /^Increase/})).toHaveAccessibleName('Increase Point length');
});

it.each([
  ['12', '30', '12:30'],
  [' 7 ', '', '7:00'],
  ['', '90', '1:30'],
])('reads minutes "%s" and seconds "%s" as %s', async (minutes, seconds, expected) => {
  await typeGameLength(minutes, seconds);

  expect(screen.getByRole('button', {name: `Game length, ${expected}`})).toBeOnTheScreen();
});

it('names the cause when the minutes are not a whole number', async () => {
  await typeGameLength('1.5', '');

  expect(screen.getByRole('alert')).toHaveTextContent('Use whole numbers only.');
});

it('shows the range beside a duration above 90:00', async () => {
  await typeGameLength('90', '01');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 0:05 to 90:00.');
});

it('disables "Start match" while a value is invalid', async () => {
  await typeGameLength('0', '4');

  expect(screen.getByRole('button', {name: 'Start match'})).toBeDisabled();
});

it('loads the values stored by "Save as default"', async () => {
  await saveRaceToTenAsDefault();

  await reloadProDefaults();

  expect(screen.getByRole('button', {name: 'Race to, 10'})).toBeOnTheScreen();
});

it('loads the built-in values after "Restore Defaults"', async () => {
  await saveRaceToTenAsDefault();

  await pressControl('Restore Defaults');
  await screen.findByText('Defaults restored for X-Ball · Pro');
  await reloadProDefaults();

  expect(screen.getByRole('button', {name: 'Race to, 9'})).toBeOnTheScreen();
});

describe('league formats', () => {
  async function saveFormat(name) {
    await pressControl('League format');
    await pressControl('Save current rules');
    await typeText('Format name', name);
    await pressControl('Save format');
  }

  it('lists a saved format in the picker', async () => {
    await saveFormat(' Sunday league ');
    await screen.findByText('Sunday league');

    await pressControl('League format');

    expect(await screen.findByRole('radio', {name: 'Sunday league'})).toBeChecked();
  });

  it('asks before "Close" discards a typed format name', async () => {
    await pressControl('League format');
    await pressControl('Save current rules');
    await typeText('Format name', 'Sunday league');

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('rejects the name of a built-in format', async () => {
    await saveFormat('nxl pro');

    expect(screen.getByRole('alert')).toHaveTextContent('A built-in format has this name. Choose another.');
  });
});
