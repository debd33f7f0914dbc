import {LEVELS} from '@exam-prep/core/words';
import {listText} from '../../../services/format';
import {LinesInput} from '../inputs';
import {
  choice,
  field,
  language,
  nameOf,
  number,
  optionsOf,
  text,
} from './describe';

export const series = {
  blank: id => ({id, title: '', lang: 'fr', level: 'A1'}),
  line: ({title, lang, level}) => [title, listText([nameOf(lang), level])],
  fields: [
    text('title'),
    text('summary', {lines: 2, optional: true}),
    language,
    choice('level', () => optionsOf(LEVELS), {label: 'read.level'}),
  ],
};

const inSeries = {when: ({seriesId}) => Boolean(seriesId)};

const seriesOptions = ({record, choices}) =>
  choices.series
    .filter(({lang}) => lang === record.lang)
    .map(({id, title}) => ({value: id, label: title}));

export const story = {
  ...series,
  blank: id => ({
    ...series.blank(id),
    seriesId: null,
    season: 1,
    episode: 1,
    paragraphs: [],
  }),
  fields: [
    ...series.fields,
    choice('seriesId', seriesOptions, {label: 'read.series', nullable: true}),
    number('season', inSeries),
    number('episode', inSeries),
    field(LinesInput, 'paragraphs', {
      label: 'editor.fields.text',
      hint: 'editor.paragraphsHint',
      separator: '\n\n',
      lines: 14,
    }),
  ],
};
