import {readingMinutes} from '#core/stories';
import {SENTENCE_SETS} from '../../sentences/guide.js';
import {sentenceKind} from '../../sentences/kind.js';
import {storyKind} from '../../stories/kinds.js';
import {rankOf, standingOf} from '../level.js';
import {notice} from '../notice.js';
import {shuffled} from '../shuffled.js';

const STORIES = 3;
const SETS = 2;

const opensASeries = ({season, episode}) =>
  (season ?? 1) === 1 && (episode ?? 1) === 1;

const storiesNear = async ({app, lang}, level) => {
  const distance = story => Math.abs(rankOf(story.level) - rankOf(level));
  const stories = await app.content.published(storyKind.name);
  return shuffled(
    stories.filter(story => story.lang === lang && opensASeries(story)),
  )
    .sort(
      (a, b) => distance(a) - distance(b) || rankOf(a.level) - rankOf(b.level),
    )
    .slice(0, STORIES)
    .map(story => ({
      type: 'open_story',
      payload: {
        storyId: story.id,
        title: story.title,
        lang,
        level: story.level,
        minutes: readingMinutes(story),
      },
    }));
};

// The practice sentences are French, at A1.
const sentenceSetsFor = async ({app, user, lang}, level) => {
  if (lang !== 'fr' || rankOf(level) > rankOf('A2')) {
    return [];
  }
  const sentences = await app.content.published(sentenceKind.name);
  const used = new Set(sentences.map(sentence => sentence.setId));
  return shuffled(SENTENCE_SETS.filter(set => used.has(set.id)))
    .slice(0, SETS)
    .map(set => ({
      type: 'open_sentences',
      payload: {setId: set.id, title: set.names[user.uiLang], level: 'A1'},
    }));
};

/** Finds the stories nearest to the learner's reading level, and sentence sets for a beginner. */
export const findLessons = async request => {
  const {level, basis} = await standingOf(request, 'reading');
  const actions = [
    ...(await storiesNear(request, level)),
    ...(await sentenceSetsFor(request, level)),
  ];
  if (actions.length === 0) {
    return notice('no_lessons');
  }
  return {
    source: 'app',
    text: `Lessons for ${level}: ${actions.map(({payload}) => payload.title).join('; ')}.`,
    result: {kind: 'lessons', level, basis},
    actions,
  };
};
