import {LEVELS} from '../words/index.js';

// A learner's pace, with the odd word looked up.
const WORDS_PER_MINUTE = 90;

/** (story) → about how many minutes it takes to read. */
export const readingMinutes = ({paragraphs}) =>
  Math.ceil(paragraphs.join(' ').split(/\s+/).length / WORDS_PER_MINUTE);

/** (stories, seriesId) → that series' stories, by season and episode. */
export const episodesOf = (stories, seriesId) =>
  stories
    .filter(story => story.seriesId === seriesId)
    .sort((a, b) => a.season - b.season || a.episode - b.episode);

/** (story or series, {lang?, level?}) → whether the filters let it through. */
export const matchesFilters = (record, {lang, level}) =>
  (!lang || record.lang === lang) && (!level || record.level === level);

const withSeasons = (series, stories) => {
  const episodes = episodesOf(stories, series.id);
  const seasons = [...new Set(episodes.map(story => story.season))].map(
    season => ({
      season,
      episodes: episodes.filter(story => story.season === season),
    }),
  );
  return {...series, seasons};
};

/**
 * ({stories, series}, {lang?, level?}) → the stories that stand alone, then the series with their
 * `seasons: [{season, episodes}]`, each easiest first. An episode whose series is gone stands alone.
 */
export const shelfOf = ({stories, series}, filters) => {
  const shown = stories.filter(story => matchesFilters(story, filters));
  const seriesIds = new Set(series.map(({id}) => id));
  const byLevel = (a, b) => LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level);
  return [
    ...shown.filter(story => !seriesIds.has(story.seriesId)).sort(byLevel),
    ...series
      .map(each => withSeasons(each, shown))
      .filter(({seasons}) => seasons.length > 0)
      .sort(byLevel),
  ];
};

/**
 * (to, for each paragraph [{start, entries}]) → {to, entries, paragraphs}: a story's lookups with each
 * entry stored once. A paragraph maps a word's offset to [{entry: its index, forms?}].
 */
export const packLookups = (to, paragraphs) => {
  const entries = [];
  const indexes = new Map();
  const refer = ({forms, ...entry}) => {
    const key = [entry.headword, entry.pos, entry.gender].join();
    if (!indexes.has(key)) {
      indexes.set(key, entries.push(entry) - 1);
    }
    return {entry: indexes.get(key), ...(forms && {forms})};
  };
  const packed = paragraphs.map(words =>
    Object.fromEntries(
      words.map(word => [word.start, word.entries.map(refer)]),
    ),
  );
  return {to, entries, paragraphs: packed};
};

/** (packed lookups, paragraph index, a word's offset) → its entries, as `GET /lookup` gives them. */
export const entriesIn = ({entries, paragraphs}, paragraph, start) =>
  (paragraphs[paragraph][start] ?? []).map(({entry, ...inContext}) => ({
    ...entries[entry],
    ...inContext,
  }));
