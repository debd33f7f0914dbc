import assert from 'node:assert/strict';
import {test} from 'node:test';
import {conjugationRows, headwordOf, tensesOf} from '#core/words';
import {articlesOf} from './french/nouns.js';
import {analyse, conjugate} from './index.js';

/** The likeliest reading of the word in [brackets]. */
const readingIn = (marked, lang = 'fr') =>
  analyse(marked.replace(/[[\]]/g, ''), lang).find(
    word => word.start === marked.indexOf('['),
  ).readings[0];

const assertReadings = (lang, cases) => {
  for (const [marked, expected] of cases) {
    const reading = readingIn(marked, lang);
    assert.equal(`${headwordOf(reading)} ${reading.pos}`, expected, marked);
  }
};

const table = (lemma, tense, options) =>
  conjugationRows(conjugate(lemma, options), tense)
    .map(({before, spellings, after}) => before + spellings.join('/') + after)
    .join(', ');

test('the sentence decides between French readings', () => {
  assertReadings('fr', [
    ['[est]', 'être verb'],
    ["Le vent vient de l'[est].", 'est noun'],
    ['La [porte] est fermée.', 'porte noun'],
    ['Il [porte] un manteau.', 'porter verb'],
    ['Il la [porte].', 'porter verb'],
    ['Elle a [été] malade.', 'être verb'],
    ['Cet [été] est chaud.', 'été noun'],
    ['Nous [avions] faim.', 'avoir verb'],
    ['Les [avions] partent.', 'avion noun'],
    ['Je [suis] prêt.', 'être verb'],
    ['Il [faut] partir.', 'falloir verb'],
    ['[Ferme] la fenêtre !', 'fermer verb'],
    ['[J’]arrive.', 'je pronoun'],
    ['Ses [sœurs] dorment.', 'sœur noun'],
    ['Les [reines] dorment.', 'reine noun'],
    ['Il a les [yeux] verts.', 'œil noun'],
    ['Il part en [mars].', 'mars noun'],
    ['Elle [connait] la route.', 'connaître verb'],
    ['Je vois [Pierre].', 'Pierre name'],
    ['Nous nous [levons] tôt.', 'se lever verb'],
    ['Nous vous [aimons].', 'aimer verb'],
    ['Je vais me [coucher].', 'se coucher verb'],
    ['[Asseyez]-vous.', "s'asseoir verb"],
    ['Il est un peu [gros].', 'gros adjective'],
    ['Il vient le [plus] souvent à pied.', 'plus adverb'],
    ['Il mange de [moins] en moins.', 'moins adverb'],
    ['Je le dis à la [patiente] qui attend.', 'patiente noun'],
    ['Je refuse de leur [parler] de lui.', 'parler verb'],
    ['Ce que nous jetons [est] encore bon.', 'être verb'],
    ['Quel [est] le but ?', 'être verb'],
    ['Voici le livre [que] je lis.', 'que pronoun'],
    ['Il est plus grand [que] moi.', 'que conjunction'],
    ['[Or], il pleuvait.', 'or conjunction'],
    ['[Après], je dors.', 'après adverb'],
    ['Et [la] voilà partie.', 'le pronoun'],
    ['Il comprend [tout].', 'tout pronoun'],
    ['Elle est [toute] petite.', 'tout adverb'],
    ['Il a des [remords].', 'remords noun'],
    ['[Rose] habitait ici.', 'Rose name'],
    ['Elle cueille une [rose].', 'rose noun'],
  ]);
});

test("the sentence decides a verb's tense and person", () => {
  for (const [marked, tense, person] of [
    ['Je [parle].', 'present', 0],
    ['Elle [choisit] un dessert.', 'present', 2],
    ['Ma mère [parle].', 'present', 2],
    ['Il faut que tu [parles].', 'subjunctive', 1],
    ['Nous avons déjà [mangé].', 'compoundPast', 3],
    ['Elle est [sortie].', 'compoundPast', 2],
    ['[Parlez]-vous français ?', 'present', 4],
    ['[Viens]-tu ?', 'present', 1],
    ['[Parlez] plus fort !', 'imperative', 4],
  ]) {
    assert.deepEqual(readingIn(marked).forms[0], {tense, person}, marked);
  }
});

