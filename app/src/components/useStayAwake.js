import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Keeps the screen on while `isWanted`. A browser may refuse, and lets go whenever its tab is hidden. */
export const useStayAwake = (tag, isWanted = true) =>
  useEffect(() => {
    if (!isWanted) {
      return;
    }
    const hold = () => activateKeepAwakeAsync(tag).catch(() => {});
    let held = hold();
    const returning = AppState.addEventListener('change', state => {
      held = state === 'active' ? hold() : held;
    });
    return () => {
      returning.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(() => {});
    };
  }, [tag, isWanted]);
