import {meaningKey} from '#core/sentences';
import {headwordOf} from '#core/words';
import {conjugate} from '../../lexicon/index.js';
import {GRAMMAR_RULES, SENTENCE_SETS} from './guide.js';

/** (tokens, keyOf(token), valueOf(token)) → {key: value}, without the keys that have none. */
const tableOf = (tokens, keyOf, valueOf) =>
  Object.fromEntries(
    [...new Map(tokens.map(token => [keyOf(token), token]))]
      .map(([key, token]) => [key, valueOf(token)])
      .filter(([, value]) => value),
  );

/** (lexicon, the published sentences, language of the meanings) → the reply of `GET /sentences`. */
export const practiceOf = (lexicon, sentences, to) => {
  const used = new Set(sentences.map(sentence => sentence.setId));
  const tokens = sentences.flatMap(sentence => sentence.tokens);
  const meaningOf = token =>
    lexicon
      .meanings({lemma: headwordOf(token), pos: token.pos, from: 'fr', to})
      .join('; ');
  return {
    sets: SENTENCE_SETS.filter(set => used.has(set.id)),
    sentences,
    rules: GRAMMAR_RULES,
    conjugations: tableOf(
      tokens.filter(token => token.pos === 'verb'),
      headwordOf,
      verb => conjugate(verb.lemma, verb),
    ),
    // Each token already has its English meaning, chosen for its sentence.
    meanings: {
      to,
      words: to === 'en' ? {} : tableOf(tokens, meaningKey, meaningOf),
    },
  };
};
