import type {Page} from '@playwright/test';

/** In points. `keyboardHeight` includes the suggestion bar. */
export const DEVICES = {
  small: {viewport: {width: 320, height: 568}, insets: {top: 20}, keyboardHeight: 253},
  landscape: {
    viewport: {width: 844, height: 390},
    insets: {left: 47, right: 47, bottom: 21},
    keyboardHeight: 209,
  },
  tablet: {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}, keyboardHeight: 340},
  phone: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}, keyboardHeight: 336},
};

/** Applies the device's size and its safe areas. */
export async function emulateDevice(page: Page, deviceName: string) {
  const {viewport, insets} = DEVICES[deviceName];
  const session = await page.context().newCDPSession(page);
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: {top: 0, right: 0, bottom: 0, left: 0, ...insets},
  });
}
