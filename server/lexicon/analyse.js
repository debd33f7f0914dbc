import {withElision, wordKey, wordsOf} from '#core/words';
import {englishGrammar} from './english/grammar.js';
import {withExpressions} from './expressions.js';
import {frenchGrammar} from './french/grammar.js';
import {listedPartsOfSpeech} from './meanings/wordLists.js';
import {rankReadings} from './rank.js';
import {remembered} from './remembered.js';

// The word lists stand in for a frequency list: a reading that they hold is the likelier one.
const isCommonIn = lang => (lemma, pos) =>
  listedPartsOfSpeech(lang, lemma).includes(pos) ||
  (lang === 'fr' &&
    pos === 'verb' &&
    listedPartsOfSpeech(lang, withElision('se', lemma)).includes(pos));

const withMemory = grammar => ({
  ...grammar,
  readingsOf: remembered(
    4000,
    grammar.readingsOf,
    ({text, opensSentence, inTitle}) => `${text} ${opensSentence} ${inTitle}`,
  ),
});

const GRAMMARS = {
  fr: withMemory(frenchGrammar(isCommonIn('fr'))),
  en: withMemory(englishGrammar(isCommonIn('en'))),
};

/**
 * (text, lang) → [{text, start, readings, expressions}] for each word, its likeliest reading first. A reading is
 * {lemma, pos, gender?, number?, pronominal?, forms?: [{tense, person}]}; an unknown word's pos is "other".
 */
export const analyse = (text, lang) =>
  Object.hasOwn(GRAMMARS, lang)
    ? withExpressions(text, lang, rankReadings(text, lang, GRAMMARS[lang]))
    : wordsOf(text, lang).map(word => ({
        text: word.text,
        start: word.start,
        readings: [{lemma: wordKey(word.text), pos: 'other'}],
        expressions: [],
      }));
