import {verbGroup, verbOrigin} from '#core/sentences';
import {wordKey} from '#core/words';

const MOST_RULES = 4;

const DAYS = '(lun|mar|mercre|jeu|vendre|same)di|dimanche';
const MONTHS =
  'janvier|février|mars|avril|mai|juin|juillet|août|(septem|octo|novem|décem)bre';
const JOBS =
  'médecin|infirmi(er|ère)|étudiante?|professeure?|enseignante?|avocate?|ingénieure?';
const ASKING = 'qui|que|où|quand|comment|combien|pourquoi|quel';

// Patterns read a sentence as "form/lemma/pos/tense" words, each followed by a space.
const spell = tokens =>
  tokens
    .map(({surface, lemma, pos, tense}) =>
      [wordKey(surface), lemma, pos, `${tense ?? '-'} `].join('/'),
    )
    .join('');

const ANY = '[^/ ]+';
const word = ({form = ANY, lemma = ANY, pos = ANY, tense = ANY}) =>
  `(${form})/(${lemma})/(${pos})/(${tense}) `;
const lemma = lemmas => word({lemma: lemmas});
const form = forms => word({form: forms});
const pos = kinds => word({pos: kinds});
const tense = tenses => word({tense: tenses});
const ADVERBS = `(${pos('adverb')})*`;

const has = (...parts) => {
  const pattern = new RegExp(`(^| )${parts.join('')}`);
  return ({spelt}) => pattern.test(spelt);
};
const written = pattern => sentence => pattern.test(sentence.fr);
const unless = (exception, test) => sentence =>
  !exception(sentence) && test(sentence);
const either =
  (...tests) =>
  sentence =>
    tests.some(test => test(sentence));

const inPresent =
  test =>
  ({verbs}) =>
    verbs.some(verb => test(verb.lemma, verbOrigin(verb).kind));
const regular = group =>
  inPresent((verb, kind) => kind === 'regular' && verbGroup(verb) === group);

const estCeQue = written(/est-ce qu/i);
const inversion = written(/(?<!rendez)-(je|tu|ils?|elles?|on|[nv]ous)\b.*\?/);
const opensWithQuestionWord = has(`^(${pos('interjection')})?`, lemma(ASKING));
const isWeather = either(
  has(form('il'), lemma('faire'), ADVERBS, lemma('beau|chaud|froid|mauvais')),
  has(lemma('pleuvoir|neiger')),
  has(lemma('temps'), lemma('faire')),
  has(lemma('y'), lemma('avoir'), form('du'), lemma('vent|soleil')),
);
const IT_IS = `${lemma('ce')}(${lemma('ne')})?${form('est')}`;
const isActivity = either(
  has(lemma('jouer'), form('à|aux?|de|du')),
  has(lemma('faire'), form('du'), lemma('vélo|ski|sport|patin')),
);

