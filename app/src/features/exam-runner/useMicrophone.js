import {useCallback, useEffect, useState} from 'react';
import {askForMicrophone} from '../../services/audio';

/** () → {status: 'asking' | 'granted' | 'denied', ask(), refuse()} */
export const useMicrophone = () => {
  const [status, setStatus] = useState('asking');
  const refuse = useCallback(() => setStatus('denied'), []);
  const ask = useCallback(
    () =>
      askForMicrophone().then(
        granted => setStatus(granted ? 'granted' : 'denied'),
        refuse,
      ),
    [refuse],
  );
  useEffect(() => {
    ask();
  }, [ask]);
  return {status, ask, refuse};
};
