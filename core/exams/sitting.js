// A sitting is {stages, timed, stage, page, deadline, pageDeadline, state}, with times in ms.
// Each function here gives the sitting that follows.

const enterStage = (sitting, stage, now) =>
  stage < sitting.stages.length
    ? {
        ...sitting,
        stage,
        page: 0,
        deadline: sitting.timed
          ? now + 1000 * sitting.stages[stage].seconds
          : null,
        pageDeadline: null,
      }
    : {...sitting, state: 'submitted', deadline: null, pageDeadline: null};

/** (stages, timed, now) → a sitting at its first page. */
export const startSitting = (stages, timed, now) =>
  enterStage({stages, timed, state: 'in_progress'}, 0, now);

/** (sitting) → whether its page is the last one under the running timer. */
export const endsStage = ({stages, stage, page}) =>
  page === stages[stage].pages.length - 1;

/** (sitting) → whether going on from its page submits it. */
export const endsSitting = sitting =>
  endsStage(sitting) && sitting.stage === sitting.stages.length - 1;

/** (sitting) → whether the page before may be opened again. */
export const canGoBack = ({stages, stage, page, timed}) =>
  timed ? page > 0 && stages[stage].revisit : page > 0 || stage > 0;

/** (sitting, now) → the next page. Time left in a stage is lost with it. */
export const goForward = (sitting, now) =>
  endsStage(sitting)
    ? enterStage(sitting, sitting.stage + 1, now)
    : {...sitting, page: sitting.page + 1, pageDeadline: null};

export const goBack = sitting => {
  if (!canGoBack(sitting)) {
    return sitting;
  }
  const {stages, stage, page} = sitting;
  return page > 0
    ? {...sitting, page: page - 1}
    : {...sitting, stage: stage - 1, page: stages[stage - 1].pages.length - 1};
};

/** (sitting, now) → with the question's own timer running, where the part has one. */
export const startAnswerTime = (sitting, now) => {
  const {answerSec} = sitting.stages[sitting.stage];
  return sitting.timed && answerSec && sitting.pageDeadline === null
    ? {...sitting, pageDeadline: now + 1000 * answerSec}
    : sitting;
};

/** (sitting, speaking time, now) → with what is left of the preparation given up. */
export const endPreparation = (sitting, speakSec, now) =>
  sitting.timed
    ? {...sitting, deadline: Math.min(sitting.deadline, now + 1000 * speakSec)}
    : sitting;

/** (sitting) → when its page closes, or null without a timer. */
export const closesAt = ({deadline, pageDeadline}) =>
  deadline === null ? null : Math.min(deadline, pageDeadline ?? Infinity);

/** (sitting, now) → past every deadline gone by. Each timer starts as the one before reaches zero. */
export const catchUp = (sitting, now) => {
  const closing = closesAt(sitting);
  if (closing === null || closing > now) {
    return sitting;
  }
  return catchUp(
    closing === sitting.deadline
      ? enterStage(sitting, sitting.stage + 1, closing)
      : goForward(sitting, closing),
    now,
  );
};
