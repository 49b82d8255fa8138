import {readFile} from 'node:fs/promises';

import {openSampleEvent, renameSampleTeam, shareImages} from './support/analyticsSteps';
import {expect, test} from './support/fixtures';
import {tapControls} from './support/scoutingSteps';

const GAME_EXPORT_CONTROLS = ['Northside, Prelim 2', 'Export'];

async function readPngSize(download) {
  const bytes = await readFile(await download.path());
  return {
    format: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  };
}

test('previews a game of 3 points with a header for each diagram', async ({app}) => {
  await openSampleEvent(app, GAME_EXPORT_CONTROLS);

  await expect(app.page.getByTestId('diagram-header')).toHaveText([
    /^Point 1.*Northside · Prelim 2$/,
    /^Point 2.*Northside · Prelim 2$/,
    /^Point 3.*Northside · Prelim 2$/,
  ]);
});

for (const device of [
  {viewport: {width: 390, height: 844}, deviceScaleFactor: 1},
  {viewport: {width: 320, height: 568}, deviceScaleFactor: 3},
]) {
  test.describe(`at ${device.viewport.width} pt and pixel ratio ${device.deviceScaleFactor}`, () => {
    test.use(device);

    test('shares a game of 3 points as one PNG of a fixed size', async ({app}) => {
      await openSampleEvent(app, GAME_EXPORT_CONTROLS);

      const [download] = await shareImages(app);

      expect(await readPngSize(download)).toEqual({format: 'PNG', width: 2200, height: 1350});
    });
  });
}

test('reports a failed capture', async ({app}) => {
  await openSampleEvent(app, GAME_EXPORT_CONTROLS);
  await app.setFault('capture');

  await app.tapControl('Share image');

  await expect(app.getText('Image could not be created')).toBeVisible();
});

for (const teamName of ['Łódź "A/B" <1> 🎯', 'W'.repeat(40)]) {
  test(`shows the team name ${teamName} as typed and unclipped`, async ({app}) => {
    await renameSampleTeam(app, 'Northside', teamName);
    await tapControls(app, [`${teamName}, Prelim 2`, 'Export']);
    await app.page.getByTestId('diagram-header').first().waitFor();

    const texts = await app.page
      .getByText(teamName)
      .filter({visible: true})
      .evaluateAll(elements =>
        elements.map(element => ({
          text: element.innerText,
          isClipped: element.scrollWidth > element.clientWidth,
        })),
      );

    expect(texts).toEqual([
      {text: teamName, isClipped: false},
      ...Array(3).fill({text: `${teamName} · Prelim 2`, isClipped: false}),
    ]);
  });
}

test('the export of a game\'s last point also offers "All points"', async ({app}) => {
  await openSampleEvent(app, ['Northside, Prelim 2', 'Point 3 options', 'Export point']);

  await expect(app.getControl('All points', 'radio')).toBeInViewport();
});

test('the export of a later point scrolls the picker to it', async ({app}) => {
  await openSampleEvent(app, ['Static, Scrimmage', 'Point 6 options', 'Export point']);

  await expect(app.getControl('Point 6', 'radio')).toBeInViewport({ratio: 0.99});
});
