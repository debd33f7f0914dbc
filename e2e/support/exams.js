import {expect} from '@playwright/test';
import {itemsOf} from '#core/exams';
import {examSet} from '../../server/features/exams/kind.js';
import {button, press} from './app.js';
import {stringsFor} from './strings.js';

export const ESSAY = 'Dear Sam, I goes to the library every Sunday.';

const english = stringsFor('en');
const bank = itemsOf(await examSet.starter());

/** (item id) → the starter item, with its key. */
export const bankItem = id => bank.find(item => item.id === id);

/** Presses Start on a task's own screen, and gives the paper: {attempt, items, sets}. */
export const pressStart = async (page, t = english) => {
  const started = page.waitForResponse(response =>
    response.url().endsWith('/attempts'),
  );
  await press(page, t('exams.start.go'));
  const paper = await (await started).json();
  await expect(page).toHaveURL(/\/app\/exam\//, {timeout: 30_000});
  return paper;
};

/** (page, learner, {exam, skill?, part?}, the look's t?) → the paper, with the runner open. */
export const openExam = async (page, learner, choice, t) => {
  await page.goto(
    `${learner.url}/app/exam-start?${new URLSearchParams(choice)}`,
  );
  return pressStart(page, t);
};

/** Chooses an option of the page's nth question. */
export const choose = (page, nth, index) =>
  page.getByRole('radiogroup').nth(nth).getByRole('radio').nth(index).click();

const storedTakes = page =>
  page.evaluate(async () => {
    const resultOf = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const db = await resultOf(indexedDB.open('language-exam-prep'));
    const values = await resultOf(
      db
        .transaction('values')
        .objectStore('values')
        .getAll(IDBKeyRange.bound('account/', 'account0')),
    );
    db.close();
    return values
      .filter(value => String(value).includes('"lostRecordings"'))
      .flatMap(value => JSON.parse(value).recorded ?? []).length;
  });

/** Records until the device has stored some sound, and leaves the take running. */
export const speakBriefly = async (page, t = english) => {
  const start = button(page, t('exams.speaking.start'));
  await start.waitFor();
  const before = await storedTakes(page);
  await start.click();
  await expect.poll(() => storedTakes(page)).toBeGreaterThan(before);
};

/** Plays all audio at 16 times its speed, and lists it as {src, ended} in `window.played`. */
export const watchPlayback = page =>
  page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      const entry = {src: this.src};
      window.played.push(entry);
      // Ahead of the player's own listener, which unloads the audio at its end.
      this.addEventListener('timeupdate', () => (entry.ended ||= this.ended), {
        capture: true,
      });
      this.playbackRate = 16;
      return play.call(this);
    };
  });
