// usage: node scripts/missing-glosses.js fr|en [ar|fa]
// Prints "lemma, pos, snippet" for each word of the starter content whose first reading has no meaning.
//
// Add "lemma<tab>pos<tab>meaning; meaning" to a file in content/glossary/<from>-<to>/.
// Verbs are bare ("eat", "manger", "se lever") and nouns have no article. Where the snippet shows
// that the word was misread, add its true lemma and pos: a listed reading wins over an unlisted one.
// A name that was taken for a word gets a row with the pos "name".
// "other" means an unknown word; a row for that spelling covers it, whatever its pos.
import {TEXT_LANGUAGES} from '#core/words';
import {missingGlosses, shippedTexts} from '../server/lexicon/coverage.js';

const [lang, to] = process.argv.slice(2);
if (!TEXT_LANGUAGES.includes(lang)) {
  console.error('usage: node scripts/missing-glosses.js fr|en [ar|fa]');
  process.exit(2);
}

const missing = missingGlosses(await shippedTexts(lang, to), lang, to);
for (const {lemma, pos, snippet} of missing) {
  console.log(`${lemma}\t${pos}\t${snippet}`);
}
console.error(`${missing.length} missing`);
