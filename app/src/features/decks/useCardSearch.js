/* global performance */
import {cardIndexOf, findCards} from '@exam-prep/core/search';
import {useDeferredValue, useEffect, useState} from 'react';
import {useCollection} from '../../store/useCollection';

const SLICE_MS = 8;
// Folding this few on demand is quicker than waiting for them.
const FEW_BLOCKS = 4;

const NO_CARDS = [];

/** Folds the cards' text in short slices between frames, and redraws when it is done. */
const usePreparedIndex = (deckId, isOpen) => {
  const [rounds, setRounds] = useState(0);
  const blocks = useCollection(
    collection => (isOpen ? cardIndexOf(collection).unprepared(deckId) : []),
    [deckId, isOpen, rounds],
  );
  const isReady = blocks.length <= FEW_BLOCKS;
  useEffect(() => {
    if (isReady) {
      return;
    }
    const waiting = [...blocks];
    const work = () => {
      const end = performance.now() + SLICE_MS;
      do {
        waiting.pop().prepare();
      } while (waiting.length > 0 && performance.now() < end);
      if (waiting.length > 0) {
        timer = setTimeout(work);
      } else {
        setRounds(count => count + 1);
      }
    };
    let timer = setTimeout(work);
    return () => clearTimeout(timer);
  }, [blocks, isReady]);
  return isReady;
};

/** (deckId | undefined, whether the search is on show) → the `cards` that match, and its controls. */
export const useCardSearch = (deckId, isOpen) => {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(null);
  const wanted = useDeferredValue(query).trim();
  const isWaiting = !usePreparedIndex(deckId, isOpen) && wanted !== '';
  const cards = useCollection(
    collection =>
      isWaiting
        ? NO_CARDS
        : findCards(collection, {deckId, query: wanted, filter}),
    [deckId, wanted, filter, isWaiting],
  );
  const clear = () => {
    setQuery('');
    setFilter(null);
  };
  return {cards, isWaiting, query, setQuery, filter, setFilter, clear};
};
