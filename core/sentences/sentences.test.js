import assert from 'node:assert/strict';
import {test} from 'node:test';
import {judgeSentence, verbOrigin} from './index.js';

const sentence = {
  fr: 'Désolé, ma sœur n’est pas là\u00a0!',
  en: 'Sorry, my sister isn’t here!',
  frVariants: [
    'Désolée, ma sœur n’est pas là.',
    'Pardon, ma sœur est absente.',
  ],
  enVariants: ['Sorry, she’s away.'],
  soundsLike: ['Désolée, ma sœur n’est pas là.'],
};

for (const [mode, typed, verdict] of [
  ['write', "désolé ma soeur  n' est pas là", 'right'],
  ['write', 'Pardon, ma sœur est absente', 'right'],
  ['write', "Desolee, ma sœur n'est pas la.", 'accents'],
  ['write', 'Ma sœur est sortie.', 'unsure'],
  ['meaning', 'sorry my sister is not here', 'right'],
  ['meaning', 'Sorry, she is away', 'right'],
  ['meaning', 'Sorry, my sister is here', 'unsure'],
  ['listen', "Désolée, ma sœur n'est pas là", 'right'],
  ['listen', 'Pardon, ma sœur est absente.', 'wrong'],
  ['listen', ' ?! ', 'unsure'],
]) {
  test(`${mode}: "${typed}" is ${verdict}`, () => {
    assert.equal(judgeSentence(sentence, mode, typed).verdict, verdict);
  });
}

test('a near miss is compared with the nearest right answer', () => {
  const {comparison} = judgeSentence(
    sentence,
    'write',
    'Pardon ma sœur est absent',
  );
  assert.deepEqual(comparison.expected, [
    {text: 'pardon ma soeur est absent', differs: false},
    {text: 'e', differs: true},
  ]);
});

test('a sentence needs no variants', () => {
  const plain = {fr: 'Salut !', en: 'Hi!'};
  assert.equal(judgeSentence(plain, 'listen', 'salut').verdict, 'right');
});

for (const [surface, lemma, tense, person, origin] of [
  ['Parlons', 'parler', 'imperative', 3, 'regular parl ons'],
  ['finissent', 'finir', 'present', 5, 'regular fin issent'],
  ['vend', 'vendre', 'present', 2, 'regular vend '],
  ['vendrai', 'vendre', 'future', 0, 'regular vendr ai'],
  ['arrivées', 'arriver', 'compoundPast', 5, 'regular arriv ées'],
  ['achète', 'acheter', 'present', 0, 'changedStem achèt e'],
  ['voudrais', 'vouloir', 'conditional', 0, 'changedStem voudr ais'],
  ['vais', 'aller', 'present', 0, 'irregular'],
  ['vois', 'voir', 'present', 0, 'irregular'],
  ['prends', 'prendre', 'present', 0, 'irregular'],
  ['partons', 'partir', 'present', 3, 'irregular'],
  ['lire', 'lire', 'infinitive', 0, 'infinitive'],
  ['parle', 'parler', 'subjunctive', 0, 'listed'],
]) {
  test(`${surface} (${tense}) is ${origin}`, () => {
    const found = verbOrigin({surface, lemma, tense, person});
    assert.equal(Object.values(found).join(' '), origin);
  });
}
