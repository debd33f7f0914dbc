import {starterMedia} from '../server/testing/editor.js';
import {runCommand} from '../server/testing/process.js';
import {chooseFile} from './support/files.js';
import {
  button,
  expect,
  field,
  newLearner,
  ownServer,
  press,
  signIn,
  test as shared,
  testEveryLook,
  text,
} from './support/index.js';

const newEditor = async (server, settings) => {
  const editor = await newLearner(server.url, settings);
  await runCommand(['staff', editor.email], server.env);
  return editor;
};

// These tests change what every learner sees, so they keep off the server that others use.
const test = shared.extend({
  server: [
    async ({}, provide) => {
      const server = await ownServer();
      await provide(server);
      await server.close();
    },
    {scope: 'worker'},
  ],
  editor: async ({server}, provide) => provide(await newEditor(server)),
  visit: async ({browser, learner}, provide) => {
    const page = await browser.newPage();
    await signIn(page, learner);
    await provide(async path => {
      await page.goto(`${learner.url}/app/${path}`);
      return page;
    });
    await page.close();
  },
});

const pick = (page, name) =>
  page.getByRole('radio', {name, exact: true}).click();

const finish = async (page, label) => {
  await press(page, label);
  await expect(button(page, 'New')).toBeVisible();
};

test('a learner is not shown the console, and does not run its code', async ({
  page,
  learner,
}) => {
  await signIn(page, learner, 'settings');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Editor console')).toHaveCount(0);
  await page.goto(`${learner.url}/app/editor`);
  await expect(text(page, 'Only staff can do this.')).toBeVisible();
  await expect(page.locator('script[src*="/screens-"]')).toHaveCount(0);
});

test('a new series and its episode reach a learner, until archived', async ({
  page,
  editor,
  visit,
}) => {
  await signIn(page, editor, 'settings');
  await press(page, 'Editor console');
  await pick(page, 'Series');
  await press(page, 'New');
  await field(page, 'Title').fill('Le phare');
  await pick(page, 'English');
  await finish(page, 'Publish');
  await press(page, /^Le phare/);
  await field(page, 'Title').fill('The lighthouse');
  await finish(page, 'Save');

  await pick(page, 'Stories');
  await press(page, 'New');
  await field(page, 'Title').fill('Blackout');
  await pick(page, 'English');
  await pick(page, 'The lighthouse');
  await field(page, 'Text').fill('The lamp is out.\n\n\n\nAda climbs.');
  await press(page, 'Publish');
  await expect(text(page, 'Paragraph 2 is empty.')).toBeInViewport();
  await field(page, 'Text').fill('The lamp is out.\n\nAda climbs.');
  await finish(page, 'Publish');

  const reader = await visit('read');
  await pick(reader, 'English');
  await expect(text(reader, 'The lighthouse')).toBeVisible();
  await press(reader, /^Blackout/);
  await expect(reader.getByTestId('paragraph').last()).toContainText(
    'Ada climbs.',
  );

  await press(page, /^Blackout/);
  await finish(page, 'Archive');
  await expect(button(page, /^Blackout/)).toHaveCount(0);
  await pick(await visit('read'), 'English');
  await expect(text(reader, 'The lighthouse')).toHaveCount(0);
});

test("a save over someone else's edit is refused, and the text is kept", async ({
  page,
  editor,
}) => {
  const [{id}] = (await editor.get('/editor/stories?q=chat')).body.records;
  const path = `/editor/stories/${id}`;
  await signIn(page, editor, `editor/stories?id=${id}`);
  await field(page, 'Title').fill('Mine');
  const {body} = await editor.get(path);
  await editor.put(path, {...body, record: {...body.record, title: 'Theirs'}});

  await press(page, 'Save');
  await expect(text(page, /saved a newer version/)).toBeInViewport();
  await press(page, 'See their version');
  await expect(field(page, 'Title')).toHaveValue('Theirs');
  await press(page, 'Back');
  await expect(field(page, 'Title')).toHaveValue('Mine');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await press(page, 'Replace it with mine');
  await expect
    .poll(async () => (await editor.get(path)).body.record.title)
    .toBe('Mine');
});

test('a community deck is filled through the card importer', async ({
  page,
  editor,
  visit,
}) => {
  await signIn(page, editor, 'editor?kind=community-decks');
  await press(page, 'New');
  await field(page, 'Deck name').fill('Hockey');
  await press(page, 'Import cards');
  await field(page, 'Paste your words').fill('la rondelle, puck\nle but, goal');
  await press(page, 'Add 2 cards');
  await press(page, '2. le but');
  await field(page, 'Back').fill('');
  await press(page, '1. la rondelle');
  await field(page, 'Back').fill('');
  await press(page, 'Publish');
  await expect(text(page, 'Card 1 has no back.')).toBeInViewport();
  await field(page, 'Back').fill('puck');
  await press(page, 'Publish');
  await expect(text(page, 'Card 2 has no back.')).toBeInViewport();
  await field(page, 'Back').fill('net');
  await finish(page, 'Publish');

  const learner = await visit('community');
  await press(learner, /^Hockey/);
  await expect(text(learner, 'la rondelle')).toBeVisible();
  await expect(text(learner, 'net', {exact: true})).toBeVisible();
});

