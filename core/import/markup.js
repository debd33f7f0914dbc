import {decodeHTMLStrict} from 'entities/decode';

const MARKUP =
  /<\/[a-z][a-z\d]*>|<(?:br|hr|img)\b[^<>]*>|&(?:nbsp|amp|lt|gt|quot|#\d+|#x[\da-f]+);|\[sound:/i;
const UNSEEN =
  /<(?:style|script)\b[^<>]*>[^<]*|<!--[^<>]*-->|\[sound:[^[\]]*\]/gi;
const LINE_TAG =
  /<\/?(?:br|hr|p|div|li|dt|dd|tr|h\d|caption|figcaption)\b[^<>]*>/gi;
const CELL_END = /<\/t[dh]>/gi;
const TAG = /<\/?[a-z][^<>]*>/gi;

/** (text) → whether it holds HTML, and not merely a "<" or "&". */
export const hasMarkup = text => MARKUP.test(text);

/** (HTML, with Anki's sound tags) → the text that it shows. */
export const withoutMarkup = html =>
  /[<&[]/.test(html)
    ? decodeHTMLStrict(
        html
          .replace(UNSEEN, '')
          .replace(LINE_TAG, '\n')
          .replace(CELL_END, ' ')
          .replace(TAG, ''),
      )
        .replace(/[^\S\n]+/g, ' ')
        .replace(/ ?\n\s*/g, '\n')
    : html;
