import {readFileSync} from 'node:fs';
import {once} from './once.js';

const NEWLINE = 10;

/**
 * A text file whose lines are in byte order, searched as it is. Parsing Lefff or WordNet
 * into maps would take seconds and hundreds of megabytes.
 */
export class SortedFile {
  constructor(path) {
    this.bytes = once(() => readFileSync(path));
  }

  /** The offset of the first line that does not sort before `key`. */
  seek(key) {
    const bytes = this.bytes();
    let low = 0;
    let high = bytes.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      const start = middle && bytes.lastIndexOf(NEWLINE, middle - 1) + 1;
      const end = bytes.indexOf(NEWLINE, start);
      if (key.compare(bytes, start, end) > 0) {
        low = end + 1;
      } else {
        high = start;
      }
    }
    return low;
  }

  section(prefix) {
    const first = Buffer.from(prefix);
    const last = Buffer.concat([first, Buffer.of(0xff)]);
    return this.bytes().subarray(this.seek(first), this.seek(last));
  }

  /** (prefix) → the lines that start with it. */
  lines(prefix) {
    return this.section(prefix).toString().split('\n').slice(0, -1);
  }

  /** (prefix, text) → the lines that start with the prefix and hold the text. */
  linesWith(prefix, text) {
    const bytes = this.section(prefix);
    const lines = [];
    for (let at = bytes.indexOf(text); at >= 0;) {
      const end = bytes.indexOf(NEWLINE, at);
      lines.push(
        bytes.toString('utf8', bytes.lastIndexOf(NEWLINE, at) + 1, end),
      );
      at = bytes.indexOf(text, end);
    }
    return lines;
  }
}
