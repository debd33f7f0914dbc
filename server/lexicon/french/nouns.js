import {withElision} from '#core/words';
import {remembered} from '../remembered.js';
import {wordSet} from '../tables.js';
import {rowsOfForm, rowsOfLemma} from './lefff.js';

const PLURAL_ONLY = wordSet(`
  vacances gens ciseaux lunettes toilettes frais environs alentours funérailles fiançailles mœurs
  mathématiques ténèbres archives coordonnées`);

// Lefff gives no gender to a noun that has both in any sense, however rare (le livre, la livre).
// This is the usual one. The rest, such as "enfant" and "dentiste", name people of either sex.
const USUALLY = {
  m: wordSet(`
    agent aigle amour ancêtre après-midi arrière automate baume centième champagne chaume chlore
    coche couple délice emplâtre espace exode geste gîte harem homicide hymne légume liquide litre
    livre manque matricule merci midi million office officier orgue ovule pamplemousse parallèle
    parasite pied plane platine pompier poste prétexte primate rapace rien rouge sarcophage solde
    suspense tome ton tour triomphe trouble vase jaune inverse simple neutre`),
  f: wordSet(`
    abondance aide arène auto barbe basket boum bulle cache cartouche casse cave chèvre chose claque
    crème crêpe critique émeraude enseigne fin finale flèche foudre garde gauche gaufre gêne greffe
    gueule jonquille louche manche mangue manœuvre marine mémoire météorite mode moufle moule mousse
    œuvre ombre orange ordonnance orge page paille palme part passe pendule période personne physique
    plume poche poêle politique princesse prune pub radio réclame relâche rencontre romance rose
    somme trompette vague vapeur vidéo voile`),
};

/** (Lefff row of a noun) → its dictionary form. A feminine keeps its gender: reines → reine. */
export const nounLemma = ({form, lemma, tag}) => {
  if (PLURAL_ONLY.has(form)) {
    return form;
  }
  if (!tag.includes('f')) {
    // Lefff files "monsieur" under "Monsieur".
    return form === form.toLowerCase() ? lemma.toLowerCase() : lemma;
  }
  const singular = tag.includes('p') ? form.replace(/s$/, '') : form;
  const isSingular = ({category, tag: other}) =>
    category === 'nc' && other === 'fs';
  return singular === form && !tag.includes('p')
    ? form
    : (rowsOfForm(singular.replace('œ', 'oe')).find(isSingular)?.form ?? lemma);
};

/** (lemma, Lefff's gender or '', its determiner's gender or '') → 'm' | 'f' | 'mf' */
export const nounGender = (lemma, listed, ofDeterminer) => {
  const usual = ['m', 'f'].find(gender => USUALLY[gender].has(lemma));
  return listed || (usual ? ofDeterminer || usual : 'mf');
};

const pluralOf = remembered(2000, (lemma, gender) => {
  const own = rowsOfForm(lemma.replace('œ', 'oe')).filter(
    row => row.category === 'nc',
  );
  const source = own.find(row => row.lemma === lemma) ?? own[0];
  const other = {m: 'f', f: 'm'}[gender];
  const plurals = (source ? rowsOfLemma(source.lemma, 'nc', lemma) : [])
    .filter(({tag}) => !tag.includes('s') && !tag.includes(other))
    .map(row => row.form)
    // Lefff files abbreviations too: h, MM.
    .filter(form => form.length >= lemma.length - 1);
  // Of "ciels" and "cieux", or "œils" and "yeux", the irregular one is the usual one.
  const regular = rowsOfForm(`${lemma}s`).find(row => row.category === 'nc');
  return (
    plurals.find(form => form.endsWith('x')) ?? regular?.form ?? plurals[0]
  );
});

/** (noun, 'm' | 'f' | 'mf') → {definite, indefinite, plural?}, such as "l'homme", "un homme", "les hommes". */
export const articlesOf = (lemma, gender) => {
  if (PLURAL_ONLY.has(lemma)) {
    return {definite: `les ${lemma}`, indefinite: `des ${lemma}`};
  }
  const forEachGender = phrase =>
    [...new Set([...gender].map(phrase))].join(', ');
  const plural = pluralOf(lemma, gender);
  return {
    definite: forEachGender(each =>
      withElision({m: 'le', f: 'la'}[each], lemma),
    ),
    indefinite: forEachGender(each => `${{m: 'un', f: 'une'}[each]} ${lemma}`),
    ...(plural && {plural: `les ${plural}`}),
  };
};
