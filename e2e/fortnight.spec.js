import {writeFileSync} from 'node:fs';
import {DAY_MS} from '#core';
import {
  button,
  checkLook,
  dueCount,
  expect,
  LOOKS,
  newLearner,
  ownServer,
  readyForOffline,
  signIn,
  stringsFor,
  test,
} from './support/index.js';

const WORDS = [
  'bail',
  'loyer',
  'quartier',
  'voisin',
  'facture',
  'chauffage',
].map(word => [word, `the ${word}`]);
const KEYS = ['3', '3', '1', '4', '3', '2', '3'];

/** Rates all that is ready, and gives how many that was. */
const study = async (page, t, firstKey) => {
  await page.goto(new URL('/app/review', page.url()).href);
  const [question, summary] = [
    button(page, t('review.showAnswer')),
    button(page, t('common.done')),
  ];
  for (let rated = 0; ; rated += 1) {
    await question.or(summary).waitFor();
    if (await summary.isVisible()) {
      return rated;
    }
    await page.keyboard.press('Space');
    await page.getByTestId('card-back').waitFor();
    await page.keyboard.press(KEYS[(firstKey + rated) % KEYS.length]);
    await page.getByTestId('card-back').waitFor({state: 'detached'});
  }
};

const syncAndCount = async (page, t) => {
  const pulled = page.waitForResponse(response =>
    response.url().endsWith('/me'),
  );
  await page.goto(new URL('/app/settings', page.url()).href);
  await pulled;
  await expect(page.getByText(t('sync.done'))).toBeVisible();
  await button(page, t('common.back')).click();
  return dueCount(page).textContent();
};

for (const {name, settings} of LOOKS.slice(0, 2)) {
  test(`a fortnight on two devices, one mostly offline, loses no rating: ${name}`, async ({
    page: home,
    browser,
  }, info) => {
    test.slow();
    const t = stringsFor(settings.uiLang);
    const CLOCK_FILE = info.outputPath('clock');
    writeFileSync(CLOCK_FILE, '0');
    const server = await ownServer({
      CLOCK_FILE,
      NODE_OPTIONS: `--import ${new URL('support/movingClock.js', import.meta.url)}`,
    });
    const away = await (await browser.newContext()).newPage();
    try {
      const learner = await newLearner(server.url, settings);
      await learner.addDeck(WORDS);
      for (const page of [home, away]) {
        await signIn(page, learner);
        await readyForOffline(page);
      }

      let rated = 0;
      let ratedAway = 0;
      for (let day = 0; day < 14; day += 1) {
        await away.context().setOffline(true);
        writeFileSync(CLOCK_FILE, String(day * DAY_MS));
        await Promise.all(
          [home, away].map(page =>
            page.clock.setSystemTime(Date.now() + day * DAY_MS),
          ),
        );
        const atHome = day % 3 === 0;
        const today = await study(atHome ? home : away, t, day);
        rated += today;
        ratedAway += atHome ? 0 : today;
        if (day % 6 === 1) {
          await expect
            .poll(async () => (await learner.pull()).reviews.length)
            .toBe(rated - ratedAway);
          ratedAway = 0;
          await away.context().setOffline(false);
          await expect(async () => {
            await syncAndCount(home, t);
            expect(await syncAndCount(away, t)).toBe(
              await syncAndCount(home, t),
            );
          }).toPass();
        }
      }

      const {cards, reviews} = await learner.pull();
      expect(rated).toBeGreaterThan(20);
      expect(reviews).toHaveLength(rated);
      for (const card of cards) {
        const own = reviews
          .filter(({cardId}) => cardId === card.id)
          .sort((a, b) => a.reviewedAt.localeCompare(b.reviewedAt));
        expect(card.intervalDays).toBe(own.at(-1).newInterval);
      }
      await checkLook(home, `fortnight-home-${name}`);
      await away.goto(`${server.url}/app/statistics`);
      await expect(
        away.getByText(t('statistics.total', {n: rated})),
      ).toBeVisible();
      await checkLook(away, `fortnight-statistics-${name}`);
    } finally {
      await away.context().close();
      await server.close();
    }
  });
}
