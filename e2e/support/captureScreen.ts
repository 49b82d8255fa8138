import {type Locator, type Page, test} from '@playwright/test';

import {DEVICES, emulateDevice} from './devices';

const LAYOUT_SETTLE_MS = 350;

/** Writes screenshots/<scheme>/<name>-<deviceName>.png once the layout has settled. */
export async function saveScreenshot(page: Page, name: string, deviceName: string) {
  const scheme = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
  await page.screenshot({path: `screenshots/${scheme}/${name}-${deviceName}.png`});
}

/** Saves a screenshot on each device, or on those that the environment variable DEVICES lists. `subject` is scrolled to the top. */
export async function captureScreen(page: Page, name: string, subject?: Locator) {
  const selectedNames = process.env.DEVICES?.split(',') ?? Object.keys(DEVICES);
  for (const deviceName of selectedNames) {
    await emulateDevice(page, deviceName);
    if (subject) {
      await page.waitForTimeout(LAYOUT_SETTLE_MS);
      await subject.evaluate(element => element.scrollIntoView());
    }
    await saveScreenshot(page, name, deviceName);
  }
  if (selectedNames.at(-1) === 'phone') return;
  await emulateDevice(page, 'phone');
  await page.waitForTimeout(LAYOUT_SETTLE_MS);
}
