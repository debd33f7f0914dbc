// Android refuses a value of more than about 2 MB, which 100 of the longest cards can pass.
const CHANGES_PER_PART = 80;
const PREFIX = 'journal/';

const partKey = (id, index, count) =>
  `${PREFIX}${id}/${String(index).padStart(6, '0')}/${count}`;

/** The changes that the server has not confirmed, in order. Writing an entry is the commit. */
export class Journal {
  constructor({storage, newId, exclusive}) {
    this.storage = storage;
    this.newId = newId;
    this.exclusive = exclusive;
    this.count = 0;
  }

  /**
   * () → [{id, changes}]. An entry with a part missing was never committed, and is removed, so
   * call this within `exclusive`.
   */
  async read() {
    const keys = await this.storage.keys(PREFIX);
    const values = await this.storage.getMany(keys);
    const entries = new Map();
    keys.forEach((key, index) => {
      const [, id, , count] = key.split('/');
      this.count = Math.max(this.count, parseInt(id, 10));
      if (!entries.has(id)) {
        entries.set(id, {id, changes: [], missing: Number(count)});
      }
      if (values[index]) {
        const entry = entries.get(id);
        entry.changes.push(...JSON.parse(values[index]));
        entry.missing -= 1;
      }
    });
    const all = [...entries.values()];
    await this.drop(
      all.filter(entry => entry.missing > 0).map(entry => entry.id),
    );
    return all.filter(entry => entry.missing === 0);
  }

  /** (changes) → their entry, once it is stored. */
  async append(changes) {
    this.count += 1;
    // The random end keeps two browser tabs from choosing the same key.
    const id = `${String(this.count).padStart(10, '0')}-${this.newId().slice(0, 8)}`;
    const count = Math.ceil(changes.length / CHANGES_PER_PART);
    const parts = Array.from({length: count}, (_, index) => [
      partKey(id, index, count),
      JSON.stringify(
        changes.slice(index * CHANGES_PER_PART, (index + 1) * CHANGES_PER_PART),
      ),
    ]);
    // A rating is one part, and never waits for a sync or another tab.
    await (count === 1
      ? this.write(parts)
      : this.exclusive(() => this.write(parts)));
    return {id, changes};
  }

  async write(parts) {
    try {
      await this.storage.setMany(parts);
    } catch (error) {
      await this.storage.remove(parts.map(([key]) => key));
      throw error;
    }
  }

  /** (entry ids) */
  async drop(ids) {
    if (ids.length > 0) {
      const dropped = new Set(ids);
      const keys = await this.storage.keys(PREFIX);
      await this.storage.remove(
        keys.filter(key => dropped.has(key.split('/')[1])),
      );
    }
  }
}
