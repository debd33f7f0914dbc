import {cardProblem, cardText, frontKey} from '#core';
import {isRemoval} from '#core/sync';
import {sha256} from '../../hash.js';
import {Tally} from './Tally.js';
import {Edits} from './edits.js';
import {
  isLive,
  loadCards,
  mergeArrivals,
  placeOf,
  survivorOf,
} from './merged.js';
import {unreviewed} from './schedules.js';

// NFC can triple a front's length, and PostgreSQL indexes at most 2,700 bytes.
const LONGEST_KEY = 600;

const textOf = record => {
  const key = frontKey(record.front);
  return {
    deckId: record.deckId,
    ...cardText(record),
    frontKey: key.length > LONGEST_KEY ? sha256(key) : key,
  };
};

const problemOf = (record, old, tally) => {
  if (old && isRemoval(record)) {
    return null;
  }
  if (!tally.decks.has(record.deckId)) {
    return 'not_found';
  }
  return cardProblem(record) ?? (!old && tally.isFull() ? 'card_limit' : null);
};

const applyRecord = (edits, cards, record) => {
  const {batch} = edits;
  const old = cards.get(record.id);
  const oldPlace = old && placeOf(old);
  const card = edits.apply(old, record, textOf(record), ({at, clockShift}) => ({
    position: record.position ?? batch.nextSeq(),
    mergedInto: null,
    joins: null,
    lastEntryId: null,
    ...unreviewed(at, clockShift),
  }));
  cards.set(card.id, card);
  batch.touch('cards', card);
  if (card.textId !== record.changeId) {
    return card;
  }
  edits.keepUnseenMeanings(card);
  // An edit made before its device heard of a merge: a new front or deck parts the cards again.
  if (card.mergedInto) {
    if (placeOf(card) === oldPlace) {
      edits.takeIn(survivorOf(cards, card), card);
    } else {
      card.mergedInto = null;
    }
  }
  return card;
};

/** (batch, card records). A front that its deck already has is merged into that card. */
export const saveCards = async (batch, records) => {
  const edits = await Edits.load(batch, records);
  const cards = await loadCards(
    batch.rows,
    records.map(record => record.id),
  );
  const tally = await Tally.load(
    batch.rows,
    [...records, ...cards.values()].map(card => card.deckId),
  );
  const placesBefore = new Map(
    [...cards.values()].filter(isLive).map(card => [card, placeOf(card)]),
  );

  for (const record of records) {
    if (!edits.wasApplied(record)) {
      const old = cards.get(record.id);
      const problem = problemOf(record, old, tally);
      if (problem) {
        batch.reject(record, problem);
        continue;
      }
      tally.count(old, -1);
      tally.count(applyRecord(edits, cards, record), 1);
    }
    batch.accept(record);
  }

  // Only where a card ends up counts: a front typed wrongly and then put right merges with nothing.
  const arrivals = [...cards.values()].filter(
    card => isLive(card) && placesBefore.get(card) !== placeOf(card),
  );
  for (const card of await mergeArrivals(edits, cards, new Set(arrivals))) {
    tally.add(card.deckId, -1);
  }
  await tally.save();
  await batch.flush();
};
