import {matching} from '../../db/ownRows.js';
import {upsertRows} from '../../db/upsert.js';
import {notFound} from '../../errors.js';

// A `key` is {userId, attemptId}, and for one task also {itemId}.

const isAttempt = ({userId, attemptId}) => matching({userId, id: attemptId});

const SUMMARY = [
  'id',
  'exam',
  'kind',
  'skill',
  'part',
  'learningMode',
  'state',
  'startedAt',
  'submittedAt',
  'results',
];

const summaryOf = row => ({
  ...row,
  learningMode: Boolean(row.learningMode),
  results: JSON.parse(row.results),
});

export const findAttempt = async (db, key) => {
  const row = await db
    .selectFrom('attempts')
    .selectAll()
    .select(
      db
        .selectFrom('attemptPapers')
        .select('sets')
        .where(isAttempt(key))
        .as('sets'),
    )
    .where(isAttempt(key))
    .executeTakeFirst();
  if (!row) {
    return null;
  }
  const recordings = await db
    .selectFrom('answerRecordings')
    .select('itemId')
    .where(matching({userId: key.userId, attemptId: key.attemptId}))
    .execute();
  return {
    ...summaryOf(row),
    answers: JSON.parse(row.answers),
    lostRecordings: JSON.parse(row.lostRecordings),
    sets: JSON.parse(row.sets),
    recorded: recordings.map(({itemId}) => itemId),
  };
};

export const requireAttempt = async (db, key) => {
  const attempt = await findAttempt(db, key);
  if (!attempt) {
    throw notFound();
  }
  return attempt;
};

/** Stores an attempt and marks its sets as seen. Does nothing if its id is already there. */
export const insertAttempt = (db, {sets, learningMode, ...fields}) =>
  db.transaction().execute(async trx => {
    const {userId, id} = fields;
    const startedAt = new Date().toISOString();
    const inserted = await trx
      .insertInto('attempts')
      .values({
        ...fields,
        learningMode: Number(learningMode),
        state: 'in_progress',
        startedAt,
        results: '{}',
        answers: '{}',
        lostRecordings: '{}',
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (inserted) {
      await trx
        .insertInto('attemptPapers')
        .values({userId, id, sets: JSON.stringify(sets)})
        .execute();
      const seen = sets.map(set => ({
        userId,
        setId: set.id,
        seenAt: startedAt,
      }));
      await upsertRows(trx, 'seenExamSets', ['userId', 'setId'], seen);
    }
  });

/** Only the first submission counts. */
export const storeAnswers = (db, key, {answers, lostRecordings}) =>
  db
    .updateTable('attempts')
    .set({
      state: 'submitted',
      submittedAt: new Date().toISOString(),
      answers: JSON.stringify(answers),
      lostRecordings: JSON.stringify(lostRecordings),
    })
    .where(isAttempt(key))
    .where('state', '=', 'in_progress')
    .execute();

export const storeResults = (db, key, state, results) =>
  db
    .updateTable('attempts')
    .set({state, results: JSON.stringify(results)})
    .where(isAttempt(key))
    .execute();

export const readSeen = async (db, userId) => {
  const rows = await db
    .selectFrom('seenExamSets')
    .select(['setId', 'seenAt'])
    .where('userId', '=', userId)
    .execute();
  return new Map(rows.map(row => [row.setId, row.seenAt]));
};

/** The latest submitted attempts, oldest first; for a `skill`, its timed ones. */
export const readSubmitted = async (db, {userId, exam, skill}, limit) => {
  const rows = await db
    .selectFrom('attempts')
    .select(SUMMARY)
    .where(matching({userId, exam}))
    .where('submittedAt', 'is not', null)
    .$if(Boolean(skill), query =>
      query
        .where('learningMode', '=', 0)
        .where(eb => eb('skill', '=', skill).or('kind', '=', 'full')),
    )
    .orderBy('submittedAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(summaryOf).reverse();
};

export const storeRecording = (db, key, {type, audio}) =>
  upsertRows(db, 'answerRecordings', Object.keys(key), [{...key, type, audio}]);

export const findRecording = (db, key) =>
  db
    .selectFrom('answerRecordings')
    .select(['type', 'audio'])
    .where(matching(key))
    .executeTakeFirst();

export const readFeedback = async (db, {userId, attemptId}) => {
  const rows = await db
    .selectFrom('aiFeedback')
    .selectAll()
    .where(matching({userId, attemptId}))
    .orderBy('itemId')
    .execute();
  return rows.map(({details, ...row}) => ({
    ...row,
    corrections: [],
    nextSteps: [],
    ...JSON.parse(details),
  }));
};

export const storeFeedback = (
  db,
  key,
  {id, status, band = null, month = null, expiresAt = null, ...details},
) =>
  upsertRows(db, 'aiFeedback', Object.keys(key), [
    {
      ...key,
      id,
      status,
      band,
      month,
      expiresAt,
      details: JSON.stringify(details),
    },
  ]);

export const readExpiredFeedback = db =>
  db
    .selectFrom('aiFeedback')
    .select(['id', 'userId', 'attemptId', 'itemId'])
    .where('expiresAt', '<', new Date().toISOString())
    .execute();

export const extendFeedback = (db, userId, ids, expiresAt) =>
  db
    .updateTable('aiFeedback')
    .set({expiresAt})
    .where(matching({userId, status: 'pending'}))
    .where('id', 'in', ids)
    .execute();
