import {language, list, object} from '../../schemas.js';
import {communityDeckKind} from './kind.js';

// Editors' decks have no position unless they are given one, and come first.
const inListOrder = (a, b) =>
  (a.position ?? 0) - (b.position ?? 0) || a.name.localeCompare(b.name);

export default async app => {
  await app.content.register(communityDeckKind);

  app.get(
    '/community-decks',
    {
      schema: {
        summary:
          "Ready decks for speakers of a language (by default the learner's own), and the languages that have any",
        querystring: object({}, {lang: language}),
        response: {
          200: object({
            decks: list(communityDeckKind.schema),
            langs: list(language),
          }),
        },
      },
    },
    async ({query, user}) => {
      const all = await app.content.published(communityDeckKind.name);
      const lang = query.lang ?? user.nativeLang;
      return {
        decks: all.filter(deck => deck.lang === lang).sort(inListOrder),
        langs: [...new Set(all.map(deck => deck.lang))].sort(),
      };
    },
  );
};
