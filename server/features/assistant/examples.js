import {sentenceAround, wordKey, wordsOf} from '#core/words';
import {sentenceKind} from '../sentences/kind.js';
import {storyKind} from '../stories/kinds.js';

const MOST = 2;

const spaced = (text, lang) =>
  ` ${wordsOf(text, lang)
    .map(word => wordKey(word.text))
    .join(' ')} `;

const sentencesOf = paragraph => {
  const sentences = [];
  for (let offset = 0; offset < paragraph.length;) {
    const {sentence, at} = sentenceAround(paragraph, offset);
    sentences.push(sentence);
    offset += Math.max(1, sentence.length - at + 1);
  }
  return [...new Set(sentences)];
};

// By the store's own array, so that each is made again when an editor changes the stories.
const indexes = new WeakMap();

const storySentences = stories => {
  if (!indexes.has(stories)) {
    const sentences = stories.flatMap(({lang, paragraphs}) =>
      paragraphs
        .flatMap(sentencesOf)
        .map(text => ({lang, text, words: spaced(text, lang)})),
    );
    indexes.set(
      stories,
      sentences.sort((a, b) => a.text.length - b.text.length),
    );
  }
  return indexes.get(stories);
};

/** (content store, lang, lookup entry) → [{text, translation?}] from the sentences, WordNet and stories. */
export const examplesOf = async (
  content,
  lang,
  {headword, lemma, pos, definitions = []},
) => {
  const words = spaced(headword, lang);
  const practice =
    lang === 'fr' ? await content.published(sentenceKind.name) : [];
  const stories = storySentences(await content.published(storyKind.name));
  return [
    ...practice
      .filter(({tokens}) =>
        tokens.some(token => token.lemma === lemma && token.pos === pos),
      )
      .map(({fr, en}) => ({text: fr, translation: en})),
    // WordNet's example for a sense may use a synonym instead.
    ...definitions
      .filter(
        ({example}) =>
          example && spaced(example, lang).includes(words.trimEnd()),
      )
      .map(({example}) => ({text: example})),
    ...stories
      .filter(
        sentence => sentence.lang === lang && sentence.words.includes(words),
      )
      .map(({text}) => ({text})),
  ].slice(0, MOST);
};
