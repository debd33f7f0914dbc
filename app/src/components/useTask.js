import {useRef, useState} from 'react';

/** (async work) → {run, busy, error}. A second `run` during the first is ignored. */
export const useTask = work => {
  const [state, setState] = useState({busy: false, error: null});
  const running = useRef(false);
  const run = async (...args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({busy: true, error: null});
    let error = null;
    try {
      await work(...args);
    } catch (failure) {
      error = failure;
    }
    running.current = false;
    setState({busy: false, error});
  };
  return {...state, run};
};
