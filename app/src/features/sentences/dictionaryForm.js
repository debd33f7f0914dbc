import {withElision} from '@exam-prep/core/words';

/** (token) → such as "parler" or "se lever". */
export const dictionaryForm = ({lemma, pronominal}) =>
  pronominal ? withElision('se', lemma) : lemma;
