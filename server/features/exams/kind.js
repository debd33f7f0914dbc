import {
  DIFFICULTIES,
  EXAM_NAMES,
  SKILLS,
  isObjective,
  partsOf,
} from '#core/exams';
import {readContentFolder} from '../../content/files.js';
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  text,
} from '../../schemas.js';

export const contentId = {type: 'string', pattern: '^[\\w-]{1,100}$'};

// The app fetches media from our server alone.
const mediaUrl = {type: 'string', pattern: '^/[\\w-][\\w./-]{0,200}$'};
const longText = text(20_000);
const orNull = schema => ({...nullable(schema), default: null});

const recording = object(
  {
    lang: oneOf(['en', 'fr']),
    script: list(
      object({
        voice: oneOf(['woman', 'man', 'woman2', 'man2', 'narrator']),
        text: longText,
      }),
      200,
    ),
  },
  {audioUrl: orNull(mediaUrl), translation: orNull(longText)},
);

const item = object(
  {
    id: contentId,
    prompt: text(5000),
    difficulty: oneOf(DIFFICULTIES),
    explanation: text(5000),
    timeLimitSec: integer(1, 3600),
  },
  {
    recording: orNull(integer(0, 9)),
    spokenPrompt: orNull(recording),
    optionsAreSpoken: {...boolean, default: false},
    options: orNull(list(text(1000), 5)),
    answerIndex: orNull(integer()),
    translation: orNull(longText),
    translations: {type: 'object', additionalProperties: longText, default: {}},
    prepSec: orNull(integer(0, 600)),
    wordRange: orNull(list(integer(1, 1000), 2, 2)),
  },
);

const schema = object(
  {
    id: contentId,
    exam: oneOf(EXAM_NAMES),
    skill: oneOf(SKILLS),
    part: integer(1, 8),
    topic: text(200),
    items: list(item, 20),
  },
  {
    passage: orNull(longText),
    passageTranslation: orNull(longText),
    picture: orNull(object({url: mediaUrl, description: text(5000)})),
    recordings: {...list(recording, 10), default: []},
  },
);

const isBlank = words => !words?.trim();
const hasRepeats = values => new Set(values).size < values.length;
const isSilent = ({audioUrl, script}) =>
  !audioUrl && script.every(line => isBlank(line.text));

const SILENT = 'Add an audio file, or a script for the device to read.';

// Each check is [whether it fails, field, message].

const questionChecks = ({options, answerIndex}) => [
  [!(options?.length >= 2), 'options', 'Give at least two options.'],
  [options?.some(isBlank), 'options', 'An option is empty.'],
  [
    hasRepeats((options ?? []).map(option => option.trim())),
    'options',
    'Two options are the same.',
  ],
  [
    options?.[answerIndex] === undefined,
    'answerIndex',
    'The key must be one of the options.',
  ],
];

const taskChecks = ({options, wordRange}, skill) => [
  [options, 'options', 'Writing and Speaking tasks have no options.'],
  [
    skill === 'writing' && !(wordRange?.[0] <= wordRange?.[1]),
    'wordRange',
    'Give the fewest and the most words, in that order.',
  ],
];

const itemChecks = (one, {id, skill, recordings}) => [
  [
    !one.id.startsWith(`${id}-`),
    'id',
    `A question's id must start with "${id}-", so that no other set has it.`,
  ],
  [isBlank(one.prompt), 'prompt', 'The prompt is empty.'],
  [isBlank(one.explanation), 'explanation', 'The explanation is empty.'],
  [
    (skill === 'listening' || Number.isInteger(one.recording)) &&
      !recordings[one.recording],
    'recording',
    'Choose the recording that is heard before this question.',
  ],
  [one.spokenPrompt && isSilent(one.spokenPrompt), 'spokenPrompt', SILENT],
  ...(isObjective(skill) ? questionChecks(one) : taskChecks(one, skill)),
];

const setChecks = set => {
  const [format] = partsOf(set);
  const size = format?.setSize ?? format?.questions;
  return [
    [!format, 'part', 'This section has no such part.'],
    [isBlank(set.topic), 'topic', 'The topic is empty.'],
    [
      format && set.items.length !== size,
      'items',
      `A set of this part holds ${size} ${size === 1 ? 'question' : 'questions'}.`,
    ],
    [
      hasRepeats(set.items.map(({id}) => id)),
      'items',
      'Two questions have the same id.',
    ],
    [
      set.skill === 'reading' && isBlank(set.passage) && !set.picture,
      'passage',
      'Reading needs a passage or a picture.',
    ],
    [
      set.picture && isBlank(set.picture.description),
      'picture',
      'Describe the picture, for screen readers and for AI feedback.',
    ],
    ...set.recordings.map((one, i) => [
      isSilent(one),
      `recordings.${i}`,
      SILENT,
    ]),
    ...set.items.flatMap((one, i) =>
      itemChecks(one, set).map(([fails, field, message]) => [
        fails,
        `items.${i}.${field}`,
        message,
      ]),
    ),
  ];
};

/** A passage or recording with its questions, or one Writing or Speaking task. */
export const examSet = {
  name: 'examSet',
  schema,
  problems: set =>
    setChecks(set)
      .filter(([fails]) => fails)
      .map(([, field, message]) => ({field, message})),
  starter: async () =>
    (
      await Promise.all(
        EXAM_NAMES.map(exam => readContentFolder(`exams/${exam}`)),
      )
    ).flat(),
};
