import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {remembered} from '../remembered.js';

// FreeDict names its files by ISO 639-3 codes.
const CODES = Object.fromEntries(
  `en:eng fr:fra ar:ara fa:fas es:spa zh:zho hi:hin pt:por cs:ces da:dan de:deu el:ell fi:fin hu:hun
  id:ind it:ita ja:jpn ku:kur nl:nld no:nor pl:pol ro:rom ru:rus sr:srp sv:swe sw:swh tr:tur`
    .split(/\s+/)
    .map(pair => pair.split(':')),
);
const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const POS_MARKS = {
  n: 'noun',
  v: 'verb',
  vt: 'verb',
  vi: 'verb',
  vti: 'verb',
  adj: 'adjective',
  adv: 'adverb',
  pn: 'name',
};
const OPEN_AT_ONCE = 4;

const decode = digits =>
  [...digits].reduce((value, digit) => value * 64 + DIGITS.indexOf(digit), 0);

// An article is a headword line, then its translations: on one line, or on numbered lines.
// Other lines hold definitions and examples in the headword's own language.
const parseArticle = article => {
  const [head, ...lines] = article.split('\n').filter(line => line.trim());
  const numbered = lines.filter(line => /^\d+\. /.test(line));
  return {
    pos: POS_MARKS[/<(\w+)/.exec(head)?.[1].toLowerCase()],
    meanings: (numbered.length > 0 ? numbered : lines.slice(0, 1))
      .flatMap(line =>
        line
          .replace(/^\d+\. | \d+\.$|<.*?>|\[.*?\]/g, '')
          .replaceAll('~', ' ')
          .split(/[,،;](?![^(]*\))/),
      )
      .map(meaning => meaning.trim())
      .filter(Boolean),
  };
};

/** The FreeDict dictionaries, in dictd format, that an operator has put in a folder. */
export class FreeDict {
  constructor(directory) {
    this.installed = new Set(
      existsSync(directory) ? readdirSync(directory) : [],
    );
    this.open = remembered(OPEN_AT_ONCE, name => ({
      index: readFileSync(join(directory, `${name}.index`)),
      articles: gunzipSync(readFileSync(join(directory, `${name}.dict.dz`))),
    }));
  }

  /** ({lemma, pos, from, to}) → its meanings, or none when that pair is not installed. */
  meanings({lemma, pos, from, to}) {
    const name = `freedict-${CODES[from]}-${CODES[to]}`;
    if (!this.installed.has(`${name}.dict.dz`)) {
      return [];
    }
    const {index, articles} = this.open(name);
    // dictd indexes a headword in lower case, without its punctuation.
    const key = `\n${lemma.toLowerCase().replace(/[^\p{L}\p{M}\p{N} ]/gu, '')}\t`;
    const found = [];
    for (
      let at = index.indexOf(key);
      at >= 0;
      at = index.indexOf(key, at + 1)
    ) {
      const row = index.toString('utf8', at + 1, index.indexOf('\n', at + 1));
      const [offset, length] = row.split('\t').slice(1).map(decode);
      found.push(
        parseArticle(articles.toString('utf8', offset, offset + length)),
      );
    }
    const isContentWord = Object.values(POS_MARKS).includes(pos);
    return found
      .filter(article => !article.pos || article.pos === pos || !isContentWord)
      .flatMap(article => article.meanings);
  }
}
