import {openSampleEvent, openSampleTeam, renameSampleTeam, shareImages} from '../support/analyticsSteps';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/fixtures';
import {tapControls} from '../support/scoutingSteps';

/** Writes the shared PNGs to screenshots/exports. */
async function saveImages(app, imageCount = 1) {
  for (const download of await shareImages(app, imageCount)) {
    await download.saveAs(`screenshots/exports/${download.suggestedFilename()}`);
  }
}

test('export of a point', async ({app, page}) => {
  await openSampleEvent(app, ['Northside, Prelim 2', 'Point 1 options', 'Export point']);
  await captureScreen(page, 'export-point');
  await saveImages(app);
});

test('export of a game', async ({app, page}) => {
  await openSampleEvent(app, ['Northside, Prelim 2', 'Export']);
  await captureScreen(page, 'export-game');
  await saveImages(app);
  await app.tapControl('Zoom in');
  await captureScreen(page, 'export-zoomed');
  await app.setFault('capture');
  await app.tapControl('Share image');
  await captureScreen(page, 'export-failure');
});

test('export of a long game', async ({app, page}) => {
  await openSampleEvent(app, ['Static, Scrimmage', 'Export']);
  await captureScreen(page, 'export-long-game');
  await saveImages(app, 5);
  // Keeps the next capture pending, so that every device shows the progress.
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toDataURL = () => new Promise(() => undefined);
  });
  await app.tapControl('Share image');
  await captureScreen(page, 'export-progress');
});

test('export with a long team name', async ({app}) => {
  await renameSampleTeam(app, 'Bayou Kings', 'Łódź "A/B" <1> 🎯 WESTERN MOUNTAIN MAMBA');
  await tapControls(app, [/^Łódź.*Prelim 2$/, 'Export']);
  await saveImages(app);
});

test('export of a report', async ({app, page}) => {
  await openSampleTeam(app, 'Northside', 'Scouting report');
  await app.tapControl('Export');
  await captureScreen(page, 'export-report');
  await saveImages(app);
});

test('export of a match', async ({app, page}) => {
  await app.openApp({dataset: 'sample'});
  await app.tapControl('Match history');
  await app
    .getControl(/^Red Tide/)
    .first()
    .tap();
  await app.tapControl('Export');
  await captureScreen(page, 'export-match');
  await saveImages(app);
});
