import {setImmediate} from 'node:timers/promises';
import {packLookups} from '#core/stories';
import {analyse, remembered} from '../../lexicon/index.js';

const KEPT = 40;

const lookUpEveryWord = async (lexicon, {lang: from, paragraphs}, to) => {
  const looked = [];
  for (const text of paragraphs) {
    looked.push(
      analyse(text, from).map(word => ({
        start: word.start,
        entries: lexicon.entriesOf(word, {from, to}),
      })),
    );
    // A long story must not hold up other learners' requests.
    await setImmediate();
  }
  return packLookups(to, looked);
};

/** (lexicon) → (story, to) → its packed lookups. The latest are kept until their text is edited. */
export const storyLookups = lexicon =>
  remembered(
    KEPT,
    (story, to) => lookUpEveryWord(lexicon, story, to),
    ({lang, paragraphs}, to) => JSON.stringify([lang, to, paragraphs]),
  );
