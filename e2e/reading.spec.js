import {
  button,
  expect,
  field,
  openTab,
  press,
  readyForOffline,
  recordSpeech,
  signIn,
  test,
  text,
} from './support/index.js';

const CAT = 'story/fr-a1-le-chat-du-troisieme';

const word = (page, spelling) =>
  page.getByTestId('paragraph').getByText(spelling, {exact: true}).first();
const tap = (page, spelling) => word(page, spelling).click();
const entry = page => page.getByTestId('entry');
const choose = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();
const cardsOf = async learner => (await learner.pull()).cards;

const pickLanguage = async (page, side, name) => {
  await press(page, new RegExp(`^Language of the ${side}`));
  await field(page, 'Search').fill(name);
  await page.getByRole('dialog').last().getByRole('button', {name}).click();
};

test("check 10: tapping m'aiment shows aimer, with aiment highlighted", async ({
  page,
  learner,
}) => {
  await page.setViewportSize({width: 360, height: 740});
  await signIn(page, learner);
  await openTab(page, 'Read');
  await press(page, /^Le chat du troisième/);
  await expect(page.getByTestId('paragraph').first()).toContainText("m'aiment");
  await tap(page, 'aiment');

  await expect(entry(page)).toContainText('aimer');
  await expect(page.getByRole('listitem')).toHaveText([
    "j'aime",
    'tu aimes',
    'il/elle aime',
    'nous aimons',
    'vous aimez',
    'ils/elles aiment',
  ]);
  await expect(page.getByTestId('tapped-form')).toHaveText('aiment');
  await expect(page.getByTestId('tapped-form')).toHaveCSS(
    'background-color',
    'rgb(255, 203, 58)',
  );

  await expect(page.getByTestId('tapped-form')).toBeInViewport({ratio: 1});

  await press(page, 'Tense: Present');
  await press(page, 'Future');
  await expect(page.getByRole('listitem').first()).toHaveText("j'aimerai");
  await choose(page, "m'");
  await expect(entry(page)).toContainText('pronoun');
});

test('check 5: a word that is in the deck is refused, with no new card', async ({
  page,
  learner,
}) => {
  await learner.addDeck([['Aimer', 'to love']], {name: 'Verbs'});
  await signIn(page, learner, CAT);
  await tap(page, 'aiment');
  await expect(button(page, 'Deck: Verbs')).toBeVisible();
  await press(page, 'Save to deck');
  await expect(text(page, 'Already in this deck')).toBeVisible();

  await press(page, 'Close');
  await tap(page, 'dors');
  await press(page, 'Save to deck');
  await expect
    .poll(async () => (await cardsOf(learner)).map(card => card.front).sort())
    .toEqual(['Aimer', 'dormir']);
});

test('a saved word is a due card, and the picker remembers a new deck', async ({
  page,
  learner,
}) => {
  await signIn(page, learner, CAT);
  await tap(page, 'livres');
  await expect(entry(page)).toContainText('masculine');
  await expect(text(page, /le livre\s+un livre\s+les livres/)).toBeVisible();
  await press(page, 'Save to deck');
  await expect(text(page, 'Saved to My French words')).toBeVisible();
  await expect
    .poll(() => cardsOf(learner))
    .toMatchObject([
      {
        front: 'livre',
        back: expect.stringContaining('book'),
        example: 'Après, je dors sur ses livres.',
        state: 'new',
      },
    ]);

  await press(page, /^Deck:/);
  await press(page, 'New deck');
  await field(page, 'Deck name').fill('Stories');
  await press(page, 'Create deck');
  await press(page, 'Save to deck');
  await expect(text(page, 'Saved to Stories')).toBeVisible();
  await page.reload();
  await tap(page, 'aiment');
  await expect(button(page, 'Deck: Stories')).toBeVisible();
  await page.goto(`${learner.url}/app/home`);
  await expect(page.getByTestId('due-count')).toHaveText('2');
});

