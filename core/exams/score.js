import {levelFromParts, meanBand, overallLevel} from './estimates.js';
import {SKILLS, isObjective, sumOf} from './formats.js';
import {stagesOf} from './stages.js';

/** (an option's index, a text or nothing) → whether it is an answer. */
export const isAnswer = answer =>
  typeof answer === 'string' ? answer.trim() !== '' : Number.isInteger(answer);

/** (items, {answers, recorded}) → the Writing and Speaking items that have something to score. */
export const answeredTasks = (items, {answers, recorded}) =>
  items.filter(
    ({id, skill}) =>
      !isObjective(skill) && (isAnswer(answers[id]) || recorded.includes(id)),
  );

const markParts = (items, answers) =>
  [...new Set(items.map(item => item.part))].map(part => {
    const own = items.filter(item => item.part === part);
    return {
      part,
      correct: own.filter(item => answers[item.id] === item.answerIndex).length,
      total: own.length,
    };
  });

const markQuestions = (items, answers) => {
  const [{exam, skill}] = items;
  const all = markParts(items, answers);
  // A timer that ran out on a phone in a pocket says nothing about the learner.
  const sat = stagesOf(items)
    .map(stage => stage.pages.flat())
    .filter(ids => ids.some(id => isAnswer(answers[id])))
    .flat();
  return {
    score: sumOf(all, 'correct'),
    total: items.length,
    level: sat.length > 0 ? levelFromParts(exam, skill, all) : null,
    parts: markParts(
      items.filter(item => sat.includes(item.id)),
      answers,
    ),
  };
};

const markTasks = (items, bands) => {
  const [{exam, skill}] = items;
  const parts = items
    .filter(item => bands.has(item.id))
    .map(({id, part}) => ({part, band: bands.get(id)}));
  return {
    score: meanBand(parts),
    total: items.length,
    level: levelFromParts(exam, skill, parts),
    parts,
  };
};

/**
 * (items with their keys, {answers, learningMode}, Map of item id → band) → {skill: {score, total,
 * level, parts}}. `score` is the right answers or the mean band; `parts` are what estimates count.
 */
export const scoreAttempt = (items, {answers, learningMode}, bands) =>
  Object.fromEntries(
    SKILLS.flatMap(skill => {
      const own = items.filter(item => item.skill === skill);
      if (own.length === 0) {
        return [];
      }
      const result = isObjective(skill)
        ? markQuestions(own, answers)
        : markTasks(own, bands);
      return [[skill, learningMode ? {...result, level: null} : result]];
    }),
  );

/** (an attempt's results) → {level, lowestSkill, missing} */
export const attemptLevel = results =>
  overallLevel(
    Object.fromEntries(
      Object.entries(results).map(([skill, {level}]) => [skill, level]),
    ),
  );

/** (an attempt's results) → {share} of right answers, or {band} when it has no questions. */
export const overallScore = results => {
  const entries = Object.entries(results);
  const marked = entries
    .filter(([skill]) => isObjective(skill))
    .map(([, result]) => result);
  return marked.length > 0
    ? {share: sumOf(marked, 'score') / sumOf(marked, 'total')}
    : {band: meanBand(entries.flatMap(([, {parts}]) => parts))};
};

/** (a task's AI feedback, if it has any) → whether asking for it could change it. */
export const canAskAgain = feedback =>
  !feedback ||
  feedback.status === 'quota' ||
  (feedback.status === 'failed' && feedback.reason !== 'silence');
