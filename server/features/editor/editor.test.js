import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {parseCards} from '#core';
import {partsOf} from '#core/exams';
import {buildApp} from '../../app.js';
import {readSettings} from '../../settings.js';
import {refusal, startWithEditor} from '../../testing/editor.js';
import {startExam} from '../../testing/exams.js';
import {runCommand} from '../../testing/process.js';
import {caller} from '../../testing/server.js';
import {storyKind} from '../stories/kinds.js';
import {SHELVES} from './shelves.js';

const {app, env, guest, signUp, editor, learner} = await startWithEditor();

const list = async (path, query = '') =>
  (await editor.get(`/editor/${path}?${query}`)).body;
const read = async (path, id) =>
  (await editor.get(`/editor/${path}/${id}`)).body;
const edit = (path, stored, fields) =>
  editor.put(`/editor/${path}/${stored.record.id}`, {
    ...stored,
    record: {...stored.record, ...fields},
  });
const setStatus = (path, {record, version}, status) =>
  editor.patch(`/editor/${path}/${record.id}`, {status, version});
const faultyFields = async (path, record) => {
  const {body} = await editor.post(`/editor/${path}/check`, {record});
  return body.problems.map(problem => problem.field);
};

const story = (id, fields) => ({
  id,
  lang: 'fr',
  level: 'A1',
  title: 'Le traversier',
  seriesId: null,
  season: null,
  episode: null,
  paragraphs: ['Il part à midi.'],
  ...fields,
});
const addStory = (id, fields, status) =>
  editor.post('/editor/stories', {record: story(id, fields), status});

