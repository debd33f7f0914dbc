export {beginSitting} from './begin';
export {answerAddress, mediaAddress} from './media';
export {beginTake, endTake, useRecorderStatus} from './recorder';
export {
  advance,
  readPaper,
  removeSitting,
  runClock,
  setAnswer,
  setHeard,
  useSitting,
  useSittings,
} from './sittings';
export {askForFeedback} from './submissions';
export * from './labels';
