import {headwordOf} from '#core/words';
import {listedPartsOfSpeech, opensExpression} from './meanings/wordLists.js';

const LONGEST = 5;
export const PRONOMINAL = /^s(e |['’])\S+$/;

const expressionsFrom = (text, lang, [head, ...rest]) =>
  [...new Set([head.text.toLowerCase(), headwordOf(head.readings[0])])]
    .filter(opening => opensExpression(lang, opening))
    .flatMap(opening =>
      rest.flatMap((last, index) => {
        const lemma =
          opening +
          text
            .slice(head.start + head.text.length, last.start + last.text.length)
            .toLowerCase()
            .replace(/(qu|\bd)['’]$/, '$1e');
        const [pos] = listedPartsOfSpeech(lang, lemma);
        // "se lève" is already given as the verb itself.
        return pos && !PRONOMINAL.test(lemma)
          ? {lemma, pos, length: index + 2}
          : [];
      }),
    );

/** (text, lang, its analysed words) → each with `expressions`: the listed ones, such as "parce que", that hold it. */
export const withExpressions = (text, lang, words) => {
  const marked = words.map(word => ({...word, expressions: []}));
  for (const first of words.keys()) {
    const run = marked.slice(first, first + LONGEST);
    for (const {length, ...expression} of expressionsFrom(text, lang, run)) {
      run.slice(0, length).forEach(word => word.expressions.push(expression));
    }
  }
  return marked;
};
