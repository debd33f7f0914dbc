import {communityDeck} from './communityDeck';
import {examSet} from './examSet';
import {sentence} from './sentence';
import {series, story} from './stories';

/**
 * By path under /editor: {fields, blank(id) → a new record, line(brief) → [title, detail] for the
 * list, prepare?(record) → the record to open}.
 */
export const KINDS = new Map([
  ['items', examSet],
  ['sentences', sentence],
  ['stories', story],
  ['series', series],
  ['community-decks', communityDeck],
]);