// The most telling rules come first.
const SIGNS = {
  age: either(
    has(lemma('avoir'), pos('number'), lemma('an')),
    has(lemma('quel'), lemma('âge')),
  ),
  'avoir-expressions': has(
    lemma('avoir'),
    ADVERBS,
    lemma('faim|soif|froid|chaud|peur|mal|besoin|sommeil'),
  ),
  weather: isWeather,
  'il-y-a': has(form('y'), form('a')),
  clock: either(
    has(`(${pos('number')}|${lemma('quel')})`, lemma('heure')),
    has(lemma('midi|minuit')),
  ),
  jobs: has(lemma('être'), form(JOBS)),
  'il-faut': has(lemma('falloir')),
  activities: isActivity,
  'past-with-etre': has(lemma('être'), ADVERBS, tense('compoundPast')),
  'past-with-avoir': has(lemma('avoir'), ADVERBS, tense('compoundPast')),
  'near-future': has(
    word({lemma: 'aller', tense: 'present'}),
    ADVERBS,
    tense('infinitive'),
  ),
  'polite-conditional': has(
    word({lemma: 'vouloir|aimer|pouvoir', tense: 'conditional'}),
  ),
  imperative: has(tense('imperative')),
  reflexive: ({tokens}) => tokens.some(token => token.pronominal),
  'negation-de': has(form('pas'), lemma('de'), pos('noun')),
  negation: has(lemma('ne'), '.*', form('pas')),
  'est-ce-que': estCeQue,
  inversion,
  'question-words': unless(written(/^[^?]*$/), opensWithQuestionWord),
  intonation: unless(
    either(estCeQue, inversion, opensWithQuestionWord),
    written(/\p{L}\s?\?/u),
  ),
  'object-pronouns': ({tokens}) =>
    tokens.some(
      (token, index) =>
        /^[mt]e$/.test(token.lemma) &&
        tokens[index + 1]?.pos === 'verb' &&
        tokens[index + 1].lemma !== 'plaire' &&
        !tokens[index + 1].pronominal,
    ),
  places: has(
    lemma('habiter|vivre|aller|venir'),
    form('à|aux?|en|de|du'),
    pos('name'),
  ),
  chez: has(form('chez')),
  days: either(has(lemma(DAYS)), has(form('le'), form('matin|soir'))),
  seasons: has(form('en|au'), form(`${MONTHS}|hiver|printemps|été|automne`)),
  goodbyes: has(`(^|${form('et')})`, form('à'), form('demain|bientôt')),
  on: has(form('on')),
  'c-est': has(IT_IS),
  quantity: has(lemma('beaucoup|peu|trop|assez'), lemma('de'), pos('noun')),
  partitive: unless(
    isActivity,
    either(
      has(word({form: 'du', pos: 'determiner'})),
      has(lemma('avoir|boire|manger|écouter'), form('de'), lemma('le')),
    ),
  ),
  contractions: has(word({form: 'aux?|du|des', pos: 'preposition'})),
  infinitive: has(
    lemma('pouvoir|vouloir|devoir|savoir|aimer|préférer'),
    `(${pos('adverb|pronoun')})*`,
    tense('infinitive'),
  ),
  possessives: has(word({lemma: '[mts]on|[nv]otre|leur', pos: 'determiner'})),
  demonstratives: has(word({lemma: 'ce', pos: 'determiner'})),
  'adjective-place': either(
    has(pos('noun'), pos('adjective')),
    has(pos('determiner'), pos('adjective'), pos('noun')),
  ),
  agreement: unless(
    either(isWeather, has(IT_IS, ADVERBS, pos('adjective'))),
    has(pos('adjective')),
  ),
  'stem-change': inPresent((_, kind) => kind === 'changedStem'),
  'ir-verbs': regular('ir'),
  're-verbs': regular('re'),
  'er-verbs': inPresent(
    (verb, kind) =>
      verb !== 'aller' && kind === 'regular' && verbGroup(verb) === 'er',
  ),
  etre: inPresent(verb => verb === 'être'),
  avoir: inPresent(verb => verb === 'avoir'),
  'irregular-verbs': inPresent(
    (verb, kind) =>
      !/^(être|avoir|falloir|pleuvoir)$/.test(verb) &&
      (verb === 'aller' || kind === 'irregular'),
  ),
  'tu-vous': has(form('tu|te|vous')),
  'indefinite-articles': has(
    word({form: 'une?|des', pos: 'determiner'}),
    pos('noun|adjective'),
  ),
  'definite-articles': ({tokens}) =>
    tokens.some(
      (token, index) =>
        token.lemma === 'le' &&
        token.pos === 'determiner' &&
        tokens[index - 1]?.lemma !== 'de',
    ),
  elision: has(form("(qu|[cdjlmnt])'")),
};

// The verbs of "est-ce que" and "s'il vous plaît" are set phrases, with nothing to conjugate.
const presentVerbs = tokens =>
  tokens.filter(
    (token, index) =>
      token.tense === 'present' &&
      token.lemma !== 'plaire' &&
      !(
        tokens[index + 1]?.lemma === 'ce' && tokens[index + 2]?.lemma === 'que'
      ),
  );

/** (French sentence, its tokens) → the ids of up to four grammar rules that it shows. */
export const spotRules = (fr, tokens) => {
  const sentence = {
    fr,
    tokens,
    spelt: spell(tokens),
    verbs: presentVerbs(tokens),
  };
  return Object.keys(SIGNS)
    .filter(id => SIGNS[id](sentence))
    .slice(0, MOST_RULES);
};
