import {toIso} from '#core';
import {push} from '../server/testing/records.js';
import {
  AWKWARD_WORDS,
  THREE_WORDS,
  button,
  expect,
  holdSpeechAt,
  openTab,
  press,
  readyForOffline,
  recordSpeech,
  signIn,
  test,
  testEveryLook,
  text,
} from './support/index.js';

const WORDS = [
  ...THREE_WORDS,
  ['sel', 'salt'],
  ['riz', 'rice'],
  ['miel', 'honey'],
  ['thé', 'tea'],
];

const set = (page, name, value) =>
  page.getByRole('slider', {name}).fill(String(value));

const textsOf = async spoken => (await spoken()).map(said => said.text);

const sessionOf = async learner =>
  (await learner.get('/shadow-sessions')).body.sessions[0];

/** Opens the player on a new deck, with no gap. Gives {deck, cards, spoken, playUntil(text)}. */
const openPlayer = async (page, learner, options = {}) => {
  const {mode = 'shadowing', words = WORDS, deckFields, voices} = options;
  const added = await learner.addDeck(words, deckFields);
  const spoken = await recordSpeech(page, voices);
  await signIn(page, learner, `player?mode=${mode}&deckId=${added.deck.id}`);
  await set(page, 'Gap', 0);
  const playUntil = async (word, label = 'Play') => {
    await holdSpeechAt(page, word);
    await press(page, label);
    await expect.poll(async () => (await spoken()).at(-1)?.text).toBe(word);
  };
  return {...added, spoken, playUntil};
};

const withoutFloatingWindows = page =>
  page.addInitScript(() =>
    Object.defineProperty(window, 'documentPictureInPicture', {value: null}),
  );

test('Auto-Review reads pain in French, then bread in English, offline, and rates nothing', async ({
  page,
  context,
  learner,
}) => {
  const {spoken} = await openPlayer(page, learner, {
    mode: 'auto',
    words: WORDS.slice(0, 2),
  });
  const before = await learner.pull();
  await context.setOffline(true);
  await set(page, 'Gap', 0.5);
  await press(page, 'Play');
  await expect(text(page, /That was the last card/)).toBeVisible();
  expect(await spoken()).toEqual([
    {text: 'pain', lang: 'fr-CA', rate: 1},
    {text: 'bread', lang: 'en-CA', rate: 1},
    {text: 'eau', lang: 'fr-CA', rate: 1},
    {text: 'water', lang: 'en-CA', rate: 1},
  ]);
  const [, meaningAt, nextAt] = await page.evaluate(() => window.spokenAt);
  expect(nextAt - meaningAt).toBeGreaterThanOrEqual(500);

  await context.setOffline(false);
  await expect
    .poll(() => sessionOf(learner))
    .toMatchObject({mode: 'auto', cardIndex: 0, gapSec: 0.5});
  expect(await learner.pull()).toEqual(before);
});

test('Shadowing repeats a word ten times, and changes apply at once', async ({
  page,
  learner,
}) => {
  const {spoken, playUntil} = await openPlayer(page, learner, {
    words: WORDS.slice(0, 2),
  });
  await set(page, 'Repeats', 10);
  await playUntil('eau');
  expect(await textsOf(spoken)).toEqual([
    ...Array(10).fill(WORDS[0]).flat(),
    'eau',
  ]);

  await set(page, 'Repeats', 1);
  await set(page, 'Gap', 10);
  await holdSpeechAt(page, null);
  await set(page, 'Speed', 0.7);
  await expect
    .poll(async () => (await spoken()).slice(21))
    .toEqual([
      {text: 'eau', lang: 'fr-CA', rate: 0.7},
      {text: 'water', lang: 'en-CA', rate: 0.7},
    ]);
  await set(page, 'Gap', 0);
  await expect(button(page, 'Play again')).toBeVisible({timeout: 5000});
  expect(await spoken()).toHaveLength(23);
});

test('check 12: Shadowing at card 5 when the connection drops resumes at card 5', async ({
  page,
  context,
  learner,
}) => {
  const {spoken, playUntil} = await openPlayer(page, learner, {
    voices: {languages: ['en-CA'], networkLanguages: ['fr-CA']},
  });
  await playUntil('riz');
  await context.setOffline(true);
  await expect(text(page, /This voice needs a connection/)).toBeVisible();
  const count = (await spoken()).length;

  await context.setOffline(false);
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(text(page, 'Card 5 of 7')).toBeVisible();
  await expect
    .poll(async () => (await textsOf(spoken)).slice(count))
    .toEqual(['riz']);
  await expect.poll(() => sessionOf(learner)).toMatchObject({cardIndex: 4});
});

