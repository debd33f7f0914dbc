export const LOOKUP_LIMITS = {word: 100, sentence: 1000};

// A mark, any closing quote, then a space before something that can open a sentence.
const SENTENCE_END = /[.!?…](?:\s?[»”"’)])*\s+(?=[\p{Lu}\p{N}«“"‘—–(])|\n+/gu;
const TITLE = /(?:^|[^\p{L}])(?:M|MM|Mr|Mrs|Ms|Dr|St|Ste)$/u;
const REACH = 300;

/** (text, offset) → {sentence, at}: the sentence that holds the offset, and the offset within it. */
export const sentenceAround = (text, offset) => {
  let start = 0;
  let end = text.length;
  for (const {0: mark, index} of text.matchAll(SENTENCE_END)) {
    if (mark[0] === '.' && TITLE.test(text.slice(0, index).slice(-5))) {
      continue;
    }
    if (index + mark.length > offset) {
      end = index + mark.length;
      break;
    }
    start = index + mark.length;
  }
  // An endless sentence is cut between words, to fit a card's example.
  if (offset - start > REACH) {
    const space = text.slice(offset - REACH, offset).indexOf(' ');
    start = space < 0 ? offset : offset - REACH + space + 1;
  }
  if (end - offset > REACH) {
    const space = text.slice(offset, offset + REACH).lastIndexOf(' ');
    end = offset + (space < 0 ? REACH : space);
  }
  return {sentence: text.slice(start, end).trimEnd(), at: offset - start};
};
