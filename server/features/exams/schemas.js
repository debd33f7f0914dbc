import {ANSWER_LENGTH, EXAM_NAMES, RECORDING_FAULTS, SKILLS} from '#core/exams';
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  string,
  text,
  time,
  uuid,
} from '../../schemas.js';
import {contentId, examSet} from './kind.js';

const mapOf = values => ({type: 'object', additionalProperties: values});

export const exam = oneOf(EXAM_NAMES);
const skill = oneOf(SKILLS);
const kind = oneOf(['part', 'section', 'full']);
const count = integer(0);
const level = nullable(count);

export const attemptParams = object({id: uuid});
export const taskParams = object({id: uuid, itemId: contentId});

export const scoreRequest = object({attemptId: uuid, itemId: contentId});

export const start = object(
  {id: uuid, exam, kind},
  {
    skill: nullable(skill),
    part: nullable(integer(1, 8)),
    learningMode: {...boolean, default: false},
  },
);

const byItem = values => ({
  ...mapOf(values),
  propertyNames: contentId,
  maxProperties: 200,
});

// Why a task that was spoken has no recording, so that no device shows it as skipped.
const lostRecordings = byItem(oneOf(RECORDING_FAULTS));

export const submission = object(
  {
    answers: byItem({
      ...text(ANSWER_LENGTH),
      type: ['integer', 'string', 'null'],
    }),
  },
  {lostRecordings: {...lostRecordings, default: {}}},
);

const outcome = {score: nullable(count), total: count, level};

const summaryFields = {
  id: uuid,
  exam,
  kind,
  skill: nullable(skill),
  part: nullable(count),
  learningMode: boolean,
  state: oneOf([
    'in_progress',
    'submitted',
    'scored',
    'feedback_pending',
    'complete',
  ]),
  startedAt: time,
  submittedAt: nullable(time),
  skillScores: mapOf(count),
  level,
  results: mapOf(
    object({
      ...outcome,
      parts: list(
        object({part: count}, {correct: count, total: count, band: count}),
      ),
    }),
  ),
};

export const attempt = object({
  ...summaryFields,
  userId: uuid,
  itemIds: list(string),
  answers: mapOf({}),
  recorded: list(string),
  lostRecordings,
});

const {items: setItems, ...setFields} = examSet.schema.properties;
const {answerIndex, ...itemFields} = setItems.items.properties;

export const paperFields = {
  attempt,
  items: list(
    object(
      {setId: string, exam, skill, part: count, topic: string},
      {...itemFields, answerIndex: level, audioUrl: nullable(string)},
    ),
  ),
  sets: list(object({}, setFields)),
};

export const feedback = object(
  {
    id: uuid,
    attemptId: uuid,
    itemId: string,
    status: oneOf(['pending', 'done', 'failed', 'quota']),
    band: nullable(count),
    corrections: list(object({span: string, fix: string, reason: string})),
    nextSteps: list(string),
  },
  {
    criteria: list(object({name: string, comment: string})),
    transcript: string,
    reason: oneOf(['provider', 'silence']),
  },
);

export const progress = object({
  estimate: object({
    exam,
    level,
    lowestSkill: nullable(skill),
    missing: list(skill),
    skills: mapOf(level),
  }),
  charts: mapOf(list(object({attemptId: uuid, at: time, ...outcome}))),
  attempts: list(object(summaryFields)),
});
