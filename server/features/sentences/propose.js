import {analyse} from '../../lexicon/index.js';
import {spotRules} from './spotRules.js';

const tokenOf = (lexicon, {text, readings: [reading]}) => {
  const form = reading.forms?.[0];
  const {meanings} = lexicon.entry(reading, {from: 'fr', to: 'en'});
  return {
    surface: text,
    lemma: reading.lemma,
    pos: reading.pos,
    tense: form?.tense ?? null,
    gender: reading.gender || null,
    meaning: meanings[0] ?? (reading.pos === 'name' ? text : ''),
    ...(form && {person: form.person}),
    ...(reading.pronominal && {pronominal: true}),
  };
};

/**
 * (app.lexicon, French sentence) → {tokens, rules} for an editor to check. A meaning is the word's
 * first in the glossary, or empty where it has none.
 */
export const proposeAnalysis = (lexicon, fr) => {
  const tokens = analyse(fr, 'fr').map(word => tokenOf(lexicon, word));
  return {tokens, rules: spotRules(fr, tokens)};
};
