import {SUBJECTS, TENSES} from '@exam-prep/core/words';
import {proposeAnalysis} from '../../../services/api/editor';
import {listText} from '../../../services/format';
import i18n from '../../../services/i18n';
import {AnalysisInput, LinesInput, RulesInput, ToggleInput} from '../inputs';
import {audio, choice, field, named, text} from './describe';

const ofVerb = {nullable: true, when: ({pos}) => pos === 'verb'};

const word = [
  text('lemma'),
  text('meaning'),
  choice('pos', ({choices}) => named(choices.partsOfSpeech, 'lookup.pos')),
  choice('gender', () => named(['m', 'f', 'mf'], 'lookup.gender'), {
    nullable: true,
  }),
  choice('tense', () => named(TENSES, 'lookup.tenses'), {
    ...ofVerb,
    label: 'lookup.tense',
  }),
  choice(
    'person',
    () => SUBJECTS.map((label, value) => ({value, label})),
    ofVerb,
  ),
  field(ToggleInput, 'pronominal', {...ofVerb, empty: false}),
];

const setOptions = ({choices}) =>
  choices.sets.map(({id, names}) => ({value: id, label: names[i18n.language]}));

export const sentence = {
  blank: id => ({
    id,
    setId: null,
    fr: '',
    en: '',
    audioUrl: null,
    tokens: [],
    rules: [],
  }),
  // A Tatoeba draft is analysed when it is first opened.
  prepare: async record =>
    record.fr && record.tokens.length === 0
      ? {...record, ...(await proposeAnalysis(record.fr))}
      : record,
  line: ({fr, en}) => [fr, en],
  fields: [
    text('fr'),
    text('en'),
    choice('setId', setOptions),
    field(AnalysisInput, 'tokens', {
      label: 'sentences.words',
      title: token => token.surface,
      detail: ({pos, meaning}) =>
        listText([i18n.t(`lookup.pos.${pos}`), meaning]),
      fields: word,
    }),
    field(RulesInput, 'rules', {label: 'sentences.grammar'}),
    ...['frVariants', 'enVariants', 'soundsLike'].map(name =>
      field(LinesInput, name, {hint: 'editor.linesHint'}),
    ),
    audio,
    text('credit', {lines: 2, optional: true}),
  ],
};
