import {
  LIMITS,
  cardProblem,
  cardText,
  deckNameProblem,
} from '../cards/rules.js';
import {newSchedule, schedule, scheduleOf} from '../cards/schedule.js';
import {frontKey} from '../text.js';
import {toIso} from '../time.js';
import {timeOrderedId} from './ids.js';

// What a learner can do to a collection. Each action is a function of
// {collection, now: Date, newId()} that gives the changes to store, or throws a Refusal.

export class Refusal extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

const refuseIf = code => {
  if (code) {
    throw new Refusal(code);
  }
};

const found = record => {
  refuseIf(!record && 'not_found');
  return record;
};

const edit = ({now, newId}, type, base, fields) => ({
  type,
  record: {
    ...fields,
    updatedAt: toIso(now),
    changeId: newId(),
    after: base?.textId ?? null,
  },
});

const deckFields = ({
  id,
  name,
  frontLang,
  backLang,
  typeAnswer = false,
  sourceCommunityId = null,
}) => ({
  id,
  name: name.trim(),
  frontLang,
  backLang,
  typeAnswer,
  sourceCommunityId,
});

const editCardTo = (context, card, fields) =>
  edit(context, 'card', card, {
    id: card.id,
    deckId: card.deckId,
    ...cardText(card),
    ...fields,
  });

const logged = ({now, newId}, type, card, fields) => ({
  type,
  record: {
    id: timeOrderedId(now, newId()),
    cardId: card.id,
    reviewedAt: toIso(now),
    after: card.scheduleId,
    ...fields,
  },
  restores: scheduleOf(card),
});

const liveCards = (collection, ids) =>
  ids.map(id => collection.card(id)).filter(Boolean);

/** Leaves out the cards whose front the deck, or an earlier one of them, already has. */
const withoutRepeats = (collection, deckId, cards) => {
  const seen = new Set();
  return cards.filter(({front}) => {
    const key = frontKey(front);
    return (
      !seen.has(key) && seen.add(key) && !collection.hasFront(deckId, front)
    );
  });
};

const newCards = (context, deckId, texts) => {
  const {collection, now, newId} = context;
  const fresh = withoutRepeats(collection, deckId, texts);
  refuseIf(
    collection.cardCount() + fresh.length > LIMITS.cardsPerAccount &&
      'card_limit',
  );
  const updatedAt = toIso(now);
  const first = Math.max(now.getTime() * 1000, collection.lastPosition + 1);
  return fresh.map((text, index) => {
    refuseIf(cardProblem(text));
    const id = newId();
    return {
      type: 'card',
      record: {
        id,
        deckId,
        ...cardText(text),
        position: first + index,
        updatedAt,
        changeId: id,
      },
    };
  });
};

/** ({name, frontLang, backLang, typeAnswer?, sourceCommunityId?}, cards?). The deck's change is first. */
export const addDeck =
  (fields, cards = []) =>
  context => {
    refuseIf(deckNameProblem(fields.name));
    const id = context.newId();
    return [
      edit(context, 'deck', null, deckFields({...fields, id})),
      ...newCards(context, id, cards),
    ];
  };

/** (deckId, {name?, frontLang?, backLang?, typeAnswer?}) */
export const editDeck = (id, fields) => context => {
  const deck = found(context.collection.deck(id));
  const next = deckFields({...deck, ...fields});
  refuseIf(deckNameProblem(next.name));
  return [edit(context, 'deck', deck, next)];
};

/** (deckId) */
export const deleteDeck = id => context => {
  const deck = found(context.collection.deck(id));
  return [
    edit(context, 'deck', deck, {
      ...deckFields(deck),
      deletedAt: toIso(context.now),
    }),
  ];
};

/** (deckId, [{front, back, example?}]). Repeats are passed over. */
export const addCards = (deckId, texts) => context =>
  newCards(context, found(context.collection.deck(deckId)).id, texts);

/** (deckId, {front, back, example?}). A repeat is refused. */
export const addCard = (deckId, text) => context => {
  const changes = addCards(deckId, [text])(context);
  refuseIf(changes.length === 0 && 'duplicate');
  return changes;
};

/** (cardId, {front?, back?, example?, deckId?}) */
export const editCard = (id, fields) => context => {
  const {collection} = context;
  const card = found(collection.card(id));
  const next = {...card, ...fields};
  found(collection.deck(next.deckId));
  refuseIf(
    cardProblem(next) ??
      (collection.hasFront(next.deckId, next.front, id) && 'duplicate'),
  );
  return [editCardTo(context, card, {deckId: next.deckId, ...cardText(next)})];
};

/** (cardIds, deckId). A card whose front that deck has stays where it is. */
export const moveCards = (ids, deckId) => context => {
  const {collection} = context;
  found(collection.deck(deckId));
  return withoutRepeats(collection, deckId, liveCards(collection, ids)).map(
    card => editCardTo(context, card, {deckId}),
  );
};

/** (cardIds) */
export const deleteCards = ids => context =>
  liveCards(context.collection, ids).map(card =>
    editCardTo(context, card, {deletedAt: toIso(context.now)}),
  );

/** (cardId, rating) */
export const rateCard = (id, rating) => context => {
  const card = found(context.collection.card(id));
  const next = schedule(card, rating, context.now);
  return [
    logged(context, 'review', card, {
      rating,
      prevInterval: card.intervalDays,
      newInterval: next.intervalDays,
      schedule: next,
    }),
  ];
};

/** (cardIds). They become new again and keep their history. */
export const resetCards = ids => context =>
  liveCards(context.collection, ids).map(card =>
    logged(context, 'reschedule', card, {
      kind: 'reset',
      schedule: newSchedule(toIso(context.now)),
    }),
  );

/** (Map of cardId → dueAt: ISO). Only the due time moves. */
export const postponeCards = dueTimes => context =>
  liveCards(context.collection, [...dueTimes.keys()]).map(card =>
    logged(context, 'reschedule', card, {
      kind: 'spread',
      schedule: {...scheduleOf(card), dueAt: dueTimes.get(card.id)},
    }),
  );

/** (the changes of a rating, reset, postponement or deletion) */
export const undo = changes => context =>
  changes.map(change => {
    const {deletedAt, ...record} = change.record;
    return deletedAt
      ? edit(context, change.type, null, {...record, restore: true})
      : {...change, record: {...record, undone: true}};
  });
