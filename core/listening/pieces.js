const BREAKS = [/^[^]*[.!?…؟。।\n]\s/, /^[^]*\s/, /^[^]*[^\ud800-\udbff]/];

/** (text, limit) → pieces of at most that length, cut after a sentence or else a word. */
export const splitForSpeech = (text, limit) => {
  const pieces = [];
  let rest = text;
  while (rest.length > limit) {
    const head = rest.slice(0, limit);
    const piece = BREAKS.map(end => end.exec(head)?.[0]).find(Boolean) ?? head;
    pieces.push(piece);
    rest = rest.slice(piece.length);
  }
  return [...pieces, rest];
};
