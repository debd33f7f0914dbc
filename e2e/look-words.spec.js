import {push, reviewRecord} from '../server/testing/records.js';
import {
  LOOKS,
  button,
  checkLook,
  field,
  newLearner,
  press,
  signIn,
  stringsFor,
  test,
} from './support/index.js';
import {chooseFile, savedFile} from './support/files.js';

const WORDS = [
  ['le déménagement', 'moving house', 'Le déménagement est prévu samedi.'],
  ['Ça va ?', 'حالت چطور است؟'],
  ['un bail', 'a lease'],
];
const LIST = 'le loyer\trent\nun bail\ta lease\nمرحبا!\tHello!\nle préavis';

for (const {name, settings, viewport} of LOOKS) {
  test(`import, search and backup are whole and accessible: ${name}`, async ({
    page,
    server,
  }) => {
    test.slow();
    const t = stringsFor(settings.uiLang);
    const learner = await newLearner(server.url, settings);
    const {deck, cards} = await learner.addDeck(WORDS, {name: 'Logement'});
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
    await page.setViewportSize(viewport);
    const look = screen => checkLook(page, `${screen}-${name}`);
    const open = path => page.goto(`${server.url}/app/${path}`);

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
    await press(page, t('import.layout'));
    await look('import-layout');
  });
}
