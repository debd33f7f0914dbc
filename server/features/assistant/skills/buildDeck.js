import {LIMITS, cardProblem, cardText, frontKey} from '#core';
import {CHAT_LIMITS} from '#core/assistant';
import {meaningLanguage} from '#core/words';
import {list, object, string} from '../../../schemas.js';
import {isNamed, readyTopics} from '../catalogue.js';
import {standingOf} from '../level.js';
import {clip, inEnglish, unusable} from '../model.js';
import {notice} from '../notice.js';

const schema = object({
  name: string,
  cards: list(object({front: string, back: string, example: string})),
});

const deckReply = (source, deck) => {
  const cards = deck.cards.slice(0, CHAT_LIMITS.deckCards);
  return {
    source,
    text: `The deck “${deck.name}” is in your account.`,
    result: {
      kind: 'deck',
      lang: deck.frontLang,
      sample: cards.slice(0, 4).map(card => card.front),
    },
    deck: {...deck, cards},
  };
};

const fromModel = async request => {
  const {ask, user, text, subject, lang} = request;
  const backLang = meaningLanguage(lang, user.nativeLang);
  const reply = await ask(
    {
      name: 'assistant_deck',
      schema,
      maxTokens: 4000,
      instructions: [
        `Write flashcards on the "topic" for a learner at about that "level": 20, or the number that "message" asks for, and never more than ${CHAT_LIMITS.deckCards}.`,
        `"front" is a word or phrase in ${inEnglish(lang)}; a French noun has an article that shows its gender. "back" is its meaning in ${inEnglish(backLang)}. "example" is a short sentence that uses the front.`,
        `"name" is a short name for the deck, in ${inEnglish(user.uiLang)}.`,
      ],
    },
    {topic: subject, level: (await standingOf(request)).level, message: text},
  );
  const fronts = new Set();
  const cards = reply.cards
    .filter(card => !cardProblem(card))
    .map(cardText)
    .filter(
      ({front}) => !fronts.has(frontKey(front)) && fronts.add(frontKey(front)),
    );
  if (cards.length === 0) {
    throw unusable();
  }
  const name =
    clip(reply.name, LIMITS.deckName) || clip(subject, LIMITS.deckName);
  return deckReply('ai', {name, frontLang: lang, backLang, cards});
};

/** Drafts a deck: a ready one for a topic of the vocabulary table, else the model's. */
export const buildDeck = async request => {
  const ready =
    !request.isFreeText &&
    (await readyTopics(request)).find(({names}) =>
      isNamed(names, request.subject),
    )?.deck;
  if (ready) {
    return deckReply('app', {
      name: ready.name,
      frontLang: ready.targetLang,
      backLang: ready.lang,
      cards: ready.cards,
      sourceCommunityId: ready.id,
    });
  }
  return request.ask ? fromModel(request) : notice('no_topic');
};
