import {expect} from '@playwright/test';
import {itemsOf} from '#core/exams';
import {examSet} from '../../server/features/exams/kind.js';
import {button, press} from './app.js';

const bank = itemsOf(await examSet.starter());

/** (item id) → the starter item, with its key. */
export const bankItem = id => bank.find(item => item.id === id);

/** Presses Start on a task's own screen, and gives the paper: {attempt, items, sets}. */
export const pressStart = async (page, label = 'Start') => {
  const started = page.waitForResponse(response =>
    response.url().endsWith('/attempts'),
  );
  await press(page, label);
  const paper = await (await started).json();
  await expect(page).toHaveURL(/\/app\/exam\//, {timeout: 30_000});
  return paper;
};

/** (page, learner, {exam, skill?, part?}, Start's label?) → the paper, with the runner open. */
export const openExam = async (page, learner, choice, label) => {
  await page.goto(
    `${learner.url}/app/exam-start?${new URLSearchParams(choice)}`,
  );
  return pressStart(page, label);
};

/** Chooses an option of the page's nth question. */
export const choose = (page, nth, index) =>
  page.getByRole('radiogroup').nth(nth).getByRole('radio').nth(index).click();

/** Records until the countdown has moved, which is long enough to hold some sound. */
export const speakBriefly = async page => {
  await press(page, 'Start speaking');
  await button(page, 'Stop recording').waitFor();
  for (let tick = 0; tick < 2; tick += 1) {
    const timer = page.getByRole('timer');
    await expect(timer).not.toHaveText(await timer.textContent());
  }
};
