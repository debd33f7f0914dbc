import {toIso} from '#core';
import {justAfter, placeAct} from '#core/sync';
import {loadCards, survivorOf} from './merged.js';
import {offerSchedule, rebuildSchedules} from './schedules.js';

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
  const log = await batch.rows.byId(
    'reviews',
    records.flatMap(record => [record.id, record.after]),
  );
  const cards = await loadCards(
    batch.rows,
    records.map(record => log.get(record.id)?.cardId ?? record.cardId),
  );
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
        log.get(record.after)?.order,
      );
      log.set(review.id, review);
      batch.touch('reviews', review);
      // Even when it loses: `savedAt` tells a device whose history a restored server may lack.
      batch.touch('schedules', card);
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
};
