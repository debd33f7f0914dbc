import {defineConfig} from '@playwright/test';
import {launchOptions} from '../scripts/chromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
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
