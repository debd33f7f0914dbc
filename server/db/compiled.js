import {CompiledQuery} from 'kysely';

class Slot {
  constructor(index) {
    this.index = index;
  }
}

// By adapter, which a database shares with its transactions.
const caches = new WeakMap();

const compile = (build, count) => {
  const slots = Array.from({length: count}, (_, index) => new Slot(index));
  const {sql, parameters} = build(...slots).compile();
  return {sql, parameters};
};

/**
 * For the queries of every request, where building the SQL costs more than running it.
 * `build(...slots)` is called once for a name and a number of values, with a stand-in for each.
 * (db, name, values, build) → rows
 */
export const runCompiled = async (db, name, values, build) => {
  const {adapter} = db.getExecutor();
  if (!caches.has(adapter)) {
    caches.set(adapter, new Map());
  }
  const cache = caches.get(adapter);
  const key = `${name}/${values.length}`;
  if (!cache.has(key)) {
    cache.set(key, compile(build, values.length));
  }
  const {sql, parameters} = cache.get(key);
  const {rows} = await db.executeQuery(
    CompiledQuery.raw(
      sql,
      parameters.map(slot =>
        slot instanceof Slot ? values[slot.index] : slot,
      ),
    ),
  );
  return rows;
};

/** (items, largest: a power of two) → runs whose lengths are powers of two, so few statements serve. */
export function* runsOf(items, largest) {
  for (let start = 0, size = largest; start < items.length; start += size) {
    while (size > items.length - start) {
      size /= 2;
    }
    yield items.slice(start, start + size);
  }
}
