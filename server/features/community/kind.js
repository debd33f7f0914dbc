import {LANGUAGES, LIMITS, frontKey} from '#core';
import {integer, list, nullable, object, oneOf, text} from '../../schemas.js';
import {starterDecks} from './starter.js';

const MOST_CARDS = 2000;

const schema = object(
  {
    id: text(100, 1),
    name: text(LIMITS.deckName),
    lang: oneOf(LANGUAGES),
    targetLang: oneOf(LANGUAGES),
    cards: list(
      object(
        {front: text(LIMITS.front), back: text(LIMITS.back)},
        {example: nullable(text(LIMITS.example))},
      ),
      MOST_CARDS,
    ),
  },
  {position: integer(1, 10_000)},
);

const cardProblems = cards => {
  const seen = new Set();
  return cards.flatMap(({front, back}, index) => {
    const key = frontKey(front);
    const problem = (side, fault) => ({
      field: `cards.${index}.${side}`,
      message: `Card ${index + 1} ${fault}.`,
    });
    const isRepeat = key && seen.has(key);
    seen.add(key);
    return [
      !key && problem('front', 'has no front'),
      isRepeat && problem('front', `repeats the front “${front}”`),
      !back.trim() && problem('back', 'has no back'),
    ];
  });
};

const problems = ({name, cards}) =>
  [
    !name.trim() && {field: 'name', message: 'Give the deck a name.'},
    cards.length === 0 && {field: 'cards', message: 'Add at least one card.'},
    ...cardProblems(cards),
  ].filter(Boolean);

/** Fronts are in `targetLang`, and backs in `lang`, the learner's own. */
export const communityDeckKind = {
  name: 'communityDeck',
  schema,
  problems,
  starter: starterDecks,
};
