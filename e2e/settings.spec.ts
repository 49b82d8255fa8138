import {expect, test} from './support/fixtures';

async function openSettings(app, parameters = {}) {
  await app.openApp(parameters);
  await app.tapControl('Settings');
}

async function reloadSettings(app) {
  await app.page.reload();
  await app.tapControl('Settings');
}

function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({playState}) => playState === 'running').length,
  );
}

test('theme 17 and dark mode are active after a reload', async ({app}) => {
  await openSettings(app);
  await app.tapControl('Theme 17, Midnight', 'radio');

  await reloadSettings(app);

  await expect(app.getControl('Theme 17, Midnight', 'radio')).toBeChecked();
  await expect(app.getControl('Pro dark mode', 'switch')).toBeChecked();
  await app.tapControl('Back');
  await expect(app.getText('Paintball')).toHaveCSS('color', 'rgb(195, 204, 255)');
});

test('the switches and the unit are stored across a reload', async ({app}) => {
  await openSettings(app);
  await app.tapControl('Pro dark mode', 'switch');
  await app.tapControl('Dynamic background', 'switch');
  await app.tapControl('Metres', 'radio');

  await reloadSettings(app);

  await expect(app.getControl('Pro dark mode', 'switch')).not.toBeChecked();
  await expect(app.getControl('Dynamic background', 'switch')).not.toBeChecked();
  await expect(app.getControl('Metres', 'radio')).toBeChecked();
});

test('the first frame has the stored theme', async ({app, page}) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const startButton = document.querySelector('[aria-label="Start"]');
      if (startButton) window.firstAccent ??= getComputedStyle(startButton.lastElementChild).color;
    }).observe(document, {subtree: true, childList: true});
  });
  await openSettings(app);
  await app.tapControl('Theme 2, Hot Pink', 'radio');

  await page.reload();

  await expect.poll(() => page.evaluate(() => window.firstAccent)).toBe('rgb(255, 106, 184)');
});

test('dragging the volume to the middle sets 50%', async ({app}) => {
  await openSettings(app);
  const {x, y, width} = await app.getControl('Cue volume', 'slider').boundingBox();

  await app.dragFinger({x: x + width - 12, y: y + 24}, {x: x + width / 2, y: y + 24});

  await expect(app.getText('50%')).toBeVisible();
});

test('About leads to the licence text of a font', async ({app}) => {
  await openSettings(app);
  await app.tapControl('About');
  await app.tapControl('Licences');

  await app.tapControl('Barlow');

  await expect(app.getText(/^This Font Software is licensed under the SIL Open Font License/)).toBeVisible();
});

test.describe('the background', () => {
  test.use({contextOptions: {reducedMotion: 'no-preference'}});

  test.beforeEach(async ({app, page}) => {
    await openSettings(app);
    await expect.poll(() => countRunningAnimations(page)).toBeGreaterThan(0);
  });

  test('stops when "Dynamic background" is switched off', async ({app, page}) => {
    await app.tapControl('Dynamic background', 'switch');

    await expect.poll(() => countRunningAnimations(page)).toBe(0);
  });

  test('stops when the system asks for reduced motion', async ({page}) => {
    await page.emulateMedia({reducedMotion: 'reduce'});

    await expect.poll(() => countRunningAnimations(page)).toBe(0);
  });
});
