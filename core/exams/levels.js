import {EXAMS, sumOf} from './formats.js';

/** The published tables cannot tell the levels from this one up apart. */
export const TOP_LEVEL = 10;

const TCF_POINTS = [3, 9, 15, 21, 26, 33];
const TCF_QUESTION_POINTS = EXAMS.tcf.sections.reading.parts.flatMap(
  ({questions}, band) => Array(questions).fill({points: TCF_POINTS[band]}),
);

/** (right answers out of 39) → TCF points out of 699, taking the easiest questions as the right ones. */
export const tcfPoints = correct =>
  sumOf(TCF_QUESTION_POINTS.slice(0, correct), 'points');

const rightAnswersFor = points =>
  TCF_QUESTION_POINTS.findIndex((_, i) => tcfPoints(i + 1) >= points) + 1;

const CELPIP_BANDS = [10, 9, 8, 7, 6, 5, 4, 3];
const TCF_BANDS = [16, 14, 12, 10, 7, 6, 4];

// The lowest score of each level, from the top level down: right answers, or the AI's band.
const LOWEST_SCORES = {
  celpip: {
    listening: [35, 33, 30, 27, 22, 17, 11, 7],
    reading: [33, 31, 28, 24, 19, 15, 10, 8],
    writing: CELPIP_BANDS,
    speaking: CELPIP_BANDS,
  },
  tcf: {
    listening: [549, 523, 503, 458, 398, 369, 331].map(rightAnswersFor),
    reading: [549, 524, 499, 453, 406, 375, 342].map(rightAnswersFor),
    writing: TCF_BANDS,
    speaking: TCF_BANDS,
  },
};

/** (exam) → the lowest level in its tables. One less stands for anything below it. */
export const bottomLevel = exam =>
  TOP_LEVEL + 1 - LOWEST_SCORES[exam].reading.length;

/** (exam, skill, right answers in a whole section or a band) → the CLB or NCLC level. */
export const levelOf = (exam, skill, score) =>
  TOP_LEVEL - LOWEST_SCORES[exam][skill].filter(low => score < low).length;

const DIFFICULTY_FROM = [
  [9, 'C1'],
  [7, 'B2'],
  [5, 'B1'],
  [4, 'A2'],
  [0, 'A1'],
];

/** (CLB or NCLC level) → roughly the same on the A1–C2 scale. */
export const difficultyOfLevel = level =>
  DIFFICULTY_FROM.find(([lowest]) => level >= lowest)[1];
