import {createRequire} from 'node:module';
import {favourCommon} from '../favourCommon.js';
import {listedSpelling} from '../meanings/wordLists.js';
import {FUNCTION_WORDS, isNumberWord} from './functionWords.js';
import {isOrdinaryWord, sensesOf} from './wordnet.js';

const require = createRequire(import.meta.url);

// WordNet's own rules for taking an ending off. A guess counts only if WordNet lists it.
const ENDINGS = {
  noun: [
    [/s$/, ''],
    [/(s|x|z|ch|sh|o)es$/, '$1'],
    [/ies$/, 'y'],
    [/men$/, 'man'],
  ],
  verb: [
    [/s$/, ''],
    [/(s|x|z|ch|sh|o)es$/, '$1'],
    [/ie[sd]$/, 'y'],
    [/(ed|ing)$/, 'e'],
    // "hoped" is not "hop", which doubles its consonant.
    [/(?<!^[^aeiou]*[aeiou][^aeiouwxy])(ed|ing)$/, ''],
    [/(.)\1(ed|ing)$/, '$1'],
  ],
  adjective: [
    [/(er|est)$/, ''],
    [/(er|est)$/, 'e'],
    [/i(er|est)$/, 'y'],
  ],
  adverb: [],
};
const ROLES = {noun: 'NOUN', adjective: 'ADJ', adverb: 'ADV'};
const UNCOMMON = {alone: 1, besideCommon: 2.5};

const irregularLemma = (key, pos) =>
  pos !== 'adverb' && require(`wink-lexicon/src/wn-${pos}-exceptions.js`)[key];

const lemmasOf = (key, pos) => {
  const guesses = key.endsWith('ss')
    ? []
    : ENDINGS[pos].map(([ending, stem]) => key.replace(ending, stem));
  return [...new Set([key, irregularLemma(key, pos), ...guesses])].filter(
    lemma => typeof lemma === 'string' && lemma.length > 1,
  );
};

const verbRoles = (key, lemma) => {
  if (key === lemma) {
    return /^(put|cut|set|let|read|come|become|run|shut|hit|hurt|cost)$/.test(
      key,
    )
      ? ['BASE', 'PAST']
      : ['BASE'];
  }
  return [key.endsWith('ing') ? 'ING' : key.endsWith('s') ? 'VERBS' : 'PAST'];
};

const openReadings = (key, isCommon) =>
  Object.keys(ENDINGS).flatMap(pos =>
    lemmasOf(key, pos).flatMap(lemma => {
      const senses = sensesOf(lemma, pos);
      if (senses.length === 0 && !isCommon(lemma, pos)) {
        return [];
      }
      const uses = senses.reduce((sum, sense) => sum + sense.uses, 0);
      const roles = pos === 'verb' ? verbRoles(key, lemma) : [ROLES[pos]];
      // A lemma's uses are shared among its forms.
      const inflected = lemma === key ? 0 : pos === 'adjective' ? 2 : 1;
      const cost = 5 - 0.7 * Math.log(1 + uses) + inflected;
      const plural = pos === 'noun' && (lemma !== key || key === 'people');
      return roles.map(role => ({lemma, pos, role, cost, plural}));
    }),
  );

// A capital in mid-sentence marks a name ("Bill"), unless the word always has one ("Monday")
// or stands in a title ("Community Centre").
const nameCost = ({text, opensSentence, inTitle}, open, isCommon) => {
  if (isCommon(text, 'name')) {
    return 1;
  }
  const listed = open.filter(({lemma, pos}) => isCommon(lemma, pos));
  const isOrdinary = ({lemma, pos}) => isOrdinaryWord(lemma, pos);
  if (opensSentence) {
    return listed.length > 0 || open.some(isOrdinary) ? 9 : 4;
  }
  const isCapitalWord = ({lemma, pos}) =>
    listedSpelling('en', lemma, pos) !== lemma;
  return listed.some(each => inTitle || isCapitalWord(each)) ? 8 : 0;
};

/** (word, isCommon(lemma, pos)) → every way to read it: [{lemma, pos, role, cost}]. */
export const englishReadings = (word, isCommon) => {
  const {text, key, capitalised, opensSentence} = word;
  if (isNumberWord(key) || /^\d/.test(key)) {
    return [{lemma: key, pos: 'number', role: 'NUM', cost: 0}];
  }
  const closed = FUNCTION_WORDS.get(key) ?? [];
  const owner = /^(.+)'(s|ll|d|ve|re)$/.exec(key)?.[1];
  if (owner && closed.length === 0) {
    const bare = {...word, key: owner, text: text.slice(0, owner.length)};
    return englishReadings(bare, isCommon).map(reading => ({
      ...reading,
      role: 'DET',
      cost: reading.cost + (/noun|name/.test(reading.pos) ? 0 : 9),
    }));
  }

  // WordNet would also read "in" as inch and "it" as information technology.
  const open = favourCommon(
    openReadings(key, isCommon).filter(
      ({lemma, pos}) => closed.length === 0 || isCommon(lemma, pos),
    ),
    isCommon,
    UNCOMMON,
    closed.length > 0 ? 0.5 : 0,
  );
  const readings = [...closed, ...open];
  if (
    capitalised &&
    !/^i('|$)/.test(key) &&
    (closed.length === 0 || !opensSentence)
  ) {
    const cost = nameCost(word, open, isCommon);
    readings.push({lemma: text, pos: 'name', role: 'NAME', cost});
  }
  return readings.length > 0
    ? readings
    : ['NOUN', 'ADJ'].map(role => ({lemma: key, pos: 'other', role, cost: 0}));
};
