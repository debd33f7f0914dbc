import assert from 'node:assert/strict';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {startServer} from '../../testing/server.js';

const directory = mkdtempSync(join(tmpdir(), 'dictd-'));
after(() => rmSync(directory, {recursive: true}));

// Two articles laid out as FreeDict's are. The index gives offsets and lengths in base 64.
writeFileSync(
  join(directory, 'freedict-fra-deu.dict.dz'),
  gzipSync(
    'porte /port/ <n, fem>\n1. Tuer, Tor\nouverture\n2. Pforte\n'.padEnd(64) +
      'porter /porte/ <v>\ntragen\nsoutenir une charge\n'.padEnd(64),
  ),
);
writeFileSync(
  join(directory, 'freedict-fra-deu.index'),
  '00databaseshort\tA\tA\nporte\tA\tBA\nporter\tBA\tBA\n',
);

const {guest, signUp} = await startServer({DICTIONARY_DIR: directory});
const learner = await signUp();

const ask = query =>
  learner.get(
    `/lookup?${new URLSearchParams({from: 'fr', to: 'en', ...query})}`,
  );
const entriesOf = async query => (await ask(query)).body.entries;
const first = async query => (await entriesOf(query))[0];

test('a French verb comes with its meanings, its conjugation and the form that was asked', async () => {
  const entry = await first({word: 'aiment', sentence: "Ils m'aiment."});
  assert.equal(entry.lemma, 'aimer');
  assert.ok(entry.meanings.includes('love'));
  assert.deepEqual(entry.forms[0], {tense: 'present', person: 5});
  assert.deepEqual(entry.conjugation.tenses.present[5], ['aiment']);
});

test('a word sent with its elision gives the main word first', async () => {
  const lemmas = async word =>
    (await entriesOf({word})).map(({lemma}) => lemma);
  assert.deepEqual(await lemmas('m’aiment'), ['aimer', 'me']);
  assert.equal((await lemmas("l'homme"))[0], 'homme');
  assert.equal((await lemmas("j'"))[0], 'je');
  assert.equal((await lemmas("qu'"))[0], 'que');
});

test('`at` tells two uses of one word apart', async () => {
  const sentence = 'Il porte la porte.';
  assert.equal((await first({word: 'porte', sentence})).lemma, 'porter');
  const noun = await first({word: 'porte', sentence, at: 12});
  assert.deepEqual(
    [noun.lemma, noun.gender, noun.articles.definite],
    ['porte', 'f', 'la porte'],
  );
});

test('a pronominal verb and an expression have their own meanings', async () => {
  const verb = await first({word: 'appelle', sentence: "Je m'appelle Zoé."});
  assert.deepEqual(
    [verb.headword, verb.meanings[0]],
    ["s'appeler", 'be called'],
  );
  const entries = await entriesOf({
    word: 'gave',
    sentence: 'He gave up.',
    from: 'en',
    to: 'fr',
  });
  assert.deepEqual(
    entries.slice(0, 2).map(({lemma}) => lemma),
    ['give', 'give up'],
  );
  assert.equal((await first({word: 'tout à coup'})).meanings[0], 'suddenly');
});

test('the vocabulary table serves any pair of its languages', async () => {
  assert.deepEqual((await first({word: 'est', to: 'fa'})).meanings, ['بودن']);
  assert.deepEqual(
    (await first({word: 'بودن', from: 'fa', to: 'fr'})).meanings,
    ['être'],
  );
});

test('a pair with no entry says so, and gives the English or French meaning apart', async () => {
  const entry = await first({word: 'maison', to: 'ti'});
  assert.deepEqual(entry.meanings, []);
  assert.equal(entry.fallback.lang, 'en');
  assert.ok(entry.fallback.meanings.includes('house'));
});

test('any English word has its definition, and any French verb its table', async () => {
  const noun = await first({word: 'platypuses', from: 'en', to: 'ar'});
  assert.equal(noun.lemma, 'platypus');
  assert.match(noun.definitions[0].text, /aquatic/);
  assert.deepEqual(noun.fallback, {
    lang: 'en',
    meanings: [noun.definitions[0].text],
  });
  const verb = await first({word: 'tergiversassions'});
  assert.deepEqual(verb.conjugation.tenses.future[3], ['tergiverserons']);
});

test('an installed FreeDict file adds its language', async () => {
  const entries = await entriesOf({
    word: 'porte',
    sentence: 'la porte',
    to: 'de',
  });
  assert.deepEqual(
    entries.map(({meanings}) => meanings),
    [['Tuer', 'Tor', 'Pforte'], ['tragen']],
  );
});

test('an empty, unknown or foreign word has no entries', async () => {
  for (const from of ['fr', 'en', 'zz']) {
    for (const word of [
      '',
      '  ',
      '?!',
      'xqzzt',
      'Привет',
      '😀',
      '12',
      'a'.repeat(100),
    ]) {
      const {status, body} = await ask({word, from});
      assert.equal(status, 200, word);
      assert.deepEqual(
        body.entries.filter(({pos}) => pos !== 'name'),
        [],
        `${from} ${word}`,
      );
    }
  }
});

test('bad input is refused with a reason', async () => {
  for (const query of [
    {word: 'a'.repeat(101)},
    {word: 'eau', sentence: 'a'.repeat(1001)},
    {word: 'eau', to: 'French'},
    {},
  ]) {
    const {status, body} = await ask(query);
    assert.equal(status, 400);
    assert.match(body.message, /word|sentence|to/);
  }
  assert.equal((await guest.get('/lookup?word=eau&from=fr&to=en')).status, 401);
});
