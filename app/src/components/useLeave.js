import {useEffect, useState} from 'react';

/** () → [isLeaving, leave(go)]. `go` runs after a redraw, by when a LeaveGuard has stood down. */
export const useLeave = () => {
  const [exit, setExit] = useState(null);
  useEffect(() => {
    exit?.go();
  }, [exit]);
  return [Boolean(exit), go => setExit({go})];
};
