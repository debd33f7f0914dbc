import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {LANGUAGES} from '#core';
import {wordKey} from '#core/words';
import {CONTENT_DIR} from '../../content/files.js';
import {once} from '../once.js';

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'number',
  'phrase',
  'name',
  'other',
];

const readFolder = (folder, extension) => {
  const directory = join(CONTENT_DIR, folder);
  return (existsSync(directory) ? readdirSync(directory) : [])
    .filter(name => name.endsWith(extension))
    .sort(
      (a, b) =>
        b.startsWith('common') - a.startsWith('common') || a.localeCompare(b),
    )
    .map(name => readFileSync(join(directory, name), 'utf8'));
};

/** (from, to) → [{lemma, pos, meanings}] from content/glossary/<from>-<to>/*.tsv. */
export const readGlossary = (from, to) =>
  readFolder(`glossary/${from}-${to}`, '.tsv')
    .flatMap(text => text.split('\n'))
    .filter(line => line.trim() && !line.startsWith('#'))
    .map(line => {
      const [lemma, pos, meanings = ''] = line.split('\t');
      return {
        lemma,
        pos,
        meanings: meanings.split(';').map(each => each.trim()),
      };
    });

const readVocabulary = () =>
  readFolder('vocabulary', '.json').flatMap(text => JSON.parse(text).words);

const addTo = (index, key, row) => {
  index.set(key, [...(index.get(key) ?? []), row]);
};

// A row is {lemma, pos, words: {language: meanings}}, filed under "language lemma".
const indexes = once(() => {
  const [glossary, vocabulary, reversed] = [new Map(), new Map(), new Map()];
  for (const [from, to] of [
    ['fr', 'en'],
    ['en', 'fr'],
  ]) {
    for (const {lemma, pos, meanings} of readGlossary(from, to)) {
      addTo(glossary, `${from} ${wordKey(lemma)}`, {
        lemma,
        pos,
        words: {[to]: meanings},
      });
      // A meaning with a note, such as "of (a place)", is not a headword.
      for (const meaning of meanings.filter(each => !each.includes('('))) {
        addTo(reversed, `${to} ${wordKey(meaning)}`, {
          lemma: meaning,
          pos,
          words: {[from]: [lemma]},
        });
      }
    }
  }
  for (const {pos, gender, level, ...fields} of readVocabulary()) {
    const terms = Object.entries(fields).filter(([lang]) =>
      LANGUAGES.includes(lang),
    );
    const words = Object.fromEntries(
      terms.map(([lang, term]) => [lang, term.split(/[,،，]\s*/)]),
    );
    for (const [lang, term] of terms) {
      addTo(vocabulary, `${lang} ${wordKey(term)}`, {
        lemma: term,
        pos,
        gender,
        level,
        words,
      });
    }
  }
  return {glossary, vocabulary, reversed};
});

const CONTENT_WORD = /^(noun|verb|adjective|name)$/;

// Dictionaries disagree about what the small words are, so among those any row will do.
const rowsOf = (source, lang, lemma, pos) => {
  const rows = indexes()[source].get(`${lang} ${wordKey(lemma)}`) ?? [];
  const exact = rows.filter(row => row.pos === pos);
  return exact.length > 0 || CONTENT_WORD.test(pos)
    ? exact
    : rows.filter(row => pos === 'other' || !CONTENT_WORD.test(row.pos));
};

/** ({lemma, pos, from, to}) → its meanings in the glossary and the vocabulary table. */
export const listedMeanings = ({lemma, pos, from, to}) => {
  const meaningsIn = source =>
    rowsOf(source, from, lemma, pos).flatMap(row => row.words[to] ?? []);
  const direct = [...meaningsIn('glossary'), ...meaningsIn('vocabulary')];
  return direct.length > 0 ? direct : meaningsIn('reversed');
};

const rowsAnywhere = (lang, lemma) => {
  const key = `${lang} ${wordKey(lemma)}`;
  return Object.values(indexes()).flatMap(index => index.get(key) ?? []);
};

/** (lang, lemma, pos) → the lemma with the capitals that the lists give it: Monday, French. */
export const listedSpelling = (lang, lemma, pos) =>
  rowsAnywhere(lang, lemma).find(row => row.pos === pos)?.lemma ?? lemma;

/** (lang, lemma) → the parts of speech under which the lists hold it. */
export const listedPartsOfSpeech = (lang, lemma) => [
  ...new Set(rowsAnywhere(lang, lemma).map(row => row.pos)),
];

/** (lang, lemma, pos) → {level, gender?} from the vocabulary table, or undefined. */
export const vocabularyFacts = (lang, lemma, pos) =>
  rowsOf('vocabulary', lang, lemma, pos)[0];
