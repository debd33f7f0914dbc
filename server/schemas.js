// Building blocks for JSON schemas.

export const uuid = {type: 'string', format: 'uuid'};
export const time = {
  type: 'string',
  format: 'time-stamp',
  description: 'ISO 8601',
};
export const language = {
  type: 'string',
  pattern: '^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$',
};
export const string = {type: 'string'};
export const boolean = {type: 'boolean'};

/** A string that both databases can store. */
export const text = (maxLength, minLength = 0) => ({
  type: 'string',
  format: 'text',
  minLength,
  maxLength,
});
const range = type => (minimum, maximum) => ({
  type,
  minimum,
  ...(maximum !== undefined && {maximum}),
});
export const integer = range('integer');
export const number = range('number');
export const oneOf = values => ({type: typeof values[0], enum: values});
export const list = (items, maxItems, minItems = 0) => ({
  type: 'array',
  items,
  minItems,
  ...(maxItems && {maxItems}),
});

export const nullable = schema => ({
  ...schema,
  nullable: true,
  ...(schema.enum && {enum: [...schema.enum, null]}),
});

/** Validation drops any property that is not named here. */
export const object = (required, optional = {}) => ({
  type: 'object',
  properties: {...required, ...optional},
  required: Object.keys(required),
  additionalProperties: false,
});

export const noContent = {204: {type: 'null', description: 'Done'}};
