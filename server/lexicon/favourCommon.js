/**
 * (a word's readings, isCommon(lemma, pos), {alone, besideCommon}, a cost for them all) → the readings,
 * with the uncommon ones dearer, and dearer still where the word has a common one.
 */
export const favourCommon = (readings, isCommon, costs, surcharge) => {
  const common = readings.filter(({lemma, pos}) => isCommon(lemma, pos));
  const uncommon = common.length > 0 ? costs.besideCommon : costs.alone;
  return readings.map(reading => ({
    ...reading,
    cost: reading.cost + surcharge + (common.includes(reading) ? 0 : uncommon),
  }));
};
