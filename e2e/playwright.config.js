import {defineConfig} from '@playwright/test';
import {launchOptions} from '../scripts/chromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on a retry is still listed, as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 740},
    locale: 'en-CA',
    timezoneId: 'America/Toronto',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
});
