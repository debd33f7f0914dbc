import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {test} from './fixtures.js';
import {phoneLayoutDifferences} from './phoneLayout.js';

/** The texts that run off the side of the window or out of their own box. */
const cutOffTexts = page =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir]')]
      .filter(
        element =>
          element.children.length === 0 &&
          element.checkVisibility() &&
          !element.closest('[aria-hidden="true"], input, textarea'),
      )
      .filter(element => {
        const {left, right} = element.getBoundingClientRect();
        return (
          left < -1 ||
          right > window.innerWidth + 1 ||
          element.scrollWidth > element.clientWidth + 1
        );
      })
      .map(element => element.textContent),
  );

/**
 * Fails on cut-off text, a layout that a phone would not share, or a serious accessibility fault.
 * With SCREENSHOTS set to a folder, saves one.
 */
export const checkLook = async (page, name) => {
  await page.evaluate(() => document.fonts.ready);
  if (process.env.SCREENSHOTS) {
    await page.screenshot({path: join(process.env.SCREENSHOTS, `${name}.png`)});
  }
  expect.soft(await cutOffTexts(page), `cut off on ${name}`).toEqual([]);
  expect
    .soft(await phoneLayoutDifferences(page), `phone layout of ${name}`)
    .toEqual([]);
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations.filter(
    ({impact}) => impact === 'serious' || impact === 'critical',
  );
  expect
    .soft(
      serious.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      `accessibility of ${name}`,
    )
    .toEqual([]);
};

/** The settings and windows in which every screen is checked. */
export const LOOKS = [
  {name: 'en', settings: {}, viewport: {width: 360, height: 740}},
  {
    name: 'fa-large',
    settings: {uiLang: 'fa', nativeLang: 'fa', textScale: 2},
    viewport: {width: 360, height: 740},
  },
  {
    name: 'fr-laptop',
    settings: {uiLang: 'fr'},
    viewport: {width: 1280, height: 800},
  },
  {
    name: 'ar-dark',
    settings: {uiLang: 'ar', nativeLang: 'ar'},
    viewport: {width: 320, height: 640},
    colorScheme: 'dark',
  },
];

/**
 * Declares a test once for each look. Beside the usual fixtures, `body` may ask for `settings`
 * (a learner's), `t` (that language's strings) and `look(screen name)`, which is `checkLook`.
 */
export const testEveryLook = (title, body) => {
  for (const {name, settings, viewport, colorScheme = 'light'} of LOOKS) {
    test.describe(name, () => {
      test.use({
        settings,
        viewport,
        colorScheme,
        look: ({page}, provide) =>
          provide(screen => checkLook(page, `${screen}-${name}`)),
      });
      test(title, body);
    });
  }
};
