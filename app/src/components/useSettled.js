import {useEffect, useState} from 'react';

// Android counts two taps up to 300 ms apart as a double tap.
const DOUBLE_TAP_MS = 350;

/** (step, the step before mounting?) → false for a moment after it changes, so that a double tap cannot hit what just appeared. */
export const useSettled = (step, before = step) => {
  const [settled, setSettled] = useState(before);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settled === step;
};
