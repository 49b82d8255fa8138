import {defineConfig} from '@playwright/test';
import which from 'which';

const port = process.env.PORT ?? '8090';
const baseURL = `http://127.0.0.1:${port}`;
const screenshotProject = {testDir: 'e2e/screenshots', testMatch: '*.capture.ts', timeout: 300_000};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {...screenshotProject, name: 'screenshots-dark'},
    {...screenshotProject, name: 'screenshots-light', use: {defaultParameters: {scheme: 'light'}}},
    {
      name: 'benchmark',
      testDir: 'benchmarks/browser',
      testMatch: '*.bench.ts',
      timeout: 600_000,
      use: {actionTimeout: 90_000},
    },
  ],
  webServer: {
    command: 'npm run preview',
    env: {PORT: port},
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
