import {inTurn} from '../../app/src/services/inTurn.js';

/** What a killed app meets at every call that it still tries to make. */
export class Killed extends Error {}

/** A device's storage. Only the write of one key is atomic, and it can be full or be cut off. */
export class Disk {
  constructor(values = {}, shuffle = items => items) {
    this.values = new Map(Object.entries(values));
    this.shuffle = shuffle;
    this.exclusive = inTurn();
    /** How many more keys may grow. */
    this.room = Infinity;
    /** How many more keys may be written or removed before the app is killed. */
    this.fuse = Infinity;
    this.beforeSet = () => {};
  }

  /** (app: {alive}) → the app's `storage`, which it loses when it is killed. */
  openFor(app) {
    const {values} = this;
    const step = () => {
      if (app.alive && this.fuse-- <= 0) {
        this.fuse = Infinity;
        app.alive = false;
      }
      read();
    };
    const read = () => {
      if (!app.alive) {
        throw new Killed();
      }
      return values;
    };
    const set = async (key, value) => {
      await this.beforeSet(key);
      step();
      if (value.length > (values.get(key)?.length ?? 0) && this.room-- <= 0) {
        throw new Error('The disk is full.');
      }
      values.set(key, value);
    };
    return {
      get: async key => read().get(key) ?? null,
      getMany: async keys => keys.map(key => read().get(key) ?? null),
      keys: async prefix =>
        [...read().keys()].filter(key => key.startsWith(prefix)).sort(),
      set,
      setMany: async entries => {
        for (const [key, value] of this.shuffle(entries)) {
          await set(key, value);
        }
      },
      remove: async keys => {
        for (const key of this.shuffle(keys)) {
          step();
          values.delete(key);
        }
      },
    };
  }

  keysUnder(folder) {
    return [...this.values.keys()].filter(key => key.includes(`/${folder}/`));
  }
}
