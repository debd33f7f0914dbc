export {default as AnswerPlayback} from './AnswerPlayback';
export {default as ExamText} from './ExamText';
export {default as Material} from './Material';
export {PaperContext} from './PaperContext';
export {default as PlayButton} from './PlayButton';
export {default as Prompt} from './Prompt';
export {default as Replay} from './Replay';
export {default as RunnerScreen} from './RunnerScreen';
export {default as Task} from './Task';
