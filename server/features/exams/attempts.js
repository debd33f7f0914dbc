import {
  answeredTasks,
  assemble,
  indexBank,
  isAnswer,
  isObjective,
  itemsOf,
  kindOf,
  partsOf,
  scoreAttempt,
} from '#core/exams';
import {exclusively} from '../../db/ownRows.js';
import {ApiError} from '../../errors.js';
import {examSet} from './kind.js';
import * as queries from './queries.js';

const banks = new WeakMap();

export const readBank = async content => {
  const sets = await content.published(examSet.name);
  if (!banks.has(sets)) {
    banks.set(sets, indexBank(sets));
  }
  return banks.get(sets);
};

const choiceOf = ({exam, kind, skill, part}) => {
  const choice = {
    exam,
    skill: kind === 'full' ? null : (skill ?? null),
    part: kind === 'part' ? (part ?? null) : null,
  };
  if (kindOf(choice) !== kind) {
    const needs = kind === 'part' ? 'a skill and a part' : 'a skill';
    throw new ApiError(400, 'invalid', `The kind "${kind}" needs ${needs}.`);
  }
  if (partsOf(choice).length === 0) {
    throw new ApiError(400, 'invalid', `That section has no part ${part}.`);
  }
  return choice;
};

/** Assembles an attempt. The same id again gives the same attempt. */
export const startAttempt = async ({db, content}, userId, body) => {
  const {id, kind, learningMode} = body;
  const key = {userId, attemptId: id};
  const choice = choiceOf(body);
  const known = await queries.findAttempt(db, key);
  if (known) {
    return known;
  }
  const seen = await queries.readSeen(db, userId);
  const sets = assemble(await readBank(content), choice, seen, Math.random);
  if (!sets) {
    throw new ApiError(
      409,
      'bank_short',
      'The question bank has too few questions for this.',
    );
  }
  await queries.insertAttempt(db, {
    userId,
    id,
    kind,
    learningMode,
    sets,
    ...choice,
  });
  return queries.requireAttempt(db, key);
};

const stateAfterScoring = (tasks, feedback) => {
  if (feedback.some(({status}) => status === 'pending')) {
    return 'feedback_pending';
  }
  const done = feedback.filter(({status}) => status === 'done');
  return done.length === tasks.length ? 'complete' : 'scored';
};

/** Brings a submitted attempt's results and state in line with its feedback. Call it `exclusively`. */
export const rescore = async (trx, key) => {
  const attempt = await queries.requireAttempt(trx, key);
  const feedback = await queries.readFeedback(trx, key);
  const items = itemsOf(attempt.sets);
  const bands = feedback
    .filter(({status}) => status === 'done')
    .map(({itemId, band}) => [itemId, band]);
  const results = scoreAttempt(items, attempt, new Map(bands));
  const state = stateAfterScoring(answeredTasks(items, attempt), feedback);
  await queries.storeResults(trx, key, state, results);
  return {...attempt, state, results};
};

/** Gives an attempt, first scoring it if it stands at `submitted`. */
export const readAttempt = async (db, key) => {
  const attempt = await queries.requireAttempt(db, key);
  return attempt.state === 'submitted'
    ? exclusively(db, key.userId, trx => rescore(trx, key))
    : attempt;
};

const faultOf = (item, answer) => {
  if (!item) {
    return 'is not in this attempt';
  }
  if (!isObjective(item.skill)) {
    return typeof answer === 'string' ? null : 'takes a text';
  }
  return Number.isInteger(answer) && item.options[answer] !== undefined
    ? null
    : `takes an option's index, from 0 to ${item.options.length - 1}`;
};

/** Stores the answers before anything is scored, so that no fault in scoring can lose them. */
export const submitAttempt = async (db, key, {answers, lostRecordings}) => {
  const {sets, recorded} = await queries.requireAttempt(db, key);
  const items = new Map(itemsOf(sets).map(item => [item.id, item]));
  const given = Object.entries(answers).filter(([, answer]) =>
    isAnswer(answer),
  );
  for (const [id, answer] of given) {
    const fault = faultOf(items.get(id), answer);
    if (fault) {
      throw new ApiError(400, 'invalid', `The item "${id}" ${fault}.`);
    }
  }
  const lost = Object.entries(lostRecordings).filter(
    ([id]) => items.get(id)?.skill === 'speaking' && !recorded.includes(id),
  );
  await queries.storeAnswers(db, key, {
    answers: Object.fromEntries(given),
    lostRecordings: Object.fromEntries(lost),
  });
  return readAttempt(db, key);
};