test("with no meaning in a language, the learner types their own and doesn't lose it", async ({
  page,
  learner,
}) => {
  await signIn(page, learner, CAT);
  await tap(page, 'est');
  await pickLanguage(page, 'meaning', 'Persian');
  await expect(entry(page)).toContainText('بودن');
  await pickLanguage(page, 'meaning', 'Somali');
  await expect(entry(page)).toContainText(
    /No Somali meaning is listed.*In English.*be/,
  );

  await field(page, 'Your own meaning').fill('ahaansho');
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await press(page, 'Save to deck');
  await expect
    .poll(() => cardsOf(learner))
    .toMatchObject([{front: 'être', back: 'ahaansho'}]);
  await press(page, 'Close');

  await tap(page, 'voisins');
  await pickLanguage(page, 'word', 'Korean');
  await expect(text(page, 'This word is not in the dictionary.')).toBeVisible();
  await expect(button(page, 'Save to deck')).toBeDisabled();
});

test('a story once opened reads, taps and saves offline', async ({
  page,
  context,
  learner,
}) => {
  await signIn(page, learner, 'read');
  await readyForOffline(page);
  await press(page, /^Le chat du troisième/);
  await word(page, 'aiment').waitFor();
  await press(page, 'Back');
  await context.setOffline(true);
  await page.reload();

  await press(page, /^La pelle/);
  await expect(text(page, "You're offline", {exact: true})).toBeVisible();
  await press(page, 'Back');
  await press(page, /^Le chat du troisième/);
  await tap(page, 'comprennent');
  await expect(entry(page)).toContainText('understand');
  await expect(page.getByTestId('tapped-form')).toHaveText('comprennent');
  await pickLanguage(page, 'meaning', 'Spanish');
  await expect(entry(page)).toContainText(/In English.*understand/);
  await press(page, 'Save to deck');
  await context.setOffline(false);
  await expect
    .poll(() => cardsOf(learner))
    .toMatchObject([{front: 'comprendre'}]);
});

test('filters narrow the shelf, and a series goes on to its next episode', async ({
  page,
  learner,
}) => {
  await learner.patch('/me', {examTarget: 'celpip'});
  await signIn(page, learner, 'read');
  await expect(button(page, /^The Red Hat/)).toBeVisible();
  await choose(page, 'French');
  await choose(page, 'A2');
  await expect(button(page, /^La pelle/)).toBeVisible();
  await expect(button(page, /^Le chat|^The /)).toHaveCount(0);
  await expect(text(page, /^Season \d/)).toHaveCount(2);

  await press(page, /^La porte numéro 14/);
  await press(page, 'Next episode');
  await expect(
    page.getByRole('heading', {name: 'Le voleur de tomates'}),
  ).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /^La porte numéro 14/)).toContainText('Finished');

  await page.goto(`${learner.url}/app/story/missing`);
  await expect(text(page, 'This no longer exists.')).toBeVisible();
});

test('the reader speaks a paragraph and returns to the place', async ({
  page,
  learner,
}) => {
  const spoken = await recordSpeech(page);
  await page.setViewportSize({width: 360, height: 640});
  await signIn(page, learner, 'story/en-c2-the-apology');
  await press(page, 'Read paragraph 1 aloud');
  await expect.poll(spoken).toMatchObject([
    {
      text: expect.stringMatching(/^For the better.*practising\.$/),
      lang: 'en-CA',
    },
  ]);

  const paragraph = index => page.getByTestId('paragraph').nth(index);
  await paragraph(3).evaluate(element => element.scrollIntoView());
  await tap(page, 'dawn');
  await press(page, 'Close');
  await page.goto(`${learner.url}/app/home`);
  await press(page, /^Continue.*The Apology/);
  await expect(paragraph(3)).toBeInViewport();
  await expect(paragraph(1)).not.toBeInViewport();
});

test('words are reached with the keyboard', async ({page, learner}) => {
  await signIn(page, learner, CAT);
  await word(page, 'suis').waitFor();
  await button(page, 'Read paragraph 1 aloud').focus();
  for (const key of ['Shift+Tab', 'ArrowRight', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(entry(page)).toContainText('être');
  await page.keyboard.press('Escape');
  await expect(word(page, 'suis')).toBeFocused();
});
