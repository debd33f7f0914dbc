import {useCallback, useEffect, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {accountStorage} from './session';
import {useOnline} from './sync';

/**
 * (key, fetch()) → {data, error, reload}. Shows the stored answer at once, offline too, then the
 * server's. `key` names the request; with `keep: false` nothing is stored.
 */
export const useRemote = (key, fetch, {keep = true} = {}) => {
  const [state, setState] = useState({key});
  const [tries, setTries] = useState(0);
  const latestFetch = useLatestCallback(fetch);
  const online = useOnline();

  useEffect(() => {
    let current = true;
    const storage = accountStorage();
    const update = change =>
      current &&
      setState(before => ({key, ...change(before.key === key ? before : {})}));
    const stored = keep
      ? storage.read(`cache/${key}`).then(
          data =>
            update(before => ({
              ...before,
              data: before.data ?? data ?? undefined,
            })),
          () => {},
        )
      : Promise.resolve();
    latestFetch().then(
      data => {
        update(() => ({data}));
        // A full disk should not hide what has just arrived.
        return (
          keep && current && storage.write(`cache/${key}`, data).catch(() => {})
        );
      },
      error => stored.then(() => update(({data}) => ({data, error}))),
    );
    return () => {
      current = false;
    };
  }, [key, keep, tries, latestFetch]);

  const reload = useCallback(() => {
    setState(({error, ...rest}) => rest);
    setTries(count => count + 1);
  }, []);

  const {data, error} = state.key === key ? state : {};
  const waitsForNetwork = error?.code === 'offline';
  useEffect(() => {
    if (online && waitsForNetwork) {
      reload();
    }
  }, [online, waitsForNetwork, reload]);

  return {data, error, reload};
};
