import {randomUUID} from 'node:crypto';
import {schedule, toIso} from '#core';

// Records as the batch calls take them.

export const deckRecord = fields => ({
  id: randomUUID(),
  name: 'French',
  frontLang: 'fr',
  backLang: 'en',
  updatedAt: toIso(Date.now()),
  ...fields,
});

export const cardRecord = (deck, front, back, fields) => ({
  id: randomUUID(),
  deckId: deck.id,
  front,
  back,
  updatedAt: toIso(Date.now()),
  ...fields,
});

export const reviewRecord = (card, rating, at = Date.now(), fields = {}) => {
  const next = schedule(card, rating, new Date(at));
  return {
    id: randomUUID(),
    cardId: card.id,
    rating,
    reviewedAt: toIso(at),
    prevInterval: card.intervalDays ?? 0,
    newInterval: next.intervalDays,
    schedule: next,
    ...fields,
  };
};

/** (learner: {post}, 'decks' | 'cards' | 'reviews' | 'reschedules', records, sentAt?) → batch reply */
export const push = async (learner, key, records, sentAt = Date.now()) => {
  const {body} = await learner.post(
    key === 'reviews' ? '/reviews/sync' : `/${key}`,
    {sentAt: toIso(sentAt), [key]: records},
  );
  return body;
};

/** (learner: {get}) → {decks, cards, reviews}: every page of changes. */
export const pullAll = async learner => {
  const all = {decks: [], cards: [], reviews: []};
  for (let page = {more: true, cursor: ''}; page.more;) {
    page = (await learner.get(`/changes?since=${page.cursor}`)).body;
    Object.keys(all).forEach(key => all[key].push(...page[key]));
  }
  return all;
};
