import {EXAMS, EXAM_NAMES, difficultyOfLevel} from '#core/exams';
import {LEVELS} from '#core/words';
import {readEstimates} from '../exams/progress.js';

const STARTING_LEVEL = 'A2';

export const rankOf = level => LEVELS.indexOf(level);

/**
 * (request, exam skill?) → {exam, weakest, estimated, level, basis}. `level` is the one asked for, else
 * the estimate for that skill or overall, else a starting level; `basis` says which.
 */
export const standingOf = async ({app, user, lang, level: asked}, skill) => {
  const exam = EXAM_NAMES.find(name => EXAMS[name].lang === lang);
  const {skills, level, lowestSkill} = await readEstimates(
    app.db,
    user.id,
    exam,
  );
  const known = skills[skill] ?? level;
  const estimated = known === null ? null : difficultyOfLevel(known);
  return {
    exam,
    weakest: lowestSkill,
    estimated,
    level: asked ?? estimated ?? STARTING_LEVEL,
    basis: (asked && 'asked') ?? (estimated ? 'estimate' : 'default'),
  };
};
