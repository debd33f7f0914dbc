import {compareAnswer} from '../answers/index.js';
import {frontKey, searchKey} from '../text.js';

export const SENTENCE_MODES = ['meaning', 'write', 'listen'];
export const SENTENCE_LENGTH = 200;

const CONTRACTIONS = [
  [/\bcan(?:'t|not)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d\b/g, ' would'],
  [/\b(s?he|it|that|t?here|what|where|who|how)'s\b/g, '$1 is'],
];

const spellOut = text =>
  CONTRACTIONS.reduce((done, rule) => done.replace(...rule), text);

// Few keyboards have œ, and nobody can hear a comma.
const wordingOf = (text, lang) => {
  const plain = frontKey(text)
    .replace(/œ/g, 'oe')
    .replace(/[\s.,;:!?…«»"“”،؟]+/g, ' ')
    .trim();
  return lang === 'fr' ? plain.replace(/' /g, "'") : spellOut(searchKey(plain));
};

const distanceOf = ({typed, expected}) =>
  [...typed, ...expected]
    .filter(part => part.differs)
    .reduce((sum, part) => sum + part.text.length, 0);

/** (mode) → the language in which the learner answers. */
export const answerLanguage = mode => (mode === 'meaning' ? 'en' : 'fr');

/** (sentence, mode) → every answer known to be right, the reference first. */
export const acceptedAnswers = (sentence, mode) => {
  const variants = {
    meaning: sentence.enVariants,
    write: sentence.frVariants,
    listen: sentence.soundsLike,
  };
  return [sentence[answerLanguage(mode)], ...(variants[mode] ?? [])];
};

/**
 * (sentence, mode, typed) → {verdict, comparison}. The verdict is 'right', 'accents', 'wrong', or
 * 'unsure' where only the learner can tell. `comparison` is `compareAnswer` against the nearest
 * accepted answer, or null where letters are not worth comparing.
 */
export const judgeSentence = (sentence, mode, typed) => {
  const lang = answerLanguage(mode);
  const given = wordingOf(typed, lang);
  if (!given) {
    return {verdict: 'unsure', comparison: null};
  }
  const comparisons = acceptedAnswers(sentence, mode)
    .map(answer => compareAnswer(given, wordingOf(answer, lang)))
    .sort((a, b) => distanceOf(a) - distanceOf(b));
  const comparison =
    comparisons.find(({verdict}) => verdict !== 'wrong') ?? comparisons[0];
  // A dictation has known answers. A translation may be right in a way that nobody listed.
  if (comparison.verdict !== 'wrong' || mode === 'listen') {
    return {verdict: comparison.verdict, comparison};
  }
  return {verdict: 'unsure', comparison: mode === 'write' ? comparison : null};
};
