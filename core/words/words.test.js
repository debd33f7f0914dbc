import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  LOOKUP_LIMITS,
  joinedWords,
  meaningLanguage,
  sentenceAround,
  tokenize,
  withElision,
  wordKey,
  wordsOf,
} from './index.js';

const split = (text, lang = 'fr') =>
  wordsOf(text, lang)
    .map(word => word.text)
    .join(' ');

test('French elisions and attached pronouns are words of their own', () => {
  for (const [text, words] of [
    ["Ils m'aiment.", "Ils m' aiment"],
    ['L’homme qu’il a vu', 'L’ homme qu’ il a vu'],
    ["jusqu'à l'arc-en-ciel", "jusqu' à l' arc-en-ciel"],
    ['dit-il', 'dit il'],
    ['Va-t-il', 'Va il'],
    ["va-t'en", "va t' en"],
    ['donne-le-moi', 'donne le moi'],
    ["Qu'est-ce", "Qu' est ce"],
    ['ce jour-là, à 8 h', 'ce jour là à h'],
    ["lorsqu'aujourd'hui", "lorsqu' aujourd'hui"],
  ]) {
    assert.equal(split(text), words);
  }
});

test('fixed words stay whole, and English has no elisions', () => {
  const french =
    "aujourd'hui quelqu’un peut-être rendez-vous celui-ci c'est-à-dire chef-d'œuvre";
  assert.equal(split(french), french);
  assert.equal(
    split("I don't know Mary’s 'friend'", 'en'),
    "I don't know Mary’s friend",
  );
});

test('the tokens of any text give that text back', () => {
  const piece = fc.constantFrom(
    "l'",
    'qu’',
    '-t-',
    '-il',
    '-',
    "'",
    ' ',
    'é',
    'va',
    '3',
    '😀',
    'سلام',
    '\n',
  );
  fc.assert(
    fc.property(
      fc.array(piece),
      fc.constantFrom('fr', 'en'),
      (pieces, lang) => {
        const text = pieces.join('');
        const tokens = tokenize(text, lang);
        assert.equal(tokens.map(token => token.text).join(''), text);
        for (const {text: part, start, isWord} of tokens) {
          assert.ok(part && text.startsWith(part, start));
          assert.ok(
            !isWord ||
              joinedWords(text, lang, start).some(word => word.start === start),
          );
        }
      },
    ),
    {seed: 5, numRuns: 500},
  );
});

test('a key ignores case, the kind of apostrophe and ligatures', () => {
  assert.equal(wordKey('L’Œuf'), "l'oeuf");
  assert.equal(wordKey('e\u0301te\u0301'), 'été');
});

test('the sentence round a word keeps its quotes and titles', () => {
  const text = 'Il entre. M. Roy dit : « Bonjour ! » Puis il sort.';
  assert.deepEqual(sentenceAround(text, text.indexOf('Roy')), {
    sentence: 'M. Roy dit : « Bonjour ! »',
    at: 3,
  });
  assert.equal(
    sentenceAround(text, text.indexOf('sort')).sentence,
    'Puis il sort.',
  );
});

test('an endless sentence is cut round the word', () => {
  const text = `${'mot '.repeat(900)}cible${' mot'.repeat(900)}`;
  const {sentence, at} = sentenceAround(text, text.indexOf('cible'));
  assert.ok(sentence.length <= LOOKUP_LIMITS.sentence);
  assert.ok(sentence.startsWith('cible', at));
  assert.match(sentence, /^mot .* mot$/);
});

test('an article elides before a vowel or a mute h, and not before an aspirated one', () => {
  const elided =
    'homme héroïne œuf hôpital hôtel heure hiver histoire huile habitude haleine harmonie herbe horloge humeur humain hébergement hélicoptère horaire hommage honneur huître huissier habit hirondelle';
  for (const noun of elided.split(' ')) {
    assert.equal(withElision('le', noun), `l'${noun}`);
  }
  const kept =
    'héros haricot hasard hockey honte hauteur hibou homard hall hâte hanche hamburger hausse hérisson hêtre huit hublot hurlement hiérarchie hors-d’œuvre housse onze yaourt';
  for (const noun of kept.split(' ')) {
    assert.equal(withElision('le', noun), `le ${noun}`);
  }
});

test("meanings are never offered in the text's own language by default", () => {
  assert.equal(meaningLanguage('fr', 'fa'), 'fa');
  assert.equal(meaningLanguage('fr', 'fr'), 'en');
  assert.equal(meaningLanguage('en', 'en'), 'fr');
});
