import {tokenize, wordKey} from '#core/words';

const CAPITALISED = /^\p{Lu}/u;
const HYPHEN = /^-(t-)?$/;
const SENTENCE_MARK = /[.!?…:«“"—\n]/;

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

const cheapest = paths =>
  paths.reduce((best, path) => (path.cost < best.cost ? path : best));

/**
 * Finds the cheapest sequence of readings (Viterbi). A grammar is {readingsOf(word), opening,
 * cost(context, reading, word), advance(context, reading, word) → context, finish(reading, context, word)}.
 * (text, lang, grammar) → [{text, start, readings}], each word's likeliest reading first.
 */
export const rankReadings = (text, lang, grammar) => {
  const steps = stepsOf(text, lang, grammar.readingsOf);
  let paths = [{cost: 0, context: grammar.opening}];
  for (const {word, readings} of steps) {
    const earlier = paths;
    paths = readings.map(reading => {
      const {cost, previous} = cheapest(
        earlier.map(path => ({
          previous: path,
          cost:
            path.cost +
            reading.cost +
            grammar.cost(path.context, reading, word),
        })),
      );
      const context = grammar.advance(previous.context, reading, word);
      return {cost, previous, reading, context};
    });
  }

  const words = [];
  let path = paths[0];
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
