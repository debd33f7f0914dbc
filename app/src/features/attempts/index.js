export {beginSitting} from './begin';
export {answerAddress, mediaAddress} from './media';
export {beginTake, endTake, useRecordingItem} from './recorder';
export {
  advance,
  readPaper,
  removeSitting,
  setAnswer,
  setHeard,
  useSitting,
  useSittings,
} from './sittings';
export {askForFeedback, refusedRecordings} from './submissions';
export * from './labels';
