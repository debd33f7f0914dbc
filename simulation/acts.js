import {DAY_MS, RATINGS, toIso} from '#core';
import {actions} from '#core/sync';

// What a learner may do next. Each is a function of ({dice, unique(), undoable}, collection) that
// gives one of core's actions, or nothing when there is nothing to do it to.

const SHARED_FRONTS = ['chat', ' Chat ', 'café', 'cafe\u0301', 'ou', 'où'];

// More than one part of the journal holds.
const IMPORT_SIZE = 85;

const front = ({dice, unique}) =>
  dice.chance(35) ? dice.pick(SHARED_FRONTS) : unique('word');

const text = learner => ({
  front: front(learner),
  back: learner.unique('meaning'),
});

const someDeck = ({dice}, collection) => dice.pick(collection.decks())?.id;

// Mostly the oldest few, so that devices often work on the same card.
const someCard = ({dice}, collection) =>
  dice.pick(
    collection
      .cards()
      .sort((a, b) => a.position - b.position)
      .slice(0, dice.chance(60) ? 3 : 20),
  )?.id;

const onDeck = act => (learner, collection) => {
  const id = someDeck(learner, collection);
  return id && act(id, learner, collection);
};

const onCard = act => (learner, collection) => {
  const id = someCard(learner, collection);
  return id && act(id, learner, collection);
};

const withAnother = (id, learner, collection) => [
  ...new Set([id, someCard(learner, collection)]),
];

export const ACTS = {
  addDeck: learner =>
    actions.addDeck(
      {name: learner.unique('deck'), frontLang: 'fr', backLang: 'en'},
      [text(learner)],
    ),
  renameDeck: onDeck((id, {unique}) =>
    actions.editDeck(id, {name: unique('deck')}),
  ),
  deleteDeck: onDeck(id => actions.deleteDeck(id)),
  add: onDeck((id, learner) => actions.addCard(id, text(learner))),
  import: onDeck((id, {unique}) =>
    actions.addCards(
      id,
      Array.from({length: IMPORT_SIZE}, () => ({
        front: unique('word'),
        back: unique('meaning'),
      })),
    ),
  ),
  editBack: onCard((id, {unique}) =>
    actions.editCard(id, {back: unique('meaning')}),
  ),
  editFront: onCard((id, learner) =>
    actions.editCard(id, {front: front(learner)}),
  ),
  move: onCard((id, learner, collection) =>
    actions.moveCards(
      withAnother(id, learner, collection),
      someDeck(learner, collection),
    ),
  ),
  delete: onCard(id => actions.deleteCards([id])),
  rate: onCard((id, {dice}) => actions.rateCard(id, dice.pick(RATINGS))),
  reset: onCard(id => actions.resetCards([id])),
  spread: onCard((id, learner, collection) => context => {
    const dueAt = toIso(
      context.now.getTime() + (1 + learner.dice.below(9)) * DAY_MS,
    );
    return actions.postponeCards(
      new Map(withAnother(id, learner, collection).map(each => [each, dueAt])),
    )(context);
  }),
  undo: ({undoable}) => undoable.length > 0 && actions.undo(undoable.pop()),
};

export const ACT_WEIGHTS = {
  addDeck: 4,
  renameDeck: 4,
  deleteDeck: 2,
  add: 30,
  import: 1,
  editBack: 16,
  editFront: 8,
  move: 6,
  delete: 8,
  rate: 70,
  reset: 5,
  spread: 7,
  undo: 24,
};

export const UNDOABLE = ['deleteDeck', 'delete', 'rate', 'reset', 'spread'];
