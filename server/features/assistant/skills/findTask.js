import {assemble, indexBank, isObjective, partsOf} from '#core/exams';
import {LEVELS} from '#core/words';
import {examSet} from '../../exams/kind.js';
import {readSeen} from '../../exams/queries.js';
import {rankOf, standingOf} from '../level.js';
import {notice} from '../notice.js';
import {shuffled} from '../shuffled.js';

const difficultyOf = sets => {
  const ranks = sets
    .flatMap(set => set.items)
    .map(item => rankOf(item.difficulty));
  return Math.round(ranks.reduce((sum, rank) => sum + rank) / ranks.length);
};

/**
 * Finds the exam part nearest to the learner's level, unseen if it can: in the skill asked for, else
 * their weakest, else one that is marked at once.
 */
export const findTask = async request => {
  const {app, user, examSkill} = request;
  const {exam, weakest, level, basis} = await standingOf(request, examSkill);
  const wanted = examSkill ?? weakest;
  const bank = indexBank(await app.content.published(examSet.name));
  const seen = await readSeen(app.db, user.id);

  const tasks = partsOf({exam}).flatMap(({skill, part}) => {
    const sets = assemble(bank, {exam, skill, part}, seen, Math.random);
    if (!sets) {
      return [];
    }
    const rank = difficultyOf(sets);
    return {
      payload: {exam, skill, part, level: LEVELS[rank]},
      isOtherSkill: wanted ? skill !== wanted : !isObjective(skill),
      distance: Math.abs(rank - rankOf(level)),
      isSeen: sets.some(set => seen.has(set.id)),
    };
  });
  const [best] = shuffled(tasks).sort(
    (a, b) =>
      a.isOtherSkill - b.isOtherSkill ||
      a.distance - b.distance ||
      a.isSeen - b.isSeen,
  );
  if (!best) {
    return notice('no_task');
  }
  const {payload} = best;
  return {
    source: 'app',
    text: `Try ${exam.toUpperCase()} ${payload.skill}, part ${payload.part} (about ${payload.level}).`,
    result: {kind: 'task', level, basis},
    actions: [{type: 'start_task', payload}],
  };
};
