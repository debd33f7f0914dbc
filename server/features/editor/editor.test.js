import assert from 'node:assert/strict';
import {readFile, readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {EDITOR_LIMITS} from '#core/editor';
import {buildApp} from '../../app.js';
import {CONTENT_DIR} from '../../content/files.js';
import {readSettings} from '../../settings.js';
import {runCommand} from '../../testing/process.js';
import {caller, startServer} from '../../testing/server.js';
import {storyKind} from '../stories/kinds.js';
import {SHELVES} from './shelves.js';

const {env, guest, signUp} = await startServer();
const learner = await signUp();
const editor = await signUp({email: 'ed@example.com', password: 'long enough'});
await runCommand(['staff', 'Ed@example.com'], env);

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
const refusal = ({status, body}) => [status, body.code];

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
  await runCommand(['staff', 'o@example.com'], env);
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

test('Tatoeba pairs come in once as drafts, and reach learners with their credit', async () => {
  const credit = 'CC-BY 2.0 (France) Attribution: tatoeba.org #1 (a) & #2 (b)';
  const text = [
    `\ufeffThe cat sleeps.\tLe chat dort.\t${credit}`,
    `The cat sleeps.\tLe chat dort.\t${credit}`,
    '3\tI sing.\t4\tJe chante.',
    'No credit.\tSans source.',
    `${'a'.repeat(201)}\tLong.\t${credit}`,
    '',
  ].join('\r\n');
  const send = body => editor.post('/editor/sentences/tatoeba', body);
  assert.deepEqual((await send({text})).body, {added: 2, known: 1, skipped: 2});

  const [{id}] = (await list('sentences', 'status=draft&q=dort')).records;
  const draft = {...(await read('sentences', id)), status: 'published'};
  const {body: analysis} = await editor.post('/editor/sentences/analysis', {
    fr: draft.record.fr,
  });
  const fields = {...analysis, setId: 'home'};
  const bare = await edit('sentences', draft, {...fields, credit: ''});
  assert.match(bare.body.message, /^credit/);
  assert.equal((await edit('sentences', draft, fields)).status, 200);

  assert.deepEqual((await send({text})).body, {added: 0, known: 3, skipped: 2});
  const flipped = {text: '4\tJe chante.\t3\tI sing.', frenchFirst: true};
  assert.equal((await send(flipped)).body.known, 1);
  const {sentences} = (await learner.get('/sentences')).body;
  assert.deepEqual(
    sentences
      .filter(one => one.credit)
      .map(one => [one.en, one.credit, one.tokens[2].lemma]),
    [['The cat sleeps.', credit, 'dormir']],
  );
  assert.deepEqual(refusal(await send({text: 'a,b'})), [400, 'pairs_none']);
  const many = {text: 'a\n'.repeat(EDITOR_LIMITS.pairs + 1)};
  assert.deepEqual(refusal(await send(many)), [413, 'pairs_limit']);
});

const upload = (type, bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type: 'image/png'}), 'file.png');
  return editor.post(`/editor/media?type=${type}`, form);
};
const starterMedia = async extension => {
  const folder = join(CONTENT_DIR, 'media');
  const name = (await readdir(folder)).find(one => one.endsWith(extension));
  return readFile(join(folder, name));
};

test('uploads are served to anyone, whole or in ranges', async () => {
  const audio = await starterMedia('.m4a');
  const {url} = (await upload('audio', audio)).body;
  assert.equal((await upload('audio', audio)).body.url, url);
  const whole = await guest.get(url);
  assert.equal(whole.headers['content-type'], 'audio/mp4');
  assert.deepEqual(whole.body, audio);

  const size = audio.length;
  for (const [range, first, last] of [
    ['0-1', 0, 1],
    ['10-', 10, size - 1],
    ['-5', size - 5, size - 1],
    ['3-99999999', 3, size - 1],
  ]) {
    const part = await guest.get(url, undefined, {range: `bytes=${range}`});
    assert.equal(part.status, 206);
    assert.equal(
      part.headers['content-range'],
      `bytes ${first}-${last}/${size}`,
    );
    assert.deepEqual(part.body, audio.subarray(first, last + 1));
  }
  const past = await guest.get(url, undefined, {range: `bytes=${size}-`});
  assert.equal(past.status, 416);
  assert.equal((await guest.get('/media/upload-none.png')).status, 404);
});

test('an upload is judged by its bytes and its size', async () => {
  const picture = await starterMedia('.png');
  assert.match((await upload('image', picture)).body.url, /\.png$/);
  for (const [type, bytes] of [
    ['audio', picture],
    ['image', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['image', ''],
  ]) {
    assert.deepEqual(refusal(await upload(type, bytes)), [415, 'upload_type']);
  }
  const large = Buffer.alloc(EDITOR_LIMITS.mediaBytes + 1, picture);
  assert.deepEqual(refusal(await upload('image', large)), [
    413,
    'upload_large',
  ]);
  assert.equal((await editor.post('/editor/media?type=image', {})).status, 400);
});
