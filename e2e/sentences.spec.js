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
  testEveryLook,
  text,
} from './support/index.js';

const answer = async (page, typed) => {
  await page.getByRole('textbox').fill(typed);
  await page.getByRole('textbox').press('Enter');
};

test('writing in French accepts variants, tells accents apart and explains the sentence', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await openTab(page, 'Study');
  await press(page, 'Sentence practice');
  await page.getByRole('radio', {name: 'Write in French'}).click();
  await press(page, 'Practise: Greetings');
  await expect(text(page, 'Hello, how are you?')).toBeVisible();
  await expect(text(page, /Bonjour/)).toHaveCount(0);
  await answer(page, 'salut comment vas-tu');
  await expect(text(page, 'Correct', {exact: true})).toBeVisible();
  await press(page, 'Next');

  await answer(page, 'Je vais tres bien, merci.');
  await expect(text(page, 'Almost: check the accents')).toBeVisible();
  await press(page, 'Next');

  await field(page, 'In French').fill("Je m'appelle Marie");
  await button(page, 'Check').dblclick();
  await expect(page.getByTestId('sentence-word')).toHaveText([
    /^JeIjepronoun$/,
    /^m’myself/,
    /^appellecall.*s'appelerverb, Present$/,
    /^Marie/,
  ]);
  await expect(text(page, 'appeler → appell + e → appelle')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(6);
  await expect(page.locator('[aria-current=true]')).toHaveText("je m'appelle");
  await expect(text(page, 'Reflexive verbs')).toBeVisible();

  await text(page, 'appelle', {exact: true}).first().click();
  await expect(button(page, 'Save to deck')).toBeVisible();
});

test('the learner judges a free translation, and the place is kept to the end of the set', async ({
  page,
  learner,
}) => {
  await signIn(page, learner, 'sentences?setId=food');
  await press(page, 'Practise: Food and drink');
  await answer(page, 'I am hungry');
  await press(page, 'Next');
  await answer(page, 'Fancy a cup of tea?');
  await expect(text(page, 'Do you want some tea?')).toBeVisible();
  await press(page, 'I got it');
  await press(page, 'Show answer');
  await press(page, 'I missed it');
  await expect(text(page, '4 of 10')).toBeVisible();

  await page.goto(`${learner.url}/app/home`);
  await press(page, /French sentences · Food and drink/);
  await expect(text(page, 'Nous mangeons du poisson.')).toBeVisible();
  for (let left = 7; left > 0; left--) {
    await press(page, 'Show answer');
    await press(page, 'I got it');
  }
  await expect(text(page, '9 of 10 right')).toBeVisible();
  await press(page, 'Retry the ones I missed');
  await answer(page, 'I drink water.');
  await press(page, 'Next');
  await expect(text(page, '10 of 10 right')).toBeVisible();
  await press(page, 'Next set');
  await expect(text(page, /Je voudrais un café/)).toBeVisible();
});

test('listening plays the recording, and the device’s voice once offline', async ({
  page,
  context,
  learner,
}) => {
  const spoken = await recordSpeech(page);
  await signIn(page, learner, 'sentences');
  await page.getByRole('radio', {name: 'Listen'}).click();
  await readyForOffline(page);
  const recording = page.waitForResponse(/\/media\/speech-/);
  await press(page, /^Family/);
  expect((await recording).ok()).toBe(true);
  await expect(text(page, /enfants/)).toHaveCount(0);
  await answer(page, "J'ai des enfants");
  await expect(text(page, 'Not the same')).toBeVisible();

  await context.setOffline(true);
  await page.reload();
  await press(page, 'Slowly');
  await expect
    .poll(spoken)
    .toContainEqual({text: 'C’est ma mère.', lang: 'fr-CA', rate: 0.7});
  await answer(page, "c'est ma mère");
  await expect(page.locator('[aria-current=true]')).toHaveText('il/elle est');
});

test('a recording that fails gives way to the voice, and a missing voice is explained', async ({
  page,
  context,
  learner,
}) => {
  await recordSpeech(page, {languages: ['en-CA']});
  await context.route('**/media/*', route => route.fulfill({status: 404}));
  await signIn(page, learner, 'sentences/home/listen');
  await press(page, 'Play');
  await expect(text(page, /no voice for French/)).toBeVisible();
});

test('typed text is not dropped without a question, and an unknown set is calm', async ({
  page,
  learner,
}) => {
  await signIn(page, learner, 'sentences/nothing/write');
  await expect(text(page, 'This set is not available')).toBeVisible();
  await press(page, 'See all sets');
  await press(page, 'Practise: Greetings');
  await page.getByRole('textbox').fill('Hello');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox')).toHaveValue('Hello');
});

test.describe('for a Persian speaker', () => {
  test.use({settings: {nativeLang: 'fa'}});

  test('the breakdown gives meanings in Persian beside the English', async ({
    page,
    learner,
  }) => {
    await signIn(page, learner, 'sentences/family/meaning');
    await press(page, 'Show answer');
    await expect(page.getByTestId('sentence-word')).toHaveText([
      /من.*I/,
      /داشتن.*have/,
      /دو.*two/,
      /children/,
    ]);
  });
});

testEveryLook(
  'sentence practice is whole and accessible',
  async ({page, learner, t, look}) => {
    await signIn(page, learner, 'sentences');
    await page.getByRole('radio').first().waitFor();
    await look('sentences-1-sets');
    await page.goto(`${learner.url}/app/sentences/yesterday/write`);
    await page.getByRole('textbox').waitFor();
    await look('sentences-2-question');
    await answer(page, "J'ai travaille hier soir");
    await expect(button(page, t('sentences.gotIt'))).toBeEnabled();
    await look('sentences-3-verdict');
    for (const [screen, part] of [
      ['4-words', page.getByTestId('sentence-word').nth(1)],
      ['5-verb', text(page, /→/).last()],
      ['6-rules', text(page, t('sentences.grammar'), {exact: true})],
    ]) {
      await part.evaluate(element => element.scrollIntoView());
      await look(`sentences-${screen}`);
    }
    await press(page, t('sentences.missedIt'));
    for (let left = 9; left > 0; left--) {
      await press(page, t('review.showAnswer'));
      await press(page, t('sentences.gotIt'));
    }
    await button(page, t('sentences.retryMissed')).waitFor();
    await look('sentences-7-summary');
  },
);
