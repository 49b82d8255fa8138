import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {tapAfterDelay} from '../support/matchSteps';
import {enterNumber, timeRep} from '../support/trainingSteps';

test('practice clock', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Practice');
  await enterNumber(app, 'Time limit, Off', 'Minutes', '2');
  await captureScreen(page, 'practice-ready');
  await app.tapControl('Start');
  await app.advanceTime(3000);
  await captureScreen(page, 'practice-countdown');
  await app.advanceTime(52_000);
  await captureScreen(page, 'practice-live');
  await app.tapControl('Pause');
  await captureScreen(page, 'practice-paused');
  await tapAfterDelay(app, 1000, 'Stop');
  await app.tapControl('Won', 'radio');
  await app.tapControl('Add D1');
  await app.tapControl('Add Home');
  await captureScreen(page, 'practice-log');
  await tapAfterDelay(app, 1000, 'Close');
  await app.tapControl('Discard');
  await app.tapControl('Back');
  await captureScreen(page, 'practice-unlogged-tile');
});

test('first rep with long texts on a full disk', async ({app, page}) => {
  await app.openApp();
  await app.tapControl('Practice');
  await captureScreen(page, 'practice-first-use');
  await app.tapControl('History');
  await captureScreen(page, 'practice-history-empty');
  await app.tapControl('Time a rep');
  await timeRep(app, 45_000);
  await tapAfterDelay(app, 1000, 'Save');
  await captureScreen(page, 'practice-log-error');
  await app.tapControl('Lost', 'radio');
  for (const slot of [1, 2, 3, 4, 5]) await app.typeText(`Player ${slot}`, `Far snake side corner ${slot}`);
  await app.typeText('Notes', 'Lost the corner early and nobody filled behind. '.repeat(4));
  await app.setFault('storage-full');
  await tapAfterDelay(app, 1000, 'Save');
  await captureScreen(page, 'practice-log-storage-full');
  await app.setFault(null);
  await tapAfterDelay(app, 1000, 'Retry');
  await app.tapControl('History');
  await captureScreen(page, 'practice-history-long-texts');
});

test('practice history', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Practice');
  await app.tapControl('History');
  await captureScreen(page, 'practice-history');
  await app.tapControl('Breakouts', 'radio');
  await captureScreen(page, 'practice-breakouts');
  await app.tapControl(/^D1 · Tower/);
  await captureScreen(page, 'practice-history-filtered');
  await app
    .getControl(/^Won, /)
    .first()
    .tap();
  await captureScreen(page, 'practice-edit');
  await tapAfterDelay(app, 1000, 'Delete');
  await captureScreen(page, 'practice-deleted');
});
