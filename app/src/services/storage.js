import AsyncStorage from '@react-native-async-storage/async-storage';

/** Strings by key. One `set` is atomic; `setMany` and `remove` need not be. */
export const storage = {
  get: key => AsyncStorage.getItem(key),
  getMany: async keys =>
    (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  set: (key, value) => AsyncStorage.setItem(key, value),
  setMany: async entries =>
    entries.length > 0 && AsyncStorage.multiSet(entries),
  remove: async keys => keys.length > 0 && AsyncStorage.multiRemove(keys),
  keys: async prefix =>
    (await AsyncStorage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .sort(),
};
