import Ajv from 'ajv';
import {ApiError} from '../../errors.js';
import {ajvOptions} from '../../validation.js';

// Every fault is collected, so a record far larger than any kind allows is turned away first.
const MOST_VALUES = 20_000;

const ajv = new Ajv({...ajvOptions, allErrors: true});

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

const refuseHuge = record => {
  const values = [record];
  for (const value of values) {
    const inner = typeof value === 'object' ? Object.values(value ?? {}) : [];
    if (values.length + inner.length > MOST_VALUES) {
      const message = `A record holds at most ${MOST_VALUES} values.`;
      throw new ApiError(413, 'too_large', message);
    }
    values.push(...inner);
  }
};

/**
 * (schema) → (record) → [{field, message}], one for each field that breaks the schema.
 * It also fills in defaults and drops unknown fields.
 */
export const shapeProblems = schema => {
  const validate = ajv.compile(schema);
  return record => {
    refuseHuge(record);
    const problems = validate(record) ? [] : validate.errors.map(problemOf);
    return [...new Map(problems.map(one => [one.field, one])).values()];
  };
};
