import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** () → the path of a Chromium: CHROMIUM_PATH, one on the PATH or Playwright's own. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  [
    ...process.env.PATH.split(delimiter).flatMap(folder =>
      NAMES.map(name => join(folder, name)),
    ),
    chromium.executablePath(),
  ].find(existsSync);

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
  ],
});
