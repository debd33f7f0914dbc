import {
  DIFFICULTIES,
  EXAMS,
  EXAM_NAMES,
  SKILLS,
  isObjective,
  partsOf,
} from '@exam-prep/core/exams';
import {formatNumber, listText} from '../../../services/format';
import i18n from '../../../services/i18n';
import {newId} from '../../../services/ids';
import {choiceName, optionLetter, partName} from '../../attempts';
import {
  GroupInput,
  LinesInput,
  ListInput,
  MediaInput,
  RangeInput,
  ToggleInput,
} from '../inputs';
import {
  audio,
  choice,
  field,
  language,
  named,
  number,
  optionsOf,
  text,
} from './describe';

const VOICES = ['narrator', 'woman', 'man', 'woman2', 'man2'];

const translation = (name, label = 'editor.fields.translation') =>
  text(name, {label, lines: 3, optional: true});
const hasOptions = {when: (_, set) => isObjective(set.skill)};
const only = skill => ({when: (_, set) => set.skill === skill});

const blankLine = () => ({voice: 'narrator', text: ''});
const recording = {
  blank: set => ({
    lang: EXAMS[set.exam].lang,
    script: [blankLine()],
    audioUrl: null,
  }),
  title: ({script}) => script[0]?.text ?? '',
  fields: [
    audio,
    language,
    field(ListInput, 'script', {
      blank: blankLine,
      title: line => line.text,
      fields: [
        choice('voice', () => named(VOICES, 'editor.voices')),
        text('text', {lines: 4}),
      ],
    }),
    translation('translation'),
  ],
};

// Questions point at a recording by its place in the list.
const renumberRecordings = (deleted, {record, set}) =>
  record.items.forEach(({recording: place}, index) => {
    if (place !== null && place >= deleted) {
      set(`items.${index}.recording`, place > deleted ? place - 1 : null);
    }
  });

const blankItem = set => ({
  id: `${set.id}-${newId().slice(0, 8)}`,
  prompt: '',
  difficulty: 'B1',
  explanation: '',
  timeLimitSec: 60,
  recording: set.recordings.length > 0 ? set.recordings.length - 1 : null,
});

const keyOptions = ({parent}) =>
  (parent.options ?? []).slice(0, 5).map((option, value) => ({
    value,
    label: `${optionLetter(value)}. ${option.slice(0, 40)}`,
  }));

const recordingOptions = ({record}) =>
  optionsOf([...record.recordings.keys()], place => formatNumber(place + 1));

const item = [
  text('prompt', {lines: 3}),
  field(LinesInput, 'options', {...hasOptions, hint: 'editor.linesHint'}),
  choice('answerIndex', keyOptions, {
    ...hasOptions,
    label: 'exams.results.right',
  }),
  text('explanation', {lines: 3}),
  choice('difficulty', () => optionsOf(DIFFICULTIES), {label: 'read.level'}),
  choice('recording', recordingOptions, {
    label: 'exams.audio.progress',
    nullable: true,
    when: (_, set) => set.skill === 'listening' || set.recordings.length > 0,
  }),
  field(GroupInput, 'spokenPrompt', recording),
  field(ToggleInput, 'optionsAreSpoken', {...only('listening'), empty: false}),
  number('timeLimitSec'),
  number('prepSec', only('speaking')),
  field(RangeInput, 'wordRange', only('writing')),
  translation('translation'),
  field(GroupInput, 'translations', {
    fields: ['ar', 'fa'].map(code =>
      translation(code, `editor.fields.${code}`),
    ),
  }),
];

const partOptions = ({record: {exam, skill}}) =>
  optionsOf(
    partsOf({exam, skill}).map(({part}) => part),
    part => partName({exam, skill, part}),
  );

export const examSet = {
  blank: id => ({
    id,
    exam: 'tcf',
    skill: 'reading',
    part: 1,
    topic: '',
    recordings: [],
    items: [blankItem({id, recordings: []})],
  }),
  line: set => [
    set.topic,
    listText([
      i18n.t(`examName.${set.exam}`),
      choiceName(partsOf(set).length > 0 ? set : {skill: set.skill}),
    ]),
  ],
  fields: [
    text('topic'),
    choice('exam', () => named(EXAM_NAMES, 'examName')),
    choice('skill', () => named(SKILLS, 'exams.skills')),
    choice('part', partOptions),
    text('passage', {label: 'exams.seePassage', lines: 8, optional: true}),
    translation('passageTranslation', 'editor.fields.passageTranslation'),
    field(GroupInput, 'picture', {
      blank: () => ({description: ''}),
      fields: [
        field(MediaInput, 'url', {
          type: 'image',
          label: 'editor.fields.picture',
        }),
        text('description', {lines: 3}),
      ],
    }),
    field(ListInput, 'recordings', {
      ...recording,
      onDelete: renumberRecordings,
    }),
    field(ListInput, 'items', {
      blank: blankItem,
      title: ({prompt}) => prompt,
      fields: item,
    }),
  ],
};
