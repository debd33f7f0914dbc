import {wordSet} from '../tables.js';
import {finish, likeliestForms, pick, withInversion} from './forms.js';
import {frenchReadings} from './readings.js';
import {takesEtre} from './verbs.js';
import {orderCost} from './wordOrder.js';

const SUBJUNCTIVE_CUES = wordSet(
  'falloir vouloir souhaiter préférer exiger douter craindre pour bien avant afin sans pourvu',
);
const COMPARISONS = wordSet('plus moins aussi autant autre même tel si ne');
// Here the article belongs to the adverb, and no noun need follow.
const ADVERB_PHRASES = {
  'un peu': 'QUANTITY',
  'le plus': 'SUPERLATIVE',
  'le moins': 'SUPERLATIVE',
};
const OPENING = {role: 'START', agreement: ''};

const clash = (a, b, letters) =>
  pick(a, letters) && pick(b, letters) && pick(a, letters) !== pick(b, letters);
const personOf = ({agreement}) =>
  /\d/.test(agreement) ? Number(agreement) : undefined;
const isVerb = ({pos}) => pos === 'verb';

// After a noun, "que" is a relative pronoun, unless it ends a comparison or "ne… que".
const relativeCost = (context, {lemma, pos}) =>
  lemma === 'que' &&
  pos === 'pronoun' &&
  /^(NOUN|PRO)$/.test(context.role) &&
  !context.afterAdverb &&
  (!context.compares || context.lemma === 'ce')
    ? -1.5
    : 0;

const agreementCost = (context, {role, agreement}) => {
  const inPhrase = /DET|PREADJ/.test(context.role) && /NOUN|ADJ/.test(role);
  const describes =
    /^(NOUN|ADJ)$/.test(context.role) && /^(ADJ|PP)$/.test(role);
  const clashes = [/[mf]/, /[sp]/].filter(letters =>
    clash(context.agreement, agreement, letters),
  ).length;
  return clashes * (inPhrase ? 4 : describes ? 1.5 : 0);
};

const verbCost = (context, {forms}) => {
  const persons = forms.map(form => form.person);
  if (context.subject !== undefined) {
    return persons.includes(context.subject) ? 0 : 6;
  }
  const isThird = persons.includes(2) || persons.includes(5);
  // A clause has one conjugated verb, and with no pronoun its subject is in the third person.
  return (
    (isThird ? 0 : 2.5) +
    (context.hasVerb && !context.verbsOwed && context.role !== 'AND' ? 2 : 0)
  );
};

const cost = (context, reading, word) => {
  const {role} = reading;
  if (word?.attached && reading.pos === 'pronoun') {
    // dit-il, donne-moi
    const fits = (role === 'SUBJ') !== context.imperative;
    return context.afterVerb ? (fits ? 0 : 3) : 8;
  }
  return (
    orderCost(context, reading) +
    relativeCost(context, reading) +
    (role === 'IMP' && word.inQuestion ? 3 : 0) +
    agreementCost(context, reading) +
    (role === 'VERB' ? verbCost(withInversion(context, word), reading) : 0) +
    (role === 'PP' &&
    context.role === 'ETRE' &&
    (context.reflexive || takesEtre(reading.lemma))
      ? -3
      : 0)
  );
};

const roleAsContext = reading => {
  if (!isVerb(reading)) {
    return reading.role === 'VOICI' ? 'VERB' : reading.role;
  }
  const plain = reading.role === 'PP' ? 'PP' : 'VERB';
  return {être: 'ETRE', avoir: 'AVOIR'}[reading.lemma] ?? plain;
};

// A subject that is an infinitive, or that holds a relative clause, still waits for the main verb.
const verbsOwed = ({verbsOwed: owed = 0, hasVerb}, {role, lemma, pos}) => {
  if (role === 'START') {
    return 0;
  }
  if (role === 'VERB') {
    return Math.max(0, owed - 1);
  }
  const isRelative = role === 'SUB' && lemma === 'que' && pos === 'pronoun';
  const opened = isRelative ? 2 : Number(role === 'INF');
  return hasVerb ? owed : Math.max(owed, opened);
};

const advance = (context, reading, word) => {
  const {role, lemma, agreement} = reading;
  if (word?.attached && reading.pos === 'pronoun') {
    return context;
  }
  const compares = COMPARISONS.has(lemma) || context.compares;
  if (role === 'ADV') {
    const phrase = ADVERB_PHRASES[`${context.lemma} ${lemma}`];
    return phrase
      ? {...context, role: phrase, agreement: '', lemma}
      : {...context, afterAdverb: true, lemma, compares};
  }
  const opensClause = /^(START|SUB|SI|QUI|SUBJ)$/.test(role);
  const keepsSubject = /^(NE|OBJ)$/.test(role);
  const isAuxiliary = /^(être|avoir)$/.test(lemma) && isVerb(reading);
  const own = personOf(reading);
  const speaker =
    role === 'SUBJ' ? own : opensClause ? undefined : context.speaker;
  const isReflexive =
    role === 'OBJ' &&
    (lemma === 'se' || (own !== undefined && own === speaker));
  return {
    role: roleAsContext(reading),
    lemma,
    agreement:
      role === 'PREADJ' && !pick(agreement, /[mf]/)
        ? context.agreement
        : agreement,
    // The subject pronoun that still waits for its verb, and the clause's last one.
    subject: role === 'SUBJ' ? own : keepsSubject ? context.subject : undefined,
    speaker,
    hasVerb:
      role === 'VERB' || (!opensClause && role !== 'COMMA' && context.hasVerb),
    verbsOwed: verbsOwed(context, reading),
    wantsInfinitive:
      role === 'OBJ' &&
      (/^(PREP|VERB)$/.test(context.role) || context.wantsInfinitive),
    compares: compares && !opensClause && role !== 'COMMA',
    afterVerb: isVerb(reading),
    imperative: role === 'IMP',
    reflexive:
      isReflexive ||
      ((keepsSubject || (isAuxiliary && lemma === 'être')) &&
        context.reflexive),
    auxiliary:
      isAuxiliary && role === 'VERB'
        ? likeliestForms(reading, withInversion(context, word))[0]
        : undefined,
    subjunctive:
      lemma === 'que'
        ? SUBJUNCTIVE_CUES.has(context.lemma)
        : !isVerb(reading) && role !== 'START' && context.subjunctive,
  };
};

/** (isCommon(lemma, pos)) → the French grammar for `rankReadings`. */
export const frenchGrammar = isCommon => ({
  readingsOf: word => frenchReadings(word, isCommon),
  opening: OPENING,
  cost,
  advance,
  finish,
});
