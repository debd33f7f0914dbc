import {communityDeckKind} from '../community/kind.js';
import {examSet} from '../exams/kind.js';
import {sentenceKind} from '../sentences/kind.js';
import {seriesKind, storyKind} from '../stories/kinds.js';
import {findRow, recordsOf} from './queries.js';
import {TATOEBA_PREFIX} from './tatoeba.js';

const pick =
  (...names) =>
  record =>
    Object.fromEntries(names.map(name => [name, record[name]]));

const sentenceChecks = async (db, {id, fr, audioUrl, credit}) => {
  const before = (await findRow(db, sentenceKind.name, id))?.record;
  return [
    id.startsWith(TATOEBA_PREFIX) &&
      !credit?.trim() && {
        field: 'credit',
        message: "Tatoeba's licence asks that the credit stays.",
      },
    audioUrl?.startsWith('/media/speech-') &&
      audioUrl === before?.audioUrl &&
      fr !== before.fr && {
        field: 'audioUrl',
        message: 'This audio says the old sentence. Replace or remove it.',
      },
  ];
};

const storyChecks = async (db, {seriesId, lang}) => {
  const series = seriesId && (await findRow(db, seriesKind.name, seriesId));
  return [
    seriesId &&
      (series?.status !== 'published' || series.record.lang !== lang) && {
        field: 'seriesId',
        message: "Choose a published series in the story's language.",
      },
  ];
};

const episodesOf = async (db, {id}) =>
  (await recordsOf(db, storyKind.name, 'published')).filter(
    story => story.seriesId === id,
  );

const seriesChecks = async (db, series) => [
  (await episodesOf(db, series)).some(({lang}) => lang !== series.lang) && {
    field: 'lang',
    message: 'Its episodes are in another language.',
  },
];

/**
 * What is edited under /editor/<path>. `brief` is a record's line in the list, `checks` gives the
 * problems that need other records, and one that `isNeeded` by others must stay published.
 */
export const SHELVES = [
  {
    path: 'items',
    noun: 'exam set',
    kind: examSet,
    brief: pick('topic', 'exam', 'skill', 'part'),
  },
  {
    path: 'sentences',
    noun: 'sentence',
    kind: sentenceKind,
    brief: pick('fr', 'en'),
    checks: sentenceChecks,
  },
  {
    path: 'stories',
    noun: 'story',
    kind: storyKind,
    brief: pick('title', 'lang', 'level'),
    checks: storyChecks,
  },
  {
    path: 'series',
    noun: 'series',
    kind: seriesKind,
    brief: pick('title', 'lang', 'level'),
    checks: seriesChecks,
    isNeeded: async (db, series) => (await episodesOf(db, series)).length > 0,
  },
  {
    path: 'community-decks',
    noun: 'community deck',
    kind: communityDeckKind,
    brief: pick('name', 'lang', 'targetLang'),
  },
];
