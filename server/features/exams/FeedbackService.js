import {randomUUID} from 'node:crypto';
import {toIso} from '#core';
import {answeredTasks, canAskAgain, itemsOf} from '#core/exams';
import {requireConsent} from '../../ai/consent.js';
import {notSetUp} from '../../ai/provider.js';
import {readQuota, reserveUnit, returnUnit} from '../../ai/quota.js';
import {exclusively} from '../../db/ownRows.js';
import {ApiError, notFound} from '../../errors.js';
import {findUser} from '../accounts/queries.js';
import {rescore} from './attempts.js';
import {assess} from './examiner.js';
import * as queries from './queries.js';

const FAILED = {status: 'failed', reason: 'provider'};
const GRACE_MS = 2000;

const findFeedback = async (db, key) =>
  (await queries.readFeedback(db, key)).find(one => one.itemId === key.itemId);

const taskOf = (attempt, itemId) => {
  const item = itemsOf(attempt.sets).find(({id}) => id === itemId);
  if (!item) {
    throw notFound();
  }
  if (attempt.state === 'in_progress') {
    throw new ApiError(409, 'not_submitted', 'Submit the attempt first.');
  }
  if (answeredTasks([item], attempt).length === 0) {
    const message = 'This item has no written or spoken answer to score.';
    throw new ApiError(400, 'nothing_to_score', message);
  }
  return {
    item,
    set: attempt.sets.find(({id}) => id === item.setId),
    text: attempt.answers[itemId],
    isRecorded: attempt.recorded.includes(itemId),
  };
};

/**
 * AI feedback, from the request to its end. Pending feedback holds one unit of quota and an expiry,
 * both in the database, so any process can fail it and return the unit when its own has stopped.
 */
export class FeedbackService {
  constructor({db, settings}) {
    this.db = db;
    this.settings = settings;
    this.queues = new Map();
  }

  async read(key) {
    await this.expire();
    return queries.readFeedback(this.db, key);
  }

  async expire() {
    for (const {id, ...key} of await queries.readExpiredFeedback(this.db)) {
      await this.settle(key, id, FAILED);
    }
  }

  /** (user, {userId, attemptId, itemId}) → the feedback as it now stands. */
  async request(user, key) {
    const task = taskOf(await queries.requireAttempt(this.db, key), key.itemId);
    await this.expire();
    const {feedback, isNew} = await exclusively(this.db, user.id, async trx => {
      const known = await findFeedback(trx, key);
      if (!canAskAgain(known)) {
        return {feedback: known};
      }
      await queries.storeFeedback(trx, key, {
        id: randomUUID(),
        ...(await this.admit(trx, user, task)),
      });
      await rescore(trx, key);
      return {feedback: await findFeedback(trx, key), isNew: true};
    });
    if (isNew && feedback.status === 'pending') {
      this.enqueue(key, feedback.id, task);
    }
    return feedback;
  }

  async admit(trx, user, {isRecorded}) {
    const {settings} = this;
    const {month, used, limit} = await readQuota({db: trx, settings}, user.id);
    if (used < limit) {
      if (!settings.ai.chat || (isRecorded && !settings.ai.transcription)) {
        throw notSetUp();
      }
      requireConsent(user);
    }
    return (await reserveUnit(trx, user.id, month, limit))
      ? {status: 'pending', month, expiresAt: this.expiry()}
      : {status: 'quota'};
  }

  // Long enough for a transcription and an assessment.
  expiry() {
    return toIso(Date.now() + 2 * this.settings.ai.timeoutMs + GRACE_MS);
  }

  // A mock asks for ten at once, which would time out in a small provider's own queue.
  enqueue(key, id, task) {
    const {userId} = key;
    const queue = this.queues.get(userId) ?? {ids: [], last: Promise.resolve()};
    this.queues.set(userId, queue);
    queue.ids.push(id);
    queue.last = queue.last
      .then(async () => {
        await queries.extendFeedback(this.db, userId, queue.ids, this.expiry());
        await this.settle(
          key,
          id,
          await this.run(key, task).catch(() => FAILED),
        );
      })
      // Feedback that could not be stored stays pending until it expires.
      .catch(() => {})
      .then(() => {
        queue.ids.shift();
        if (queue.ids.length === 0) {
          this.queues.delete(userId);
        }
      });
  }

  async run(key, task) {
    // Consent may have been withdrawn while this waited.
    const user = await findUser(this.db, 'id', key.userId);
    requireConsent(user);
    const recording = await queries.findRecording(this.db, key);
    return assess(this.settings.ai, {...task, recording, uiLang: user.uiLang});
  }

  /** Ends the request `id`, unless it has already ended. */
  settle(key, id, outcome) {
    return exclusively(this.db, key.userId, async trx => {
      const current = await findFeedback(trx, key);
      if (current?.id !== id || current.status !== 'pending') {
        return;
      }
      if (outcome.status !== 'done') {
        await returnUnit(trx, key.userId, current.month);
      }
      await queries.storeFeedback(trx, key, {id, ...outcome});
      await rescore(trx, key);
    });
  }
}
