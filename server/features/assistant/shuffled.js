/** (list) → its items in a random order. */
export const shuffled = list =>
  list
    .map(item => ({item, place: Math.random()}))
    .sort((a, b) => a.place - b.place)
    .map(({item}) => item);
