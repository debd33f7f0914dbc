// Cards and reviews are stored as arrays, which halves their size and the time to read them.

/** (card) → row */
export const cardToRow = card => [
  card.id,
  card.deckId,
  card.front,
  card.back,
  card.example,
  card.position,
  card.dueAt,
  card.intervalDays,
  card.ease,
  card.reps,
  card.lapses,
  card.state,
  card.textId,
  card.scheduleId,
  card.clockShift,
  card.deletedAt,
  card.savedAt,
];

/** (row) → card */
export const cardFromRow = row => ({
  id: row[0],
  deckId: row[1],
  front: row[2],
  back: row[3],
  example: row[4],
  position: row[5],
  dueAt: row[6],
  intervalDays: row[7],
  ease: row[8],
  reps: row[9],
  lapses: row[10],
  state: row[11],
  textId: row[12],
  scheduleId: row[13],
  clockShift: row[14],
  deletedAt: row[15],
  savedAt: row[16],
});

/** (review) → row. A row with only an id takes that review back. */
export const reviewToRow = review => [
  review.id,
  review.cardId,
  review.rating,
  review.reviewedAt,
  review.prevInterval,
  review.newInterval,
];

/** (row) → {id, cardId, rating, reviewedAt, prevInterval, newInterval} */
export const reviewFromRow = row => ({
  id: row[0],
  cardId: row[1],
  rating: row[2],
  reviewedAt: row[3],
  prevInterval: row[4],
  newInterval: row[5],
});
