import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {tapAfterDelay} from '../support/matchSteps';
import {enterNumber} from '../support/trainingSteps';

const LONG_NAME = 'Left-handed snap shooting from the snake fifty';

test('drill runner', async ({app, page}) => {
  await app.openApp();
  await app.tapControl('Drills');
  await app.getText('Built-in drills').hover();
  await page.mouse.wheel(0, 2000);
  await app.tapControl('Start Snap shooting');
  await app.advanceTime(3000);
  await captureScreen(page, 'drill-prep');
  await app.advanceTime(73_000);
  await captureScreen(page, 'drill-work');
  await app.advanceTime(16_000);
  await captureScreen(page, 'drill-rest');
  await app.tapControl('Pause');
  await captureScreen(page, 'drill-paused');
  await tapAfterDelay(app, 1000, 'Resume');
  await tapAfterDelay(app, 160_000, 'Save session');
  await captureScreen(page, 'drill-done-error');
  await app.tapControl('4 stars', 'radio');
  await app.typeText('Note', 'Left hand still slow');
  await captureScreen(page, 'drill-done');
});

test('drill editor', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Drills');
  await captureScreen(page, 'drill-presets');
  await app.tapControl('Options for Corner gunfight');
  await captureScreen(page, 'drill-menu');
  await app.tapControl('Edit');
  await captureScreen(page, 'drill-editor');
  await app.typeText('Name', LONG_NAME);
  await enterNumber(app, 'Rounds, 5', 'Number', '51');
  await app.tapControl('Hear the tempo');
  await captureScreen(page, 'drill-editor-error');
  await app.tapControl('Decrease Rounds');
  await enterNumber(app, 'Work, 0:45', 'Minutes', '9');
  await app.tapControl('Metronome', 'switch');
  await app.tapControl('Save drill');
  await app.tapControl(`Start ${LONG_NAME}`);
  await app.advanceTime(70_000);
  await captureScreen(page, 'drill-long');
  await app.tapControl('Back');
  await captureScreen(page, 'drill-presets-running');
});

test('drill history', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Drills');
  await app.tapControl('History');
  await captureScreen(page, 'drill-history');
  await app.tapControl('Totals per drill', 'radio');
  await captureScreen(page, 'drill-history-totals');
});

test('no sessions and no presets', async ({app, page}) => {
  await app.openApp();
  await app.tapControl('Drills');
  await app.tapControl('History');
  await captureScreen(page, 'drill-history-empty');
  await app.tapControl('Pick a drill');
  for (let deletedCount = 0; deletedCount < 9; deletedCount++) {
    await app
      .getControl(/^Options for/)
      .first()
      .tap();
    await tapAfterDelay(app, 1000, 'Delete');
    await app.tapControl('Delete drill');
    await app.getControl('Duplicate').waitFor({state: 'hidden'});
  }
  await captureScreen(page, 'drill-presets-empty');
});
