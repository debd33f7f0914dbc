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
const SUBJECTS = ['je', 'tu', 'il/elle', 'nous', 'vous', 'ils/elles'];
const REFLEXIVES = ['me', 'te', 'se', 'nous', 'vous', 'se'];
const AFTER_IMPERATIVE = [null, '-toi', null, '-nous', '-vous', null];
const AGREEMENT = ['(e)', '(e)', '(e)', '(e)s', '(e)(s)', '(e)s'];
const AUXILIARIES = {
  avoir: ['ai', 'as', 'a', 'avons', 'avez', 'ont'],
  être: ['suis', 'es', 'est', 'sommes', 'êtes', 'sont'],
};

// Words whose h is "aspirated", and the few others that refuse an elision.
const NO_ELISION =
  /^(?:h[aâ](?!bi|bleu|lein|let.ra|llu|lo[gp]|lt.ro|me[çc]|rmoni|wa)|h[eéê](?:au|nn|rs|ur[t]|tre|rni|ron|riss|raut|l[eé]r?$|ros$)|hi(?:bou|[cdp]$|de|[eé]rar|ss|p-|pp[iy]|t-|jab)|ho(?:bb|ch|ck|ld|ll|mard|n[gnt]ro|nt|qu|r[ds](?:e|$|-)|t|u)|hu(?:[eé]r?e?$|bl|ch|it|lul|m(?:er|e$|ai)|n|pp|rl|ss|tt)|onz|oui|ouistiti|y(?!eux$|$))/;

/** (French word) → whether le, je or se loses its vowel before it: l'homme, but le héros. */
export const takesElision = word => {
  const key = wordKey(word);
  return /^[aàâeéèêiîoôuûhy]/.test(key) && !NO_ELISION.test(key);
};

/** (small word, the word after it) → both, as in "j'aime" or "je parle". */
export const withElision = (first, next) =>
  /^(?:[jmtsl]e|la|que)$/.test(first) && takesElision(next)
    ? `${first.slice(0, -1)}'${next}`
    : `${first} ${next}`;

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
