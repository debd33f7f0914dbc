import {sentenceAround} from '#core/words';
import {sentenceKind} from '../sentences/kind.js';
import {storyKind} from '../stories/kinds.js';

const MOST = 2;
const STORY_SENTENCES_COMPARED = 20;

const startOfWord = headword =>
  `(?<![\\p{L}-])${headword.replace(/[$(-+.?[-^{-}]/g, '\\$&').replace(/['’]/g, "['’]")}`;

const shortStorySentences = (stories, headword) => {
  const wholeWord = new RegExp(`${startOfWord(headword)}(?![\\p{L}'’-])`, 'iu');
  const found = new Set();
  for (const paragraph of stories.flatMap(story => story.paragraphs)) {
    const at = paragraph.search(wholeWord);
    if (at >= 0) {
      found.add(sentenceAround(paragraph, at).sentence);
    }
    if (found.size === STORY_SENTENCES_COMPARED) {
      break;
    }
  }
  return [...found].sort((a, b) => a.length - b.length);
};

/** (content store, lang, lookup entry) → [{text, translation?}] from the sentences, WordNet and stories. */
export const examplesOf = async (
  content,
  lang,
  {headword, lemma, pos, definitions = []},
) => {
  const practice =
    lang === 'fr' ? await content.published(sentenceKind.name) : [];
  const stories = await content.published(storyKind.name);
  const anyForm = new RegExp(startOfWord(headword), 'iu');
  return [
    ...practice
      .filter(({tokens}) =>
        tokens.some(token => token.lemma === lemma && token.pos === pos),
      )
      .map(({fr, en}) => ({text: fr, translation: en})),
    // WordNet's example for a sense may use a synonym instead.
    ...definitions
      .filter(({example}) => example && anyForm.test(example))
      .map(({example}) => ({text: example})),
    ...shortStorySentences(
      stories.filter(story => story.lang === lang),
      headword,
    ).map(text => ({text})),
  ].slice(0, MOST);
};
