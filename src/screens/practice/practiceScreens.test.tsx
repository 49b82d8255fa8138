import {screen} from '@testing-library/react-native';

import {pressControl, renderApp, typeText} from '../../../test/renderApp';
import {buildPracticePoint} from '../../../test/trainingBuilders';
import {prepareSave} from '../../database/operations';
import {practicePointsTable} from '../../database/tables/practiceTables';

const SNAKE_POINT = buildPracticePoint({tags: ['Snake', 'Home'], notes: 'Fast', createdAt: 2});
const CORNER_POINT = buildPracticePoint({tags: ['Corner'], outcome: 'lost', createdAt: 1});
const SNAKE_ROW = 'Won, 0:45, Fast, Snake · Home';

async function openPractice(points = []) {
  const app = await renderApp({records: points.map(point => prepareSave(practicePointsTable, point))});
  await pressControl('Practice');
  await screen.findByRole('heading', {name: 'Today'});
  return app;
}

async function stopRep(points = []) {
  const app = await openPractice(points);
  await pressControl('Start');
  await app.advanceTime(30_000);
  await pressControl('Stop');
  await screen.findByText(points.length > 0 ? 'Snake' : /^Type a bunker/);
  await app.advanceTime(1000);
  return app;
}

async function openHistory() {
  const app = await openPractice([SNAKE_POINT, CORNER_POINT]);
  await pressControl('History');
  await screen.findByLabelText('Points, 2');
  return app;
}

async function deleteSnakePoint(app) {
  await pressControl(SNAKE_ROW);
  await app.advanceTime(1000);
  await pressControl('Delete');
  await screen.findByText('Point deleted');
}

describe('clock', () => {
  it('opens the sheet at the time limit', async () => {
    const app = await openPractice();
    await pressControl('Increase Time limit');

    await pressControl('Start');
    await app.advanceTime(40_000);

    expect(await screen.findByText('Log this rep · 0:30')).toBeOnTheScreen();
  });

  it('shows the error of a time limit beside its field', async () => {
    await openPractice();

    await pressControl('Time limit, Off');
    await typeText('Minutes', '91');
    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time from 0:05 to 90:00.');
  });

  it('starts a new day at midnight', async () => {
    const app = await stopRep();
    await pressControl('Won', 'radio');
    await pressControl('Save');
    await screen.findByText('1 rep · 100% won · 0:20 average');

    await app.advanceTime(86_400_000);

    expect(await screen.findByText('No reps yet')).toBeOnTheScreen();
  });
});

describe('log sheet', () => {
  it('requires an outcome', async () => {
    await stopRep();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose Won, Lost or Neutral.');
  });

  it('counts the characters of the notes', async () => {
    await stopRep();

    await typeText('Notes', 'Late lane');

    expect(screen.getByText('9/200', {includeHiddenElements: true})).toBeOnTheScreen();
  });

  it('copies the last breakout with "Same as last"', async () => {
    await stopRep([SNAKE_POINT]);

    await pressControl('Lost', 'radio');
    await pressControl('Same as last');
    await pressControl('Save');

    expect(await screen.findByRole('button', {name: 'Lost, 0:20, Snake · Home'})).toBeOnTheScreen();
  });

  it('puts a recent tag in the first empty slot', async () => {
    await stopRep([SNAKE_POINT]);

    await typeText('Player 1', 'Can');
    await pressControl('Add Home');

    expect(screen.getByLabelText('Player 2')).toHaveDisplayValue('Home');
  });

  it('returns to a ready clock after "Skip"', async () => {
    await stopRep();

    await pressControl('Skip');

    expect(screen.getByRole('timer', {name: 'Rep clock, 0:00'})).toBeOnTheScreen();
  });

  it.each(['Skip', 'Close'])('asks before "%s" discards typed notes', async name => {
    await stopRep();
    await typeText('Notes', 'Late lane');

    await pressControl(name);

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the rep for the Home tile after "Close"', async () => {
    await stopRep();

    await pressControl('Close');
    await pressControl('Back');

    expect(await screen.findByText('Rep over · tap to log it')).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('updates the win % after an edit', async () => {
    const app = await openHistory();

    await pressControl(SNAKE_ROW);
    await pressControl('Lost', 'radio');
    await app.advanceTime(1000);
    await pressControl('Save');

    expect(await screen.findByLabelText('Won, 0%')).toBeOnTheScreen();
  });

  it('restores the whole point with "Undo"', async () => {
    await deleteSnakePoint(await openHistory());
    await screen.findByLabelText('Points, 1');

    await pressControl('Undo');

    expect(await screen.findByRole('button', {name: SNAKE_ROW})).toBeOnTheScreen();
  });

  it('filters the list by the selected breakout', async () => {
    await openHistory();

    await pressControl('Breakouts', 'radio');
    await pressControl('Corner, 0%, 1 point · 0/1 won · 0:45 average');

    expect(screen.getByRole('button', {name: /^(Won|Lost), /})).toHaveAccessibleName('Lost, 0:45, Corner');
  });

  it('filters the trend by the selected breakout', async () => {
    await openHistory();

    await pressControl('Breakouts', 'radio');
    await pressControl(/^Snake · Home/);

    expect(screen.getByLabelText(/^Win % by day: .* 100%$/)).toBeOnTheScreen();
  });

  it('clears the filter when the last point of its breakout is deleted', async () => {
    const app = await openHistory();
    await pressControl('Breakouts', 'radio');
    await pressControl(/^Snake · Home/);

    await deleteSnakePoint(app);

    expect(await screen.findByRole('button', {name: 'Lost, 0:45, Corner'})).toBeOnTheScreen();
  });
});

describe('Home tile', () => {
  it.each([
    ['Time your first rep', []],
    ['50% won · 2 points', [SNAKE_POINT, CORNER_POINT]],
  ])('shows "%s"', async (expected, points) => {
    await renderApp({records: points.map(point => prepareSave(practicePointsTable, point))});

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
