import {useCallback, useMemo, useState} from 'react';

/** Selection among `cards`. Only those on show count, so a search never hides what an action touches. */
export const useSelection = cards => {
  const [marked, setMarked] = useState(null);
  const ids = useMemo(
    () =>
      marked
        ? cards.filter(card => marked.has(card.id)).map(card => card.id)
        : [],
    [cards, marked],
  );
  const toggle = useCallback(
    ({id}) =>
      setMarked(old => {
        const next = new Set(old);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  return {
    isActive: marked !== null,
    ids,
    isAll: ids.length === cards.length,
    has: card => marked?.has(card.id),
    toggle,
    select: some => setMarked(new Set(some.map(card => card.id))),
    end: () => setMarked(null),
  };
};
