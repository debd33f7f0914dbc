import {chooseFile, savedFile} from './support/files.js';
import {
  THREE_WORDS,
  button,
  dueCount,
  expect,
  field,
  newLearner,
  openTab,
  press,
  rate,
  signIn,
  test,
  text,
} from './support/index.js';

// A quote, a formula and a second script, which a file must carry unchanged.
const WORDS = [
  ['le café', 'coffee', 'Un café, "serré".'],
  ['-ment', '=ly'],
  ['été', 'تابستان'],
];

const file = (name, content, encoding) => ({
  name,
  buffer: Buffer.from(content, encoding),
});
const checkbox = (page, name) => page.getByRole('checkbox', {name});
const liveCards = async learner =>
  (await learner.pull()).cards.filter(card => !card.deletedAt);
const savedTexts = async learner =>
  (await liveCards(learner))
    .sort((a, b) => a.position - b.position)
    .map(({front, back, example}) => [front, back, example].filter(Boolean));

test('a pasted list is previewed, corrected and added to a new deck', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await openTab(page, 'Study');
  await press(page, 'Import');
  await field(page, 'Paste your words').fill(
    'cat/chat/Un chat.\ndog/chien/\nfish\npuss/Chat/',
  );
  await expect(text(page, /Only one column was found/)).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await press(page, 'Columns and separator');
  await field(page, 'Between word and meaning').fill('/');
  await press(page, 'Example (optional): None');
  await press(page, /^Column 3/);
  await press(page, 'Show 3 cards');
  await press(page, 'Swap sides');
  await expect(text(page, 'Line 3: The front is empty.')).toBeVisible();
  await expect(
    text(page, 'Line 4: An earlier row has the same front.'),
  ).toBeVisible();
  await field(page, 'Deck name').fill('Pets');
  await press(page, 'Add 2 cards');

  await expect(page.getByRole('heading', {name: 'Pets'})).toBeVisible();
  await expect(dueCount(page)).toHaveText('2');
  await expect
    .poll(() => savedTexts(learner))
    .toEqual([
      ['chat', 'cat', 'Un chat.'],
      ['chien', 'dog'],
    ]);
});

test.describe('for a Persian speaker', () => {
  test.use({settings: {nativeLang: 'fa', examTarget: 'tcf'}});

  test('meanings typed first go on the back, and a grown list joins its earlier deck', async ({
    page,
    learner,
  }) => {
    const list = 'خانه، la maison\nآب، l’eau';
    await signIn(page, learner, 'import');
    await field(page, 'Paste your words').fill(list);
    await press(page, 'Add 2 cards');
    await expect(dueCount(page)).toHaveText('2');
    await page.goto(`${learner.url}/app/import`);
    await field(page, 'Paste your words').fill(`${list}\nنان، le pain`);
    await press(page, 'Add 1 card');
    await expect
      .poll(() => savedTexts(learner))
      .toEqual([
        ['la maison', 'خانه'],
        ['l’eau', 'آب'],
        ['le pain', 'نان'],
      ]);
    expect((await learner.pull()).decks).toHaveLength(1);
  });
});

test('files: a legacy code page and a huge one are refused, and a grown one adds only its new row', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck([['été', 'summer']]);
  const list = 'Été\tsummertime\r\nforêt\tforest\r\n';
  await signIn(page, learner, `import?deckId=${deck.id}`);

  await chooseFile(
    page,
    'Choose a file',
    file('big.csv', 'x'.repeat(11 * 1024 * 1024)),
  );
  await expect(text(page, /at most 10 MB/)).toBeVisible();
  await chooseFile(page, 'Choose a file', file('old.csv', list, 'latin1'));
  await expect(text(page, /Line 1 is not UTF-8.*CSV UTF-8/)).toBeVisible();
  await press(page, 'Remove the file');

  await chooseFile(
    page,
    'Choose a file',
    file('unicode.txt', `\ufeff${list}`, 'utf16le'),
  );
  await expect(text(page, 'Line 1: Already in this deck')).toBeVisible();
  await press(page, 'Add 1 card');
  await expect
    .poll(() => savedTexts(learner))
    .toEqual([
      ['été', 'summer'],
      ['forêt', 'forest'],
    ]);
});

test('an exported CSV imports into another account unchanged', async ({
  page,
  browser,
  server,
  learner,
}) => {
  await learner.addDeck(WORDS, {name: 'Mots / divers', backLang: 'fa'});
  await signIn(page, learner, 'backup');
  await press(page, 'Deck: All decks');
  await press(page, /^Mots/);
  const csv = await savedFile(page, 'Export CSV');
  expect(csv.name).toMatch(/^Mots-divers-[\d-]+\.csv$/);

  const other = await newLearner(server.url);
  const otherPage = await browser.newPage();
  await signIn(otherPage, other, 'import');
  await chooseFile(otherPage, 'Choose a file', csv);
  await press(otherPage, 'Add 3 cards');
  await expect.poll(() => savedTexts(other)).toEqual(WORDS);
  expect((await other.pull()).decks).toMatchObject([
    {name: 'Mots / divers', backLang: 'fa'},
  ]);
  await otherPage.close();
});

