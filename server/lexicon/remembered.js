/** (limit, make(...args), keyOf?) → `make`, keeping its latest results. Callers must not alter them. */
export const remembered = (
  limit,
  make,
  keyOf = (...args) => args.join('\t'),
) => {
  const results = new Map();
  return (...args) => {
    const key = keyOf(...args);
    if (!results.has(key)) {
      if (results.size >= limit) {
        results.delete(results.keys().next().value);
      }
      results.set(key, make(...args));
    }
    return results.get(key);
  };
};
