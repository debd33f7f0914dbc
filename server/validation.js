import Ajv from 'ajv';
import {fullFormats} from 'ajv-formats/dist/formats.js';

const isTimeStamp = value =>
  fullFormats['date-time'].validate(value) &&
  Date.parse(value) >= 0 &&
  Date.parse(value) < Date.UTC(9000, 0);

export const ajvOptions = {
  useDefaults: true,
  removeAdditional: true,
  allowUnionTypes: true,
  formats: {
    uuid: /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i,
    text: value => !value.includes('\0') && value.isWellFormed(),
    'time-stamp': isTimeStamp,
    binary: true,
  },
};

const forJson = new Ajv(ajvOptions);
// A URL holds only text, so there alone "3" may stand for 3.
const forUrl = new Ajv({...ajvOptions, coerceTypes: true});

export const compileRouteSchema = ({schema, httpPart}) =>
  (httpPart === 'body' ? forJson : forUrl).compile(schema);

/** (schema) → (value) → a message that names the first fault, or null. */
export const checker = schema => {
  const validate = forJson.compile(schema);
  return value =>
    validate(value)
      ? null
      : forJson.errorsText(validate.errors, {dataVar: 'record'});
};
