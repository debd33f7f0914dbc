import {useEffect} from 'react';

/** While `when` holds, the browser asks before its tab is closed or reloaded. */
export const useCloseGuard = when =>
  useEffect(() => {
    if (when) {
      const ask = event => event.preventDefault();
      window.addEventListener('beforeunload', ask);
      return () => window.removeEventListener('beforeunload', ask);
    }
  }, [when]);
