import {LIMITS, cardProblem, cardText, frontKey, joinMeanings} from '#core';
import {isRemoval} from '#core/sync';
import {Edits} from './edits.js';
import {rebuildSchedules, unreviewed} from './schedules.js';

const placeOf = card => `${card.deckId} ${card.frontKey}`;
const isLive = card => !card.deletedAt && !card.mergedInto;

/** The cards that the records name, and every card that could share a front with one. */
const loadCards = async (rows, records) => {
  const cards = await rows.byId(
    'cards',
    records.map(record => record.id),
  );
  const keys = [
    ...records.map(record => frontKey(record.front)),
    ...[...cards.values()].map(card => card.frontKey),
  ];
  for (const card of await rows.where(
    'cards',
    'frontKey',
    keys.filter(key => key.isWellFormed() && !key.includes('\0')),
  )) {
    if (!cards.has(card.id)) {
      cards.set(card.id, card);
    }
  }
  return cards;
};

/** How many more cards the account may hold. Exact only when the batch could pass the limit. */
const roomLeft = async (rows, adding) => {
  if (
    adding === 0 ||
    (await rows.cardCount(false)) + adding <= LIMITS.cardsPerAccount
  ) {
    return adding;
  }
  return LIMITS.cardsPerAccount - (await rows.cardCount(true));
};

/** (cards by id, card) → the card that it was last merged into, or itself. */
const survivorOf = (cards, card) =>
  cards.has(card.mergedInto)
    ? survivorOf(cards, cards.get(card.mergedInto))
    : card;

/** Hands the history of merged cards to the cards that took them in. */
const joinHistories = async (batch, cards, merged) => {
  const survivors = new Map(
    merged
      .filter(card => card.mergedInto)
      .map(card => [card.id, survivorOf(cards, card)]),
  );
  for (const review of await batch.rows.where(
    'reviews',
    'cardId',
    survivors.keys(),
  )) {
    review.cardId = survivors.get(review.cardId).id;
    batch.touch('reviews', review);
  }
  await rebuildSchedules(batch, [
    ...new Set([...survivors.values(), ...merged]),
  ]);
};

/** (batch, card records). A front that its deck already has is merged into that card. */
export const saveCards = async (batch, records) => {
  const {rows} = batch;
  const edits = await Edits.load(batch, records);
  const decks = await rows.byId(
    'decks',
    records.map(record => record.deckId),
  );
  const cards = await loadCards(rows, records);
  const holders = new Map(
    [...cards.values()].filter(isLive).map(card => [placeOf(card), card]),
  );
  const merged = [];
  let room = await roomLeft(
    rows,
    records.filter(record => !cards.has(record.id)).length,
  );

  const problemOf = (record, old) => {
    if (edits.wasApplied(record) || (old && isRemoval(record))) {
      return null;
    }
    if (!decks.has(record.deckId)) {
      return 'not_found';
    }
    return cardProblem(record) ?? (!old && room <= 0 ? 'card_limit' : null);
  };

  const takePlace = card => {
    const twin = holders.get(placeOf(card));
    card.mergedInto = twin?.id ?? null;
    if (twin) {
      Object.assign(twin, joinMeanings(twin, card));
      if (card.textOrder > twin.textOrder) {
        Object.assign(twin, {
          textId: card.textId,
          textOrder: card.textOrder,
          updatedAt: card.updatedAt,
        });
      }
      batch.touch('cards', twin);
      merged.push(card);
    } else {
      holders.set(placeOf(card), card);
    }
  };

  for (const record of records) {
    const old = cards.get(record.id);
    const problem = problemOf(record, old);
    if (problem) {
      batch.reject(record, problem);
      continue;
    }
    batch.accept(record);
    if (edits.wasApplied(record)) {
      continue;
    }
    if (!old) {
      room -= 1;
    } else if (isLive(old)) {
      holders.delete(placeOf(old));
    }
    const fields = {
      deckId: record.deckId,
      ...cardText(record),
      frontKey: frontKey(record.front),
    };
    const card = edits.apply(old, record, fields, ({at, clockShift}) => ({
      position: record.position ?? batch.seq,
      mergedInto: null,
      ...unreviewed(at, clockShift),
    }));
    cards.set(card.id, card);
    batch.touch('cards', card);
    // A merged card comes back only by a change of its own that wins.
    if (
      !card.deletedAt &&
      (!card.mergedInto || card.textId === record.changeId)
    ) {
      takePlace(card);
    }
  }
  await joinHistories(batch, cards, merged);
};
