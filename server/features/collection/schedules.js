import {newSchedule} from '#core';
import {isLater} from '#core/sync';

/** The schedule columns of a card with no standing review. */
export const unreviewed = (createdAt, clockShift) => ({
  ...newSchedule(createdAt),
  scheduleId: null,
  scheduleOrder: 0,
  clockShift,
});

export const SCHEDULE_COLUMNS = [...Object.keys(unreviewed()), 'lastEntryId'];

/** Puts an entry in the card's log. */
export const addEntry = (batch, card, entry) => {
  entry.cardId = card.id;
  entry.previousId = card.lastEntryId;
  card.lastEntryId = entry.id;
  batch.touch('reviews', entry);
  // Even if the entry loses: `savedAt` tells a device whose history a restored server may lack.
  batch.touch('schedules', card);
};

/** Gives the card a review's schedule, if that is the last write. */
export const offerSchedule = (card, review, schedule) => {
  if (isLater(review, {order: card.scheduleOrder, id: card.scheduleId ?? ''})) {
    Object.assign(card, schedule ?? JSON.parse(review.schedule), {
      scheduleId: review.id,
      scheduleOrder: review.order,
      clockShift: review.clockShift,
    });
  }
};

/** Works the cards' schedules out again from the log, after an undo or a merge. */
export const rebuildSchedules = async (batch, cards) => {
  if (cards.length === 0) {
    return;
  }
  await batch.flush();
  const byId = new Map(cards.map(card => [card.id, card]));
  for (const card of cards) {
    Object.assign(card, unreviewed(card.createdAt, card.clockShift));
    batch.touch('schedules', card);
  }
  for (const review of await batch.rows.entriesOf(cards)) {
    if (review.schedule && !review.undone) {
      offerSchedule(byId.get(review.cardId), review);
    }
  }
};
