import multipart from '@fastify/multipart';
import {notFound} from '../../errors.js';
import {list, noContent, object} from '../../schemas.js';
import {
  readAttempt,
  readBank,
  startAttempt,
  submitAttempt,
} from './attempts.js';
import {FeedbackService} from './FeedbackService.js';
import {examSet} from './kind.js';
import {readProgress} from './progress.js';
import {findRecording, requireAttempt} from './queries.js';
import {UPLOAD_OPTIONS, saveRecording} from './recordings.js';
import * as schemas from './schemas.js';
import {attemptView, paperView} from './views.js';

const SWEEP_MS = 30_000;

const keyOf = ({user, params: {id, ...task}}) => ({
  userId: user.id,
  attemptId: id,
  ...task,
});

export default async app => {
  const {db} = app;
  await app.content.register(examSet);
  // Read now, so that the first learner does not wait for a large bank.
  await readBank(app.content);
  await app.register(multipart, UPLOAD_OPTIONS);

  const feedback = new FeedbackService(app);
  // Returns the units of feedback that nobody comes back to read.
  const sweep = setInterval(() => feedback.expire().catch(() => {}), SWEEP_MS);
  app.addHook('preClose', async () => clearInterval(sweep));

  app.post(
    '/attempts',
    {
      schema: {
        summary: 'Start a part, a section or a full mock exam',
        body: schemas.start,
        response: {200: object(schemas.paperFields)},
      },
    },
    async ({user, body}) => paperView(await startAttempt(app, user.id, body)),
  );

  app.get(
    '/attempts/:id',
    {
      schema: {
        summary: 'An attempt; once submitted, with its keys and feedback',
        params: schemas.attemptParams,
        response: {
          200: object({
            ...schemas.paperFields,
            feedback: list(schemas.feedback),
          }),
        },
      },
    },
    async request => ({
      feedback: await feedback.read(keyOf(request)),
      ...paperView(await readAttempt(db, keyOf(request))),
    }),
  );

  app.post(
    '/attempts/:id/submit',
    {
      schema: {
        summary: 'Submit the answers and score Reading and Listening',
        params: schemas.attemptParams,
        body: schemas.submission,
        response: {200: object({attempt: schemas.attempt})},
      },
    },
    async request => ({
      attempt: attemptView(
        await submitAttempt(db, keyOf(request), request.body),
      ),
    }),
  );

  app.put(
    '/attempts/:id/recordings/:itemId',
    {
      schema: {
        summary: 'Send a spoken answer, before submitting',
        consumes: ['multipart/form-data'],
        params: schemas.taskParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      await saveRecording(db, keyOf(request), request);
      return reply.code(204).send();
    },
  );

  app.get(
    '/attempts/:id/recordings/:itemId',
    {
      compress: false,
      schema: {summary: 'A spoken answer', params: schemas.taskParams},
    },
    async (request, reply) => {
      const recording = await findRecording(db, keyOf(request));
      if (!recording) {
        throw notFound();
      }
      return reply.type(recording.type).send(recording.audio);
    },
  );

  app.post(
    '/ai/score',
    {
      // A failure returns its unit, so the quota alone would not bound the calls.
      preHandler: app.rateLimit({
        max: 60,
        timeWindow: '1 minute',
        keyGenerator: ({user}) => user.id,
      }),
      schema: {
        summary: 'Ask for AI feedback on one Writing or Speaking answer',
        body: schemas.scoreRequest,
        response: {200: object({feedback: schemas.feedback})},
      },
    },
    async ({user, body}) => ({
      feedback: await feedback.request(user, {userId: user.id, ...body}),
    }),
  );

  app.get(
    '/attempts/:id/feedback',
    {
      schema: {
        summary: "An attempt's AI feedback alone, to watch what is pending",
        params: schemas.attemptParams,
        response: {200: object({feedback: list(schemas.feedback)})},
      },
    },
    async request => {
      await requireAttempt(db, keyOf(request));
      return {feedback: await feedback.read(keyOf(request))};
    },
  );

  app.get(
    '/progress',
    {
      schema: {
        summary: 'Level estimates, a chart for each skill and past attempts',
        querystring: object({exam: schemas.exam}),
        response: {200: schemas.progress},
      },
    },
    ({user, query}) => readProgress(db, user.id, query.exam),
  );
};
