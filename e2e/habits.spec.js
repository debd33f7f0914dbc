import {DAY_MS} from '#core';
import {push, reviewRecord} from '../server/testing/records.js';
import {
  button,
  dueCount,
  expect,
  field,
  openTab,
  press,
  readyForOffline,
  signIn,
  test,
  testEveryLook,
  text,
} from './support/index.js';

const pileOf = size =>
  Array.from({length: size}, (_, n) => [`mot ${n}`, `word ${n}`]);

const chart = (page, name) =>
  page.getByRole('img', {name: new RegExp(`^${name}\\.`)});

const barsOf = async (page, name) =>
  (await chart(page, name).getAttribute('aria-label'))
    .slice(name.length + 2)
    .split(', ')
    .map(bar => bar.split(': '));

const valuesOf = async (page, name) =>
  (await barsOf(page, name)).map(([, value]) => value);

const dueOnServer = async learner =>
  (await learner.pull()).cards.filter(
    card => Date.parse(card.dueAt) <= Date.now(),
  ).length;

test('a pile is spread as previewed, and undone offline after a restart', async ({
  page,
  context,
  learner,
}) => {
  await learner.addDeck(pileOf(122));
  await signIn(page, learner);
  await press(page, 'Spread over several days');
  const days = field(page, 'Number of days, with today');
  for (const wrong of ['', '1', '2.5', '366', 'four']) {
    await days.fill(wrong);
    await expect(page.getByRole('alert')).toHaveText(/from 2 to 365/);
    await expect(button(page, 'Spread the cards')).toBeDisabled();
  }
  await days.fill('٦');
  await expect(text(page, /^21 today/)).toBeVisible();
  await days.fill('۴');
  const preview = ['31', '31', '30', '30'];
  expect(await valuesOf(page, 'Cards due each day')).toEqual(preview);
  await press(page, 'Spread the cards');
  await expect(dueCount(page)).toHaveText('31');
  await expect.poll(() => dueOnServer(learner)).toBe(31);

  await openTab(page, 'Study');
  await press(page, 'Statistics');
  expect((await valuesOf(page, 'Next 30 days')).slice(0, 5)).toEqual([
    ...preview,
    '0',
  ]);

  await readyForOffline(page);
  await context.setOffline(true);
  await page.goto(`${learner.url}/app/home`);
  await press(page, 'Undo the spread');
  await expect(dueCount(page)).toHaveText('122');
  await expect(button(page, 'Undo the spread')).toBeHidden();
  await context.setOffline(false);
  await expect.poll(() => dueOnServer(learner)).toBe(122);
  expect((await learner.pull()).reviews).toEqual([]);
});

test('a deck is spread alone, and the toast undoes it', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck(pileOf(60));
  await learner.addDeck(pileOf(5), {name: 'Other'});
  await signIn(page, learner, `deck/${deck.id}`);
  await press(page, 'Spread over several days');
  await press(page, 'Spread the cards');
  await expect(dueCount(page)).toHaveText('30');
  await expect(button(page, 'Spread over several days')).toBeHidden();
  await expect.poll(() => dueOnServer(learner)).toBe(35);
  await press(page, 'Undo');
  await expect(dueCount(page)).toHaveText('60');
});

/** (learner, cards, [[days ago, rating]]) logs each as a test of a card that waited a day. */
const addHistory = (learner, cards, ratings) =>
  push(
    learner,
    'reviews',
    ratings.map(([daysAgo, rating], place) =>
      reviewRecord(
        {...cards[place], intervalDays: 1},
        rating,
        Date.now() - daysAgo * DAY_MS,
      ),
    ),
  );

test.describe('in a time zone with no change of clocks', () => {
  test.use({timezoneId: 'Asia/Tehran'});

  test('statistics run from oldest to newest, with dates', async ({
    page,
    learner,
  }) => {
    const {cards} = await learner.addDeck(pileOf(6));
    await signIn(page, learner, 'statistics');
    await expect(text(page, 'No reviews yet')).toBeVisible();
    await addHistory(learner, cards, [
      [5, 'again'],
      [2, 'good'],
      [1, 'again'],
      [1, 'easy'],
    ]);
    await page.reload();
    await page.getByRole('radio', {name: '7 days'}).click();

    const dateOf = daysAgo =>
      new Date(Date.now() - daysAgo * DAY_MS).toLocaleDateString('en', {
        month: 'short',
        day: 'numeric',
        timeZone: 'Asia/Tehran',
      });
    expect(await barsOf(page, 'Reviews per day')).toEqual(
      [...'0100120'].map((count, place) => [dateOf(6 - place), count]),
    );
    expect((await valuesOf(page, 'Share remembered')).join(' ')).toBe(
      '– 0% – – 100% 50% –',
    );
    expect(await valuesOf(page, 'Streak')).toEqual([...'0100120']);
    await expect(text(page, '2 days', {exact: true})).toBeVisible();
  });
});

test('a browser saves the reminder time and says where it will ring', async ({
  page,
  learner,
}) => {
  await learner.patch('/me', {pushToken: 'stale'});
  await signIn(page, learner, 'settings');
  const account = async () => (await learner.get('/me')).body.user;
  const reminder = page.getByRole('switch', {name: 'Daily reminder'});
  await reminder.click();
  await page.getByRole('slider', {name: 'Hour'}).fill('7');
  await press(page, 'Increase: Minute');
  await expect(text(page, /Every day at 7:05/)).toBeVisible();
  await expect(text(page, /sign in to the phone app/)).toBeVisible();
  await expect
    .poll(account)
    .toMatchObject({reminderTime: '07:05', pushToken: null});
  await reminder.click();
  await expect.poll(account).toMatchObject({reminderTime: null});
});

testEveryLook(
  'spreading, statistics and the reminder are whole and accessible',
  async ({page, learner, t, look}) => {
    await learner.patch('/me', {reminderTime: '19:30'});
    const {cards} = await learner.addDeck(pileOf(400));
    await addHistory(
      learner,
      cards,
      cards
        .slice(0, 200)
        .map((_, n) => [Math.floor(n ** 1.5) % 26, n % 7 ? 'good' : 'again']),
    );
    const lookAt = async (screen, target) => {
      await target.scrollIntoViewIfNeeded();
      await look(screen);
    };

    await signIn(page, learner);
    await press(page, t('spread.offer'));
    await lookAt('spread', field(page, t('spread.days')));
    await press(page, t('spread.confirm'));
    await press(page, t('common.dismiss'));
    await lookAt('spread-undo', button(page, t('spread.undo')));
    await page.goto(`${learner.url}/app/statistics`);
    await lookAt('statistics', chart(page, t('statistics.reviews')));
    await lookAt('forecast', text(page, t('statistics.forecastNote')));
    await page.goto(`${learner.url}/app/settings`);
    await lookAt(
      'reminder',
      button(page, new RegExp(t('reminder.minute'))).last(),
    );
  },
);
