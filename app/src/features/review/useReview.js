import {planRound, restOfRound, stillPlanned, toIso} from '@exam-prep/core';
import {actions} from '@exam-prep/core/sync';
import {useLayoutEffect, useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  commit,
  getCollection,
  useCollectionStore,
} from '../../store/collection';
import {showError} from '../../store/toast';

// A card left open over a coffee is not time spent studying.
const LONGEST_LOOK_MS = 60_000;

/** Moves on to the next card. `shown` is that card as it was when chosen, so a sync cannot swap it. */
const advance = (deckId, state, first) => {
  const rest = restOfRound(
    getCollection(),
    deckId,
    toIso(Date.now()),
    state.plan,
    state.ratings.length,
  );
  return {
    ...state,
    shown: first ?? rest[0],
    left: Math.max(rest.length, first ? 1 : 0),
    shownAt: Date.now(),
    turn: state.turn + 1,
    revealed: false,
  };
};

const newRound = (deckId, before, early) =>
  advance(deckId, {
    plan: planRound(getCollection(), deckId, toIso(Date.now()), early),
    ratings: [],
    turn: before?.turn ?? 0,
    earlier: before?.ratings.length > 0 ? before : before?.earlier,
  });

/** (deckId?) → one sitting: the card on show, this round's ratings, and what can be done next. */
export const useReview = deckId => {
  const [state, setState] = useState(() => newRound(deckId));
  const busyTurn = useRef(null);
  const onShow = useRef(null);
  // While its rating is being stored the card stays as it is, which also saves a redraw.
  const card = useCollectionStore(({collection}) =>
    busyTurn.current === state.turn
      ? onShow.current
      : state.shown && stillPlanned(collection, deckId, state.shown),
  );
  onShow.current = card;
  const deck = useCollectionStore(({collection}) =>
    collection.allDecks.get(card?.deckId),
  );

  const wasTakenAway = Boolean(state.shown) && !card;
  useLayoutEffect(() => {
    if (wasTakenAway) {
      setState(advance(deckId, state));
    }
  }, [wasTakenAway, deckId, state]);

  /** One stored step for each turn, however many taps come. */
  const step = async (action, next) => {
    if (busyTurn.current === state.turn) {
      return;
    }
    busyTurn.current = state.turn;
    try {
      setState(next(await commit(action)));
    } catch (error) {
      busyTurn.current = null;
      showError(error);
      setState({...state});
    }
  };

  const rate = rating => {
    const spentMs = Math.min(Date.now() - state.shownAt, LONGEST_LOOK_MS);
    return step(actions.rateCard(state.shown.id, rating), changes =>
      advance(deckId, {
        ...state,
        ratings: [
          ...state.ratings,
          {rating, spentMs, changes, card: state.shown},
        ],
      }),
    );
  };

  const undoFrom = state.ratings.length > 0 ? state : state.earlier;
  const undo = useLatestCallback(() => {
    const last = undoFrom.ratings.at(-1);
    return step(actions.undo(last.changes), () =>
      advance(
        deckId,
        {...undoFrom, turn: state.turn, ratings: undoFrom.ratings.slice(0, -1)},
        stillPlanned(getCollection(), deckId, last.card),
      ),
    );
  });

  return {
    card,
    deck,
    turn: state.turn,
    revealed: state.revealed,
    ratings: state.ratings,
    total: state.ratings.length + state.left,
    reveal: () => setState(current => ({...current, revealed: true})),
    rate,
    undo: undoFrom && undo,
    startRound: early => setState(newRound(deckId, state, early)),
  };
};
