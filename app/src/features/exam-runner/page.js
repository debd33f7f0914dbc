import {EXAMS} from '@exam-prep/core/exams';
import {clipsOf} from './clips';

/**
 * (sitting, paper) → {items, set, stageIds, clip, hidesQuestions}: what its page shows. `clip` is
 * the audio still to be heard in a timed sitting.
 */
export const pageOf = (sitting, paper) => {
  const {pages, skill} = sitting.stages[sitting.stage];
  const items = paper.items.filter(({id}) => pages[sitting.page].includes(id));
  const set = paper.sets.find(({id}) => id === items[0].setId);
  const clip = sitting.timed
    ? clipsOf(set, items).find(({key}) => sitting.heard[key] !== true)
    : undefined;
  const {questionsAfterAudio} = EXAMS[sitting.exam].sections[skill];
  return {
    items,
    set,
    stageIds: pages.flat(),
    clip,
    hidesQuestions: Boolean(questionsAfterAudio && clip && !clip.isQuestion),
  };
};
