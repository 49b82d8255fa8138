import {PALETTES} from '../../src/theme/palettes';
import {test} from '../support/fixtures';
import {tapControls} from '../support/scoutingSteps';

const COLUMN_COUNT = 10;
const SHEET_WIDTH = 2400;
const LAYOUT_SETTLE_MS = 350;
const TAP_GUARD_MS = 500;

test.describe.configure({timeout: 900_000});

async function selectTheme(app, {id, name}) {
  await app.tapControl('Settings');
  await app.tapControl(`Theme ${id}, ${name}`, 'radio');
  await app.tapControl('Back');
  await app.advanceTime(TAP_GUARD_MS);
}

/** Writes screenshots/<scheme>/themes-<name>.png, which shows the screen that `controlNames` lead to from Home in every theme. */
async function captureContactSheet(app, name, controlNames) {
  const {page} = app;
  const figures = [];
  for (const palette of PALETTES) {
    await selectTheme(app, palette);
    await tapControls(app, controlNames);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    const image = (await page.screenshot()).toString('base64');
    figures.push(
      `<div><img width="100%" src="data:image/png;base64,${image}">${palette.id} ${palette.name}</div>`,
    );
    await tapControls(
      app,
      controlNames.map(() => 'Back'),
    );
  }

  const scheme = test.info().project.name.replace('screenshots-', '');
  const sheetPage = await page.context().newPage();
  await sheetPage.setViewportSize({width: SHEET_WIDTH, height: 100});
  await sheetPage.setContent(
    `<body style="display: grid; grid-template-columns: repeat(${COLUMN_COUNT}, 1fr); gap: 8px; background: #555; color: white; font: 18px sans-serif">${figures.join('')}</body>`,
  );
  await sheetPage.screenshot({path: `screenshots/${scheme}/themes-${name}.png`, fullPage: true});
}

test.beforeEach(async ({app, page}) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: {top: 47, bottom: 34}});
  await app.openApp({dataset: 'sample'});
});

test('home in every theme', async ({app}) => {
  await captureContactSheet(app, 'home', []);
});

test('live clock in every theme', async ({app}) => {
  await app.tapControl('Start');
  await app.advanceTime(48_000);
  await app.tapControl('Back');
  await captureContactSheet(app, 'clock', ['Resume match']);
});

test('Scout Board in every theme', async ({app}) => {
  await captureContactSheet(app, 'board', ['Scouting', 'Spring Open', 'Northside, Prelim 2', /^Point 2,/]);
});
