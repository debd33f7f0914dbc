import {LIMITS, toIso} from '#core';
import {list, object, time} from '../../schemas.js';
import {checker} from '../../validation.js';
import {Batch, timeOfSeq} from './Batch.js';
import {Rows} from './queries.js';
import {readChanges, toDeck} from './readChanges.js';
import {saveCards} from './saveCards.js';
import {saveDecks} from './saveDecks.js';
import {saveReviews} from './saveReviews.js';
import * as schemas from './schemas.js';

// A full batch of the longest cards, in a script that takes four bytes a letter.
const BODY_LIMIT = 16 * 1024 * 1024;

export default async app => {
  const batchRoute = (url, key, recordSchema, save, summary) => {
    const envelope = items =>
      object(
        {sentAt: time, [key]: list(items, LIMITS.batch)},
        {mark: schemas.mark},
      );
    const faultOf = checker(recordSchema);
    const options = {
      bodyLimit: BODY_LIMIT,
      // Records are checked one by one, so that a bad one never blocks the others.
      schema: {
        summary,
        body: envelope({}),
        response: {200: schemas.batchReply},
      },
      config: {documented: {body: envelope(recordSchema)}},
    };
    const saveWellFormed = async (batch, body) => {
      await batch.rows.requireMark(body.mark, batch.mark);
      const wellFormed = body[key].filter(record => {
        const message = faultOf(record);
        if (message) {
          batch.rejected.push({
            id: typeof record?.id === 'string' ? record.id : null,
            code: 'invalid',
            message,
          });
        }
        return !message;
      });
      await save(batch, wellFormed);
    };
    app.post(url, options, async ({user, body}) => {
      const {mark, ...reply} = await Batch.run(
        app.db,
        user.id,
        body.sentAt,
        batch => saveWellFormed(batch, body),
      );
      return 'mark' in body ? {...reply, mark} : reply;
    });
  };

  batchRoute(
    '/decks',
    'decks',
    schemas.deckRecord,
    saveDecks,
    'Create, change or delete decks',
  );
  batchRoute(
    '/cards',
    'cards',
    schemas.cardRecord,
    saveCards,
    'Create, change or delete cards',
  );
  batchRoute(
    '/reviews/sync',
    'reviews',
    schemas.reviewRecord,
    saveReviews,
    'Log or undo ratings',
  );
  batchRoute(
    '/reschedules',
    'reschedules',
    schemas.rescheduleRecord,
    saveReviews,
    'Reset, spread or restore schedules',
  );

  app.get(
    '/decks',
    {
      schema: {
        summary: 'The decks',
        response: {200: object({decks: list(schemas.deck)})},
      },
    },
    async ({user}) => ({
      decks: (await new Rows(app.db, user.id).liveDecks()).map(toDeck),
    }),
  );

  app.get(
    '/changes',
    {
      schema: {
        summary: 'What changed since a cursor; ask again while `more` is true',
        querystring: object(
          {},
          {
            since: {type: 'string', pattern: '^(\\d{1,16}(\\.\\d{1,16}){2})?$'},
            mark: schemas.mark,
          },
        ),
        response: {200: schemas.changes},
      },
    },
    async ({user, query}) => {
      const rows = new Rows(app.db, user.id);
      await rows.requireMark(query.mark, user.seq);
      return readChanges(rows, query.since || undefined);
    },
  );

  app.get(
    '/recovery',
    {
      schema: {
        summary:
          'After a 409: since when the server lacks what this device saw',
        querystring: object({mark: schemas.mark}),
        response: {200: schemas.recovery},
      },
    },
    async ({user, query}) => ({
      lostSince: timeOfSeq(
        await new Rows(app.db, user.id).markUpTo(query.mark),
      ),
      now: toIso(Date.now()),
    }),
  );
};
