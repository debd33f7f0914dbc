export {Lexicon} from './Lexicon.js';
export {headwordOf} from '#core/words';
export {analyse} from './analyse.js';
export {articlesOf} from './french/nouns.js';
export {conjugate} from './french/verbs.js';
export {PARTS_OF_SPEECH, loadWordLists} from './meanings/wordLists.js';
export {remembered} from './remembered.js';
