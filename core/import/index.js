export {cardsOfTable, parseCards} from './cards.js';
export {cardsToCsv} from './csv.js';
export {addCardsByDeck, deckLike} from './decks.js';
export {IMPORT_LIMITS} from './limits.js';
export {isBackToFront} from './sides.js';
export {readTable} from './table.js';