test('every editor call refuses a learner and a guest', async () => {
  const {paths} = (await guest.get('/openapi.json')).body;
  const calls = Object.entries(paths)
    .filter(([path]) => path.startsWith('/editor'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(method => [method, path.replace('{id}', 'a')]),
    );
  assert.equal(calls.length, 34);
  for (const call of calls) {
    assert.deepEqual(refusal(await learner.call(...call)), [403, 'staff_only']);
    assert.equal((await guest.call(...call)).status, 401);
  }
});

test('the staff command grants and revokes at once', async () => {
  const other = await signUp({email: 'o@example.com', password: 'long enough'});
  await runCommand(['staff', 'O@example.com'], env);
  assert.equal((await other.get('/editor/items')).status, 200);
  await runCommand(['staff', 'o@example.com', '--revoke'], env);
  assert.equal((await other.get('/editor/items')).status, 403);
  await assert.rejects(runCommand(['staff', 'x@example.com'], env), /No acc/);
});

for (const {path} of SHELVES) {
  test(`${path}: every starter record may be saved again`, async () => {
    for (const {id} of (await list(path, 'limit=200')).records) {
      const {record} = await read(path, id);
      assert.deepEqual(await faultyFields(path, record), [], id);
    }
    assert.equal((await editor.get(`/editor/${path}/none`)).status, 404);
    const empty = await editor.post(`/editor/${path}`, {record: {id: 'a'}});
    assert.deepEqual(refusal(empty), [400, 'content_problems']);
  });
}

test('lists are paged, and searched without regard to accents or case', async () => {
  const first = await list('sentences', 'limit=20');
  const second = await list('sentences', 'limit=10&offset=10');
  assert.deepEqual(second, {...first, records: first.records.slice(10)});
  await addStory('search', {paragraphs: ['Un zèbre à Gaspé.']});
  const found = await list('stories', 'q=GASPE%20zebre');
  assert.deepEqual(found.records, [
    {id: 'search', title: 'Le traversier', lang: 'fr', level: 'A1'},
  ]);
});

test('a draft may be unfinished, and learners see only what is published', async () => {
  const seen = async () => (await learner.get('/stories/steps')).status;
  const {body: draft} = await addStory('steps', {paragraphs: [' ']}, 'draft');
  assert.equal(await seen(), 404);
  const early = await setStatus('stories', draft, 'published');
  assert.match(early.body.message, /paragraphs: Paragraph 1 is empty/);
  const {body: done} = await edit('stories', draft, {paragraphs: ['Voilà.']});
  const {body: live} = await setStatus('stories', done, 'published');
  assert.equal(await seen(), 200);
  await setStatus('stories', live, 'archived');
  assert.equal(await seen(), 404);
  assert.equal((await list('stories', 'status=archived')).total, 1);
});

test('of two saves from one version, one is refused; a repeated save is not', async () => {
  const {body: stored} = await addStory('race');
  const replies = await Promise.all(
    ['Un', 'Deux'].map(title => edit('stories', stored, {title})),
  );
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  assert.deepEqual(refusal(lost), [409, 'edit_conflict']);
  assert.deepEqual(await read('stories', 'race'), won.body);
  assert.deepEqual(
    (await edit('stories', stored, won.body.record)).body,
    won.body,
  );
  assert.equal((await setStatus('stories', stored, 'archived')).status, 409);
  assert.equal((await addStory('race')).status, 409);
});

test('problems name their field', async () => {
  const [{id}] = (await list('items', 'q=tcf-reading')).records;
  const {record} = await read('items', id);
  const withItem = fields => ({
    ...record,
    items: [{...record.items[0], ...fields}],
  });
  assert.deepEqual(await faultyFields('items', withItem({answerIndex: 4})), [
    'items.0.answerIndex',
  ]);
  assert.deepEqual(await faultyFields('items', withItem({timeLimitSec: 'x'})), [
    'items.0.timeLimitSec',
  ]);
  const orphan = story('a', {seriesId: 'none', season: 1, episode: 1});
  assert.deepEqual(await faultyFields('stories', orphan), ['seriesId']);
  const {record: sentence} = await read('sentences', 'greetings-01');
  const reworded = {...sentence, fr: 'Salut !'};
  assert.deepEqual(await faultyFields('sentences', reworded), [
    'tokens',
    'audioUrl',
  ]);
});

test('every fault of a record is reported at once, and once', async () => {
  const sentence = {
    id: 'a',
    setId: null,
    fr: '',
    en: 'a'.repeat(201),
    audioUrl: 'https://example.com/a.mp3',
    tokens: [],
    rules: [],
  };
  assert.deepEqual(await faultyFields('sentences', sentence), [
    'setId',
    'en',
    'audioUrl',
    'fr',
  ]);
  const episode = {seriesId: 'none', season: 'one', episode: 0, title: ''};
  assert.deepEqual(await faultyFields('stories', story('a', episode)), [
    'season',
    'episode',
    'title',
    'seriesId',
  ]);
});

test('an exam part keeps enough sets to be sat, also when two are archived at once', async () => {
  const {records} = await list('items', 'limit=200');
  const sets = await Promise.all(
    records
      .filter(({id}) => id.startsWith('celpip-speaking-1-'))
      .map(({id}) => read('items', id)),
  );
  const replies = await Promise.all(
    sets.map(set => setStatus('items', set, 'archived')),
  );
  const kept = sets.filter((_, index) => replies[index].status !== 200);
  assert.ok(sets.length > 1);
  assert.equal(kept.length, 1);
  const [last] = kept;
  for (const reply of [
    await setStatus('items', last, 'archived'),
    await edit('items', {...last, status: 'draft'}),
    await edit('items', last, {part: 2}),
  ]) {
    assert.deepEqual(refusal(reply), [409, 'set_in_use']);
  }
  assert.equal((await edit('items', last, {topic: 'Advice'})).status, 200);
  const {items} = await startExam(learner, {exam: 'celpip', skill: 'speaking'});
  assert.equal(items[0].topic, 'Advice');
});

test('a part that takes several sets keeps that many', async () => {
  const place = {exam: 'tcf', skill: 'reading', part: 1};
  const [{questions, setSize}] = partsOf(place);
  const query = 'limit=200&q=tcf-reading-1-';
  for (const {id} of (await list('items', query)).records) {
    await setStatus('items', await read('items', id), 'archived');
  }
  assert.equal((await list('items', query)).total, questions / setSize);
  assert.equal((await startExam(learner, place)).items.length, questions);
});

const ODD_VALUES = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(undefined, -1, 0.5, 2 ** 53, '\0', '\ud800', ' '),
  fc.constant('é'.repeat(40_000)),
  fc.constant(Array(3000).fill({})),
  fc.constant(Array(30_000).fill(0)),
);

/** Sets the value that `steps` lead to, each choosing one key of a level. */
const spoil = (holder, [step, ...steps], value) => {
  const keys = Object.keys(holder);
  const key = keys[step % keys.length];
  const inner = holder[key];
  if (steps.length > 0 && typeof inner === 'object' && inner) {
    spoil(inner, steps, value);
  } else {
    holder[key] = value;
  }
};

