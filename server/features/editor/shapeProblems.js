import {compileRouteSchema} from '../../validation.js';

const MESSAGES = {
  required: () => 'Fill this in.',
  enum: () => 'Choose one.',
  format: () => 'This holds a character that cannot be stored.',
  maxLength: ({limit}) => `Use at most ${limit} characters.`,
  maxItems: ({limit}) => `Give at most ${limit}.`,
  minimum: ({limit}) => `Give a number of ${limit} or more.`,
  maximum: ({limit}) => `Give a number of ${limit} or less.`,
  type: ({type}) =>
    type.includes('integer') ? 'Give a whole number.' : 'Fill this in.',
};

const problemOf = ({instancePath, keyword, params, message}) => ({
  field: [...instancePath.split('/'), params.missingProperty]
    .filter(Boolean)
    .join('.'),
  message: MESSAGES[keyword]?.(params) ?? `This ${message}.`,
});

/** (schema) → (record) → [{field, message}]. It also fills in defaults and drops unknown fields. */
export const shapeProblems = schema => {
  const validate = compileRouteSchema({schema, httpPart: 'body'});
  return record => (validate(record) ? [] : validate.errors.map(problemOf));
};
