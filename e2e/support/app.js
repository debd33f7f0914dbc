import {expect} from '@playwright/test';

/** Signs in through the form, then opens `path` (what follows /app/) if one is given. */
export const signIn = async (page, learner, path) => {
  await page.goto(`${learner.url}/app/sign-in`);
  await page.getByLabel('Email').fill(learner.email);
  await page.getByLabel('Password').fill(learner.password);
  const pulled = page.waitForResponse(response =>
    response.url().endsWith('/me'),
  );
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await pulled;
  await expect(page.getByRole('tablist')).toBeVisible();
  if (path) {
    await page.goto(`${learner.url}/app/${path}`);
  }
};

/** A button by its whole name, or by a pattern. Covered screens are left out. */
export const button = (page, name) =>
  page.getByRole('button', {name, exact: true});

export const press = (page, name) => button(page, name).click();

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const field = (page, name) =>
  page.getByRole('textbox', {name, exact: true});

// Earlier screens and other tabs stay in the page, hidden from screen readers.
const onShow = page =>
  page.locator(':not([aria-hidden="true"] *)').filter({visible: true});

/** Text on the screen that is on show. */
export const text = (page, words, options) =>
  page.getByText(words, options).and(onShow(page));

export const dueCount = page => page.getByTestId('due-count').and(onShow(page));

export const rate = async (page, rating) => {
  await press(page, 'Show answer');
  await press(page, new RegExp(`^${rating},`));
};

// Chromium's offline mode can let go of a page that is unloading, which then syncs.
const stayOfflineWhileLeaving = () => {
  const send = window.fetch;
  let leftOffline = false;
  window.addEventListener(
    'beforeunload',
    () => (leftOffline = !navigator.onLine),
  );
  window.fetch = (...request) =>
    leftOffline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : send(...request);
};

/** Resolves once the app can open with no connection. */
export const readyForOffline = async page => {
  await page.context().addInitScript(stayOfflineWhileLeaving);
  await page.evaluate(stayOfflineWhileLeaving);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
};

/** Two taps on one spot, 80 ms apart by the page's own clock. */
export const doubleTap = async target => {
  await target.click({trial: true});
  await target.evaluate(async element => {
    const {x, y, height} = element.getBoundingClientRect();
    element.click();
    await new Promise(resolve => setTimeout(resolve, 80));
    document.elementFromPoint(x + 20, y + height / 2).click();
  });
};
