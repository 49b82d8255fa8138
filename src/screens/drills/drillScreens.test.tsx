import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../test/renderApp';
import {buildDrillPreset, buildDrillSession} from '../../../test/trainingBuilders';
import {prepareSave} from '../../database/operations';
import {drillPresetsTable, drillSessionsTable} from '../../database/tables/drillTables';

async function openDrills() {
  const app = await renderApp({records: [prepareSave(drillPresetsTable, buildDrillPreset({bpm: 120}))]});
  await pressControl('Drills');
  return app;
}

async function selectMenuAction(name) {
  const app = await openDrills();
  await pressControl('Options for Corners');
  await pressControl(name);
  return app;
}

async function startDrill(elapsedMs) {
  const app = await openDrills();
  await pressControl('Start Corners');
  await app.advanceTime(elapsedMs);
  return app;
}

describe('editor', () => {
  it('requires a name', async () => {
    await openDrills();
    await pressControl('New drill');

    await pressControl('Save drill');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name for this drill.');
  });

  it('shows the error of a typed tempo beside its field', async () => {
    await selectMenuAction('Edit');

    await pressControl('Tempo (BPM), 120');
    await typeText('Number', '241');
    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a tempo from 30 to 240.');
  });

  it.each([
    ['Horn', 'startHorn'],
    ['Whistle', 'whistle'],
    ['Bell', 'bell'],
    ['Buzzer', 'buzzer'],
  ])('previews the cue sound "%s"', async (name, sound) => {
    const app = await selectMenuAction('Edit');

    await pressControl(name, 'radio');
    await app.advanceTime(2000);

    expect(app.audioDevice.listPlayedSounds()).toMatchObject([{sound}]);
  });

  it('previews 120 BPM as clicks 500 ms apart', async () => {
    const app = await selectMenuAction('Edit');

    await pressControl('Hear the tempo');
    await app.advanceTime(1500);

    expect(app.audioDevice.listPlayedSounds().map(({timeMs}) => timeMs)).toEqual([250, 750, 1250]);
  });

  it('saves a duplicate beside its source', async () => {
    await selectMenuAction('Duplicate');

    await pressControl('Save drill');
    await screen.findByLabelText('Corners copy, 1:00');

    expect(screen.getByLabelText('Corners, 1:00')).toBeOnTheScreen();
  });

  it('asks before "Back" discards a change', async () => {
    await selectMenuAction('Edit');
    await pressControl('Increase Rounds');

    await pressControl('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('presets', () => {
  it('asks before deleting a preset', async () => {
    await selectMenuAction('Delete');

    expect(await screen.findByText('Delete this drill?')).toBeOnTheScreen();
  });

  it.each([
    ['A drill is running', 15_000],
    ['Your last drill is not saved', 60_000],
  ])('shows "%s" before a second drill starts', async (expected, elapsedMs) => {
    await startDrill(elapsedMs);
    await pressControl('Back');

    await pressControl('Start Corners');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

describe('runner', () => {
  it('counts two taps on "Skip" 150 ms apart once', async () => {
    const app = await startDrill(15_000);

    await pressControl('Skip');
    await app.advanceTime(150);
    await pressControl('Skip');

    expect(screen.getByText('0:30 left')).toBeOnTheScreen();
  });

  it('offers to save the completed rounds after "End"', async () => {
    await startDrill(45_000);

    await pressControl('End');
    await pressControl('End drill');

    expect(await screen.findByLabelText('Rounds completed, 1/2')).toBeOnTheScreen();
  });

  it('returns to the presets after "End" during prep', async () => {
    await startDrill(3000);

    await pressControl('End');

    expect(await screen.findByRole('button', {name: 'New drill'})).toBeOnTheScreen();
  });

  it('requires a rating', async () => {
    await startDrill(60_000);

    await pressControl('Save session');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose from 1 to 5 stars.');
  });

  it('keeps the note when the save fails', async () => {
    const app = await startDrill(60_000);
    await pressControl('4 stars', 'radio');
    await typeText('Note', 'Slow left hand');
    await app.storage.setFull(true);

    await pressControl('Save session');
    await screen.findByText(/^Storage full/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slow left hand');
  });
});

describe('Home tile', () => {
  it.each([
    ['Run your first drill', []],
    ['1 session this week', [buildDrillSession(), buildDrillSession({createdAt: 1})]],
  ])('shows "%s"', async (expected, sessions) => {
    await renderApp({records: sessions.map(session => prepareSave(drillSessionsTable, session))});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('shows a drill that finished while Home was open', async () => {
    const app = await startDrill(15_000);
    await pressControl('Back');
    await pressControl('Back');

    await app.advanceTime(45_000);

    expect(screen.getByText('Drill done · tap to save it')).toBeOnTheScreen();
  });
});
