import {screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '../../../../test/renderApp';

async function startMatch(elapsedMs, modeName = 'X-Ball') {
  const app = await renderApp();
  await pressControl('Set up');
  await pressControl(modeName, 'radio');
  await pressControl('Start match');
  await app.advanceTime(elapsedMs);
  return app;
}

it.each([
  [0, 'Countdown, 10'],
  [9960, 'Countdown, 1'],
  [10_000, 'Game clock, 20:00'],
  [11_000, 'Game clock, 19:59'],
])('%i ms after the start shows "%s"', async (elapsedMs, name) => {
  await startMatch(elapsedMs);

  expect(screen.getByRole('timer', {name})).toBeOnTheScreen();
});

it('plays beeps at 3, 2 and 1 and the horn at 0', async () => {
  const {audioDevice} = await startMatch(11_000);

  expect(audioDevice.listPlayedSounds()).toEqual([
    {sound: 'beep', timeMs: 7000},
    {sound: 'beep', timeMs: 8000},
    {sound: 'beep', timeMs: 9000},
    {sound: 'startHorn', timeMs: 10_000},
  ]);
});

it('counts two taps 150 ms apart as one point', async () => {
  const app = await startMatch(55_000, 'Big Game: Domination');

  await pressControl('Point A');
  await app.advanceTime(150);
  await pressControl('Point A');

  expect(screen.getByHintText('Team A has 1')).toBeOnTheScreen();
});

it.each(['Timeout A', 'Go to 10 seconds', 'Undo Point A', 'Change'])(
  'ignores "%s" 150 ms after "Point A"',
  async name => {
    const app = await startMatch(55_000);

    await pressControl('Point A');
    await app.advanceTime(150);
    await pressControl(name);

    expect(screen.getByRole('timer', {name: 'Next horn, 1:00'})).toBeOnTheScreen();
  },
);

it('ignores "Point A" 150 ms after a tap that closed a dialog above it', async () => {
  const app = await startMatch(55_000);
  await pressControl('End');
  await app.advanceTime(2000);

  await pressControl('Cancel');
  await app.advanceTime(150);
  await pressControl('Point A');

  expect(screen.getByLabelText('Team A score, 0')).toBeOnTheScreen();
});

it('ignores "Go to 10 seconds" 150 ms after the clock has ended the half', async () => {
  await startMatch(610_150);

  await pressControl('Go to 10 seconds');

  expect(screen.getByRole('timer', {name: 'Next horn, 2:00'})).toBeOnTheScreen();
});

it('stays locked when the clock ends the match', async () => {
  const app = await startMatch(55_000, 'Duel');
  await pressControl('Lock screen');

  await app.advanceTime(300_000);

  expect(screen.getByRole('button', {name: 'Hold to unlock'})).toBeOnTheScreen();
});

it('catches the clock up after Undo', async () => {
  const app = await startMatch(55_000);
  await pressControl('Point A');
  await app.advanceTime(5000);

  await pressControl('Undo Point A');

  expect(screen.getByRole('timer', {name: 'Game clock, 19:10'})).toBeOnTheScreen();
});

it('asks before an Undo that would expire the clock', async () => {
  const app = await startMatch(605_000);
  await pressControl('Point A');
  await app.advanceTime(10_000);

  await pressControl('Undo Point A');

  expect(await screen.findByRole('button', {name: 'Undo anyway'})).toBeOnTheScreen();
});

it('changes the last point during the countdown', async () => {
  const app = await startMatch(55_000);
  await pressControl('Point A');
  await app.advanceTime(52_000);

  await pressControl('Change');
  await app.advanceTime(1000);
  await pressControl('Team B');

  expect(screen.getByLabelText('Team A 0, Team B 1')).toBeOnTheScreen();
});

it('applies the clock steps of Adjust', async () => {
  const app = await startMatch(55_000);

  await pressControl('Adjust');
  await pressControl('Add 10 seconds');
  await pressControl('Add 10 seconds');
  await app.advanceTime(1000);
  await pressControl('Apply');

  expect(screen.getByRole('timer', {name: 'Game clock, 19:34'})).toBeOnTheScreen();
});

it('asks before "Reset Point" in Big Game', async () => {
  await startMatch(55_000, 'Big Game: Domination');

  await pressControl('Reset Point');

  expect(await screen.findByText('Reset this point?')).toBeOnTheScreen();
});

it('flashes at a beep while muted', async () => {
  const app = await startMatch(1000);

  await pressControl('Mute');
  await app.advanceTime(6050);

  expect(screen.getByTestId('cue-flash')).toBeOnTheScreen();
});

it('asks before a second match interrupts the running one', async () => {
  await startMatch(55_000);
  await pressControl('Back');
  await pressControl('Set up');

  await pressControl('Start match');

  expect(await screen.findByText('A match is running')).toBeOnTheScreen();
});

it('keeps no record of a match that is canceled before its first horn', async () => {
  await startMatch(3000);

  await pressControl('Cancel');
  await pressControl('Match history');

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

it('offers no "Cancel" in a later countdown', async () => {
  const app = await startMatch(55_000);

  await pressControl('Point A');
  await app.advanceTime(52_000);

  expect(screen.getByRole('timer', {name: 'Countdown, 8'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();
});

describe('after "Timeout B"', () => {
  let app;

  beforeEach(async () => {
    app = await startMatch(55_000);
    await pressControl('Point A');
    await app.advanceTime(1000);
    await pressControl('Timeout B');
  });

  it('shows the phase "Timeout"', () => {
    expect(screen.getByText('Timeout')).toBeOnTheScreen();
  });

  it('shows "Point break" in the next break', async () => {
    await app.advanceTime(130_000);

    await pressControl('Point A');

    expect(screen.getByText('Point break')).toBeOnTheScreen();
  });
});

it('adjusts the game clock by a minute in one step', async () => {
  const app = await startMatch(55_000);
  await pressControl('Pause');
  await app.advanceTime(1000);

  await pressControl('Adjust');
  await pressControl('Remove 60 seconds');
  await app.advanceTime(1000);
  await pressControl('Apply');

  expect(screen.getByRole('timer', {name: 'Game clock, 18:15'})).toBeOnTheScreen();
});

it('shows the time to the horn on Home during a break', async () => {
  const app = await startMatch(55_000);
  await pressControl('Point A');
  await app.advanceTime(8000);

  await pressControl('Back');

  expect(await screen.findByText('Point 2 · 19:15 · Horn in 0:52')).toBeOnTheScreen();
});

describe('a Big Game that expires 3 s after "Point A"', () => {
  let app;

  beforeEach(async () => {
    app = await startMatch(1_807_000, 'Big Game: Domination');
    await pressControl('Point A');
    await app.advanceTime(4000);
  });

  it.each([
    ['Change', 'Team A 0, Team B 1'],
    ['Change buzzer point', 'Team A 1, Team B 1'],
  ])('after "%s" to Team B reads "%s"', async (controlName, expectedScore) => {
    await pressControl(controlName);
    await app.advanceTime(1000);
    await pressControl('Team B');

    expect(screen.getByLabelText(expectedScore)).toBeOnTheScreen();
  });

  it('counts one point played', () => {
    expect(screen.getByLabelText('Points played, 1')).toBeOnTheScreen();
  });
});

it('offers "Cancel" while the first countdown is paused', async () => {
  await startMatch(3000);

  await pressControl('Pause');

  expect(screen.getByRole('button', {name: 'Cancel'})).toBeOnTheScreen();
});

it('keeps the last score of an ended Big Game changeable after a buzzer point is awarded', async () => {
  const app = await startMatch(55_000, 'Big Game: Domination');

  for (const name of ['Point A', 'End', 'End match', 'Change buzzer point', 'Team B']) {
    await pressControl(name);
    await app.advanceTime(1000);
  }

  expect(screen.getByHintText('Last point to Team A')).toBeOnTheScreen();
});

it('names the only point of a Duel without a count', async () => {
  await startMatch(20_000, 'Duel');

  expect(screen.getByText('One point')).toBeOnTheScreen();
});
