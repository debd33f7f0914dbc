import {tokenize, wordKey} from '#core/words';

const CAPITALISED = /^\p{Lu}/u;
const HYPHEN = /^-(t-)?$/;
const SENTENCE_MARK = /[.!?…:«“"—\n]/;
// A path that costs this much more than the best is given up.
const BEAM = 9;

// Punctuation and figures between two words take part as words of their own.
const markRoles = gap =>
  (
    gap.match(/\d(?:[\d\s.,:]*\d)?\s?[%$€]?|_{2,}|[.!?…:;«“"—\n,()–]/g) ?? []
  ).map(mark => {
    if (/^[\d_]/.test(mark)) {
      return mark[0] === '_' ? 'NOUN' : 'NUM';
    }
    return SENTENCE_MARK.test(mark) || mark === ';' ? 'START' : 'COMMA';
  });

const stepsOf = (text, lang, readingsOf) => {
  const tokens = tokenize(text, lang);
  const steps = [];
  tokens.forEach((token, index) => {
    if (!token.isWord) {
      steps.push(
        ...markRoles(token.text).map(role => ({readings: [{role, cost: 0}]})),
      );
      return;
    }
    const before = tokens[index - 1]?.text ?? '';
    const word = {
      text: token.text,
      start: token.start,
      key: wordKey(token.text),
      opensSentence: steps.length === 0 || SENTENCE_MARK.test(before),
      capitalised: CAPITALISED.test(token.text),
      attached: HYPHEN.test(before),
      attachedNext: HYPHEN.test(tokens[index + 1]?.text)
        ? wordKey(tokens[index + 2]?.text ?? '')
        : '',
      inQuestion: /^[^.!?]*\?/.test(text.slice(token.start, token.start + 200)),
      inTitle: [-1, 1].some(
        side =>
          tokens[index + side]?.text === ' ' &&
          CAPITALISED.test(tokens[index + 2 * side]?.text ?? ''),
      ),
    };
    steps.push({word, readings: readingsOf(word)});
  });
  return [...steps, {readings: [{role: 'START', cost: 0}]}];
};

// An adverb is looked through, so its reading alone does not tell two paths apart: the cheapest
// is kept for each role that can come before it.
const extend = (paths, {word, readings}, grammar) => {
  const candidates = readings
    .flatMap(reading =>
      paths.map(previous => ({
        previous,
        reading,
        cost:
          previous.cost +
          reading.cost +
          grammar.cost(previous.context, reading, word),
      })),
    )
    .sort((a, b) => a.cost - b.cost);
  const kept = [];
  for (const {previous, reading, cost} of candidates) {
    const isBeaten = path =>
      path.reading === reading &&
      path.previous.context.role === previous.context.role;
    if (cost < candidates[0].cost + BEAM && !kept.some(isBeaten)) {
      const context = grammar.advance(previous.context, reading, word);
      kept.push({previous, reading, cost, context});
    }
  }
  return kept;
};

/**
 * Finds the cheapest sequence of readings (Viterbi). A grammar is {readingsOf(word), opening,
 * cost(context, reading, word), advance(context, reading, word) → context, finish(reading, context, word)}.
 * (text, lang, grammar) → [{text, start, readings}], each word's likeliest reading first.
 */
export const rankReadings = (text, lang, grammar) => {
  const steps = stepsOf(text, lang, grammar.readingsOf);
  let [path] = steps.reduce(
    (paths, step) => extend(paths, step, grammar),
    [{cost: 0, context: grammar.opening}],
  );

  const words = [];
  for (const {word, readings} of steps.reverse()) {
    if (word) {
      const others = readings
        .filter(reading => reading !== path.reading)
        .sort((a, b) => a.cost - b.cost);
      const ranked = [path.reading, ...others].filter(
        (reading, index, all) =>
          all.findIndex(
            ({lemma, pos}) => lemma === reading.lemma && pos === reading.pos,
          ) === index,
      );
      words.push({
        text: word.text,
        start: word.start,
        readings: ranked.map(reading =>
          grammar.finish(reading, path.previous.context, word),
        ),
      });
    }
    path = path.previous;
  }
  return words.reverse();
};
