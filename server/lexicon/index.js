export {Lexicon} from './Lexicon.js';
export {analyse} from './analyse.js';
export {conjugate} from './french/verbs.js';
export {PARTS_OF_SPEECH, loadWordLists} from './meanings/wordLists.js';
export {remembered} from './remembered.js';
