import {RATINGS} from '@exam-prep/core';
import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect} from 'react';
import {watchKeys} from '../../services/keyboard';

/** Space shows the answer, 1 to 4 rate it, and Z undoes. */
export const useReviewKeys = ({card, revealed, reveal, rate, undo}) => {
  const focused = useIsFocused();
  useLayoutEffect(() => {
    const keys = {KeyZ: undo, Space: card && !revealed && reveal};
    RATINGS.forEach((rating, index) => {
      keys[`Digit${index + 1}`] = keys[`Numpad${index + 1}`] =
        revealed && (() => rate(rating));
    });
    return focused ? watchKeys(keys) : undefined;
  });
};
