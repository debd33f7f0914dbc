import {useEffect, useState} from 'react';

const DOUBLE_TAP_MS = 250;

/** (step, the step before mounting?) → false for a moment after it changes, so that a double tap cannot hit what just appeared. */
export const useSettled = (step, before = step) => {
  const [settled, setSettled] = useState(before);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(step), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settled === step;
};
