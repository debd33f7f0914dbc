export {default as ConjugationTable} from './ConjugationTable';
export {default as SaveToDeck} from './SaveToDeck';
export {default as TappableText} from './TappableText';
export {default as WordPopup} from './WordPopup';
export {preferredMeaningLang, useMeaningLang} from './meaningLang';
