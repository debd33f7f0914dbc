import {costTable, wordSet} from '../tables.js';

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

const DEGREES = wordSet('très trop plus moins si aussi assez tout');
const MODALS = wordSet('devoir pouvoir vouloir falloir oser');

// Roles that stand where another does, and differ only in what follows them.
const STANDS_AS = {ALONE: 'ADV', VOICI: 'PREP'};

/** (context, reading) → how unlikely that kind of word is to come next. */
export const orderCost = (context, {role}) => {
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
