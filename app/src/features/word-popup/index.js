export {default as ConjugationTable} from './ConjugationTable';
export {default as SaveToDeck} from './SaveToDeck';
export {default as TappableText} from './TappableText';
export {preferredMeaningLang} from './meaningLang';
