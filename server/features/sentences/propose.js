import {TENSES} from '#core/words';
import {analyse} from '../../lexicon/index.js';
import {spotRules} from './spotRules.js';

// "Il finit" is also a simple past, but a learner's sentence means the present.
const commonestForm = (forms = []) =>
  forms.toSorted(
    (a, b) => TENSES.indexOf(a.tense) - TENSES.indexOf(b.tense),
  )[0];

const tokenOf = (lexicon, {text, readings: [reading]}) => {
  const form = commonestForm(reading.forms);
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
