export {Lexicon} from './Lexicon.js';
export {analyse, headwordOf} from './analyse.js';
export {articlesOf} from './french/nouns.js';
export {conjugate} from './french/verbs.js';
export {PARTS_OF_SPEECH} from './meanings/wordLists.js';
