import {attemptLevel, itemsOf} from '#core/exams';

/** (stored attempt, with or without its sets) → the same with `skillScores` and `level`. */
export const summaryView = attempt => ({
  ...attempt,
  level: attemptLevel(attempt.results).level,
  skillScores: Object.fromEntries(
    Object.entries(attempt.results)
      .filter(([, {score}]) => score !== null)
      .map(([skill, {score}]) => [skill, score]),
  ),
});

export const attemptView = ({sets, ...attempt}) => ({
  ...summaryView(attempt),
  itemIds: sets.flatMap(set => set.items.map(item => item.id)),
});

const withoutKey = ({answerIndex, explanation, ...item}) => item;

const withoutTranslations = set => ({
  ...set,
  passageTranslation: null,
  recordings: set.recordings.map(one => ({...one, translation: null})),
  items: set.items.map(item => ({
    ...item,
    translation: null,
    translations: {},
  })),
});

/** (stored attempt) → {attempt, items, sets}, less what must wait for the submission. */
export const paperView = attempt => {
  const isOpen = attempt.state === 'in_progress';
  const sets =
    isOpen && !attempt.learningMode
      ? attempt.sets.map(withoutTranslations)
      : attempt.sets;
  return {
    attempt: attemptView(attempt),
    items: isOpen ? itemsOf(sets).map(withoutKey) : itemsOf(sets),
    sets: sets.map(({items, ...set}) => set),
  };
};
