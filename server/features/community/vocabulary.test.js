import assert from 'node:assert/strict';
import {test} from 'node:test';
import {frontKey} from '#core';
import {wordKey} from '#core/words';
import {readContentFolder} from '../../content/files.js';
import {rowsOfForm} from '../../lexicon/french/lefff.js';

const LATIN = /^[\p{Script=Latin} ’,()-]+$/u;
const SCRIPTS = {
  en: LATIN,
  fr: LATIN,
  // Each of the two has letters that look like the other's, and would not be found by a search.
  ar: /^(?!.*[یک])[\p{Script_Extensions=Arabic} ]+$/u,
  fa: /^(?!.*[يك])(?:[\p{Script_Extensions=Arabic} ()]|\u200c)+$/u,
  es: LATIN,
  zh: /^[\p{Script=Han}；]+$/u,
  hi: /^[\p{Script=Devanagari} ,()-]+$/u,
  pt: LATIN,
};

const topics = await readContentFolder('vocabulary');
const words = topics.flatMap(topic => topic.words);

test('the table has 20 topics of 30 words, each in eight languages', () => {
  assert.deepEqual(
    topics.map(topic => topic.words.length),
    Array(20).fill(30),
  );
  for (const row of [...words, ...topics.map(topic => topic.names)]) {
    for (const [lang, script] of Object.entries(SCRIPTS)) {
      assert.match(row[lang], script, `${row.en} in ${lang}: ${row[lang]}`);
    }
  }
});

test('headwords are bare, with a level, and a gender on nouns alone', () => {
  for (const {en, fr, pos, gender, level} of words) {
    assert.doesNotMatch(`${en}|${fr}`, /^(to|an?|the) |\|(l[ea]|une?) |\|l’/);
    assert.match(level, /^[ABC][12]$/);
    assert.match(gender ?? '', pos === 'noun' ? /^(m|f|mf)$/ : /^$/, fr);
  }
});

test('no English or French headword comes twice', () => {
  for (const lang of ['en', 'fr']) {
    const keys = words.map(word => frontKey(word[lang]));
    assert.deepEqual(
      keys.filter((key, index) => keys.indexOf(key) !== index),
      [],
    );
  }
});

test('French genders agree with Lefff', () => {
  const unknown = [];
  const wrong = [];
  for (const {fr, gender} of words.filter(word => word.gender)) {
    // A compound takes the gender of its head noun.
    const [head] = wordKey(fr)
      .replace(/^nouvel /, '')
      .split(' ');
    const listed = rowsOfForm(head)
      .filter(row => row.category === 'nc')
      .map(row => /[mf]/.exec(row.tag)?.[0] ?? 'mf')
      .join('');
    if (!listed) {
      unknown.push(fr);
    } else if (![...gender].every(letter => listed.includes(letter))) {
      wrong.push(fr);
    }
  }
  // Lefff lacks these Canadian and recent nouns, and "une médecin", which is usual in Canada.
  assert.deepEqual(unknown, [
    'traversier',
    'covoiturage',
    'cellulaire',
    'balado',
  ]);
  assert.deepEqual(wrong, ['médecin']);
});
