import {TENSES} from '#core/words';
import {nounGender} from './nouns.js';
import {isAlwaysPronominal, takesEtre} from './verbs.js';

export const pick = (agreement, letters) =>
  agreement?.match(letters)?.[0] ?? '';

const INVERTED = {
  je: 0,
  tu: 1,
  il: 2,
  elle: 2,
  on: 2,
  nous: 3,
  vous: 4,
  ils: 5,
  elles: 5,
};
const REFLEXIVE_ORDER = {toi: 1, nous: 3, vous: 4};

// In "viens-tu", the subject comes after its verb.
export const withInversion = (context, {attachedNext}) =>
  Object.hasOwn(INVERTED, attachedNext)
    ? {...context, subject: INVERTED[attachedNext]}
    : context;

/** (a verb's reading, context) → the [{tense, person}] that its subject allows, likeliest first. */
export const likeliestForms = ({lemma, role, forms}, context) => {
  if (role === 'PP') {
    const isCompound =
      context.auxiliary?.tense === 'present' &&
      (context.role === 'AVOIR' || context.reflexive || takesEtre(lemma));
    return isCompound
      ? [{tense: 'compoundPast', person: context.auxiliary.person}, ...forms]
      : forms;
  }
  const fitting = forms.filter(({person}) =>
    context.subject === undefined
      ? person === 2 || person === 5
      : person === context.subject,
  );
  // "Il finit" is also a simple past, but most often the present.
  const rank = ({tense}) =>
    tense === 'subjunctive' && context.subjunctive ? -1 : TENSES.indexOf(tense);
  return [...(fitting.length > 0 ? fitting : forms)].sort(
    (a, b) => rank(a) - rank(b),
  );
};

/** (reading, context, word) → the reading as `analyse` gives it, with its tense or its gender. */
export const finish = (reading, context, word) => {
  const {lemma, pos, agreement} = reading;
  if (pos === 'verb') {
    // lève-toi, asseyez-vous
    const isReflexiveOrder =
      reading.role === 'IMP' &&
      reading.forms[0].person === REFLEXIVE_ORDER[word.attachedNext];
    const pronominal =
      (context.reflexive || isReflexiveOrder) &&
      lemma !== 'être' &&
      lemma !== 'avoir';
    return {
      lemma,
      pos,
      forms: likeliestForms(reading, withInversion(context, word)),
      ...((pronominal || isAlwaysPronominal(lemma)) && {pronominal: true}),
    };
  }
  const ofDeterminer = /DET|PREADJ/.test(context.role)
    ? pick(context.agreement, /[mf]/)
    : '';
  const listed = pick(agreement, /[mf]/);
  const gender =
    pos === 'noun' ? nounGender(lemma, listed, ofDeterminer) : listed;
  const number = {s: 'singular', p: 'plural'}[pick(agreement, /[sp]/)];
  return {lemma, pos, ...(gender && {gender}), ...(number && {number})};
};
