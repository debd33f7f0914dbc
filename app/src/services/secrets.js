import * as SecureStore from 'expo-secure-store';

/** Strings by key, in the keychain or keystore. */
export const secrets = {
  get: key => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: key => SecureStore.deleteItemAsync(key),
};
