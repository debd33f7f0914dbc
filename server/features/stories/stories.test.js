import assert from 'node:assert/strict';
import {test} from 'node:test';
import {entriesIn, shelfOf} from '#core/stories';
import {LEVELS, TEXT_LANGUAGES, wordsOf} from '#core/words';
import {startServer} from '../../testing/server.js';
import {checker} from '../../validation.js';
import {seriesKind, storyKind} from './kinds.js';

const {app, signUp} = await startServer();
const learner = await signUp();
const get = async path => (await learner.get(path)).body;

test('the starter stories and series pass their own checks', async () => {
  for (const kind of [storyKind, seriesKind]) {
    const faultOf = checker(kind.schema);
    for (const record of await kind.starter()) {
      assert.deepEqual(
        [faultOf(record), kind.problems(record)],
        [null, []],
        record.id,
      );
    }
  }
});

test('an empty paragraph and a half-numbered episode are problems', async () => {
  const [story] = await storyKind.starter();
  const fields = change =>
    storyKind.problems({...story, ...change}).map(({field}) => field);
  assert.deepEqual(fields({title: ' ', paragraphs: ['One.', ' ']}), [
    'title',
    'paragraphs',
  ]);
  assert.deepEqual(fields({seriesId: 'saga', season: 1}), ['episode']);
  assert.deepEqual(fields({paragraphs: Array(11).fill('a'.repeat(3000))}), [
    'paragraphs',
  ]);
});

test('each language has a story at every level, and a series of two seasons', async () => {
  for (const lang of TEXT_LANGUAGES) {
    for (const level of LEVELS) {
      const {stories} = await get(`/stories?lang=${lang}&level=${level}`);
      assert.ok(
        stories.some(story => !story.seriesId && story.paragraphs.length > 0),
      );
      assert.ok(
        stories.every(story => story.lang === lang && story.level === level),
      );
    }
    const {seasons} = shelfOf(await get(`/stories?lang=${lang}&level=`), {}).at(
      -1,
    );
    assert.deepEqual(
      seasons.map(({episodes}) => episodes.length),
      [2, 2],
    );
  }
});

test('a brief list has no text, and bad requests are refused', async () => {
  const {stories} = await get('/stories?brief=true');
  assert.ok(stories.every(story => !story.paragraphs && story.minutes > 0));
  assert.equal((await learner.get('/stories?level=D1')).status, 400);
  assert.equal((await learner.get('/stories/missing')).status, 404);
});

test('an episode leads to the next, across seasons', async () => {
  assert.equal(
    (await get('/stories/fr-la-cle-bleue-s1e2')).next.id,
    'fr-la-cle-bleue-s2e1',
  );
  assert.equal((await get('/stories/fr-la-cle-bleue-s2e2')).next, null);
  assert.equal((await get('/stories/fr-a2-la-pelle')).next, null);
});

test("a story's lookups are those that each of its words would get", async () => {
  for (const id of ['fr-b1-le-mauvais-numero', 'en-a2-the-interview']) {
    const {story, lookups} = await get(`/stories/${id}?to=ar`);
    story.paragraphs.forEach((sentence, index) => {
      for (const {text: word, start: at} of wordsOf(sentence, story.lang)) {
        assert.deepEqual(
          entriesIn(lookups, index, at),
          app.lexicon.lookup({word, from: story.lang, to: 'ar', sentence, at}),
        );
      }
    });
  }
});

test('an edited story gets new lookups', async () => {
  const {story} = await get('/stories/fr-a2-la-pelle');
  const data = JSON.stringify({...story, paragraphs: ['Maison']});
  await app.content.change('story', trx =>
    trx
      .updateTable('content')
      .set({data, version: 2})
      .where('id', '=', story.id)
      .execute(),
  );
  const {lookups} = await get(`/stories/${story.id}`);
  assert.deepEqual(
    [lookups.to, entriesIn(lookups, 0, 0)[0].lemma],
    ['en', 'maison'],
  );
});
