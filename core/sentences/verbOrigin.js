const cells = text => text.split(',');

// By person, from je to ils. A past participle's "persons" are its four agreements.
const ENDINGS = {
  er: {
    present: cells('e,es,e,ons,ez,ent'),
    imperative: cells('e,e,e,ons,ez'),
    pastParticiple: cells('é,ée,és,ées'),
  },
  ir: {
    present: cells('is,is,it,issons,issez,issent'),
    imperative: cells('is,is,is,issons,issez'),
    pastParticiple: cells('i,ie,is,ies'),
  },
  re: {
    present: cells('s,s,,ons,ez,ent'),
    imperative: cells('s,s,s,ons,ez'),
    pastParticiple: cells('u,ue,us,ues'),
  },
};
const PAST_ENDINGS = cells('ais,ais,ait,ions,iez,aient');
const SHARED_ENDINGS = {
  imperfect: PAST_ENDINGS,
  conditional: PAST_ENDINGS,
  future: cells('ai,as,a,ons,ez,ont'),
};

/** (infinitive) → 'er' | 'ir' | 're' by how it ends, or null where that ending has no pattern. */
export const verbGroup = lemma => {
  // Prendre and peindre only look like vendre.
  if (/oir$|prendre$|indre$|[^d]re$|oudre$/.test(lemma)) {
    return null;
  }
  return /(er|ir|re)$/.exec(lemma)?.[0] ?? null;
};

const stemOf = (lemma, tense) =>
  tense === 'future' || tense === 'conditional'
    ? lemma.replace(/e$/, '')
    : lemma.slice(0, -2);

const endingsOf = ({lemma, tense, person}) => {
  const own = ENDINGS[verbGroup(lemma)];
  if (tense === 'compoundPast' || tense === 'pastParticiple') {
    return own?.pastParticiple ?? [];
  }
  const ending = (SHARED_ENDINGS[tense] ?? own?.[tense])?.[person];
  return ending === undefined ? [] : [ending];
};

/**
 * (a verb's token) → {kind, stem?, ending?}: how its form is built from the infinitive. `kind` is
 * 'infinitive', 'regular', 'changedStem', 'irregular', or 'listed' for a tense not explained here.
 */
export const verbOrigin = token => {
  const {lemma, tense} = token;
  if (tense === 'infinitive') {
    return {kind: 'infinitive'};
  }
  if (!(
    ENDINGS.er[tense] ||
    SHARED_ENDINGS[tense] ||
    tense === 'compoundPast'
  )) {
    return {kind: 'listed'};
  }
  const form = token.surface.toLowerCase();
  const ending = endingsOf(token).find(each => form.endsWith(each));
  if (ending === undefined) {
    return {kind: 'irregular'};
  }
  const stem = form.slice(0, form.length - ending.length);
  if (stem === stemOf(lemma, tense)) {
    return {kind: 'regular', stem, ending};
  }
  return SHARED_ENDINGS[tense] || verbGroup(lemma) === 'er'
    ? {kind: 'changedStem', stem, ending}
    : {kind: 'irregular'};
};
