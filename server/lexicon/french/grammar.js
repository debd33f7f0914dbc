import {TENSES} from '#core/words';
import {costTable, wordSet} from '../tables.js';
import {nounGender} from './nouns.js';
import {frenchReadings} from './readings.js';
import {isAlwaysPronominal, takesEtre} from './verbs.js';

const NOUN_PHRASE = 'DET 1, ALL 3, PREPDET 2.5, NAME 2, NUM 3, PRO 3';
const AFTER_DETERMINER = 'NOUN 0, PREADJ 1.5, NAME 2, NUM 3, ADV 3.5, ADJ 5';
const AFTER_NOUN = `PREP 1, EN 3, PREPDET 2, START 1.5, COMMA 1.5, AND 2.5, ADJ 1.8, VERB 2, PP 3,
  ADV 3, QUI 3, SUB 3, NE 3, OBJ 3, DET 4, NUM 4, PPR 4, SUBJ 4.5, INF 5.5, ALL 5, SI 5`;
const AFTER_VERB = `${NOUN_PHRASE}, PREP 1.2, EN 2.5, ADV 1.5, INF 2, START 2, COMMA 2.5, SUB 2.5,
  AND 3, SI 4, OBJ 3.5, SUBJ 4.5`;
const CLAUSE = `${NOUN_PHRASE}, SUBJ 1, PREP 2, EN 2.5, ADV 2, SUB 2.5, SI 3, QUI 3, NE 4, OBJ 4`;

const follows = costTable(
  {
    START: `${CLAUSE}, START 1, AND 3, IMP 3.5, NOUN 4, PP 4, INF 4, PPR 3, PREADJ 4, ADJ 5, VERB 5, COMMA 3`,
    COMMA: `${CLAUSE}, AND 2.5, VERB 2.8, PP 3, NOUN 3.2, ADJ 3.5, PPR 3.5, INF 4, IMP 4, PREADJ 4, START 3, COMMA 3`,
    AND: `${CLAUSE}, VERB 2.5, NOUN 3, ADJ 3, PP 3, INF 3, PPR 4, IMP 4, PREADJ 4, COMMA 4`,
    SUB: `${CLAUSE}, NOUN 3.5, VERB 3.5, ADJ 4, INF 4, PP 5, PREADJ 4, START 4, COMMA 4`,
    SI: 'SUBJ 0',
    DET: AFTER_DETERMINER,
    PREPDET: AFTER_DETERMINER,
    ALL: 'DET 0, PRO 2, NOUN 2, NUM 3',
    ALONE: 'COMMA 1, START 1.5, AND 3',
    SUPERLATIVE:
      'ADJ 1, PREADJ 1, ADV 1, PP 1, PREP 2.5, START 2.5, COMMA 2.5, PREPDET 3, DET 3, VERB 4',
    QUANTITY:
      'PREP 0.5, ADJ 1, START 2, COMMA 2, ADV 2, PP 3, DET 3, AND 3, PREPDET 3, SUB 3, INF 3, EN 3',
    PREADJ: 'NOUN 0, PREADJ 3, NAME 3, NUM 4',
    NUM: 'NOUN 1, PREADJ 3, PREP 2, EN 3, PREPDET 3, START 1.5, COMMA 1.5, AND 3, NUM 3, VERB 3.5, DET 3.5, SUBJ 4, ADJ 4, ADV 4, NAME 4, PP 4, OBJ 4, NE 4',
    NOUN: `${AFTER_NOUN}, NAME 3.5, NOUN 5`,
    ADJ: `${AFTER_NOUN}, NAME 4, NOUN 6`,
    NAME: `${AFTER_NOUN}, NAME 1, NOUN 5, ADJ 4, VERB 1.5`,
    PRO: `${AFTER_NOUN}, QUI 1.5, SUB 2, ADJ 4`,
    SUBJ: 'VERB 0, OBJ 1, NE 1.5',
    QUI: 'VERB 0, OBJ 1.5, NE 2, COMMA 3, SUBJ 3, START 4, PREP 4, DET 4, ADV 4',
    NE: 'VERB 0, OBJ 1, IMP 2, ADV 3, PRO 4, PPR 4, INF 4',
    OBJ: 'VERB 0.3, INF 1, OBJ 2.5, PPR 3, IMP 4',
    PREP: `${NOUN_PHRASE}, NOUN 1.3, INF 1.8, PRO 2.5, NUM 2.5, OBJ 2, PREADJ 3, ADV 3.5, PREP 4, PREPDET 4, SUB 3.5, QUI 4, NE 5, EN 5, ADJ 5, START 5, COMMA 5`,
    EN: 'NOUN 0.7, NAME 1.5, NUM 1.5, PPR 1.5, DET 3.5, PREADJ 3.5, ADV 3.5, OBJ 4, ADJ 4, PRO 4, ALL 4',
    VERB: `${AFTER_VERB}, NOUN 3.8, ADJ 3.5, PP 4.5, PREADJ 5`,
    ETRE: `${AFTER_VERB}, PP 1, ADJ 1.5, NOUN 3.2, INF 5, PREADJ 4`,
    AVOIR: `${AFTER_VERB}, PP 0, NOUN 3.2, ADJ 6, INF 6, PREADJ 5`,
    PP: `${AFTER_VERB}, PREP 0.8, PREPDET 2, DET 2, INF 3.5, NOUN 4.2, ADJ 4, PP 4, VERB 4, NE 5, QUI 5`,
  },
  9,
);

