import {
  AWKWARD_WORDS,
  button,
  checkLook,
  expect,
  openTab,
  press,
  signIn,
  test,
  testEveryLook,
  text,
} from './support/index.js';

testEveryLook(
  'the card screens are whole and accessible',
  async ({page, learner, t, look}) => {
    await learner.addDeck(AWKWARD_WORDS, {name: 'Logement'});
    const visit = async (label, screen) => {
      await press(page, label);
      await look(screen);
      await press(page, t('common.back'));
    };

    await signIn(page, learner);
    await look('home');
    await openTab(page, t('tabs.study'));
    await look('study');
    await press(page, /^Logement/);
    await look('deck');
    await visit(t('cardForm.add'), 'card-form');
    await visit(t('deckForm.edit'), 'deck-form');

    await press(page, t('due.start'));
    await look('review-question');
    for (const rating of ['again', 'good', 'easy']) {
      await press(page, t('review.showAnswer'));
      await look(`review-answer-${rating}`);
      await press(page, new RegExp(`^${t(`rating.${rating}`)},`));
    }
    await expect(button(page, t('common.done'))).toBeEnabled();
    await look('review-summary');

    await page.goto(`${learner.url}/app/settings`);
    await visit(t('account.changePassword'), 'credentials');
    await visit(t('settings.credits'), 'credits');
    await press(page, t('account.delete'));
    await look('delete-account');
    await press(page, t('common.cancel'));
    await page.reload();
    await button(page, t('account.signOut')).waitFor();
    await look('settings');
    await press(page, t('account.signOut'));
    await button(page, t('signIn.device')).waitFor();
    await look('sign-in');
    await press(page, t('signIn.preferences'));
    await look('onboarding');
    await press(page, new RegExp(`^${t('preferences.nativeLang')}`));
    await look('languages');
  },
);

test.describe('at large text', () => {
  test.use({settings: {textScale: 2}});

  test('the longest name and card stay inside every screen that shows them', async ({
    page,
    learner,
  }) => {
    const {
      deck,
      cards: [card],
    } = await learner.addDeck(
      [
        [
          'un mot de plus, '.repeat(31),
          'x'.repeat(2000),
          'Exemple. '.repeat(111),
        ],
      ],
      {name: 'N'.repeat(60)},
    );
    await signIn(page, learner);
    for (const path of [
      'study',
      `deck/${deck.id}`,
      'browse',
      `card-history?cardId=${card.id}`,
      `card-form?cardId=${card.id}`,
      `player?deckId=${deck.id}`,
      `import?deckId=${deck.id}`,
      'review',
    ]) {
      await page.goto(`${learner.url}/app/${path}`);
      await text(page, /NNN|un mot de plus|Paste your words/)
        .first()
        .waitFor();
      await checkLook(page, `longest-${path.match(/^[\w-]+/)}`);
    }
  });
});
