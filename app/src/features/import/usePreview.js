import {cardsOfTable} from '@exam-prep/core/import';
import {useMemo} from 'react';

const NOTHING = {cards: [], skipped: []};

/** (the result of useImport, byDeck?, isKnown?(card)) → {cards, skipped} */
export const usePreview = ({table, options}, byDeck, isKnown) =>
  useMemo(
    () =>
      table ? cardsOfTable(table, {...options, byDeck, isKnown}) : NOTHING,
    [table, options, byDeck, isKnown],
  );
