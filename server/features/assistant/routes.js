import {CHAT_LIMITS, messageProblem} from '#core/assistant';
import {requireConsent} from '../../ai/consent.js';
import {ApiError} from '../../errors.js';
import {Assistant} from './Assistant.js';
import {readyTopics} from './catalogue.js';
import {GRAMMAR_POINTS} from './grammar.js';
import {deleteTurns, readTurns} from './queries.js';
import * as schemas from './schemas.js';
import {messagesOf, replyView} from './views.js';

const MESSAGES_A_MINUTE = 20;
const PAGE = 15;

export default async app => {
  const assistant = new Assistant(app);

  app.post(
    '/assistant/messages',
    {
      schema: schemas.send,
      preHandler: app.rateLimit({
        max: MESSAGES_A_MINUTE,
        timeWindow: '1 minute',
        keyGenerator: ({user}) => user.id,
      }),
    },
    async ({user, body}) => {
      requireConsent(user);
      const problem = messageProblem(body.text);
      if (problem) {
        throw new ApiError(
          400,
          problem,
          `A message holds 1 to ${CHAT_LIMITS.text} characters.`,
        );
      }
      const turn = await assistant.send(user, {
        ...body,
        text: body.text.trim(),
      });
      return {message: replyView(turn)};
    },
  );

  app.get(
    '/assistant/messages',
    {schema: schemas.history},
    async ({user, query}) => {
      const turns = await readTurns(app.db, user.id, {...query, limit: PAGE});
      return {
        messages: turns.flatMap(messagesOf),
        earlier: turns[0]?.position > 1 ? turns[0].position : null,
      };
    },
  );

  app.delete(
    '/assistant/messages',
    {schema: schemas.clear},
    async ({user}, reply) => {
      await deleteTurns(app.db, user.id);
      return reply.code(204).send();
    },
  );

  app.post(
    '/assistant/messages/:id/answers',
    {schema: schemas.answer},
    async ({user, params, body}) => ({
      message: replyView(
        await assistant.mark({userId: user.id, id: params.id}, body),
      ),
    }),
  );

  app.get(
    '/assistant/suggestions',
    {schema: schemas.suggestions},
    async ({user, query: {lang}}) => ({
      topics: await readyTopics({app, user, lang}),
      points: GRAMMAR_POINTS.filter(point => point.lang === lang).map(
        ({titles, level}) => ({names: titles, level}),
      ),
    }),
  );
};
