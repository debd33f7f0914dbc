import {useEffect, useState} from 'react';

/** (ms) → the time, in ms, redrawing that often. */
export const useNow = everyMs => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};
