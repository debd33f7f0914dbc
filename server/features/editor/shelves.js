import {isDeepStrictEqual} from 'node:util';
import {assemble, indexBank} from '#core/exams';
import {ApiError} from '../../errors.js';
import {communityDeckKind} from '../community/kind.js';
import {examSet} from '../exams/kind.js';
import {sentenceKind} from '../sentences/kind.js';
import {seriesKind, storyKind} from '../stories/kinds.js';
import {findRow, publishedWith} from './queries.js';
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

const episodesOf = (db, {id}) =>
  publishedWith(db, storyKind.name, {seriesId: id});

const seriesChecks = async (db, series) => [
  (await episodesOf(db, series)).some(({lang}) => lang !== series.lang) && {
    field: 'lang',
    message: 'Its episodes are in another language.',
  },
];

const keepSeriesOfEpisodes = async (db, series, successor) => {
  if (!successor && (await episodesOf(db, series)).length > 0) {
    const message = 'Archive its episodes, or move them out of it, first.';
    throw new ApiError(409, 'series_in_use', message);
  }
};

const placeOf = pick('exam', 'skill', 'part');

const keepPartFilled = async (db, set, successor) => {
  const place = placeOf(set);
  if (successor && isDeepStrictEqual(placeOf(successor), place)) {
    return;
  }
  const sets = await publishedWith(db, examSet.name, place);
  const others = indexBank(sets.filter(({id}) => id !== set.id));
  if (!assemble(others, place, new Map(), Math.random)) {
    const message =
      'Learners could not sit this part without it. Publish another set for the part first.';
    throw new ApiError(409, 'set_in_use', message);
  }
};

/**
 * What is edited under /editor/<path>. `brief` is a record's line in the list, and `checks` gives
 * the problems that need other records. `keepNeeded(db, published record, what learners would get
 * in its place or null)` refuses a change that would break other content.
 */
export const SHELVES = [
  {
    path: 'items',
    noun: 'exam set',
    kind: examSet,
    brief: pick('topic', 'exam', 'skill', 'part'),
    keepNeeded: keepPartFilled,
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
    keepNeeded: keepSeriesOfEpisodes,
  },
  {
    path: 'community-decks',
    noun: 'community deck',
    kind: communityDeckKind,
    brief: pick('name', 'lang', 'targetLang'),
  },
];
