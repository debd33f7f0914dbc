import {DAY_MS} from '../time.js';
import {EXAMS, SKILLS, isObjective, sumOf} from './formats.js';
import {levelOf} from './levels.js';

const QUESTIONS_FOR_LEVEL = 20;
const RECENT_MS = 90 * DAY_MS;

// Parts rise in difficulty, so a range takes one from the first half and one from the last third.
const coversEnough = (format, results) =>
  sumOf(results, 'total') >= QUESTIONS_FOR_LEVEL &&
  results.some(({part}) => part <= format.length / 2) &&
  results.some(({part}) => part > (format.length * 2) / 3);

// A part not sat is taken to go as the next harder one did, or else as the hardest one sat.
const projectedScore = (format, results) => {
  const rising = [...results].sort((a, b) => a.part - b.part);
  const expected = format.map(({part, questions}) => {
    const like = rising.find(result => result.part >= part) ?? rising.at(-1);
    return {correct: (questions * like.correct) / like.total};
  });
  return Math.round(sumOf(expected, 'correct'));
};

/** ([{band}]) → their mean, to the nearest whole band, or null for none. */
export const meanBand = results =>
  results.length > 0
    ? Math.round(sumOf(results, 'band') / results.length)
    : null;

/** (exam, skill, [{part, correct, total} | {part, band}]) → the level, or null on too little. */
export const levelFromParts = (exam, skill, results) => {
  const format = EXAMS[exam].sections[skill].parts;
  if (!isObjective(skill)) {
    return results.length > 0 ? levelOf(exam, skill, meanBand(results)) : null;
  }
  return coversEnough(format, results)
    ? levelOf(exam, skill, projectedScore(format, results))
    : null;
};

/** (exam, skill, timed sittings [{at, parts}], oldest first) → the level by each part's latest result. */
export const estimateSkill = (exam, skill, sittings) => {
  const counted = sittings.filter(({parts}) => parts.length > 0);
  const since = Date.parse(counted.at(-1)?.at) - RECENT_MS;
  const latest = new Map(
    counted
      .filter(({at}) => Date.parse(at) >= since)
      .flatMap(({parts}) => parts.map(result => [result.part, result])),
  );
  return levelFromParts(exam, skill, [...latest.values()]);
};

/**
 * ({skill: level | null}) → {level, lowestSkill, missing: [skill]}. Immigration rules test each
 * skill and never an average, so the lowest one is the estimate.
 */
export const overallLevel = levels => {
  const skills = SKILLS.filter(skill => skill in levels);
  const [lowestSkill = null] = skills
    .filter(skill => levels[skill] !== null)
    .sort((a, b) => levels[a] - levels[b]);
  return {
    level: levels[lowestSkill] ?? null,
    lowestSkill,
    missing: skills.filter(skill => levels[skill] === null),
  };
};
