import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

/** ('active' | 'background') tells the app that it has returned or been left. */
export const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    const {calls, results} = AppState.addEventListener.mock;
    calls.forEach(([event, listener], place) => {
      const isRemoved = results[place].value.remove.mock.calls.length > 0;
      if (event === 'change' && !isRemoved) {
        listener(state);
      }
    });
  });
