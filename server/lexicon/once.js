/** (make) → a function that calls `make` the first time and then repeats its result. */
export const once = make => {
  let value;
  return () => (value ??= make());
};
