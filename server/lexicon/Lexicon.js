import {TEXT_LANGUAGES, wordKey, wordsOf, headwordOf} from '#core/words';
import {analyse} from './analyse.js';
import {definitionsOf} from './english/wordnet.js';
import {PRONOMINAL} from './expressions.js';
import {articlesOf} from './french/nouns.js';
import {conjugate, isAlwaysPronominal} from './french/verbs.js';
import {FreeDict} from './meanings/FreeDict.js';
import {
  listedMeanings,
  listedPartsOfSpeech,
  listedSpelling,
  vocabularyFacts,
} from './meanings/wordLists.js';
import {remembered} from './remembered.js';

const MAX_MEANINGS = 5;
const MAX_ENTRIES = 4;

const isExplained = entry => entry.meanings.length > 0 || entry.fallback;

const frenchGrammarOf = ({lemma, pos, gender, pronominal}) => {
  if (pos === 'verb') {
    const conjugation = conjugate(lemma, {pronominal});
    return conjugation && {conjugation};
  }
  const known =
    gender?.length === 1
      ? gender
      : (vocabularyFacts('fr', lemma, pos)?.gender ?? gender);
  return (
    pos === 'noun' &&
    known && {gender: known, articles: articlesOf(lemma, known)}
  );
};

// In "m'aiment" or "dit-il", the word that is asked about is the verb.
const isSmallWord = ({readings}) =>
  !/^(verb|noun|adjective|name|other)$/.test(readings[0].pos);

/** Meanings and grammar for words. Each source is read when it is first needed. */
export class Lexicon {
  constructor({dictionaryDir}) {
    this.freeDict = new FreeDict(dictionaryDir);
  }

  /** ({lemma, pos, from, to}) → up to five meanings in `to`. English has WordNet's for itself. */
  meanings(query) {
    if (query.from === query.to) {
      const definitions =
        query.from === 'en' ? definitionsOf(query.lemma, query.pos) : [];
      return definitions.map(({text}) => text);
    }
    const listed = listedMeanings(query);
    const meanings = listed.length > 0 ? listed : this.freeDict.meanings(query);
    return [...new Set(meanings)].slice(0, MAX_MEANINGS);
  }

  /** The meaning in French or English, for a pair that has none. */
  fallback(query) {
    return [...TEXT_LANGUAGES.filter(lang => lang !== query.from), query.from]
      .map(lang => ({lang, meanings: this.meanings({...query, to: lang})}))
      .find(({meanings}) => meanings.length > 0);
  }

  /** (reading, {from, to}) → an entry as `GET /lookup` gives it. */
  entry(reading, pair) {
    const {forms} = reading;
    return {...this.dictionaryEntry(reading, pair), ...(forms && {forms})};
  }

  // A text repeats its words, and only their forms differ.
  dictionaryEntry = remembered(
    4000,
    (reading, pair) => this.describe(reading, pair),
    ({lemma, pos, gender, pronominal}, {from, to}) =>
      `${lemma} ${pos} ${gender} ${pronominal} ${from} ${to}`,
  );

  describe(reading, {from, to}) {
    const {lemma, pos} = reading;
    const headword =
      from === 'en' ? listedSpelling(from, lemma, pos) : headwordOf(reading);
    const query = {lemma: headword, pos, from, to};
    const meanings = this.meanings(query);
    const fallback = meanings.length === 0 && this.fallback(query);
    if (reading.pronominal && meanings.length === 0 && !fallback) {
      const plain = this.describe({...reading, pronominal: false}, {from, to});
      return isAlwaysPronominal(lemma)
        ? {...plain, headword, ...frenchGrammarOf(reading)}
        : plain;
    }
    const definitions = from === 'en' ? definitionsOf(lemma, pos) : [];
    const level = vocabularyFacts(from, headword, pos)?.level;
    return {
      lemma,
      headword,
      pos,
      meanings,
      ...(fallback && {fallback}),
      ...(definitions.length > 0 && {definitions}),
      ...(level && {level}),
      ...(from === 'fr' && frenchGrammarOf(reading)),
    };
  }

  /** (an analysed word, {from, to}) → its entries, likeliest first. */
  entriesOf(word, pair) {
    const [likeliest, ...others] = word.readings;
    const isUnknown = likeliest.pos === 'other';
    const parts =
      isUnknown && likeliest.lemma.includes('-')
        ? analyse(likeliest.lemma.replaceAll('-', ' '), pair.from)
        : [];
    const explained = readings =>
      readings.map(reading => this.entry(reading, pair)).filter(isExplained);
    const first = this.entry(likeliest, pair);
    const expressions = explained(word.expressions);
    // "Juste" has no meaning of its own in "au juste".
    const leading = isExplained(first)
      ? [first, ...expressions]
      : [...expressions, ...(isUnknown ? [] : [first])];
    return [
      ...leading,
      ...explained([...others, ...parts.map(part => part.readings[0])]),
    ].slice(0, MAX_ENTRIES);
  }

  /**
   * ({word, from, to, sentence?, at?}) → entries, likeliest first. `at` is the word's offset in
   * the sentence, for a word that occurs twice. `word` may be an expression, or hold an elision.
   */
  lookup({word, from, to, sentence = '', at = 0}) {
    const asked = wordsOf(word, from).map(token => wordKey(token.text));
    if (asked.length === 0) {
      return [];
    }
    const startsIn = words =>
      [...words.keys()].filter(first =>
        asked.every((key, i) => key === wordKey(words[first + i]?.text ?? '')),
      );
    const text = startsIn(wordsOf(sentence, from)).length > 0 ? sentence : word;
    const words = analyse(text, from);
    const starts = startsIn(words);
    const first = starts.find(index => words[index].start >= at) ?? starts[0];

    const phrase = word.trim();
    const whole = (asked.length > 1 ? listedPartsOfSpeech(from, phrase) : [])
      .filter(pos => pos !== 'verb' || !PRONOMINAL.test(phrase))
      .map(pos => this.entry({lemma: phrase, pos}, {from, to}));
    const entries = words
      .slice(first, first + asked.length)
      .sort((a, b) => isSmallWord(a) - isSmallWord(b))
      .slice(0, MAX_ENTRIES)
      .flatMap(each => this.entriesOf(each, {from, to}));
    return [...whole, ...entries].filter(
      (entry, index, all) =>
        all.findIndex(
          ({headword, pos}) => headword === entry.headword && pos === entry.pos,
        ) === index,
    );
  }
}
