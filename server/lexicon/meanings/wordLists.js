import {readFileSync, readdirSync} from 'node:fs';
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

/** [from, to] for each folder of content/glossary/. */
export const GLOSSARIES = readdirSync(join(CONTENT_DIR, 'glossary')).map(name =>
  name.split('-'),
);

const readFolder = (folder, extension) => {
  const directory = join(CONTENT_DIR, folder);
  return readdirSync(directory)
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

const glossaryRows = (from, to) =>
  readGlossary(from, to).flatMap(({lemma, pos, meanings}) => [
    {source: 'glossary', lang: from, lemma, pos, words: {[to]: meanings}},
    ...meanings
      // A meaning with a note, such as "of (a place)", is not a headword.
      .filter(meaning => !meaning.includes('('))
      .map(meaning => ({
        source: 'reversed',
        lang: to,
        lemma: meaning,
        pos,
        words: {[from]: [lemma]},
      })),
  ]);

const vocabularyRows = ({pos, gender, level, ...fields}) => {
  const terms = Object.entries(fields).filter(([lang]) =>
    LANGUAGES.includes(lang),
  );
  const words = Object.fromEntries(
    terms.map(([lang, term]) => [lang, term.split(/[,،，]\s*/)]),
  );
  return terms.map(([lang, lemma]) => ({
    source: 'vocabulary',
    lang,
    lemma,
    pos,
    gender,
    level,
    words,
  }));
};

const keyOf = (lang, lemma) => `${lang} ${wordKey(lemma)}`;
const firstWordOf = key => /^\S+ [^ '-]*/.exec(key)[0];

/** () → {rows: Map of "language lemma" → rows, openers: the keys of words that begin an expression} */
export const loadWordLists = once(() => {
  const all = [
    ...GLOSSARIES.flatMap(pair => glossaryRows(...pair)),
    ...readVocabulary().flatMap(vocabularyRows),
  ];
  const rows = new Map();
  const openers = new Set();
  const isReversed = row => row.source === 'reversed';
  for (const row of all.sort((a, b) => isReversed(a) - isReversed(b))) {
    const key = keyOf(row.lang, row.lemma);
    rows.set(key, [...(rows.get(key) ?? []), row]);
    if (firstWordOf(key) !== key) {
      openers.add(firstWordOf(key));
    }
  }
  return {rows, openers};
});

const rowsAnywhere = (lang, lemma) =>
  loadWordLists().rows.get(keyOf(lang, lemma)) ?? [];

/** (lang, word) → whether a listed expression may begin with it. */
export const opensExpression = (lang, word) =>
  loadWordLists().openers.has(firstWordOf(keyOf(lang, word)));

const CONTENT_WORD = /^(noun|verb|adjective|name)$/;

// Dictionaries disagree about what the small words are, so among those any row will do.
const rowsOf = (source, {lemma, pos, from, to}) => {
  const rows = rowsAnywhere(from, lemma).filter(
    row => row.source === source && row.words[to],
  );
  const exact = rows.filter(row => row.pos === pos);
  return exact.length > 0 || CONTENT_WORD.test(pos)
    ? exact
    : rows.filter(row => pos === 'other' || !CONTENT_WORD.test(row.pos));
};

/** ({lemma, pos, from, to}) → its meanings in the glossary and the vocabulary table. */
export const listedMeanings = query => {
  const meaningsIn = source =>
    rowsOf(source, query).flatMap(row => row.words[query.to]);
  const direct = [...meaningsIn('glossary'), ...meaningsIn('vocabulary')];
  return direct.length > 0 ? direct : meaningsIn('reversed');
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
  rowsOf('vocabulary', {lemma, pos, from: lang, to: lang})[0];
