import {DAY_MS} from '#core';
import {push, reviewRecord} from '../server/testing/records.js';
import {spawnServer} from '../server/testing/process.js';
import {
  THREE_WORDS,
  button,
  dueCount,
  expect,
  field,
  openTab,
  ownServer,
  press,
  rate,
  signIn,
  stringsFor,
  test,
  text,
} from './support/index.js';

const addCard = async (page, front, back) => {
  await field(page, 'Front').fill(front);
  await field(page, 'Back').fill(back);
  await press(page, 'Save');
};

const makeDeck = async (page, words) => {
  await openTab(page, 'Study');
  await press(page, 'New deck');
  await field(page, 'Deck name').fill('Food');
  await press(page, 'Create deck');
  await expect(text(page, 'No cards yet')).toBeVisible();
  await press(page, 'Add card');
  for (const [front, back] of words) {
    await addCard(page, front, back);
    await expect(field(page, 'Front')).toHaveValue('');
    await expect(field(page, 'Front')).toBeFocused();
  }
  await press(page, 'Back');
};

/** From a deck's screen: the count there, on Study and on Home. */
const expectDueEverywhere = async (page, count) => {
  await expect(dueCount(page)).toHaveText(count);
  await press(page, 'Back');
  for (const tab of ['Study', 'Home']) {
    await openTab(page, tab);
    await expect(dueCount(page)).toHaveText(count);
  }
};

const storedCard = async (learner, reps) => {
  await expect
    .poll(async () =>
      (await learner.pull()).cards.some(card => card.reps === reps),
    )
    .toBe(true);
  const {cards, reviews} = await learner.pull();
  return {
    ...cards.find(card => card.reps === reps),
    reviewedAt: reviews.at(-1).reviewedAt,
  };
};

test('check 1: a new account has nothing due and an empty Study', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await openTab(page, 'Study');
  await expect(dueCount(page)).toHaveText('0');
  await expect(text(page, 'No decks yet')).toBeVisible();
});

test('check 2: three new cards are three due on Deck, Study and Home', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await makeDeck(page, THREE_WORDS);
  await expectDueEverywhere(page, '3');
});

test('check 3: Good on a new card makes it due tomorrow and lowers the count', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck(THREE_WORDS);
  await signIn(page, learner, `deck/${deck.id}`);
  await press(page, 'Review');
  await rate(page, 'Good');
  await expect(text(page, '2 of 3')).toBeVisible();
  await press(page, 'Back');
  await expect(text(page, /tomorrow/)).toBeVisible();
  await expectDueEverywhere(page, '2');

  const card = await storedCard(learner, 1);
  expect(card).toMatchObject({front: 'pain', intervalDays: 1, state: 'review'});
  expect(
    Math.round((Date.parse(card.dueAt) - Date.parse(card.reviewedAt)) / DAY_MS),
  ).toBe(1);
});

test('check 4: Again brings a review card back in 10 minutes, with a lapse and less ease', async ({
  page,
  learner,
}) => {
  const {cards} = await learner.addDeck(THREE_WORDS.slice(0, 1));
  await push(learner, 'reviews', [
    reviewRecord(cards[0], 'good', Date.now() - 2 * DAY_MS),
  ]);
  await signIn(page, learner);
  await press(page, 'Review');
  await rate(page, 'Again');
  await expect(text(page, 'Next review: in 10 min')).toBeVisible();

  const card = await storedCard(learner, 2);
  expect(card).toMatchObject({lapses: 1, ease: 2.3, state: 'learning'});
  expect(
    Math.round((Date.parse(card.dueAt) - Date.parse(card.reviewedAt)) / 1000),
  ).toBe(600);
});

test('a newcomer signs up, reviews, and finds it all after the server restarts', async ({
  page,
  browser,
}) => {
  const server = await ownServer();
  const account = {email: 'newcomer@example.com', password: 'correct horse'};
  await page.goto(server.url);
  await page.getByRole('radio', {name: 'TCF Canada'}).click();
  await press(page, /^Your own language/);
  await field(page, 'Search').fill('pers');
  await press(page, /^فارسی/);
  await press(page, 'Continue');
  await page.getByLabel('Email').fill(account.email);
  await page.getByLabel('Password').fill(account.password);
  await press(page, 'Create account');
  await makeDeck(page, THREE_WORDS);
  await press(page, 'Review');
  await rate(page, 'Good');
  await expect(text(page, '2 of 3')).toBeVisible();
  await page.goto(`${server.url}/app/settings`);
  await expect(
    text(page, 'Everything is saved to your account.'),
  ).toBeVisible();

  await server.stop();
  const restarted = await spawnServer(server.env);
  try {
    const otherDevice = await browser.newPage();
    await signIn(otherDevice, {...account, url: restarted.url});
    await expect(dueCount(otherDevice)).toHaveText('2');
    await press(otherDevice, 'Settings');
    await expect(
      button(otherDevice, 'Your own language: Persian'),
    ).toBeVisible();
    await otherDevice.close();
  } finally {
    await restarted.stop().then(server.close);
  }
});

test("at onboarding, the learner's own language follows the app's", async ({
  page,
  server,
}) => {
  const t = stringsFor('fa');
  await page.goto(server.url);
  await press(page, /^App language/);
  await press(page, /^فارسی/);
  await expect(
    button(page, `${t('preferences.nativeLang')}: فارسی`),
  ).toBeVisible();
});

test('a repeated front is refused, and typed text is not lost without a question', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck([['café', 'coffee']]);
  await signIn(page, learner, `card-form?deckId=${deck.id}`);
  await addCard(page, ' Cafe\u0301 ', 'a café');
  await expect(text(page, 'Already in this deck')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(field(page, 'Back')).toHaveValue('a café');
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(dueCount(page)).toHaveText('1');
});

test('closing the tab on a half-typed card asks first', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck([]);
  await signIn(page, learner, `card-form?deckId=${deck.id}`);
  await field(page, 'Front').pressSequentially('pain');
  const asked = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await asked).dismiss();
  await expect(field(page, 'Front')).toHaveValue('pain');
});

test('a card is moved and deleted, a deck renamed and deleted, and deleting is undone', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck(THREE_WORDS);
  await learner.addDeck([], {name: 'Drinks'});
  await signIn(page, learner, `deck/${deck.id}`);
  await press(page, /^eau/);
  await press(page, 'Deck: French');
  await press(page, /^Drinks/);
  await press(page, 'Save');
  await press(page, /^lait/);
  await press(page, 'Delete card');
  await expect(dueCount(page)).toHaveText('1');
  await press(page, 'Undo');
  await expect(dueCount(page)).toHaveText('2');

  await press(page, 'Edit deck');
  await field(page, 'Deck name').fill('Bakery');
  await press(page, 'Save');
  await press(page, 'Edit deck');
  await press(page, 'Delete deck');
  await press(page, 'Delete');
  await expect(dueCount(page)).toHaveText('1');
  await press(page, 'Undo');
  await expect(dueCount(page)).toHaveText('3');
  await expect
    .poll(async () =>
      (await learner.get('/decks')).body.decks.map(({name}) => name),
    )
    .toEqual(['Bakery', 'Drinks']);
});

test('the count moves on at midnight with no tap', async ({page, learner}) => {
  const {cards} = await learner.addDeck(THREE_WORDS);
  await push(learner, 'reviews', [reviewRecord(cards[0], 'good')]);
  await page.clock.install();
  await signIn(page, learner);
  await expect(dueCount(page)).toHaveText('2');
  await page.clock.fastForward(DAY_MS + 3_600_000);
  await expect(dueCount(page)).toHaveText('3');
});
