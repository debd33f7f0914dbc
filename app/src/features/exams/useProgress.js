import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {getProgress} from '../../services/api/exams';
import {useRemote} from '../../store/useRemote';
import {useSittings} from '../attempts';

/** (exam) → `useRemote`'s state, fetched again on a return to the screen and when an attempt is sent. */
export const useProgress = exam => {
  const state = useRemote(`progress/${exam}`, () => getProgress(exam));
  const isFocused = useIsFocused();
  const held = useSittings(({byId}) => Object.keys(byId).length);
  const isFirst = useRef(true);
  const {reload} = state;
  useEffect(() => {
    if (isFocused && !isFirst.current) {
      reload();
    }
    isFirst.current = false;
  }, [isFocused, held, reload]);
  return state;
};
