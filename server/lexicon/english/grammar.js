import {costTable} from '../tables.js';
import {englishReadings} from './readings.js';

const NOUN_PHRASE = 'DET 1, NOUN 2, ADJ 2.3, NAME 2, NUM 3, PRO 2.5';
const FINITE = 'BE 2, HAVE 2.5, MODAL 2.5, DO 3, PAST 2.3, VERBS 2.3';
const PHRASE_END =
  'PREP 1.3, TO 2.3, START 1.5, COMMA 2, AND 2.5, SUB 2.7, ADV 2.5';
const CLAUSE = `${NOUN_PHRASE}, SUBJ 1, PREP 2.5, ADV 2, SUB 2.5, TO 3.5, ING 3.5, BE 3, MODAL 3, DO 3, HAVE 3.5`;
const AFTER_VERB = `${NOUN_PHRASE}, ${PHRASE_END}, ADV 1.8, NOUN 2.5, SUBJ 3.5`;
const AFTER_NOUN = `${PHRASE_END}, ${FINITE}, BASE 3.7, ING 3.7, SUBJ 3.7, DET 4, PRO 4.5, ADJ 4.7, NUM 4.5`;

const follows = costTable(
  {
    START: `${CLAUSE}, START 1, AND 3, BASE 2.7, PAST 4, VERBS 5, COMMA 3`,
    COMMA: `${CLAUSE}, AND 1.5, BASE 3, PAST 3, VERBS 3.5, START 3`,
    AND: `${CLAUSE}, BASE 2.3, PAST 2.3, VERBS 2.7, ING 3`,
    SUB: `${CLAUSE}, PAST 3, VERBS 3, BASE 4, START 4`,
    DET: 'NOUN 0.3, ADJ 1.2, NAME 2.5, NUM 3, ADV 3.5, PAST 4.5, ING 4.5, DET 4, PREP 5',
    ADJ: `${PHRASE_END}, NOUN 0.5, ADJ 2.7, NAME 3.5, PREP 2.3, START 2.2, NUM 4, ADV 4, SUBJ 4.5, DET 5, BE 5`,
    NUM: `${PHRASE_END}, NOUN 0.8, ADJ 2.5, NUM 3, BE 3.5, PAST 4, VERBS 4, MODAL 4, DET 4, SUBJ 4, NAME 4`,
    NOUN: `${AFTER_NOUN}, NOUN 2.5, NAME 4`,
    NAME: `${AFTER_NOUN}, NAME 1, NOUN 3, PAST 1.5, VERBS 1.5`,
    PRO: `${AFTER_NOUN}, DET 2.7, ADJ 3.3, BASE 3, NOUN 4.5`,
    SUBJ: 'BE 1, HAVE 1.5, MODAL 1.5, DO 2, PAST 1, VERBS 1.3, BASE 1, ADV 2.5, ING 4, AND 4, PRO 5',
    PREP: `${NOUN_PHRASE}, NOUN 1.5, ING 2.5, SUB 3.5, SUBJ 3.5, ADV 3.5, PREP 4, START 3.5, COMMA 4, TO 4, AND 4.5, BE 5, HAVE 5`,
    TO: `${NOUN_PHRASE}, DET 1.8, NOUN 3, ADJ 3.5, BASE 0.5, BE 2, HAVE 3, DO 3, ING 4, ADV 4, START 4, SUB 4`,
    MODAL:
      'BASE 0, BE 1, HAVE 2, DO 2.5, ADV 1.5, SUBJ 2, DET 3.5, NAME 3.5, START 3.5, COMMA 4, PRO 4',
    DO: `${AFTER_VERB}, BASE 1.5, SUBJ 1.5, ADV 1, HAVE 3`,
    BE: `${AFTER_VERB}, ADJ 1.2, ING 1.5, PAST 1.7, NOUN 3.3, BE 4, HAVE 4`,
    HAVE: `${AFTER_VERB}, PAST 0.8, BE 1.5, HAVE 3`,
    VERB: `${AFTER_VERB}, PRO 1.8, ING 3.5, PAST 4.3, BASE 5, BE 4.5, HAVE 5, MODAL 5`,
  },
  8,
);

const SUBJECT = /^(SUBJ|NOUN|NAME|PRO)$/;
const VERB = /^(BASE|PAST|ING|VERBS|BE|HAVE|DO|MODAL)$/;

const orderCost = (context, role) => {
  const direct = follows(context.role, role);
  if (!context.owesVerb) {
    return direct;
  }
  // "Does the farm use tubes?": the subject comes next, and then a bare verb.
  if (SUBJECT.test(context.role)) {
    return /^(BASE|BE|HAVE|DO)$/.test(role) ? 0 : direct + 2;
  }
  return /^(MODAL|DO)$/.test(context.role)
    ? Math.min(direct, follows('SUB', role))
    : direct;
};

const agreementCost = (context, {role, lemma}) => {
  if (context.role === 'NOUN' && !context.owesVerb) {
    const costs = context.plural ? {BASE: -1, VERBS: 3, NOUN: 1.5} : {BASE: 1};
    // A clause has one conjugated verb: "more local repair shops".
    const second = context.hasVerb && /^(BASE|VERBS)$/.test(role) ? 1 : 0;
    return (costs[role] ?? 0) + second;
  }
  if (
    context.role === 'DET' &&
    context.lemma === 'that' &&
    role === 'NUM' &&
    lemma !== 'one'
  ) {
    // "found that eighteen tickets…"
    return 2;
  }
  // After "a" or "the", an adjective waits for its noun.
  return context.owesNoun && !/^(NOUN|NAME|ADJ|NUM|COMMA|AND)$/.test(role)
    ? 1
    : 0;
};

const cost = (context, reading, word) =>
  orderCost(context, reading.role) +
  agreementCost(context, reading) +
  (word?.capitalised && !word.opensSentence && VERB.test(reading.role)
    ? 3
    : 0) +
  (context.afterAdverb ? ({NOUN: 1.5, ADJ: -0.7}[reading.role] ?? 0) : 0);

const advance = (context, {role, lemma, plural}, word) => {
  // An adverb is looked through ("has never seen"), and so is the subject of "are you free?".
  if (role === 'ADV') {
    return {...context, afterAdverb: true};
  }
  if (role === 'SUBJ' && context.role === 'BE' && context.asks) {
    return {role: 'BE', hasVerb: true};
  }
  const isVerb = VERB.test(role);
  const asks =
    isVerb && word.inQuestion && /^(START|SUB|AND|COMMA)$/.test(context.role);
  return {
    role: /^(BASE|PAST|ING|VERBS)$/.test(role) ? 'VERB' : role,
    lemma,
    plural,
    asks,
    hasVerb: isVerb
      ? role !== 'ING'
      : context.hasVerb && !/^(START|SUB|COMMA|AND)$/.test(role),
    owesNoun: role === 'ADJ' && (context.role === 'DET' || context.owesNoun),
    owesVerb: isVerb
      ? asks && /^(MODAL|DO)$/.test(role)
      : context.owesVerb && role !== 'START',
  };
};

/** (isCommon(lemma, pos)) → the English grammar for `rankReadings`. */
export const englishGrammar = isCommon => ({
  readingsOf: word => englishReadings(word, isCommon),
  opening: {role: 'START'},
  cost,
  advance,
  finish: ({lemma, pos}) => ({lemma, pos}),
});