for (const {path, kind} of SHELVES) {
  test(`${path}: a spoilt record is stored whole, or refused with nothing stored`, async () => {
    const [{id}] = (await list(path)).records;
    const sound = (await read(path, id)).record;
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(), {minLength: 1, maxLength: 5}),
        ODD_VALUES,
        async (steps, value) => {
          const before = await read(path, id);
          const record = structuredClone(sound);
          spoil(record, steps, value);
          const {status, body} = await editor.put(`/editor/${path}/${id}`, {
            ...before,
            record,
          });
          assert.ok([200, 400, 409, 413].includes(status), `${status}`);
          assert.deepEqual(
            await read(path, id),
            status === 200 ? body : before,
          );
          const published = await app.content.published(kind.name);
          assert.deepEqual(
            kind.problems(published.find(one => one.id === id)),
            [],
          );
        },
      ),
      {seed: 8, numRuns: 60},
    );
  });
}

test('the cards that the importer takes from any text make a deck that can be published', () => {
  const cell = fc.oneof(
    {weight: 4, arbitrary: fc.string({unit: 'grapheme', minLength: 1})},
    fc.constantFrom('', ' ', '"', 'pain', 'PAIN', '\0', '\ud800'),
    fc.constantFrom(500, 501, 1001, 2001).map(count => '😀'.repeat(count)),
  );
  const row = fc.array(cell, {minLength: 1, maxLength: 3});
  return fc.assert(
    fc.asyncProperty(
      fc.array(row, {minLength: 1, maxLength: 8}),
      fc.constantFrom(...'\t,;'),
      async (rows, separator) => {
        const text = rows.map(cells => cells.join(separator)).join('\n');
        const {cards} = parseCards(text);
        const deck = {id: 'a', name: 'A', lang: 'en', targetLang: 'fr', cards};
        assert.deepEqual(
          await faultyFields('community-decks', deck),
          cards.length > 0 ? [] : ['cards'],
        );
      },
    ),
    {seed: 8, numRuns: 200},
  );
});

test('learners who have listed the community decks see each change at once', async () => {
  const names = async () =>
    (await learner.get('/community-decks?lang=de')).body.decks.map(
      deck => deck.name,
    );
  assert.deepEqual(await names(), []);
  const cards = [{front: 'le loyer', back: 'die Miete'}];
  const {body: added} = await editor.post('/editor/community-decks', {
    record: {id: 'rent', name: 'Miete', lang: 'de', targetLang: 'fr', cards},
    status: 'published',
  });
  assert.deepEqual(await names(), ['Miete']);
  const {body: renamed} = await edit('community-decks', added, {
    name: 'Wohnen',
  });
  assert.deepEqual(await names(), ['Wohnen']);
  await setStatus('community-decks', renamed, 'archived');
  assert.deepEqual(await names(), []);
});

test('a series stays while it has episodes', async () => {
  const record = {id: 'saga', lang: 'fr', level: 'A1', title: 'Saga'};
  const {body: series} = await editor.post('/editor/series', {record});
  const place = {seriesId: 'saga', season: 1, episode: 1};
  const {body: episode} = await addStory('saga-1', place);
  const early = await setStatus('series', series, 'archived');
  assert.deepEqual(refusal(early), [409, 'series_in_use']);
  assert.equal((await edit('series', series, {lang: 'en'})).status, 400);
  await setStatus('stories', episode, 'archived');
  assert.equal((await setStatus('series', series, 'archived')).status, 200);
});

test('edits survive a restart and new starter content', async () => {
  const [edited, archived, untouched] = await storyKind.starter();
  await edit('stories', await read('stories', edited.id), {title: 'Mine'});
  await setStatus('stories', await read('stories', archived.id), 'archived');
  await addStory('own');

  const restarted = await buildApp(readSettings(env));
  await restarted.ready();
  const starter = (await storyKind.starter()).map(one => ({
    ...one,
    title: 'Upgraded',
  }));
  await restarted.content.register({...storyKind, starter: () => starter});
  const {body} = await caller(restarted, learner.token).get('/stories');
  await restarted.close();
  assert.deepEqual(
    [edited.id, archived.id, untouched.id, 'own'].map(
      id => body.stories.find(one => one.id === id)?.title,
    ),
    ['Mine', undefined, 'Upgraded', 'Le traversier'],
  );
});
