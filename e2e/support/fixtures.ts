import {expect, test as baseTest} from '@playwright/test';

import {AppDriver} from './AppDriver';

export {expect};

/** Provides `app`, and fails a test that logs a console error or makes a request beyond the preview server. */
export const test = baseTest.extend<{defaultParameters: Record<string, string>; app: AppDriver}>({
  defaultParameters: [{}, {option: true}],
  app: async ({page, baseURL, defaultParameters}, provideFixture) => {
    const violations = [];
    page.on('pageerror', error => violations.push(`Uncaught error: ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) violations.push(`External request: ${url}`);
    });

    await provideFixture(new AppDriver(page, defaultParameters));

    expect(violations).toEqual([]);
  },
});
