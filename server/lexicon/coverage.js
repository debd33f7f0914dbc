import {headwordOf} from '#core/words';
import {readContentFolder} from '../content/files.js';
import {analyse} from './analyse.js';
import {listedMeanings} from './meanings/wordLists.js';

const EXAM_FOLDERS = {en: 'exams/celpip', fr: 'exams/tcf'};
const SNIPPET_REACH = 35;

const examTexts = ({passage, recordings, items}) => [
  passage,
  ...[...recordings, ...items.map(item => item.spokenPrompt)].flatMap(
    recording => recording?.script.map(line => line.text),
  ),
  ...items.flatMap(item => [item.prompt, ...(item.options ?? [])]),
];

/** The languages, beside English and French, that have meanings for every story and sentence. */
export const OWN_LANGUAGES = ['ar', 'fa'];

/** ('en' | 'fr', language of the meanings?) → the starter texts whose words need such a meaning. */
export const shippedTexts = async (lang, to) => {
  const stories = await readContentFolder('stories');
  const sentences = await readContentFolder('sentences');
  const examSets = OWN_LANGUAGES.includes(to)
    ? []
    : await readContentFolder(EXAM_FOLDERS[lang]);
  return [
    ...stories
      .filter(story => story.lang === lang)
      .flatMap(story => story.paragraphs),
    ...sentences.map(sentence => sentence[lang]),
    ...examSets.flatMap(examTexts),
  ].filter(text => typeof text === 'string');
};

/**
 * (texts, 'en' | 'fr', to?) → [{lemma, pos, snippet}] for each word whose likeliest reading has no
 * meaning in `to` (by default the other language), alone or in an expression. Names, numbers and lone letters need none.
 */
export const missingGlosses = (
  texts,
  from,
  to = from === 'fr' ? 'en' : 'fr',
) => {
  const hasMeaning = reading =>
    listedMeanings({lemma: headwordOf(reading), pos: reading.pos, from, to})
      .length > 0;
  const missing = new Map();
  for (const text of texts) {
    for (const {text: word, start, readings, expressions} of analyse(
      text,
      from,
    )) {
      const {pos} = readings[0];
      const lemma = headwordOf(readings[0]);
      const isExempt = pos === 'name' || pos === 'number' || lemma.length === 1;
      const key = `${lemma}\t${pos}`;
      const isExplained =
        hasMeaning(readings[0]) || expressions.some(hasMeaning);
      if (!isExempt && !isExplained && !missing.has(key)) {
        const end = start + word.length;
        const before = text.slice(Math.max(0, start - SNIPPET_REACH), start);
        const snippet = `${before}[${word}]${text.slice(end, end + SNIPPET_REACH)}`;
        missing.set(key, {lemma, pos, snippet: snippet.replace(/\s+/g, ' ')});
      }
    }
  }
  return [...missing.values()].sort((a, b) =>
    a.lemma.localeCompare(b.lemma, from),
  );
};
