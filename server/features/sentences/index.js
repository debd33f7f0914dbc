export {GRAMMAR_RULES, SENTENCE_SETS} from './guide.js';
export {sentenceKind} from './kind.js';
export {proposeAnalysis} from './propose.js';
