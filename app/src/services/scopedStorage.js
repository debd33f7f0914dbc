/** (storage, prefix) → the same storage under a prefix, with `read` and `write` for JSON values. */
export const scopedStorage = (storage, prefix) => {
  const full = key => prefix + key;
  return {
    get: key => storage.get(full(key)),
    getMany: keys => storage.getMany(keys.map(full)),
    set: (key, value) => storage.set(full(key), value),
    setMany: entries =>
      storage.setMany(entries.map(([key, value]) => [full(key), value])),
    remove: keys => storage.remove(keys.map(full)),
    keys: async start =>
      (await storage.keys(full(start))).map(key => key.slice(prefix.length)),
    read: async key => JSON.parse(await storage.get(full(key))),
    write: (key, value) => storage.set(full(key), JSON.stringify(value)),
  };
};
