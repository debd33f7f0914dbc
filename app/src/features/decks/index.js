export {default as DeckScreen} from './DeckScreen';
