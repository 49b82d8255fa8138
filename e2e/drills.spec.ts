import {expect, test} from './support/fixtures';
import {enterNumber} from './support/trainingSteps';

/** The editor starts with work 20, rest 10 and 8 rounds. */
async function openNewDrill(app) {
  await app.openApp();
  await app.tapControl('Drills');
  await app.tapControl('New drill');
  await app.typeText('Name', 'Corners');
}

async function startTwoRoundDrill(app) {
  await openNewDrill(app);
  await enterNumber(app, 'Rounds, 8', 'Number', '2');
  await app.tapControl('Save drill');
  await app.tapControl('Start Corners');
}

test('work 20, rest 10, 2 rounds runs prep, work, rest, work, done in 60 s', async ({app}) => {
  await startTwoRoundDrill(app);

  for (const [phase, seconds] of [
    ['Prep', 10],
    ['Work', 20],
    ['Rest', 10],
    ['Work', 20],
  ]) {
    await expect(app.getControl(`${phase}, 0:${seconds}`, 'timer')).toBeVisible();
    await app.advanceTime(seconds * 1000);
  }

  await expect(app.getText('Done')).toBeVisible();
});

test('a finished drill is saved to the history with its rating and note', async ({app, page}) => {
  await startTwoRoundDrill(app);
  await app.advanceTime(60_000);

  await app.tapControl('4 stars', 'radio');
  await app.typeText('Note', 'Slow left hand');
  await app.tapControl('Save session');
  await app.tapControl('History');

  await expect(page.getByLabel('Corners, 1:00, 2 rounds, 4 stars, Slow left hand')).toBeVisible();
});

test('the phase and the remaining time continue after a rotation', async ({app, page}) => {
  await startTwoRoundDrill(app);
  await app.advanceTime(15_000);

  await page.setViewportSize({width: 844, height: 390});
  await app.advanceTime(3000);

  await expect(app.getControl('Work, 0:12', 'timer')).toBeVisible();
});

test('the Home tile returns to a running drill after a reload', async ({app, page}) => {
  await startTwoRoundDrill(app);
  await app.advanceTime(35_000);
  await app.getControl('Rest, 0:05', 'timer').waitFor();

  await page.reload();
  await app.tapControl('Drills');

  await expect(app.getControl('Rest, 0:05', 'timer')).toBeVisible();
});

test('editing rounds from 8 to 10 updates the total time in the editor and the list', async ({app, page}) => {
  await openNewDrill(app);
  await app.tapControl('Save drill');
  await app.tapControl('Options for Corners');
  await app.tapControl('Edit');

  await enterNumber(app, 'Rounds, 8', 'Number', '10');
  await expect(page.getByLabel('Total time, 5:00')).toBeVisible();
  await app.tapControl('Save drill');

  await expect(page.getByLabel('Corners, 5:00')).toBeVisible();
});

test('a confirmed deletion removes the preset', async ({app}) => {
  await app.openApp();
  await app.tapControl('Drills');
  await app.tapControl('Options for Breakout sprints');

  await app.tapControl('Delete');
  await app.tapControl('Delete drill');

  await expect(app.getText('Breakout sprints')).toHaveCount(0);
});

test('"Undo" restores a deleted session', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Drills');
  await app.tapControl('History');
  await app
    .getControl(/^Delete session/)
    .first()
    .tap();
  await page.getByLabel('Sessions, 45').waitFor();

  await app.tapControl('Undo');

  await expect(page.getByLabel('Sessions, 46')).toBeVisible();
});
