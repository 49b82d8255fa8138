import {fireEvent, screen} from '@testing-library/react-native';

import {pressControl, renderApp, rotateWindow, typeText} from '../../../../test/renderApp';
import {buildPoint, prepareEvent} from '../../../../test/scoutingBuilders';

let app;

beforeEach(async () => {
  app = await renderApp({records: prepareEvent([buildPoint(1)])});
  for (const name of ['Scouting', 'Spring Open', 'Northside, Prelim 1', 'Add Point'])
    await pressControl(name);
  await activateTargets('Home');
});

async function activateTargets(...names) {
  for (const name of names) await fireEvent(await screen.findByLabelText(name), 'accessibilityTap');
}

it('asks for the result when it is missing', async () => {
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose Won, Lost or No point before you save.');
});

it("gives a removed player's number to the next one", async () => {
  await activateTargets('Can', 'Home');

  await pressControl('Remove player');
  await activateTargets('God');

  expect(screen.getByText('1 · God')).toBeOnTheScreen();
});

it('records an elimination after the break, with a gap from the list', async () => {
  await pressControl('Elimination', 'radio');
  await activateTargets('Home');

  await pressControl('After', 'radio');
  await pressControl('Gap, No gap');
  await pressControl('Centre gap', 'radio');

  expect(screen.getByRole('radio', {name: 'After'})).toBeChecked();
  expect(screen.getByRole('button', {name: 'Gap, Centre gap'})).toBeOnTheScreen();
});

it('removes a secondary and keeps its player', async () => {
  await pressControl('Secondary', 'radio');
  await activateTargets('Home', 'Brick');

  await pressControl('Remove secondary');
  await activateTargets('Home');

  expect(screen.getByText('Tap the bunker they moved to.')).toBeOnTheScreen();
});

it('returns to the game that the switcher selected', async () => {
  await pressControl('Switch game');
  await pressControl('Northside · Prelim 2', 'radio');
  await screen.findByText('0 of 5 players');

  await pressControl('Back');

  expect(await screen.findByText('Prelim 2 · Spring Open')).toBeOnTheScreen();
});

it('opens the gap tool from "Add a missing gap"', async () => {
  await pressControl('Elimination', 'radio');
  await activateTargets('Home');
  await pressControl('Gap, No gap');

  await pressControl('Add a missing gap');

  expect(await screen.findByRole('radio', {name: 'Gap'})).toBeChecked();
});

it('continues the unsaved point on a corrected layout', async () => {
  await pressControl('Switch game');
  await pressControl('Edit layout');
  await screen.findByLabelText('Field options');
  await activateTargets('Home');
  await pressControl('Rename Home');
  await typeText('Name', 'Base');
  await pressControl('Done');

  await pressControl('Save');

  expect(await screen.findByText('1 · Base')).toBeOnTheScreen();
});

it('stays on the board when the discard is declined', async () => {
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByText('1 · Home')).toBeOnTheScreen();
});

it('opens empty after a confirmed discard', async () => {
  await pressControl('Back');
  await pressControl('Discard');
  await pressControl('Add Point');

  expect(await screen.findByText('0 of 5 players')).toBeOnTheScreen();
});

it('keeps the board when the disk is full', async () => {
  await pressControl('Won', 'radio');
  await app.storage.setFull(true);

  await pressControl('Save');

  expect(
    await screen.findByText('Storage full — nothing was lost from the current screen'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 · Home')).toBeOnTheScreen();
});

describe('after "Save and next point"', () => {
  beforeEach(async () => {
    await pressControl('Won', 'radio');
    await pressControl('Save and next point');
    await screen.findByText('Point 2 saved');
  });

  it('keeps the confirmation when that button is tapped again', async () => {
    await pressControl('Save and next point');

    expect(screen.getByText('Point 2 saved')).toBeOnTheScreen();
  });

  it('returns to the game on "Save", without asking for a result', async () => {
    await pressControl('Save');

    expect(await screen.findByRole('button', {name: 'Add Point'})).toBeOnTheScreen();
  });
});

it('names a lane target in the opposing half as far', async () => {
  await pressControl('Lane', 'radio');

  await activateTargets('Home', 'Can (far)');

  expect(screen.getByText('to Can (far)')).toBeOnTheScreen();
});

it('keeps "Retry" of a failed save after a rotation', async () => {
  await pressControl('Won', 'radio');
  await app.storage.setFull(true);
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Retry'});

  await rotateWindow();

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

it('labels a lane target in the opposing half as far on the field', async () => {
  await fireEvent(screen.getByTestId('field'), 'layout', {nativeEvent: {layout: {width: 358, height: 448}}});
  await pressControl('Lane', 'radio');

  await activateTargets('Home', 'Can (far)');

  expect(screen.getByText('Can (far)', {includeHiddenElements: true})).toBeOnTheScreen();
});
