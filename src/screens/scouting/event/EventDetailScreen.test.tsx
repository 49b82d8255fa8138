import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../../test/renderApp';
import {buildPoint, prepareEvent} from '../../../../test/scoutingBuilders';

beforeEach(async () => {
  const points = ['won', 'lost', 'noPoint'].map((result, index) => buildPoint(index + 1, {result}));
  await renderApp({records: prepareEvent(points)});
  await pressControl('Scouting');
  await pressControl('Spring Open');
});

async function submitName(name) {
  await typeText('Name', name);
  await pressControl('Done');
}

it("shows a team's record", async () => {
  expect(await screen.findByText('1 won · 1 lost · 1 no point')).toBeOnTheScreen();
});

it.each([
  [' NORTHSIDE ', '1 team · 3 games'],
  ['Static', '2 teams · 3 games'],
])('after a game for the opponent "%s", counts %s', async (teamName, expected) => {
  await pressControl('Add game');
  await typeText('Opponent', teamName);
  await pressControl('Create game');
  await screen.findByRole('button', {name: 'Add Point'});
  await pressControl('Back');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('asks before it discards a typed opponent', async () => {
  await pressControl('Add game');
  await typeText('Opponent', 'Static');

  await pressControl('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('shows a renamed team as typed', async () => {
  await pressControl('Northside options');
  await pressControl('Rename');

  await submitName('Łódź "A/B" <1> 🎯');

  expect(await screen.findByRole('button', {name: 'Łódź "A/B" <1> 🎯, Prelim 1'})).toBeOnTheScreen();
});

it('refuses a second team of the same name', async () => {
  await pressControl('Add team');

  await submitName(' northside');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This event already has a team named Northside.',
  );
});

it('renames a game', async () => {
  for (const name of ['Northside, Prelim 2', 'Game options', 'Rename']) await pressControl(name);

  await submitName('Final');

  expect(await screen.findByText('Final · Spring Open')).toBeOnTheScreen();
});

it.each([
  ['Northside options', 'Delete team', /deletes its 2 games and 3 scouted points/],
  ['Event options', 'Delete event', /deletes its 1 team, 2 games and 3 scouted points/],
])('in "%s", "%s" names what goes with it', async (menuName, actionName, expected) => {
  await pressControl(menuName);
  await pressControl(actionName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('returns to the empty list after the event is deleted', async () => {
  await pressControl('Event options');
  await pressControl('Delete event');

  await pressControl('Delete');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('refuses a game label that the team already has', async () => {
  await pressControl('Add game');
  await typeText('Opponent', ' northside ');
  await typeText('Label', 'prelim 1 ');

  await pressControl('Create game');

  expect(await screen.findByRole('alert')).toHaveTextContent('This team already has a game with that label.');
});
