/** (text) → the set of its words. */
export const wordSet = text => new Set(text.trim().split(/\s+/));

/**
 * ({role: "NEXT cost, NEXT cost, …"}, cost of an unlisted pair) → (role, next role) → cost.
 * A cost is roughly minus the logarithm of how often one follows the other.
 */
export const costTable = (rows, unlisted) => {
  const parseRow = row =>
    new Map(
      row
        .split(/,\s*/)
        .map(cell => cell.split(' '))
        .map(([next, cost]) => [next, Number(cost)]),
    );
  const costs = new Map(
    Object.entries(rows).map(([role, row]) => [role, parseRow(row)]),
  );
  return (role, next) => costs.get(role)?.get(next) ?? unlisted;
};

/**
 * ([[pos, role, "lemma:form/agreement,form …", cost?]]) → Map of form → readings.
 * A lemma with no colon is its own form.
 */
export const functionWordTable = groups => {
  const table = new Map();
  for (const [pos, role, words, cost = 0] of groups) {
    for (const word of wordSet(words)) {
      const [head, forms = head] = word.split(':');
      for (const item of forms.split(',')) {
        const [form, agreement = ''] = item.split('/');
        const lemma = head.split('/')[0];
        table.set(form, [
          ...(table.get(form) ?? []),
          {lemma, pos, role, agreement, cost},
        ]);
      }
    }
  }
  return table;
};
