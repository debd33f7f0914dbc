import {withElision} from './elision.js';
import {wordKey} from './tokenize.js';

/** The tenses of a conjugation, in the order in which learners meet them. */
export const TENSES = [
  'present',
  'compoundPast',
  'imperfect',
  'future',
  'conditional',
  'subjunctive',
  'imperative',
  'simplePast',
  'imperfectSubjunctive',
  'pastParticiple',
  'presentParticiple',
  'infinitive',
];

const IMPERSONAL = ['pastParticiple', 'presentParticiple', 'infinitive'];
export const SUBJECTS = ['je', 'tu', 'il/elle', 'nous', 'vous', 'ils/elles'];
const REFLEXIVES = ['me', 'te', 'se', 'nous', 'vous', 'se'];
const AFTER_IMPERATIVE = [null, '-toi', null, '-nous', '-vous', null];
const AGREEMENT = ['(e)', '(e)', '(e)', '(e)s', '(e)(s)', '(e)s'];
const AUXILIARIES = {
  avoir: ['ai', 'as', 'a', 'avons', 'avez', 'ont'],
  être: ['suis', 'es', 'est', 'sommes', 'êtes', 'sont'],
};

const leadIn = (words, form) =>
  words
    .reduceRight((rest, word) => withElision(word, rest), form)
    .slice(0, -form.length);

const wordsBefore = ({auxiliary, pronominal, impersonal}, tense, person) => {
  if (IMPERSONAL.includes(tense) || tense === 'imperative') {
    return pronominal && /^(presentP|inf)/.test(tense) ? ['se'] : [];
  }
  return [
    /subjunctive/i.test(tense) && 'que',
    impersonal ? 'il' : SUBJECTS[person],
    pronominal && REFLEXIVES[person],
    tense === 'compoundPast' && AUXILIARIES[auxiliary][person],
  ].filter(Boolean);
};

const wordsAfter = ({auxiliary, pronominal}, tense, person, form) => {
  if (tense === 'compoundPast' && auxiliary === 'être') {
    return form.endsWith('s')
      ? AGREEMENT[person].replace('(e)s', '(es)').replace('(s)', '(es)')
      : AGREEMENT[person];
  }
  return tense === 'imperative' && pronominal ? AFTER_IMPERATIVE[person] : '';
};

const cellsOf = ({tenses}, tense) =>
  tense === 'compoundPast'
    ? (tenses.present ?? []).map(cell =>
        cell.length > 0 ? (tenses.pastParticiple?.[0] ?? []) : [],
      )
    : (tenses[tense] ?? []);

/**
 * A conjugation is {auxiliary, alsoAvoir?, pronominal?, impersonal?, tenses: {tense: cells}}, where a
 * cell holds the spellings for one person (0–5, je to ils).
 * (conjugation, tense) → [{person, before, spellings, after}], such as "nous nous " + "levons".
 */
export const conjugationRows = (conjugation, tense) =>
  cellsOf(conjugation, tense).flatMap((spellings, person) =>
    spellings.length === 0
      ? []
      : {
          person,
          before: leadIn(wordsBefore(conjugation, tense, person), spellings[0]),
          spellings,
          after: wordsAfter(conjugation, tense, person, spellings[0]),
        },
  );

/** (conjugation) → the tenses that the verb has. */
export const tensesOf = conjugation =>
  TENSES.filter(tense => cellsOf(conjugation, tense).flat().length > 0);

/** (conjugation, word) → [{tense, person}] for every cell that is spelt so. */
export const formsSpelt = (conjugation, word) =>
  TENSES.filter(tense => tense !== 'compoundPast').flatMap(tense =>
    cellsOf(conjugation, tense).flatMap((spellings, person) =>
      spellings.map(wordKey).includes(wordKey(word)) ? {tense, person} : [],
    ),
  );
