import assert from 'node:assert/strict';
import {test} from 'node:test';
import {TEXT_LANGUAGES} from '#core/words';
import {OWN_LANGUAGES, missingGlosses, shippedTexts} from './coverage.js';
import {
  GLOSSARIES,
  PARTS_OF_SPEECH,
  readGlossary,
} from './meanings/wordLists.js';

test('a word with no meaning is reported, and a name or a number is not', () => {
  assert.deepEqual(
    missingGlosses(['Je vois Zoé et vingt-trois ornithorynques.'], 'fr'),
    [
      {
        lemma: 'ornithorynque',
        pos: 'noun',
        snippet: 'Je vois Zoé et vingt-trois [ornithorynques].',
      },
    ],
  );
});

test('a meaning under a less likely reading does not count', () => {
  const lemmas = text => missingGlosses([text], 'fr').map(({lemma}) => lemma);
  assert.deepEqual(lemmas('Il a un livre.'), []);
  assert.deepEqual(lemmas('Il table sur un livre.'), ['tabler']);
});

for (const [from, to] of GLOSSARIES) {
  test(`every row of the ${from}-${to} glossary is well formed`, () => {
    const faulty = readGlossary(from, to).filter(
      ({lemma, pos, meanings}) =>
        lemma !== lemma.trim() ||
        !PARTS_OF_SPEECH.includes(pos) ||
        meanings.includes(''),
    );
    assert.deepEqual(faulty, []);
  });
}

for (const from of TEXT_LANGUAGES) {
  for (const to of OWN_LANGUAGES) {
    test(`every ${from} word of the stories and sentences has a meaning in ${to}`, async () => {
      const missing = missingGlosses(await shippedTexts(from, to), from, to);
      assert.deepEqual(
        missing.map(({lemma}) => lemma),
        [],
      );
    });
  }

  test(`every shipped ${from} word has a meaning under its first reading`, async () => {
    const texts = await shippedTexts(from);
    assert.ok(texts.length > 100);
    const missing = missingGlosses(texts, from).map(({lemma}) => lemma);
    assert.equal(
      missing.join(' '),
      '',
      `Run: node scripts/missing-glosses.js ${from}`,
    );
  });
}
