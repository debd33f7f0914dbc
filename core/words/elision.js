import {wordKey} from './tokenize.js';

const startsWithOneOf = beginnings =>
  new RegExp(`^(?:${beginnings.trim().split(/\s+/).join('|')})`);

// Spelling does not show whether an h is "aspirated". Most words in ha- are; of the rest, these.
const REFUSES_ELISION = startsWithOneOf(`
  ha hâ heau henn hers heurt hêtre herni héron hériss héraut h[éè]l(e|er|ai|an|é) héros$
  hibou hic hide hiérar hiss hip- hippie hit$ hijab hobb hoch hock hold holl homard hongr hont
  hoquet horde hors hot hou hu[eé]r?e?$ hublot huch huit hulul hume$ humer hupp hurl huss hutt
  onz oui`);
const MUTE_HA = startsWithOneOf(
  'habi halein hallu halog haltér hameç harmoni hawa',
);
const VOWEL_OR_H = /^(?:[aàâeéèêiîoôuûh]|y$|yeux$)/;

/** (French word) → whether le, je or se loses its vowel before it: l'homme, but le héros. */
export const takesElision = word => {
  const key = wordKey(word);
  return (
    VOWEL_OR_H.test(key) && (!REFUSES_ELISION.test(key) || MUTE_HA.test(key))
  );
};

/** (small word, the word after it) → both, as in "j'aime" or "je parle". */
export const withElision = (first, next) =>
  /^(?:[jmtsl]e|la|que)$/.test(first) && takesElision(next)
    ? `${first.slice(0, -1)}'${next}`
    : `${first} ${next}`;

/** ({lemma, pronominal?}) → the form that a dictionary or a card shows, such as "se lever". */
export const headwordOf = ({lemma, pronominal}) =>
  pronominal ? withElision('se', lemma) : lemma;
