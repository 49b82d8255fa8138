import {type Page, test} from '@playwright/test';

const LAYOUT_SETTLE_MS = 350;

const DEVICES = {
  small: {viewport: {width: 320, height: 568}, insets: {top: 20}},
  landscape: {viewport: {width: 844, height: 390}, insets: {left: 47, right: 47, bottom: 21}},
  tablet: {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}},
  // Last, so that the test continues at the default viewport.
  phone: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
};

/** Writes screenshots/<scheme>/<name>-<device>.png for each device, or for those that DEVICES lists, with real safe areas. */
export async function captureScreen(page: Page, name: string) {
  const scheme = test.info().project.name.replace('screenshots-', '');
  const deviceNames = process.env.DEVICES?.split(',') ?? Object.keys(DEVICES);
  const session = await page.context().newCDPSession(page);
  for (const [deviceName, {viewport, insets}] of Object.entries(DEVICES).filter(([key]) =>
    deviceNames.includes(key),
  )) {
    await page.setViewportSize(viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: {top: 0, right: 0, bottom: 0, left: 0, ...insets},
    });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({path: `screenshots/${scheme}/${name}-${deviceName}.png`});
  }
}
