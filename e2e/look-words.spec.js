import {push, reviewRecord} from '../server/testing/records.js';
import {chooseFile, savedFile} from './support/files.js';
import {
  AWKWARD_WORDS,
  button,
  field,
  press,
  signIn,
  test,
  testEveryLook,
} from './support/index.js';

const LIST = 'le loyer\trent\tB1\nun bail\ta lease\nمرحبا!\tHello!\nle préavis';

testEveryLook(
  'import, search and backup are whole and accessible',
  async ({page, learner, t, look}) => {
    test.slow();
    const {deck, cards} = await learner.addDeck(AWKWARD_WORDS, {
      name: 'Logement',
    });
    await push(
      learner,
      'reviews',
      ['again', 'good'].map((rating, turn) =>
        reviewRecord(
          {...cards[0], lapses: 3},
          rating,
          Date.now() - 5000 + turn,
        ),
      ),
    );
    const open = path => page.goto(`${learner.url}/app/${path}`);

    await signIn(page, learner, 'backup');
    const backup = await savedFile(page, t('backup.save'));
    await look('backup');

    await open(`deck/${deck.id}`);
    await button(page, t('browse.select')).waitFor();
    await look('deck-list');
    await press(page, t('browse.searchDeck'));
    await look('deck-search');
    await press(page, /^le déménagement/);
    await press(page, t('history.title'));
    await page.getByText(t('rating.again'), {exact: true}).waitFor();
    await look('history');

    await open('browse');
    await press(page, t('browse.select'));
    await page.getByRole('checkbox', {name: /^le déménagement/}).click();
    await look('browse-selecting');
    await press(page, t('common.delete'));
    await field(page, t('common.search')).fill('zzz');
    await button(page, t('browse.clear')).waitFor();
    await look('browse-no-match');

    await open('backup');
    await chooseFile(page, t('backup.choose'), backup);
    await button(page, t('backup.restore')).waitFor();
    await look('restore');

    await open('import');
    await field(page, t('import.paste')).waitFor();
    await look('import-empty');
    await field(page, t('import.paste')).fill(LIST);
    await button(page, t('import.swap')).waitFor();
    await look('import-pasted');
    await page.getByText('le préavis', {exact: true}).scrollIntoViewIfNeeded();
    await look('import-preview');
    await field(page, t('deckForm.name')).scrollIntoViewIfNeeded();
    await look('import-destination');
    await press(page, t('import.layout'));
    await look('import-layout');
  },
);
