import {
  button,
  expect,
  newLearner,
  openTab,
  press,
  signIn,
  test,
  testEveryLook,
  text,
} from './support/index.js';

test('three taps lead from the empty Study screen to a first review, and adding twice opens the first copy', async ({
  page,
  server,
}) => {
  const settings = {nativeLang: 'es', examTarget: 'tcf'};
  const learner = await newLearner(server.url, settings);
  await signIn(page, learner);
  await openTab(page, 'Study');
  await expect(text(page, 'No decks yet')).toBeVisible();

  await press(page, 'Add community deck');
  await press(page, /^Vivienda/);
  await press(page, 'Add and review');
  await expect(text(page, 'une maison')).toBeVisible();
  await press(page, 'Show answer');
  await expect(text(page, 'casa', {exact: true})).toBeVisible();

  await press(page, 'Back');
  await press(page, /^Vivienda.*Added/);
  await press(page, 'Open my copy');
  await expect(button(page, 'Auto-Review')).toBeVisible();
  await expect.poll(async () => (await learner.pull()).cards).toHaveLength(30);
  expect((await learner.pull()).decks).toMatchObject([
    {frontLang: 'fr', backLang: 'es', sourceCommunityId: 'fr-es-housing'},
  ]);
});

test('a language with no decks offers the others, and the exam’s language comes first', async ({
  page,
  server,
}) => {
  const settings = {nativeLang: 'de', examTarget: 'celpip'};
  await signIn(page, await newLearner(server.url, settings), 'community');
  await expect(text(page, 'No decks in German yet')).toBeVisible();
  await press(page, 'Portuguese');
  const targets = page.getByRole('radio');
  await expect(targets).toHaveText([/English/, /French/]);
  await expect(button(page, /^Moradia \(English/)).toBeVisible();
  await targets.last().click();
  await expect(button(page, /^Moradia \(Français/)).toBeVisible();
});

test('offline, decks seen before can be added and other languages say why not', async ({
  page,
  context,
  learner,
}) => {
  await signIn(page, learner, 'community');
  await button(page, /^Housing/).waitFor();
  await context.setOffline(true);
  const choose = async language => {
    await press(page, /^Meanings in/);
    await page.getByRole('dialog').getByText(language).first().click();
  };
  await choose('Spanish');
  await expect(text(page, "You're offline")).toBeVisible();
  await choose('English');
  await press(page, /^Housing/);
  await press(page, 'Add and review');
  await expect(text(page, 'une maison')).toBeVisible();
});

testEveryLook(
  'community decks are whole and accessible',
  async ({page, learner, t, look}) => {
    await signIn(page, learner, 'community');
    const firstDeck = button(page, / \(/).first();
    await firstDeck.waitFor();
    await look('community');
    await firstDeck.click();
    await button(page, t('community.add')).waitFor();
    await look('community-preview');
    await page.reload();
    await press(page, new RegExp(`^${t('community.lang')}`));
    await page.getByRole('dialog').getByText('Deutsch').click();
    await text(page, t('community.others')).waitFor();
    await look('community-none');
  },
);
