export {default as SentencePracticeScreen} from './SentencePracticeScreen';
export {default as SentencesScreen} from './SentencesScreen';
