import * as idb from 'idb-keyval';

const store = idb.createStore('language-exam-prep', 'values');

// Without this, a browser short of space may clear unsent work.
navigator.storage?.persist();

export const storage = {
  get: async key => (await idb.get(key, store)) ?? null,
  getMany: keys => idb.getMany(keys, store),
  set: (key, value) => idb.set(key, value, store),
  setMany: entries => idb.setMany(entries, store),
  remove: keys => idb.delMany(keys, store),
  keys: prefix =>
    store('readonly', values =>
      idb.promisifyRequest(
        values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
      ),
    ),
};