const SUBJUNCTIVE_CUES = wordSet(
  'falloir vouloir souhaiter préférer exiger douter craindre pour bien avant afin sans pourvu',
);
const DEGREES = wordSet('très trop plus moins si aussi assez tout');
const COMPARISONS = wordSet('plus moins aussi autant autre même tel si ne');
const MODALS = wordSet('devoir pouvoir vouloir falloir oser');
// Here the article belongs to the adverb, and no noun need follow.
const ADVERB_PHRASES = {
  'un peu': 'QUANTITY',
  'le plus': 'SUPERLATIVE',
  'le moins': 'SUPERLATIVE',
};
const OPENING = {role: 'START', agreement: ''};

const pick = (agreement, letters) => agreement?.match(letters)?.[0] ?? '';
const clash = (a, b, letters) =>
  pick(a, letters) && pick(b, letters) && pick(a, letters) !== pick(b, letters);
const personOf = ({agreement}) =>
  /\d/.test(agreement) ? Number(agreement) : undefined;
const isVerb = ({pos}) => pos === 'verb';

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
const withInversion = (context, {attachedNext}) =>
  Object.hasOwn(INVERTED, attachedNext)
    ? {...context, subject: INVERTED[attachedNext]}
    : context;

// Roles that stand where another does, and differ only in what follows them.
const STANDS_AS = {ALONE: 'ADV', VOICI: 'PREP'};

const orderCost = (context, {role}) => {
  const next = STANDS_AS[role] ?? role;
  const direct = follows(context.role, next);
  if (context.role === 'OBJ') {
    // "la voilà"; "de leur parler", but not "à la patiente"
    const fit = context.wantsInfinitive ? {INF: -1, VERB: 5}[role] : 0;
    return role === 'VOICI' ? 0 : direct + (fit ?? 0);
  }
  if (context.verbsOwed && role === 'VERB') {
    // "ce que nous jetons est…", "le discuter passe pour…"
    return Math.min(direct, 4);
  }
  if (MODALS.has(context.lemma) && context.afterVerb && /OBJ|INF/.test(role)) {
    return direct - 1.5;
  }
  if (context.lemma === 'de' && role === 'ADJ') {
    // "rien d'étonnant", "deux heures de libres"
    return 3.5;
  }
  if (!context.afterAdverb) {
    return direct;
  }
  // An adverb is looked through (a déjà mangé), unless it ends its own phrase (de plus, d'hier).
  const ending =
    /^(PREP|EN|PREPDET|AND)$/.test(context.role) && !/ADJ|NOUN/.test(role)
      ? follows('NOUN', next)
      : Infinity;
  const fit = DEGREES.has(context.lemma)
    ? {NOUN: 4, ADJ: -2, PREADJ: -0.5, ADV: -1}
    : {NOUN: 2, ADJ: -1, PREADJ: -0.5};
  // As an adverb, "tout" needs something to strengthen.
  const isStranded = context.lemma === 'tout' && !/ADJ|ADV|EN/.test(role);
  return Math.min(direct, ending) + (fit[role] ?? 0) + (isStranded ? 4 : 0);
};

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

const likeliestForms = ({lemma, role, forms}, context) => {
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

const finish = (reading, context, word) => {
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

/** (isCommon(lemma, pos)) → the French grammar for `rankReadings`. */
export const frenchGrammar = isCommon => ({
  readingsOf: word => frenchReadings(word, isCommon),
  opening: OPENING,
  cost,
  advance,
  finish,
});
