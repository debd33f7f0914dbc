import {setImmediate} from 'node:timers/promises';
import {packLookups} from '#core/stories';
import {analyse} from '../../lexicon/index.js';

const KEPT = 40;

const lookUpEveryWord = async (lexicon, {lang: from, paragraphs}, to) => {
  const looked = [];
  for (const text of paragraphs) {
    const words = analyse(text, from);
    looked.push(
      words.map(({start}, index) => ({
        start,
        entries: lexicon.entriesAt(text, words, index, {from, to}),
      })),
    );
    // A long story must not hold up other learners' requests.
    await setImmediate();
  }
  return packLookups(to, looked);
};

/** (lexicon) → (story, to) → its packed lookups. The latest are kept until their story is edited. */
export const storyLookups = lexicon => {
  const kept = new Map();
  return async (story, to) => {
    const key = `${story.id} ${to}`;
    if (kept.get(key)?.story !== story) {
      kept.set(key, {
        story,
        lookups: await lookUpEveryWord(lexicon, story, to),
      });
    }
    const {lookups} = kept.get(key);
    if (kept.size > KEPT) {
      kept.delete(kept.keys().next().value);
    }
    return lookups;
  };
};
