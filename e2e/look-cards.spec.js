import {
  LOOKS,
  button,
  checkLook,
  expect,
  newLearner,
  openTab,
  press,
  signIn,
  stringsFor,
  test,
} from './support/index.js';

const WORDS = [
  ['le déménagement', 'moving house', 'Le déménagement est prévu samedi.'],
  ['Ça va ?', 'حالت چطور است؟'],
  ['un bail', 'a lease'],
];

for (const {name, settings, viewport} of LOOKS) {
  test(`the card screens are whole and accessible: ${name}`, async ({
    page,
    server,
  }) => {
    const t = stringsFor(settings.uiLang);
    const learner = await newLearner(server.url, settings);
    await learner.addDeck(WORDS, {name: 'Logement'});
    await page.setViewportSize(viewport);
    const look = screen => checkLook(page, `${screen}-${name}`);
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

    await page.goto(`${server.url}/app/settings`);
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
  });
}
