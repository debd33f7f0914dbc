export {default as CardFormScreen} from './CardFormScreen';
export {default as DeckFormScreen} from './DeckFormScreen';
export {default as DeckPicker} from './DeckPicker';
export {default as GoneScreen} from './GoneScreen';
export {suggestedLanguages} from './suggestedLanguages';
