import {SKILLS, estimateSkill, overallLevel} from '#core/exams';
import {readSubmitted} from './queries.js';
import {summaryView} from './views.js';

const HISTORY = 100;
const CHART_POINTS = 30;

const bySkill = async read =>
  Object.fromEntries(
    await Promise.all(SKILLS.map(async skill => [skill, await read(skill)])),
  );

const readSittings = async (db, userId, exam, skill) => {
  const attempts = await readSubmitted(db, {userId, exam, skill}, HISTORY);
  return attempts
    .map(({id, submittedAt, results}) => ({
      attemptId: id,
      at: submittedAt,
      ...results[skill],
    }))
    .filter(({parts}) => parts?.length > 0);
};

const estimatesOf = (exam, sittings) => {
  const skills = Object.fromEntries(
    SKILLS.map(skill => [skill, estimateSkill(exam, skill, sittings[skill])]),
  );
  return {exam, ...overallLevel(skills), skills};
};

/** (db, userId, exam) → {exam, level, lowestSkill, missing: [skill], skills: {skill: level | null}} */
export const readEstimates = async (db, userId, exam) =>
  estimatesOf(
    exam,
    await bySkill(skill => readSittings(db, userId, exam, skill)),
  );

/** (db, userId, exam) → {estimate, charts: {skill: points}, attempts}, each oldest first. */
export const readProgress = async (db, userId, exam) => {
  const sittings = await bySkill(skill =>
    readSittings(db, userId, exam, skill),
  );
  const attempts = await readSubmitted(db, {userId, exam}, HISTORY);
  return {
    estimate: estimatesOf(exam, sittings),
    charts: await bySkill(skill => sittings[skill].slice(-CHART_POINTS)),
    attempts: attempts.map(summaryView),
  };
};
