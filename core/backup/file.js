import {byPosition} from '../cards/due.js';
import {scheduleOf} from '../cards/schedule.js';
import {Refusal} from '../sync/actions.js';
import {toIso} from '../time.js';
import {BACKUP_FORMAT, BACKUP_VERSION} from './format.js';
import {reviewsByCard} from './history.js';
import {isSound} from './soundness.js';

/** (any JSON value) → a number that changes with any one character. It shows accidents, not forgery. */
export const checksumOf = value => {
  const text = JSON.stringify(value);
  let sum = text.length;
  for (let index = 0; index < text.length; index++) {
    sum = Math.imul(sum, 16_777_619) + text.charCodeAt(index);
  }
  return sum;
};

const savedCard = (card, reviews = []) => ({
  id: card.id,
  front: card.front,
  back: card.back,
  example: card.example,
  textId: card.textId,
  scheduleId: card.scheduleId,
  ...scheduleOf(card),
  reviews: reviews.map(review => [
    review.id,
    review.rating,
    review.reviewedAt,
    review.prevInterval,
    review.newInterval,
  ]),
});

/** (collection, every review, now: Date) → the text of a backup. docs/import.md gives its format. */
export const writeBackup = (collection, history, now) => {
  const reviews = reviewsByCard(history);
  const data = {
    createdAt: toIso(now),
    decks: collection.decks().map(deck => ({
      id: deck.id,
      name: deck.name,
      frontLang: deck.frontLang,
      backLang: deck.backLang,
      typeAnswer: deck.typeAnswer,
      sourceCommunityId: deck.sourceCommunityId,
      createdAt: deck.createdAt,
      textId: deck.textId,
      cards: collection
        .cards(deck.id)
        .sort(byPosition)
        .map(card => savedCard(card, reviews.get(card.id))),
    })),
  };
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    checksum: checksumOf(data),
    data,
  });
};

const parse = text => {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new Refusal(
      text.includes(BACKUP_FORMAT) ? 'backup_damaged' : 'backup_unknown',
    );
  }
};

/** (text) → {createdAt, decks}, checked in full. Throws a Refusal otherwise. */
export const readBackup = text => {
  const file = parse(text);
  if (file?.format !== BACKUP_FORMAT) {
    throw new Refusal('backup_unknown');
  }
  if (file.version > BACKUP_VERSION) {
    throw new Refusal('backup_newer');
  }
  if (
    file.version !== BACKUP_VERSION ||
    !isSound(file.data) ||
    file.checksum !== checksumOf(file.data)
  ) {
    throw new Refusal('backup_damaged');
  }
  return file.data;
};
