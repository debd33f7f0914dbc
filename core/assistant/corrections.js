const LETTERS = /^[\p{L}\p{M}\p{N}]{2}$/u;

// Phones type curly apostrophes and no-break spaces, and models quote them plain.
const plain = text => text.replace(/’/g, "'").replace(/[\u00a0\u202f]/g, ' ');

const splitsWord = (text, at) =>
  at > 0 && LETTERS.test(text.slice(at - 1, at + 1));

const freePlace = (text, span, taken) => {
  for (
    let start = text.indexOf(span);
    start >= 0;
    start = text.indexOf(span, start + 1)
  ) {
    const end = start + span.length;
    if (
      !splitsWord(text, start) &&
      !splitsWord(text, end) &&
      taken.every(
        other => end <= other.start || start >= other.start + other.span.length,
      )
    ) {
      return start;
    }
  }
  return null;
};

/**
 * (text, [{span, fix, reason}]) → the same with `start`, in the text's order. One is dropped if it
 * changes nothing, or if its span is not whole words of the text that no other has taken.
 */
export const placeCorrections = (text, corrections) => {
  const placed = [];
  for (const {span, fix, reason} of corrections) {
    const start =
      span.trim() && plain(span) !== plain(fix)
        ? freePlace(plain(text), plain(span), placed)
        : null;
    if (start !== null) {
      placed.push({
        start,
        span: text.slice(start, start + span.length),
        fix,
        reason,
      });
    }
  }
  return placed.sort((a, b) => a.start - b.start);
};

/** (text, placed corrections) → [{text, isFix}], which joined are the corrected text. */
export const correctedParts = (text, corrections) => {
  let end = 0;
  const parts = corrections.flatMap(({start, span, fix}) => {
    const kept = text.slice(end, start);
    end = start + span.length;
    return [
      {text: kept, isFix: false},
      {text: fix, isFix: true},
    ];
  });
  return [...parts, {text: text.slice(end), isFix: false}];
};
