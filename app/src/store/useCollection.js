import {NavigationContext} from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import {useCollectionStore} from './collection';

/**
 * (read(collection), deps) → what it reads, kept current. A screen that is covered by another
 * catches up when it returns, so that a rating redraws Review alone.
 */
export const useCollection = (read, deps = []) => {
  const navigation = useContext(NavigationContext);
  const seen = useRef(useCollectionStore.getState());
  const subscribe = useCallback(
    notify => {
      const stops = [
        useCollectionStore.subscribe(notify),
        navigation?.addListener('focus', notify),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  const {collection, revision} = useSyncExternalStore(subscribe, () => {
    if (navigation?.isFocused() ?? true) {
      seen.current = useCollectionStore.getState();
    }
    return seen.current;
  });
  // eslint-disable-next-line react-hooks/exhaustive-deps
  return useMemo(() => read(collection), [collection, revision, ...deps]);
};
