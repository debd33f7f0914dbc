import {setImmediate} from 'node:timers/promises';
import {packLookups} from '#core/stories';
import {analyse} from '../../lexicon/index.js';

/** (lexicon, story, language of the meanings) → the packed lookups of its every word. */
export const storyLookups = async (lexicon, {lang: from, paragraphs}, to) => {
  const looked = [];
  for (const text of paragraphs) {
    // A long story must not hold up other learners' requests.
    await setImmediate();
    looked.push(
      analyse(text, from).map(word => ({
        start: word.start,
        entries: lexicon.entriesOf(word, {from, to}),
      })),
    );
  }
  return packLookups(to, looked);
};
