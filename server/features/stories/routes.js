import {episodesOf, matchesFilters, readingMinutes} from '#core/stories';
import {meaningLanguage} from '#core/words';
import {notFound} from '../../errors.js';
import {seriesKind, storyKind} from './kinds.js';
import {listStories, readStory} from './schemas.js';
import {storyLookups} from './storyLookups.js';

export default async app => {
  await app.content.register(storyKind);
  await app.content.register(seriesKind);
  const lookupsOf = storyLookups(app.lexicon);

  app.get('/stories', {schema: listStories}, async ({query}) => {
    const stories = (await app.content.published('story'))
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
    async ({params, query, user}) => {
      const stories = await app.content.published('story');
      const story = stories.find(({id}) => id === params.id);
      if (!story) {
        throw notFound();
      }
      const episodes = story.seriesId
        ? episodesOf(stories, story.seriesId)
        : [];
      const to = meaningLanguage(story.lang, query.to ?? user.nativeLang);
      return {
        story,
        next: episodes[episodes.indexOf(story) + 1] ?? null,
        lookups: await lookupsOf(story, to),
      };
    },
  );
};
