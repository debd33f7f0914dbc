const RUN =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’\u2011-][\p{L}\p{N}][\p{L}\p{M}\p{N}]*)*/gu;
const PLAIN = /^[ -~]*$/;
const LETTER = /\p{L}/u;

const ELISION = /^(?:[cdjlmnst]|(?:jus|lors|puis|quoi)?qu)['’]/i;
const ATTACHED =
  /(-t-|-)(je|tu|ils?|elles?|on|[nv]ous|ce|[mt]oi|l[ea]|les|lui|leur|y|en|ci|là|[mtl]['’](?:en|y))$/i;
const WHOLE =
  /^(?:d'abord|d'accord|c'est-à-dire|rendez-vous|(?:celui|celles?|ceux|par)-(?:ci|là))$/;
const LONGEST_WORD = 60;

/** (word) → the form under which it is looked up: lower case, with plain ' and -, and œ as oe. */
export const wordKey = word =>
  PLAIN.test(word)
    ? word.toLowerCase()
    : word
        .normalize('NFC')
        .toLowerCase()
        .replace(/’/g, "'")
        .replace(/\u2011/g, '-')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae');

// An elision keeps its apostrophe when no letter follows: "l'" alone, or before a quotation mark.
const frenchRun = (text, run, start) => {
  const longer = text.slice(start, start + run.length + 1);
  return ELISION.exec(longer)?.[0] === longer ? longer : run;
};

const splitFrench = (text, start) => {
  if (text.length > LONGEST_WORD || WHOLE.test(wordKey(text))) {
    return [{text, start}];
  }
  const elided = ELISION.exec(text)?.[0];
  if (elided && elided !== text) {
    return [
      {text: elided, start},
      ...splitFrench(text.slice(elided.length), start + elided.length),
    ];
  }
  const attached = ATTACHED.exec(text);
  return attached
    ? [
        ...splitFrench(text.slice(0, attached.index), start),
        ...splitFrench(
          attached[2],
          start + attached.index + attached[1].length,
        ),
      ]
    : [{text, start}];
};

/**
 * (text, lang) → [{text, start, isWord}], which joined give the text back.
 * French elisions (m' + aiment) and attached pronouns (dit + il) are words of their own.
 */
export const tokenize = (text, lang) => {
  const tokens = [];
  let end = 0;
  const addGap = until => {
    if (until > end) {
      tokens.push({text: text.slice(end, until), start: end, isWord: false});
    }
  };
  for (const {0: run, index} of text.matchAll(RUN)) {
    const parts =
      lang === 'fr'
        ? splitFrench(frenchRun(text, run, index), index)
        : [{text: run, start: index}];
    for (const part of parts.filter(each => LETTER.test(each.text))) {
      addGap(part.start);
      tokens.push({text: part.text, start: part.start, isWord: true});
      end = part.start + part.text.length;
    }
  }
  addGap(text.length);
  return tokens;
};

/** (text, lang) → the word tokens alone. */
export const wordsOf = (text, lang) =>
  tokenize(text, lang).filter(token => token.isWord);

/** (text, lang, a word's start) → it and the words joined to it by an apostrophe or a hyphen. */
export const joinedWords = (text, lang, start) => {
  const groups = [];
  let end = null;
  for (const word of wordsOf(text, lang)) {
    if (end === null || !/^(-|-t-)?$/.test(text.slice(end, word.start))) {
      groups.push([]);
    }
    groups[groups.length - 1].push(word);
    end = word.start + word.text.length;
  }
  return groups.find(group => group.some(word => word.start === start));
};
