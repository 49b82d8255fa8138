import {createSecondScoutFile, downloadFile, openBackupScreen, pickFile} from '../support/backupSteps';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';

test.beforeEach(async ({app}) => {
  await app.openApp({dataset: 'sample'});
  await openBackupScreen(app);
});

test('backup screen and its sheets', async ({app, page}) => {
  await captureScreen(page, 'backup');
  await app.tapControl('Share an event');
  await captureScreen(page, 'backup-events');
  await app.tapControl('Close');
  await app.tapControl('Share a field');
  await captureScreen(page, 'backup-fields');
  await app.tapControl('Close');
  await app.tapControl('Delete all data');
  await app.typeText('Type DELETE to confirm', 'Delete');
  await captureScreen(page, 'backup-delete');
});

test('restore into an empty app', async ({app, page}) => {
  const {text} = await downloadFile(app, 'Back up everything');
  await app.openApp();
  await openBackupScreen(app);
  await app.tapControl('Share an event');
  await captureScreen(page, 'backup-no-events');
  await app.tapControl('Close');
  await pickFile(app, text);
  await app.getControl('Import').waitFor();
  await captureScreen(page, 'import-preview');
  await app.tapControl('Import');
  await app.getControl('Done').waitFor();
  await captureScreen(page, 'import-complete');
});

test('conflicts in an event with a long name', async ({app, page}) => {
  const file = JSON.parse(await createSecondScoutFile(app));
  file.data.events[0].name = 'Łódź "A/B" International Spring Open 🎯';
  await pickFile(app, JSON.stringify(file));
  await app.getControl('2 points to choose').waitFor();
  await captureScreen(page, 'import-conflicts');
  await app.tapControl('Point 2, Mine', 'radio');
  await app.tapControl('1 point to choose');
  await app.tapControl('Point 3, From file', 'radio');
  await captureScreen(page, 'import-answered');
  await app.tapControl('Import');
  await app.getControl('Open event').waitFor();
  await captureScreen(page, 'import-event-complete');
});

test('refused files', async ({app, page}) => {
  const {text} = await downloadFile(app, 'Back up everything');
  await pickFile(app, text.slice(0, 1000));
  await captureScreen(page, 'import-truncated');
  await pickFile(app, text.replace('"slot":1', '"slot":9'), 'Choose another file');
  await app.tapControl('Show details');
  await captureScreen(page, 'import-damaged');
});

test('progress while a file is read', async ({app, page}) => {
  await page.evaluate(() => {
    File.prototype.text = () => new Promise(() => undefined);
  });
  await pickFile(app, '{}');
  await captureScreen(page, 'import-progress');
});

test('progress while a file is saved', async ({app, page}) => {
  await pickFile(app, await createSecondScoutFile(app));
  await app.tapControl('All mine', 'radio');
  await app.setFault('slow-read');
  await app.tapControl('Import');
  await captureScreen(page, 'import-saving');
});

test('failure to create a file', async ({app, page}) => {
  await app.setFault('read');
  await app.tapControl('Back up everything');
  await captureScreen(page, 'backup-failure');
});
