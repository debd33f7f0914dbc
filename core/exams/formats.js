export const SKILLS = ['listening', 'reading', 'writing', 'speaking'];
export const DIFFICULTIES = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
export const ANSWER_LENGTH = 10_000;
export const RECORDING_BYTES = {min: 512, max: 10_000_000};
export const RECORDING_FAULTS = [
  'recording_lost',
  'recording_empty',
  'recording_large',
  'recording_type',
];

const MIN = 60;

const part = (name, questions, seconds, rest) => ({
  name,
  questions,
  seconds,
  ...rest,
});
const task = (name, seconds, rest) => part(name, 1, seconds, rest);
const numbered = parts => parts.map((one, i) => ({part: i + 1, ...one}));

// The TCF times whole tests, so each band's seconds a question are our own share of that time.
const tcfBands = secondsEach =>
  numbered(
    [4, 6, 9, 10, 6, 4].map((questions, band) =>
      part(DIFFICULTIES[band], questions, questions * secondsEach[band], {
        setSize: 1,
      }),
    ),
  );

const ONE_AT_A_TIME = {answerSec: 30};

/**
 * A section has one timer for each part, or with `sharedTimer` one for all. In a part, `answerSec`
 * shows one question at a time for that long, and `setSize` says that it takes several sets.
 */
export const EXAMS = {
  celpip: {
    lang: 'en',
    scale: 'CLB',
    sections: {
      listening: {
        questionsAfterAudio: true,
        parts: numbered([
          part('problemSolving', 8, 8 * MIN, ONE_AT_A_TIME),
          part('conversation', 5, 5 * MIN, ONE_AT_A_TIME),
          part('information', 6, 6 * MIN, ONE_AT_A_TIME),
          part('news', 5, 5 * MIN),
          part('discussion', 8, 9 * MIN),
          part('viewpoints', 6, 8 * MIN),
        ]),
      },
      reading: {
        parts: numbered([
          part('correspondence', 11, 11 * MIN),
          part('diagram', 8, 9 * MIN),
          part('information', 9, 10 * MIN),
          part('viewpoints', 10, 13 * MIN),
        ]),
      },
      writing: {
        parts: numbered([task('email', 27 * MIN), task('survey', 26 * MIN)]),
      },
      speaking: {
        parts: numbered([
          task('advice', 30 + 90),
          task('experience', 30 + 60),
          task('scene', 30 + 60),
          task('predictions', 30 + 60, {samePictureAs: 3}),
          task('persuade', 120 + 60, {isPictureText: true}),
          task('difficult', 60 + 60),
          task('opinion', 30 + 90),
          task('unusual', 30 + 60),
        ]),
      },
    },
    band: {min: 1, max: 12},
    criteria: {
      writing: ['content', 'vocabulary', 'readability', 'task'],
      speaking: ['content', 'vocabulary', 'listenability', 'task'],
    },
  },
  tcf: {
    lang: 'fr',
    scale: 'NCLC',
    sections: {
      listening: {
        sharedTimer: true,
        parts: tcfBands([30, 35, 44, 55, 74, 95]),
      },
      reading: {
        sharedTimer: true,
        revisit: true,
        parts: tcfBands([45, 60, 80, 100, 130, 140]),
      },
      writing: {
        sharedTimer: true,
        revisit: true,
        parts: numbered([
          task('message', 12 * MIN),
          task('account', 20 * MIN),
          task('comparison', 28 * MIN),
        ]),
      },
      speaking: {
        parts: numbered([
          task('interview', 120),
          task('rolePlay', 120 + 210),
          task('opinion', 270),
        ]),
      },
    },
    band: {min: 0, max: 20},
    criteria: {
      writing: ['linguistic', 'pragmatic', 'sociolinguistic'],
      speaking: ['linguistic', 'pragmatic', 'sociolinguistic'],
    },
  },
};

export const EXAM_NAMES = Object.keys(EXAMS);

/** (skill) → whether it is marked against a key, and not by the AI. */
export const isObjective = skill =>
  skill === 'listening' || skill === 'reading';

/** ({exam, skill?, part?}) → the parts to sit, each with its `skill`; none if the exam lacks them. */
export const partsOf = ({exam, skill, part: number}) =>
  (EXAM_NAMES.includes(exam) ? SKILLS : [])
    .filter(name => !skill || name === skill)
    .flatMap(name =>
      EXAMS[exam].sections[name].parts.map(one => ({skill: name, ...one})),
    )
    .filter(one => !number || (skill && one.part === number));

/** ({skill?, part?}) → 'part' | 'section' | 'full' */
export const kindOf = ({skill, part: number}) => {
  if (!skill) {
    return 'full';
  }
  return number ? 'part' : 'section';
};

/** (list, field) → the total of that field. */
export const sumOf = (list, field) =>
  list.reduce((total, entry) => total + entry[field], 0);

/** ({exam, skill?, part?}) → {questions, tasks, seconds}. Each task takes one unit of AI quota. */
export const sizeOf = choice => {
  const parts = partsOf(choice);
  const objective = parts.filter(one => isObjective(one.skill));
  return {
    questions: sumOf(objective, 'questions'),
    tasks: parts.length - objective.length,
    seconds: sumOf(parts, 'seconds'),
  };
};

/** (text) → its words as both exams count them, between spaces: "j'aime" is one, a lone "?" none. */
export const countWords = text =>
  text.split(/\s+/).filter(word => /[\p{L}\p{N}]/u.test(word)).length;
