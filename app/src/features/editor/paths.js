/** (record, "items.0.prompt", value) → a copy with that value. */
export const withValue = (holder, path, value) => {
  const [key, ...rest] = path.split('.');
  const copy = Array.isArray(holder) ? [...holder] : {...holder};
  copy[key] = rest.length ? withValue(copy[key], rest.join('.'), value) : value;
  return copy;
};

export const isWithin = (field, path) => `${field}.`.startsWith(`${path}.`);

export const isShown = (field, parent, record) =>
  field.when?.(parent, record) ?? true;

/** Empties the fields that do not apply, such as the options of what is now a Writing task. */
export const withoutHidden = (fields, value, record = value) => {
  if (Array.isArray(value)) {
    return value.map(entry => withoutHidden(fields, entry, record));
  }
  const tidied = fields.flatMap(field => {
    const own = value[field.name];
    if (!isShown(field, value, record)) {
      return [[field.name, field.empty ?? null]];
    }
    return field.fields && own
      ? [[field.name, withoutHidden(field.fields, own, record)]]
      : [];
  });
  return {...value, ...Object.fromEntries(tidied)};
};
