import {clockSkew, placeAct} from '#core/sync';
import {notFound} from '../../errors.js';
import {list, object, time} from '../../schemas.js';
import * as queries from './queries.js';
import {session} from './schemas.js';

const DEFAULTS = {mode: 'shadowing', cardId: null, cardPosition: null};

export default async app => {
  app.get(
    '/shadow-sessions',
    {
      schema: {
        summary: 'Where Auto-Review and Shadowing stand in each deck',
        response: {200: object({sessions: list(session)})},
      },
    },
    async ({user}) => ({sessions: await queries.listSessions(app.db, user.id)}),
  );

  app.post(
    '/shadow-sessions',
    {
      schema: {
        summary: "Save a run's place and settings; the latest one stands",
        body: object({sentAt: time, session}),
        response: {200: object({session})},
      },
    },
    async ({user, body}) => {
      if (!(await queries.hasDeck(app.db, user.id, body.session.deckId))) {
        throw notFound();
      }
      const now = Date.now();
      const skew = clockSkew(Date.parse(body.sentAt), now);
      return {
        session: await queries.saveSession(app.db, {
          ...DEFAULTS,
          ...body.session,
          userId: user.id,
          updatedAt: placeAct(body.session.updatedAt, {now, skew}).at,
        }),
      };
    },
  );
};
