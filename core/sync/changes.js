import {newSchedule} from '../cards/schedule.js';

// A change is {type: 'deck' | 'card' | 'review' | 'reschedule', record, restores?}, where `record`
// is what the API takes. Each sets values, so applying one twice does no harm.

/** (current deletedAt, record) → the next. Only a restore outlives a deletion. */
export const nextDeletedAt = (deletedAt, record) =>
  record.restore ? null : (deletedAt ?? record.deletedAt ?? null);

/** (record) → whether it only deletes or restores, leaving the text as it is. */
export const isRemoval = record => Boolean(record.deletedAt || record.restore);

/** (change) → the id of the card that it touches, or undefined for a deck. */
export const changedCardId = ({type, record}) =>
  type === 'card' ? record.id : record.cardId;

/** (deck | undefined, record) → the deck after the change. */
export const applyToDeck = (deck, record) => {
  const {changeId, after, restore, ...fields} = record;
  const deletedAt = nextDeletedAt(deck?.deletedAt, record);
  return deck && isRemoval(record)
    ? {...deck, deletedAt}
    : {
        createdAt: record.updatedAt,
        ...deck,
        ...fields,
        textId: changeId,
        deletedAt,
      };
};

const applyText = (card, record) => {
  const deletedAt = nextDeletedAt(card?.deletedAt, record);
  if (card && isRemoval(record)) {
    return {...card, deletedAt};
  }
  const {dueAt, intervalDays, ease, reps, lapses, state} =
    card ?? newSchedule(record.updatedAt);
  return {
    id: record.id,
    deckId: record.deckId,
    front: record.front,
    back: record.back,
    example: record.example,
    position: card?.position ?? record.position,
    dueAt,
    intervalDays,
    ease,
    reps,
    lapses,
    state,
    textId: record.changeId,
    scheduleId: card?.scheduleId ?? null,
    clockShift: card?.clockShift ?? 0,
    deletedAt,
    savedAt: card?.savedAt ?? null,
  };
};

/** (card | undefined, change) → the card after the change. */
export const applyToCard = (card, {type, record, restores}) => {
  if (type === 'card') {
    return applyText(card, record);
  }
  if (!card || !record.schedule) {
    return card;
  }
  if (!record.undone) {
    return {...card, ...record.schedule, scheduleId: record.id};
  }
  return card.scheduleId === record.id
    ? {...card, ...restores, scheduleId: record.after}
    : card;
};
