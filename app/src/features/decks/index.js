export {default as DeckScreen} from './DeckScreen';
export {default as BrowseScreen} from './BrowseScreen';
export {default as CardFace} from './CardFace';
export {default as CardHistoryScreen} from './CardHistoryScreen';
export {default as DeckSelect} from './DeckSelect';
