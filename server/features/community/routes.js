import {createHash} from 'node:crypto';
import {repliesByLanguage} from '../../content/repliesByLanguage.js';
import {language, list, object, uuid} from '../../schemas.js';
import {communityDeckKind} from './kind.js';

// Editors' decks have no position unless they are given one, and come first.
const inListOrder = (a, b) =>
  (a.position ?? 0) - (b.position ?? 0) || a.name.localeCompare(b.name);

/** (community deck id) → a version 8 UUID. Learners' copies carry it, so it must never change. */
const copyIdOf = id =>
  createHash('sha256')
    .update(id)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');

const listFor = (all, lang) => ({
  decks: all
    .filter(deck => deck.lang === lang)
    .sort(inListOrder)
    .map(deck => ({...deck, copyId: copyIdOf(deck.id)})),
  langs: [...new Set(all.map(deck => deck.lang))].sort(),
});

const {schema: stored} = communityDeckKind;
const listed = {
  ...stored,
  properties: {
    ...stored.properties,
    copyId: {...uuid, description: "The id to give the learner's copy"},
  },
};

export default async app => {
  await app.content.register(communityDeckKind);
  const send = repliesByLanguage(app.content, communityDeckKind, listFor);

  app.get(
    '/community-decks',
    {
      schema: {
        summary:
          "Ready decks for speakers of a language (by default the learner's own), and the languages that have any",
        querystring: object({}, {lang: language}),
        response: {
          200: object({
            decks: list(listed),
            langs: list(language),
          }),
        },
      },
    },
    ({query, user}, reply) => send(reply, query.lang ?? user.nativeLang),
  );
};
