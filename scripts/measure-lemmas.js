// usage: node scripts/measure-lemmas.js fr|en <treebank in CoNLL-U format> [--misses]
// How often the lexicon puts the treebank's lemma first, for its verbs and common nouns.
import {readFileSync} from 'node:fs';
import {wordKey} from '#core/words';
import {analyse} from '../server/lexicon/index.js';

const [lang, path, flag] = process.argv.slice(2);
const KINDS = {VERB: 'verb', AUX: 'verb', NOUN: 'noun'};
const totals = {verb: [0, 0, 0], noun: [0, 0, 0]};

for (const block of readFileSync(path, 'utf8').trim().split('\n\n')) {
  const text = /^# text = (.*)$/m.exec(block)[1];
  const words = analyse(text, lang);
  let end = 0;
  let contractedUntil = 0;
  for (const row of block.split('\n').filter(line => /^[\d-]+\t/.test(line))) {
    const [id, form, lemma, tag] = row.split('\t');
    // "du" is listed once as it is written, then as "de" and "le". So is "don't".
    if (Number(id) <= contractedUntil) {
      continue;
    }
    contractedUntil = Number(id.split('-')[1] ?? 0);
    const start = text.indexOf(form, end);
    end = start + form.length;
    const kind = KINDS[tag];
    if (kind && /^\p{L}/u.test(form)) {
      const first = words.find(word => word.start === start)?.readings[0];
      const isRight = wordKey(first?.lemma ?? '') === wordKey(lemma);
      totals[kind][0] += 1;
      totals[kind][1] += isRight;
      totals[kind][2] += isRight && first.pos === kind;
      if (!(isRight && first.pos === kind) && flag === '--misses') {
        const context = text.slice(Math.max(0, start - 25), end + 15);
        console.log(
          [kind, form, lemma, first?.lemma, first?.pos, context].join('\t'),
        );
      }
    }
  }
}

for (const [kind, [count, lemmas, both]] of Object.entries(totals)) {
  const share = part => `${((100 * part) / count).toFixed(1)}%`;
  console.log(
    `${count} ${kind}s: right lemma first ${share(lemmas)}, with the right part of speech too ${share(both)}`,
  );
}
