import {addEntry, rebuildSchedules} from './schedules.js';

// Two cards with one front in one deck become one. The other stays as a pointer, `mergedInto`,
// so that whatever a device still sends for it finds its way.

export const placeOf = card => `${card.deckId} ${card.frontKey}`;

export const isLive = card => !card.deletedAt && !card.mergedInto;

/** (rows, ids, columns?) → those cards by id, with every card that they were merged into. */
export const loadCards = async (rows, ids, columns) => {
  const cards = new Map();
  for (let wanted = ids; wanted.length > 0;) {
    const found = await rows.where('cards', 'id', wanted, columns);
    found.forEach(card => cards.set(card.id, card));
    wanted = found
      .map(card => card.mergedInto)
      .filter(id => id && !cards.has(id));
  }
  return cards;
};

/** (cards from `loadCards`, card?) → the card that it was last merged into, or itself. */
export const survivorOf = (cards, card) => {
  let survivor = card;
  while (survivor?.mergedInto) {
    survivor = cards.get(survivor.mergedInto);
  }
  return survivor;
};

/**
 * Merges each of the `arrivals`, the cards that are newly in their place, into the card that holds
 * that place. `cards` has every card that the batch has loaded. Gives those that were merged.
 */
export const mergeArrivals = async (edits, cards, arrivals) => {
  const {batch} = edits;
  const stored = await batch.rows.where(
    'cards',
    'frontKey',
    [...arrivals].map(card => card.frontKey),
  );
  const holders = new Map(
    [...cards.values(), ...stored.filter(card => !cards.has(card.id))]
      .filter(card => isLive(card) && !arrivals.has(card))
      .map(card => [placeOf(card), card]),
  );
  const twins = new Map();
  for (const card of arrivals) {
    const twin = holders.get(placeOf(card));
    if (twin) {
      card.mergedInto = twin.id;
      edits.takeIn(twin, card);
      twins.set(card.id, twin);
    } else {
      holders.set(placeOf(card), card);
    }
  }

  const merged = [...arrivals].filter(card => card.mergedInto);
  for (const entry of await batch.rows.entriesOf(merged)) {
    addEntry(batch, twins.get(entry.cardId), entry);
  }
  merged.forEach(card => (card.lastEntryId = null));
  await rebuildSchedules(batch, [...new Set([...twins.values(), ...merged])]);
  return merged;
};