test('a pasted list is not lost without a question, and cannot overfill a deck', async ({
  page,
  editor,
  t,
}) => {
  await signIn(page, editor, 'editor?kind=community-decks');
  await press(page, 'New');
  await press(page, 'Import cards');
  const list = Array.from({length: 2001}, (_, n) => `mot ${n}, word ${n}`);
  await chooseFile(page, 'Choose a file', {
    name: 'words.csv',
    buffer: Buffer.from(list.join('\n')),
  });
  await press(page, 'Add 2,001 cards');
  await expect(text(page, /at most 2,000 cards/)).toBeInViewport();

  await press(page, t('import.removeFile'));
  await field(page, 'Paste your words').fill(list[0]);
  const asking = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await asking).dismiss();
  for (const leave of [() => press(page, 'Close'), () => page.goBack()]) {
    await leave();
    await press(page, 'Keep editing');
    await expect(field(page, 'Paste your words')).toHaveValue(/^mot 0,/);
  }
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a Tatoeba draft is corrected, published and practised with its credit', async ({
  page,
  editor,
  learner,
  visit,
}) => {
  const credit = 'CC-BY 2.0 (France) Attribution: tatoeba.org #1 (a) & #2 (b)';
  const {body} = await learner.get('/sentences');
  for (const {id} of body.sentences.filter(one => one.setId === 'greetings')) {
    await editor.patch(`/editor/sentences/${id}`, {
      status: 'archived',
      version: 1,
    });
  }
  await signIn(page, editor, 'editor?kind=sentences');
  await press(page, 'Import from Tatoeba');
  await chooseFile(page, 'Choose a file', {
    name: 'fra.txt',
    buffer: Buffer.from(`The cat sleeps.\tLe chat dort.\t${credit}\n`),
  });
  await press(page, /^Le chat dort/);
  await press(page, /^2\. chat/);
  await field(page, 'Meaning in English').fill('tomcat');
  await press(page, /^Set:/);
  await press(page, 'Greetings');
  await finish(page, 'Publish');

  const practice = await visit('sentences');
  await press(practice, /^Practise/);
  await practice.getByRole('textbox').fill('The cat sleeps.');
  await press(practice, 'Check');
  await expect(text(practice, credit)).toBeVisible();
  await expect(text(practice, /tomcat/)).toBeVisible();

  await press(page, 'New');
  await field(page, 'French').fill('Nous chantons.');
  await press(page, 'Propose the analysis');
  await press(page, /^2\. chantons/);
  await expect(field(page, 'Dictionary form')).toHaveValue('chanter');
});

test('an exam item is edited, with a picture and audio, and sat by a learner', async ({
  page,
  editor,
  learner,
  visit,
}) => {
  const {records} = (await editor.get('/editor/items?q=celpip-listening-4-'))
    .body;
  for (const {id} of records.slice(1)) {
    await editor.patch(`/editor/items/${id}`, {status: 'archived', version: 1});
  }
  await signIn(page, editor, 'editor');
  await field(page, 'Search').fill('celpip-listening-4-');
  await press(page, /Part 4: News item/);
  await page.getByRole('switch', {name: 'Picture'}).click();
  await chooseFile(page, 'Choose a file: Picture', await starterMedia('.png'));
  await field(page, 'Description').fill('A newsroom');
  await chooseFile(page, 'Choose a file: Audio', await starterMedia('.png'));
  await expect(text(page, /Audio must be MP3/)).toBeVisible();
  const uploaded = page.waitForResponse(/editor\/media/);
  await chooseFile(page, 'Choose a file: Audio', await starterMedia('.m4a'));
  const {url} = await (await uploaded).json();

  await button(page, /^2\. /).last().click();
  await field(page, 'Prompt').fill('Who rang the bell?');
  await page.getByRole('radio', {name: /^D\. /}).click();
  await field(page, 'Options').fill('The mayor\nA child');
  await press(page, 'Save');
  await expect(
    text(page, 'The key must be one of the options.'),
  ).toBeInViewport();
  await pick(page, 'B. A child');
  await press(page, 'Archive');
  await expect(text(page, /could not sit this part/)).toBeInViewport();
  await finish(page, 'Save');

  await learner.patch('/me', {examTarget: 'celpip'});
  const sitting = await visit('exams');
  await sitting.getByRole('switch', {name: 'Learning mode'}).click();
  await press(sitting, /^Listening/);
  await press(sitting, /^Part 4/);
  const downloaded = sitting.waitForResponse(learner.url + url);
  await press(sitting, 'Start');
  expect((await downloaded).ok()).toBe(true);
  await expect(sitting.getByAltText('A newsroom')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(text(sitting, /Who rang the bell/)).toBeVisible();
});

testEveryLook(
  'the console is whole and accessible',
  async ({page, server, settings, t, look}) => {
    const open = path => page.goto(`${server.url}/app/editor${path}`);
    await signIn(page, await newEditor(server, settings), 'editor');
    await button(page, t('exams.next')).waitFor();
    await look('editor-list');
    await press(page, t('editor.new'));
    await press(page, t('editor.publish'));
    await text(page, 'The topic is empty.').waitFor();
    await look('editor-problems');
    await field(page, t('editor.fields.options')).scrollIntoViewIfNeeded();
    await look('editor-question');

    await open('?kind=sentences');
    await press(page, t('editor.tatoeba'));
    await look('editor-tatoeba');
    await open('/sentences?id=home-01');
    await press(page, /^[2۲٢]\. /);
    await field(page, t('editor.fields.meaning')).scrollIntoViewIfNeeded();
    await look('editor-sentence');
    await open('/stories?id=fr-b2-objets-trouves');
    await field(page, t('editor.fields.text')).scrollIntoViewIfNeeded();
    await look('editor-story');
    await open('/community-decks');
    await press(page, t('editor.importCards'));
    await field(page, t('import.paste')).fill('la rondelle, puck');
    await button(page, t('import.add', {count: 1})).waitFor();
    await look('editor-import');
  },
);
