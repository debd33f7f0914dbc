import {headwordOf} from '#core/words';
import {listedPartsOfSpeech} from './meanings/wordLists.js';

const LONGEST = 5;

/** (text, lang, its analysed words, index) → the listed expressions, such as "parce que", that hold that word. */
export const expressionsAt = (text, lang, words, index) => {
  const found = [];
  for (let first = Math.max(0, index - LONGEST + 1); first <= index; first++) {
    const head = words[first];
    const heads = new Set([
      head.text.toLowerCase(),
      headwordOf(head.readings[0]),
    ]);
    for (const last of words.slice(
      Math.max(index, first + 1),
      first + LONGEST,
    )) {
      const tail = text
        .slice(head.start + head.text.length, last.start + last.text.length)
        .toLowerCase()
        .replace(/(qu|\bd)['’]$/, '$1e');
      for (const lemma of [...heads].map(start => start + tail)) {
        // "se lève" is already given as the verb itself.
        const [pos] = /^s(e |['’])\S+$/.test(lemma)
          ? []
          : listedPartsOfSpeech(lang, lemma);
        if (pos) {
          found.push({lemma, pos});
        }
      }
    }
  }
  return found;
};
