import {functionWordTable} from '../tables.js';

// Lefff's lemmas for these are made for parsers (ma → son, je → cln), not for learners.
// After the slash: gender and number, or a pronoun's person from 0 (je) to 5 (ils).
export const FUNCTION_WORDS = functionWordTable([
  [
    'determiner',
    'DET',
    `le:le/ms,la/fs,l'/s,les/p un:un/ms,une/fs des/p ce:ce/ms,cet/ms,cette/fs,ces/p
    mon:mon/s,ma/fs,mes/p ton:ton/s,ta/fs,tes/p son:son/s,sa/fs,ses/p notre:notre/s,nos/p
    votre:votre/s,vos/p leur:leur/s,leurs/p chaque/s plusieurs/p quelque:quelque/s,quelques/p
    aucun:aucun/ms,aucune/fs quel:quel/ms,quelle/fs,quels/mp,quelles/fp`,
  ],
  ['determiner', 'DET', 'certain:certains/mp,certaines/fp', 1],
  ['determiner', 'ALL', 'tout:tout,toute,tous,toutes'],
  ['determiner', 'PREPDET', 'du/ms'],
  ['determiner', 'PREPDET', 'des/p'],
  ['preposition', 'PREPDET', 'au:au/ms,aux/p'],
  [
    'pronoun',
    'SUBJ',
    "je:je/0,j'/0 tu/1 il/2 elle/2 on/2 nous/3 vous/4 ils/5 elles/5 ce:c',ç' ça/2 cela/2",
  ],
  ['pronoun', 'SUBJ', 'ce', 2],
  ['pronoun', 'OBJ', "me:me/0,m'/0 te:te/1,t'/1 se:se,s' nous/3 vous/4 y lui"],
  ['pronoun', 'OBJ', "le:le,la,l',les leur en", 1.5],
  ['pronoun', 'QUI', 'qui'],
  ['pronoun', 'QUI', "que:que,qu'", 1.5],
  ['pronoun', 'SUB', "que:que,qu'", 1],
  ['determiner', 'QUI', 'quel:quel,quelle,quels,quelles', 1],
  ['pronoun', 'OBJ', 'tout rien', 2.5],
  [
    'pronoun',
    'SUB',
    'dont lequel:lequel,laquelle,lesquels,lesquelles auquel:auquel,auxquels,auxquelles duquel:duquel,desquels,desquelles',
  ],
  [
    'pronoun',
    'PRO',
    `moi toi lui soi eux quoi ceci rien quelqu'un quiconque autrui chacun:chacun,chacune
    celui:celui,celle,ceux,celles celui-ci:celui-ci,celle-ci,ceux-ci,celles-ci
    celui-là:celui-là,celle-là,ceux-là,celles-là quelques-uns:quelques-uns,quelques-unes
    moi-même toi-même lui-même elle-même soi-même nous-mêmes vous-même:vous-même,vous-mêmes
    eux-mêmes elles-mêmes`,
  ],
  [
    'pronoun',
    'PRO',
    `elle elles nous vous ça cela ce personne tout:tout,tous,toutes plusieurs aucun:aucun,aucune
    certains:certains,certaines nul`,
    1.5,
  ],
  [
    'pronoun',
    'NOUN',
    'un:un,une,uns,unes mien:mien,mienne,miens,miennes sien:sien,sienne,siens,siennes nôtre:nôtre,nôtres vôtre:vôtre,vôtres',
    2,
  ],
  ['adverb', 'NE', "ne:ne,n'"],
  [
    'adverb',
    'ADV',
    `pas plus jamais très trop bien moins aussi assez peu beaucoup toujours encore déjà ici là
    alors ainsi puis donc non oui ci hier demain aujourd'hui maintenant souvent presque tant
    autant plutôt ensuite enfin mieux vite loin tard tôt cependant pourtant longtemps près ailleurs`,
  ],
  ['adverb', 'ADV', 'si', 1.2],
  ['adverb', 'ADV', 'tout:tout,toute,toutes', 3],
  ['adverb', 'ALONE', 'après avant depuis devant derrière', 1],
  ['adverb', 'SUB', 'où comment pourquoi combien'],
  [
    'conjunction',
    'SUB',
    `que:que,qu' si quand comme lorsque:lorsque,lorsqu' puisque:puisque,puisqu'
    quoique:quoique,quoiqu' parce tandis car sinon`,
  ],
  ['conjunction', 'SI', "si:s'"],
  ['conjunction', 'AND', 'et ou mais ni'],
  ['conjunction', 'AND', 'or', 1],
  ['conjunction', 'AND', 'soit', 2],
  [
    'preposition',
    'PREP',
    `de:de,d' à pour par sans dans sur sous avec chez vers entre contre depuis pendant avant après
    devant derrière selon parmi malgré dès jusque:jusque,jusqu' durant envers sauf afin quant`,
  ],
  ['preposition', 'VOICI', 'voici voilà'],
  ['preposition', 'EN', 'en'],
]);

const NUMBER =
  /^(?:(?:zéro|une?|deux|trois|quatre|cinq|six|sept|huit|neuf|dix|onze|douze|treize|quatorze|quinze|seize|vingts?|trente|quarante|cinquante|soixante|cents?|mille|et)(?:-|$))+$/;

export const isNumberWord = key => NUMBER.test(key) && !FUNCTION_WORDS.has(key);
