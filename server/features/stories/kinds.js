import {LEVELS, TEXT_LANGUAGES} from '#core/words';
import {readContentFolder} from '../../content/files.js';
import {integer, list, nullable, object, oneOf, text} from '../../schemas.js';

// With its lookups, a longer story would not fit in one stored value on Android.
const MAX_STORY_LENGTH = 30_000;

const id = {type: 'string', pattern: '^[\\w-]{1,100}$'};
const heading = {
  id,
  lang: oneOf(TEXT_LANGUAGES),
  level: oneOf(LEVELS),
  title: text(120),
};
const summary = text(300);

export const storyFields = {
  ...heading,
  seriesId: nullable(id),
  season: nullable(integer(1, 99)),
  episode: nullable(integer(1, 999)),
};
// Android's speech engine refuses a text of 4,000 characters.
export const paragraphs = list(text(3000), 200);

const problemsIf = checks =>
  checks
    .filter(([isWrong]) => isWrong)
    .map(([, field, message]) => ({field, message}));

const titleCheck = ({title}) => [!title.trim(), 'title', 'Give it a title.'];

export const storyKind = {
  name: 'story',
  schema: object({...storyFields, paragraphs}, {summary}),
  problems: story =>
    problemsIf([
      titleCheck(story),
      [
        story.paragraphs.length === 0,
        'paragraphs',
        'Write at least one paragraph.',
      ],
      ...story.paragraphs.map((paragraph, index) => [
        !paragraph.trim(),
        'paragraphs',
        `Paragraph ${index + 1} is empty.`,
      ]),
      [
        story.paragraphs.join('').length > MAX_STORY_LENGTH,
        'paragraphs',
        `A story holds at most ${MAX_STORY_LENGTH} characters. Split it into episodes.`,
      ],
      ...['season', 'episode'].map(field => [
        Boolean(story.seriesId) !== Boolean(story[field]),
        field,
        story.seriesId
          ? `A story in a series needs its ${field} number.`
          : `Choose a series, or leave the ${field} empty.`,
      ]),
    ]),
  starter: () => readContentFolder('stories'),
};

export const seriesKind = {
  name: 'series',
  schema: object(heading, {summary}),
  problems: series => problemsIf([titleCheck(series)]),
  starter: () => readContentFolder('series'),
};
