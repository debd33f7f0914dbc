import {create} from 'zustand';
import {accountStorage, useSession} from './session';
import {showError} from './toast';

/**
 * (key, initial) → {use(), get(), set(value), loaded()}: a small value that is kept on this device
 * for the signed-in account, and is read again when another signs in.
 */
export const accountValue = (key, initial) => {
  const useStore = create(() => ({value: initial}));
  let loading = Promise.resolve();
  let wasSet = false;

  const load = async user => {
    wasSet = false;
    useStore.setState({value: initial});
    const stored = user && (await accountStorage().read(key));
    if (
      stored !== null &&
      !wasSet &&
      useSession.getState().user?.id === user.id
    ) {
      useStore.setState({value: stored});
    }
  };
  const follow = ({user}, before) => {
    if (user?.id !== before.user?.id) {
      loading = load(user).catch(showError);
    }
  };
  useSession.subscribe(follow);
  follow(useSession.getState(), {});

  return {
    use: () => useStore(state => state.value),
    get: () => useStore.getState().value,
    loaded: () => loading,
    set: async value => {
      wasSet = true;
      useStore.setState({value});
      await accountStorage().write(key, value);
    },
  };
};
