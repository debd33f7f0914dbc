// The screen gets its turn between two calls to storage, so these bound each pause.
const SEGMENT_CHARACTERS = 64_000;
const SEGMENTS_PER_READ = 16;

/** JSON rows in numbered segments. Rows are only added, and a later one stands for an earlier. */
export class RowLog {
  constructor(storage, name) {
    this.storage = storage;
    this.prefix = `${name}/`;
  }

  /** (visit(row), isWanted(segment's text)?) → how many rows were read. */
  async read(visit, isWanted = () => true) {
    const keys = await this.storage.keys(this.prefix);
    const reads = [];
    while (keys.length > 0) {
      reads.push(this.storage.getMany(keys.splice(0, SEGMENTS_PER_READ)));
    }
    // The first failure is thrown below; this keeps the others from going unheard.
    Promise.allSettled(reads);
    let count = 0;
    while (reads.length > 0) {
      for (const segment of await reads.shift()) {
        const rows = isWanted(segment) ? JSON.parse(segment) : [];
        rows.forEach(visit);
        count += rows.length;
      }
    }
    return count;
  }

  async append(rows) {
    if (rows.length > 0) {
      const lastKey = (await this.storage.keys(this.prefix)).at(-1);
      const opening = lastKey
        ? (await this.storage.get(lastKey)).slice(1, -1)
        : '';
      await this.write(this.numberOf(lastKey), opening, rows);
    }
  }

  /** Replaces every row. Stopped at any point, the log still reads the same. */
  async rewrite(rows) {
    const oldKeys = await this.storage.keys(this.prefix);
    try {
      await this.write(this.numberOf(oldKeys.at(-1)) + 1, '', rows);
    } catch (error) {
      // Storage is full: half a copy would take the room that new work needs.
      const keys = await this.storage.keys(this.prefix);
      await this.storage.remove(keys.slice(oldKeys.length));
      throw error;
    }
    await this.storage.remove(oldKeys);
  }

  numberOf(key) {
    return key ? Number(key.slice(this.prefix.length)) : 0;
  }

  async write(firstNumber, opening, rows) {
    let number = firstNumber;
    let text = opening;
    const save = () =>
      this.storage.set(
        this.prefix + String(number).padStart(8, '0'),
        `[${text}]`,
      );
    for (const row of rows) {
      if (text.length > SEGMENT_CHARACTERS) {
        await save();
        number += 1;
        text = '';
      }
      text += (text && ',') + JSON.stringify(row);
    }
    await save();
  }
}