test('check 12: card 5 reached offline outlives a restart, then reaches another device', async ({
  page,
  context,
  browser,
  learner,
}) => {
  const {deck, cards, spoken, playUntil} = await openPlayer(page, learner);
  await readyForOffline(page);
  await context.setOffline(true);
  await playUntil('riz');
  await page.goto(`${learner.url}/app/home`);
  await press(page, /^Continue/);
  await expect(text(page, 'Card 5 of 7')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => sessionOf(learner))
    .toMatchObject({deckId: deck.id, cardIndex: 4, repeats: 3, gapSec: 0});
  await playUntil('rice', 'Resume');
  expect(await textsOf(spoken)).toEqual(['riz', 'rice']);

  const deletedAt = toIso(Date.now());
  await push(
    learner,
    'cards',
    cards.slice(0, 2).map(card => ({...card, updatedAt: deletedAt, deletedAt})),
  );
  const other = await browser.newPage();
  await signIn(other, learner);
  await openTab(other, 'Study');
  await press(other, 'Shadowing');
  await press(other, /^French/);
  await expect(text(other, 'Card 3 of 5')).toBeVisible();
  await expect(other.getByTestId('player-word')).toHaveText('riz');
  await other.close();
});

test('a missing voice is explained once, and the run goes on', async ({
  page,
  learner,
}) => {
  const {spoken} = await openPlayer(page, learner, {
    mode: 'auto',
    words: [
      ['pain', 'نان'],
      ['eau', 'آب'],
    ],
    deckFields: {backLang: 'fa'},
  });
  await press(page, 'Play');
  await expect(button(page, 'Play again')).toBeVisible();
  await expect(text(page, /no voice for Persian/)).toHaveCount(1);
  expect(await textsOf(spoken)).toEqual(['pain', 'eau']);
});

test('the screen stays awake while playing, and leaving stops the voice', async ({
  page,
  learner,
}) => {
  await page.addInitScript(() => {
    window.locks = 0;
    navigator.wakeLock.request = async () => {
      window.locks += 1;
      return {release: () => (window.locks -= 1)};
    };
  });
  const {playUntil} = await openPlayer(page, learner);
  const locks = () => expect.poll(() => page.evaluate(() => window.locks));
  await playUntil('eau');
  await locks().toBe(1);
  await press(page, 'Pause');
  await locks().toBe(0);
  await playUntil('water', 'Resume');
  await press(page, 'Back');
  await locks().toBe(0);
  expect(await page.evaluate(() => window.speechSynthesis.speaking)).toBe(
    false,
  );
});

test('the floating window opens from its button alone, and shows and pauses the run', async ({
  page,
  context,
  learner,
}) => {
  const {spoken, playUntil} = await openPlayer(page, learner, {
    words: [WORDS[0], ['<b>eau</b>', 'آب'], WORDS[2]],
  });
  await playUntil('pain');
  expect(context.pages()).toHaveLength(1);
  const opening = context.waitForEvent('page');
  await press(page, 'Floating card');
  const floating = await opening;
  await expect(floating.getByRole('main')).toHaveText('painbread');

  await press(floating, 'Pause');
  await expect(button(page, 'Resume')).toBeVisible();
  await holdSpeechAt(page, '<b>eau</b>');
  await press(floating, 'Resume');
  await expect(floating.getByText('<b>eau</b>')).toBeVisible();
  await expect(floating.getByText('Card 2 of 3')).toBeVisible();
  expect((await spoken()).at(-1).text).toBe('<b>eau</b>');
  if (process.env.SCREENSHOTS) {
    await floating.screenshot({path: `${process.env.SCREENSHOTS}/window.png`});
  }

  await page.evaluate(() => window.documentPictureInPicture.window.close());
  await press(page, 'Floating card');
  await expect(button(page, 'Close the floating card')).toBeVisible();
  await expect.poll(() => context.pages().length).toBe(2);
  await press(page, 'Back');
  await expect.poll(() => context.pages().length).toBe(1);
});

test('with no floating window, the card plays inside the app and says why', async ({
  page,
  learner,
}) => {
  await withoutFloatingWindows(page);
  const {playUntil} = await openPlayer(page, learner);
  await playUntil('eau', 'Floating card');
  const card = page.getByRole('dialog');
  await expect(card).toContainText('does not offer a window over other apps');
  await expect(card.getByTestId('player-meaning')).toHaveText('water');
  await press(card, 'Pause');
  await expect(button(card, 'Resume')).toBeVisible();
});

test('no deck, an empty deck and an unknown deck each say so', async ({
  page,
  learner,
}) => {
  await signIn(page, learner, 'player');
  await expect(text(page, 'No decks yet')).toBeVisible();
  const {deck} = await learner.addDeck([]);
  await page.goto(`${learner.url}/app/player?deckId=${deck.id}`);
  await expect(text(page, 'No cards yet')).toBeVisible();
  await page.goto(`${learner.url}/app/player?mode=loud&deckId=unknown`);
  await expect(text(page, 'This no longer exists.')).toBeVisible();
});

testEveryLook(
  'the player is whole and accessible',
  async ({page, learner, t, look}) => {
    await learner.addDeck(AWKWARD_WORDS, {name: 'Logement', backLang: 'fa'});
    await withoutFloatingWindows(page);
    await recordSpeech(page);

    await signIn(page, learner, 'player?mode=shadowing');
    await button(page, /^Logement/).waitFor();
    await look('player-decks');
    await press(page, /^Logement/);
    await button(page, t('player.play')).waitFor();
    await look('player');
    await set(page, t('player.gapSec'), 10);
    await press(page, t('floating.title'));
    await page.getByText(t('player.shownInstead')).waitFor();
    await look('floating');
    await press(page, t('common.close'));
    await page.getByRole('slider').last().scrollIntoViewIfNeeded();
    await look('player-settings');
  },
);
