import {favourCommon} from '../favourCommon.js';
import {wordSet} from '../tables.js';
import {FUNCTION_WORDS, isNumberWord} from './functionWords.js';
import {formsOfTag, rowsOfForm} from './lefff.js';
import {nounLemma} from './nouns.js';

const CATEGORIES = {
  adj: ['adjective', 'ADJ', 0.5],
  adv: ['adverb', 'ADV', 0.5],
  advneg: ['adverb', 'ADV', 3],
  prep: ['preposition', 'PREP', 1.5],
  csu: ['conjunction', 'SUB', 2],
  coo: ['conjunction', 'AND', 2],
  pres: ['interjection', 'ADV', 2],
};
const BEFORE_NOUN = wordSet(`
  autre beau bon bref certain cher court demi dernier deuxième double excellent faible faux fort
  futur grand gros haut jeune joli large léger long mauvais meilleur même moindre nombreux nouveau
  ancien pauvre petit premier principal prochain propre second seul simple tel troisième vaste
  véritable vieux vrai différent divers célèbre important`);
// Participles that a learner meets as adjectives: "je suis fatigué".
const ADJECTIVAL = wordSet(`
  âgé désolé enchanté épuisé fatigué fâché marié occupé pressé fermé ouvert compliqué intéressé
  salé sucré gêné déçu ravi étonné surpris mouillé varié doué intéressant amusant charmant suivant`);
// Each shares forms with a far commoner verb: suis, faut, sommes, vit, prit, plu, dû.
const SHADOWED = wordSet(
  'suivre faillir sommer étayer pleuvoir ouvrer parer saurer taire mirer',
);
// Other adjectives, such as "droit", are seldom adverbs.
const OFTEN_ADVERBS = wordSet('même fort juste cher');
const UNCOMMON = {alone: 2.5, besideCommon: 3.8};

const verbRole = ({tense}) =>
  ({
    infinitive: 'INF',
    pastParticiple: 'PP',
    presentParticiple: 'PPR',
    imperative: 'IMP',
  })[tense] ?? 'VERB';

const tenseCost = ({tense, person}) =>
  ({simplePast: 1, subjunctive: 1, imperfectSubjunctive: 4})[tense] ??
  (tense === 'present' && person < 2 ? 0.3 : 0);

const verbReadings = rows => {
  const groups = new Map();
  for (const {lemma, tag} of rows) {
    for (const form of formsOfTag(tag)) {
      const role = verbRole(form);
      const key = `${lemma} ${role}`;
      const forms = [...(groups.get(key)?.forms ?? []), form];
      const agreement = role === 'PP' ? tag.slice(1) : '';
      groups.set(key, {lemma, pos: 'verb', role, forms, agreement});
    }
  }
  return [...groups.values()].map(reading => ({
    ...reading,
    cost:
      Math.min(...reading.forms.map(tenseCost)) +
      (SHADOWED.has(reading.lemma) ? 1 : 0) -
      (['être', 'avoir'].includes(reading.lemma) ? 3 : 0),
  }));
};

const masculineParticiple = ({form, tag}) =>
  tag === 'Km' ? form : form.replace(tag.includes('f') ? /es?$/ : /s$/, '');

