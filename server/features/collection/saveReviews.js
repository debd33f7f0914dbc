import {toIso} from '#core';
import {justAfter, placeAct} from '#core/sync';
import {loadCards, survivorOf} from './merged.js';
import {
  SCHEDULE_COLUMNS,
  addEntry,
  offerSchedule,
  rebuildSchedules,
} from './schedules.js';

// A card's text is not needed here, and reading it is much of a large batch's time.
const CARD_COLUMNS = [
  'userId',
  'id',
  'createdAt',
  'mergedInto',
  ...SCHEDULE_COLUMNS,
];

/** Log entry id → its order, for those that the records were made on. Most are a card's latest. */
const baseOrders = async (rows, records, cards) => {
  const orders = new Map();
  cards.forEach(card => orders.set(card.scheduleId, card.scheduleOrder));
  const older = records
    .map(record => record.after)
    .filter(id => !orders.has(id));
  for (const entry of await rows.where('reviews', 'id', older)) {
    orders.set(entry.id, entry.order);
  }
  return orders;
};

const logEntry = (batch, record, card, baseOrder) => {
  const {at, order, clockShift} = placeAct(
    record.reviewedAt,
    batch.clock,
    baseOrder,
  );
  const schedule = record.schedule && {
    ...record.schedule,
    dueAt: toIso(Math.max(0, Date.parse(record.schedule.dueAt) - clockShift)),
  };
  const review = {
    userId: batch.userId,
    id: record.id,
    cardId: card.id,
    previousId: null,
    rating: record.rating ?? null,
    reviewedAt: at,
    prevInterval: record.prevInterval ?? card.intervalDays,
    newInterval: record.newInterval ?? schedule.intervalDays,
    schedule: schedule && JSON.stringify(schedule),
    // A spread sits just after the version that it moved, so it never hides a review it had not seen.
    order: record.kind === 'spread' ? justAfter(baseOrder) : order,
    clockShift,
    undone: Number(record.undone ?? false),
  };
  return {review, schedule};
};

/** (batch, review or reschedule records). Each is logged once; `undone` takes one back. */
export const saveReviews = async (batch, records) => {
  const {rows} = batch;
  const log = await rows.byId(
    'reviews',
    records.map(record => record.id),
  );
  const cards = await loadCards(
    rows,
    records.map(record => log.get(record.id)?.cardId ?? record.cardId),
    CARD_COLUMNS,
  );
  const orders = await baseOrders(rows, records, cards);
  const outdated = new Set();

  for (const record of records) {
    const logged = log.get(record.id);
    const card = survivorOf(cards, cards.get(logged?.cardId ?? record.cardId));
    if (!card) {
      batch.reject(record, 'not_found');
      continue;
    }
    batch.accept(record);
    if (!logged) {
      const {review, schedule} = logEntry(
        batch,
        record,
        card,
        orders.get(record.after),
      );
      log.set(review.id, review);
      orders.set(review.id, review.order);
      addEntry(batch, card, review);
      if (schedule && !review.undone) {
        offerSchedule(card, review, schedule);
      }
    } else if (record.undone && !logged.undone) {
      logged.undone = 1;
      batch.touch('reviews', logged);
      outdated.add(card);
    }
  }
  await rebuildSchedules(batch, [...outdated]);
  await batch.flush();
};