test('a backup restores schedules and history once, and an edited one restores nothing', async ({
  page,
  browser,
  server,
  learner,
}) => {
  await learner.addDeck(WORDS);
  await signIn(page, learner, 'review');
  await rate(page, 'Easy');
  await expect(text(page, '2 of 3')).toBeVisible();
  await page.goto(`${server.url}/app/backup`);
  const backup = await savedFile(page, 'Save a backup');

  const other = await newLearner(server.url);
  const otherPage = await browser.newPage();
  await signIn(otherPage, other, 'backup');
  await chooseFile(
    otherPage,
    'Choose a backup',
    file('edited.json', String(backup.buffer).replace('coffee', 'tea')),
  );
  await expect(text(otherPage, /damaged or was edited/)).toBeVisible();
  await chooseFile(otherPage, 'Choose a backup', backup);
  await expect(text(otherPage, 'Cards: 3')).toBeVisible();
  await press(otherPage, 'Restore');
  await expect(text(otherPage, 'The backup is restored.')).toBeVisible();
  await chooseFile(otherPage, 'Choose a backup', backup);
  await expect(text(otherPage, /already have everything/)).toBeVisible();

  expect(await savedTexts(other)).toEqual(WORDS);
  const {cards, reviews} = await other.pull();
  expect(reviews).toMatchObject([{rating: 'easy'}]);
  expect(cards.find(card => card.reps)).toMatchObject({
    front: 'le café',
    intervalDays: 3.25,
  });
  await otherPage.close();
});

test('a backup asked for during a download holds all of it', async ({
  page,
  context,
  learner,
}) => {
  await learner.addDeck(THREE_WORDS);
  await signIn(page, learner);
  await learner.addDeck(WORDS, {name: 'Later'});
  let release;
  const held = new Promise(resolve => (release = resolve));
  await context.route('**/changes?*', route =>
    held.then(() => route.continue()),
  );
  const asked = page.waitForRequest('**/changes?*');
  await page.goto(`${learner.url}/app/backup`);
  await asked;
  const saved = savedFile(page, 'Save a backup');
  await expect(button(page, 'Save a backup')).toBeDisabled();
  release();
  expect(JSON.parse((await saved).buffer).data.decks).toHaveLength(2);
});

test('search finds cards across decks and within one, and leads to their history', async ({
  page,
  learner,
}) => {
  await learner.addDeck(WORDS, {name: 'Daily'});
  await learner.addDeck(
    Array.from({length: 2000}, (_, n) => [
      `mot ${n}`,
      n === 1500 ? 'Cafeteria' : 'word',
    ]),
    {name: 'Long'},
  );
  await signIn(page, learner, 'review');
  await rate(page, 'Good');
  await press(page, 'Back');
  await openTab(page, 'Study');
  await press(page, 'Search all cards');
  await field(page, 'Search').fill('CAFE');
  await expect(button(page, /Next review/)).toHaveText([
    /^le café.*Daily/,
    /^mot 1500.*Long/,
  ]);
  await checkbox(page, 'Due').click();
  await expect(button(page, /Next review/)).toHaveText([/^mot 1500/]);
  await press(page, 'Back');

  await press(page, /^Daily/);
  await press(page, 'Search this deck');
  await field(page, 'Search').fill('serre');
  await expect(button(page, /Next review/)).toHaveText([/^le café/]);
  await press(page, /^le café/);
  await press(page, 'Review history');
  await expect(text(page, 'Interval: 1 day')).toBeVisible();
  await press(page, 'Back');
  await field(page, 'Example (optional)').fill('');
  await press(page, 'Save');
  await expect(text(page, 'No card matches')).toBeVisible();
});

test('many cards are reset, deleted and moved, with Undo and without doubles', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck(WORDS);
  const {deck: other} = await learner.addDeck([['Été', 'summer']], {
    name: 'Seasons',
  });
  const selectAll = async () => {
    await press(page, 'Select');
    await press(page, 'Select all');
  };
  await signIn(page, learner, `deck/${deck.id}`);
  await press(page, 'Review');
  await rate(page, 'Good');
  await press(page, 'Back');
  await expect(dueCount(page)).toHaveText('2');

  await press(page, 'Select');
  await checkbox(page, /^le café/).click();
  await press(page, 'Reset');
  await expect(dueCount(page)).toHaveText('3');
  await press(page, 'Undo');
  await expect(dueCount(page)).toHaveText('2');

  await selectAll();
  await press(page, 'Delete');
  await expect(text(page, 'No cards yet')).toBeVisible();
  await press(page, 'Undo');
  await expect(dueCount(page)).toHaveText('2');

  await selectAll();
  await press(page, 'Move');
  await press(page, /^Seasons/);
  await expect(
    text(page, '2 cards moved to Seasons. 1 stayed: Already in this deck'),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await liveCards(learner))
        .filter(card => card.deckId === other.id)
        .map(card => card.front)
        .sort(),
    )
    .toEqual(['-ment', 'le café', 'Été']);
});

test('a long list draws only the rows near the view, whatever the height of the window', async ({
  page,
  learner,
}) => {
  const {deck} = await learner.addDeck(
    Array.from({length: 1000}, (_, index) => [`mot ${index}`, 'word']),
  );
  await signIn(page, learner);
  const rows = page.getByText(/^mot \d+$/);
  // These move the end of the drawn rows across one whole row and the space after it.
  for (let height = 780; height < 810; height += 2) {
    await page.setViewportSize({width: 390, height});
    await page.goto(`${learner.url}/app/deck/${deck.id}`);
    await rows.nth(20).waitFor();
    await page.waitForTimeout(500);
    expect(await rows.count()).toBeLessThan(40);
  }
});
