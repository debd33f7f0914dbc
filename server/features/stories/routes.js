import {episodesOf, matchesFilters, readingMinutes} from '#core/stories';
import {meaningLanguage} from '#core/words';
import {notFound} from '../../errors.js';
import {remembered} from '../../lexicon/index.js';
import {precompress, sendPrecompressed} from '../../precompressed.js';
import {seriesKind, storyKind} from './kinds.js';
import {listStories, readStory} from './schemas.js';
import {storyLookups} from './storyLookups.js';

const REPLIES_KEPT = 40;
const WARMED = 20;

export default async app => {
  await app.content.register(storyKind);
  await app.content.register(seriesKind);
  const storyReply = remembered(
    REPLIES_KEPT,
    async ({story, next, to}, reply) =>
      precompress(reply, {
        story,
        next,
        lookups: await storyLookups(app.lexicon, story, to),
      }),
    contents => JSON.stringify(contents),
  );

  // A word is slow to look up only the first time, so that is done while the first reader chooses.
  let warming;
  const warm = async (stories, nativeLang) => {
    for (const story of stories.slice(0, WARMED)) {
      await storyLookups(
        app.lexicon,
        story,
        meaningLanguage(story.lang, nativeLang),
      );
    }
  };

  app.get('/stories', {schema: listStories}, async ({query, user, log}) => {
    const published = await app.content.published('story');
    warming ??= warm(published, user.nativeLang).catch(error =>
      log.error(error),
    );
    const stories = published
      .filter(story => matchesFilters(story, query))
      .map(story => ({
        ...story,
        minutes: readingMinutes(story),
        ...(query.brief && {paragraphs: undefined}),
      }));
    const seriesIds = new Set(stories.map(story => story.seriesId));
    const series = await app.content.published('series');
    return {stories, series: series.filter(({id}) => seriesIds.has(id))};
  });

  app.get(
    '/stories/:id',
    {schema: readStory},
    async ({params, query, user}, reply) => {
      const stories = await app.content.published('story');
      const story = stories.find(({id}) => id === params.id);
      if (!story) {
        throw notFound();
      }
      const episodes = story.seriesId
        ? episodesOf(stories, story.seriesId)
        : [];
      const to = meaningLanguage(story.lang, query.to ?? user.nativeLang);
      const next = episodes[episodes.indexOf(story) + 1] ?? null;
      return sendPrecompressed(
        reply,
        await storyReply({story, next, to}, reply),
      );
    },
  );
};