test('the sentence decides between English readings', () => {
  assertReadings('en', [
    ['She [hoped] to come.', 'hope verb'],
    ['I want to [book] a room.', 'book verb'],
    ['The [books] are here.', 'book noun'],
    ['He [saw] the children.', 'see verb'],
    ['He saw the [children].', 'child noun'],
    ['The [leaves] are falling.', 'leaf noun'],
    ['I [don’t] know.', "don't phrase"],
    ["My [sister's] car is red.", 'sister noun'],
    ['Who is [Bill]?', 'Bill name'],
    ['Come on [Monday].', 'monday noun'],
    ['Are you [Bill]?', 'Bill name'],
    ['Are you [free] on Saturday?', 'free adjective'],
    ['Do you [like] coffee?', 'like verb'],
    ['What [will] the woman do?', 'will verb'],
    ['Why does the farm [use] tubes?', 'use verb'],
    ['[That] makes sense.', 'that pronoun'],
    ['She says [that] there was a fire.', 'that conjunction'],
    ['People [sign] up for it.', 'sign verb'],
    ['It could affect his travel [plans].', 'plan noun'],
    ['I can hire an [assistant] tomorrow.', 'assistant noun'],
  ]);
});

test('conjugations have their pronouns, elisions and variants', () => {
  assert.equal(
    table('aimer', 'present'),
    "j'aime, tu aimes, il/elle aime, nous aimons, vous aimez, ils/elles aiment",
  );
  assert.match(table('aller', 'future'), /^j'irai, tu iras/);
  assert.match(
    table('avoir', 'subjunctive'),
    /^que j'aie, que tu aies, qu'il\/elle ait/,
  );
  assert.match(table('pouvoir', 'present'), /^je peux\/puis, /);
  assert.match(table('payer', 'present'), /^je paie\/paye, /);
  assert.match(
    table('asseoir', 'present', {pronominal: true}),
    /^je m'assieds\/assois, /,
  );
  assert.match(table('haïr', 'present'), /^je hais, /);
  assert.match(table('habiter', 'present'), /^j'habite, /);
  assert.equal(table('falloir', 'present'), 'il faut');
  assert.equal(
    table('lever', 'imperative', {pronominal: true}),
    'lève-toi, levons-nous, levez-vous',
  );
  assert.equal(conjugate('blorfer'), null);
});

test('irregular verbs have every person of every tense', () => {
  const verbs =
    'être avoir aller faire dire pouvoir savoir vouloir devoir venir voir boire naître mourir vivre recevoir apercevoir connaître résoudre acquérir envoyer asseoir craindre apparaître écrire préférer';
  for (const verb of verbs.split(' ')) {
    const conjugation = conjugate(verb);
    for (const tense of tensesOf(conjugation).filter(
      each => !/imperative|Participle|infinitive/.test(each),
    )) {
      assert.equal(
        conjugationRows(conjugation, tense).length,
        6,
        `${verb} ${tense}`,
      );
    }
    assert.ok(tensesOf(conjugation).length >= 11, verb);
  }
});

test('the compound past takes the right auxiliary', () => {
  assert.match(table('manger', 'compoundPast'), /^j'ai mangé, /);
  for (const verb of ['sortir', 'monter', 'rentrer', 'aller', 'naître']) {
    assert.match(table(verb, 'compoundPast'), /^je suis \S+\(e\), /);
  }
  assert.match(
    table('souvenir', 'compoundPast'),
    /^je me suis souvenu\(e\), tu t'es /,
  );
  assert.equal(table('pleuvoir', 'compoundPast'), 'il a plu');
});

test('nouns have their gender and articles', () => {
  for (const [marked, gender] of [
    ['Les [livres] sont là.', 'm'],
    ['Une [livre] de beurre.', 'f'],
    ['La [tour] est haute.', 'f'],
    ['Deux [pages].', 'f'],
    ['Un [enfant].', 'mf'],
  ]) {
    assert.equal(readingIn(marked).gender, gender, marked);
  }
  const articles = (...noun) => Object.values(articlesOf(...noun)).join('; ');
  assert.equal(articles('homme', 'm'), "l'homme; un homme; les hommes");
  assert.equal(articles('héros', 'm'), 'le héros; un héros; les héros');
  assert.equal(
    articles('héroïne', 'f'),
    "l'héroïne; une héroïne; les héroïnes",
  );
  assert.equal(articles('œuf', 'm'), "l'œuf; un œuf; les œufs");
  assert.equal(articles('travail', 'm'), 'le travail; un travail; les travaux');
  assert.match(articles('heure', 'f'), /les heures$/);
  assert.match(articles('kilomètre', 'm'), /les kilomètres$/);
  assert.match(articles('monsieur', 'm'), /les messieurs$/);
  assert.match(articles('mort', 'f'), /les morts$/);
  assert.match(articles('œil', 'm'), /les yeux$/);
  assert.equal(articles('reine', 'f'), 'la reine; une reine; les reines');
  assert.equal(
    articles('enfant', 'mf'),
    "l'enfant; un enfant, une enfant; les enfants",
  );
  assert.equal(articles('vacances', 'f'), 'les vacances; des vacances');
});
