// A sitting is {stages, timed, state, stage, page, deadline, pageDeadline, answers, recorded,
// lostRecordings}, with times in ms. Each function here gives the sitting that follows.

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
  enterStage(
    {
      stages,
      timed,
      state: 'in_progress',
      answers: {},
      recorded: [],
      lostRecordings: {},
    },
    0,
    now,
  );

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

/** (sitting) → whether a recording of its page's task has begun and is not stored whole. */
export const hasOpenTake = ({state, stages, stage, page, lostRecordings}) =>
  state === 'in_progress' &&
  stages[stage].pages[page].some(id => id in lostRecordings);

/**
 * (sitting, Speaking item, now) → with a take begun, and what is left of the preparation given up.
 * A take counts as lost until it is stored, so no crash can make it look skipped. One that replaces
 * a lost take gets the whole speaking time.
 */
export const openTake = (sitting, {id, timeLimitSec}, now) => {
  const limit = hasOpenTake(sitting) ? Infinity : sitting.deadline;
  return {
    ...sitting,
    deadline: sitting.timed ? Math.min(limit, now + 1000 * timeLimitSec) : null,
    lostRecordings: {...sitting.lostRecordings, [id]: 'recording_lost'},
  };
};

/** (sitting, item id, whether the take ran to its end) → with its audio noted as stored. */
export const keepTake = (sitting, itemId, isWhole) => {
  const {[itemId]: _, ...others} = sitting.lostRecordings;
  return {
    ...sitting,
    recorded: [...new Set([...sitting.recorded, itemId])],
    lostRecordings: isWhole ? others : sitting.lostRecordings,
  };
};

/**
 * (sitting, now) → past every deadline gone by. Each timer starts as the one before reaches zero.
 * No timer closes a page over an open take.
 */
export const catchUp = (sitting, now) => {
  const {deadline, pageDeadline} = sitting;
  const closing = Math.min(deadline, pageDeadline ?? Infinity);
  if (deadline === null || closing > now || hasOpenTake(sitting)) {
    return sitting;
  }
  return catchUp(
    closing === deadline
      ? enterStage(sitting, sitting.stage + 1, closing)
      : goForward(sitting, closing),
    now,
  );
};
