import {expect, test} from './support/fixtures';
import {tapAfterDelay} from './support/matchSteps';
import {logRep, timeRep} from './support/trainingSteps';

async function openPractice(app, parameters = {}) {
  await app.openApp(parameters);
  await app.tapControl('Practice');
}

test('a rep stopped at 45 s and logged as won is in the history with 0:45', async ({app}) => {
  await openPractice(app);

  await logRep(app, 45_000, 'Won');
  await app.tapControl('History');

  await expect(app.getControl(/^Won, /)).toContainText('0:45');
});

test('logging a won rep updates the win %', async ({app, page}) => {
  await openPractice(app);
  await logRep(app, 20_000, 'Lost');

  await logRep(app, 45_000, 'Won');
  await app.tapControl('History');

  await expect(page.getByLabel('Won, 50%')).toBeVisible();
});

test('"Retry" after a full disk saves everything that was typed', async ({app}) => {
  await openPractice(app);
  await timeRep(app, 45_000);
  await app.tapControl('Lost', 'radio');
  await app.typeText('Player 1', 'Snake 1');
  await app.typeText('Notes', 'Late lane');
  await app.setFault('storage-full');
  await tapAfterDelay(app, 1000, 'Save');
  await app.getText(/^Storage full/).waitFor();

  await app.setFault(null);
  await tapAfterDelay(app, 1000, 'Retry');

  await expect(app.getControl('Lost, 0:45, Late lane, Snake 1')).toBeVisible();
});

test('"Undo" restores a point that was deleted with a swipe', async ({app, page}) => {
  await openPractice(app, {dataset: 'sample'});
  await app.tapControl('History');
  await page.getByLabel('Points, 168').waitFor();
  const {y} = await app
    .getControl(/^(Won|Lost|Neutral), /)
    .first()
    .boundingBox();
  await app.dragFinger({x: 340, y: y + 30}, {x: 60, y: y + 30});
  await page.getByLabel('Points, 167').waitFor();

  await app.tapControl('Undo');

  await expect(page.getByLabel('Points, 168')).toBeVisible();
});

test.describe('time zones', () => {
  // Chromium allows one time zone override, so the configured one is turned off.
  test.use({timezoneId: ''});

  test('a point logged at 00:30 in UTC+10 keeps its date in UTC−8', async ({app, page}) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', {timezoneId: 'Australia/Brisbane'});
    await openPractice(app, {clock: '2027-01-10T00:30:00+10:00'});
    await logRep(app, 5000, 'Won');

    await session.send('Emulation.setTimezoneOverride', {timezoneId: 'America/Los_Angeles'});
    await page.reload();
    await app.tapControl('Practice');
    await app.tapControl('History');

    await expect(app.getControl('Jan 10, 2027', 'heading')).toBeVisible();
  });
});