const otherReading = (row, _, rows) => {
  const {category, tag} = row;
  const agreement = tag.replace('K', '');
  if (category === 'nc') {
    // "mars" is not the plural of "mar"; "yeux", also listed as its own lemma, is that of "œil".
    const cost = tag.includes('p') ? (row.lemma === row.form ? 0.5 : 0.1) : 0;
    const lemma = nounLemma(row);
    const derived = lemma !== row.lemma && tag.includes('f') ? 0.5 : 0;
    return {
      lemma,
      pos: 'noun',
      role: 'NOUN',
      agreement,
      cost: cost + derived + (rows.some(other => other.tag === 'W') ? 0.5 : 0),
    };
  }
  if (!CATEGORIES[category]) {
    return [];
  }
  const [pos, role, cost] = CATEGORIES[category];
  if (category !== 'adj') {
    const isRare =
      pos === 'adverb' &&
      !OFTEN_ADVERBS.has(row.form) &&
      rows.some(other => other.category === 'adj');
    return {
      lemma: row.form,
      pos,
      role,
      agreement,
      cost: cost + (isRare ? 1.3 : 0),
    };
  }
  const isParticiple = tag.startsWith('K');
  const lemma = isParticiple ? masculineParticiple(row) : row.lemma;
  const reading = {lemma, pos, role, agreement, cost};
  if (isParticiple || rows.some(other => /^[KG]/.test(other.tag))) {
    const unlisted = isParticiple ? 5.5 : 1.2;
    return {...reading, cost: ADJECTIVAL.has(lemma) ? -2 : unlisted};
  }
  return [
    reading,
    {...reading, role: 'PREADJ', cost: BEFORE_NOUN.has(lemma) ? 0 : 3},
  ];
};

// The 1990 spellings (connait, évènement), and capitals printed without their accent (Etat).
const respellings = key => [
  key.replace(/^e/, 'é'),
  key.replace(/i(?=t|n[eé])/, 'î'),
  key.replace(/u(?=[tlr])/, 'û'),
  key.replace('è', 'é'),
];

const rowsOf = key => {
  const rows = rowsOfForm(key);
  return rows.length > 0
    ? rows
    : (respellings(key)
        .map(rowsOfForm)
        .find(found => found.length > 0) ?? []);
};

// Lefff takes "remords" for the plural of "remord". The word lists know better.
const asListed = (reading, spelling, isCommon) =>
  reading.pos === 'noun' &&
  !isCommon(reading.lemma, 'noun') &&
  isCommon(spelling, 'noun')
    ? {
        ...reading,
        lemma: spelling,
        agreement: reading.agreement.replace('p', ''),
      }
    : reading;

const openReadings = (text, rows, closed, isCommon) => {
  const readings = [
    ...verbReadings(rows.filter(row => row.category === 'v')),
    ...rows.flatMap(otherReading),
  ]
    .filter(({pos}) => closed.length === 0 || /verb$|noun|adj/.test(pos))
    .filter(({pos}) => !closed.some(reading => reading.pos === pos))
    .map(reading => asListed(reading, text.toLowerCase(), isCommon));
  return favourCommon(readings, isCommon, UNCOMMON, closed.length > 0 ? 3 : 0);
};

/** (word, isCommon(lemma, pos)) → every way to read it: [{lemma, pos, role, agreement, cost, forms?}]. */
export const frenchReadings = (
  {text, key, capitalised, opensSentence},
  isCommon,
) => {
  if (isNumberWord(key) || /^\d/.test(key)) {
    const number = {
      lemma: key,
      pos: 'number',
      role: 'NUM',
      agreement: '',
      cost: 0,
    };
    const isNew = {
      lemma: key,
      pos: 'adjective',
      role: 'ADJ',
      agreement: 'ms',
      cost: 1,
    };
    return key === 'neuf' ? [number, isNew] : [number];
  }
  const closed = FUNCTION_WORDS.get(text === 'A' ? 'à' : key) ?? [];
  const rows = key.endsWith("'") ? [] : rowsOf(key);
  const open = openReadings(text, rows, closed, isCommon);
  const readings = [...closed, ...open];

  if (capitalised && (closed.length === 0 || !opensSentence)) {
    const isListedName = rowsOfForm(text).some(row => row.category === 'np');
    const cost = isCommon(text, 'name')
      ? -1
      : (opensSentence ? 5 : 2) - (isListedName ? 2.5 : 0);
    readings.push({
      lemma: text,
      pos: 'name',
      role: 'NAME',
      agreement: '',
      cost,
    });
  }
  return readings.length > 0
    ? readings
    : ['NOUN', 'ADJ'].map(role => ({
        lemma: text.toLowerCase(),
        pos: 'other',
        role,
        agreement: '',
        cost: 0,
      }));
};
