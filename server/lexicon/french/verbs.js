import {remembered} from '../remembered.js';
import {wordSet} from '../tables.js';
import {formsOfTag, rowsOfLemma} from './lefff.js';

const ALWAYS_ETRE = wordSet(`
  advenir aller arriver décéder devenir éclore entrer intervenir mourir naître partir parvenir
  provenir redevenir renaître repartir rester retomber revenir survenir tomber venir`);
// These take avoir when they have a direct object: "elle a sorti le chien".
const USUALLY_ETRE = wordSet(`
  descendre monter passer redescendre remonter rentrer repasser ressortir retourner sortir`);
const ALWAYS_PRONOMINAL = wordSet(`
  absenter abstenir accouder accroupir agenouiller écrier écrouler efforcer emparer empresser enfuir
  enquérir entraider envoler éprendre évader évanouir exclamer méfier raviser réfugier repentir
  soucier souvenir suicider`);
const IMPERSONAL = wordSet('falloir pleuvoir neiger venter bruiner grêler');
// Where a verb has two spellings for one person, these come second.
const RARER = /^puis$|^(r?)asso[iy]/;

export const takesEtre = lemma =>
  ALWAYS_ETRE.has(lemma) || USUALLY_ETRE.has(lemma);
export const isAlwaysPronominal = lemma => ALWAYS_PRONOMINAL.has(lemma);

const tensesOf = remembered(1000, lemma => {
  const tenses = {};
  const rows = rowsOfLemma(lemma, 'v')
    .filter(({form}) => !/['_]/.test(form))
    .sort((a, b) => RARER.test(a.form) - RARER.test(b.form));
  for (const {form, tag} of rows) {
    for (const {tense, person} of formsOfTag(tag)) {
      const cells = (tenses[tense] ??= []);
      while (cells.length <= person) {
        cells.push([]);
      }
      const isFinite = !/Participle|infinitive/.test(tense);
      const exists = !IMPERSONAL.has(lemma) || !isFinite || person === 2;
      if (exists && !cells[person].includes(form)) {
        cells[person].push(form);
      }
    }
  }
  return tenses;
});

/** (infinitive, {pronominal?}) → its conjugation (see core/words), or null for an unknown verb. */
export const conjugate = (
  lemma,
  {pronominal = isAlwaysPronominal(lemma)} = {},
) => {
  const tenses = tensesOf(lemma);
  if (Object.keys(tenses).length === 0) {
    return null;
  }

  return {
    auxiliary: pronominal || takesEtre(lemma) ? 'être' : 'avoir',
    ...(!pronominal && USUALLY_ETRE.has(lemma) && {alsoAvoir: true}),
    ...(pronominal && {pronominal}),
    ...(IMPERSONAL.has(lemma) && {impersonal: true}),
    tenses,
  };
};
