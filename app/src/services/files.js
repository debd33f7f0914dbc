import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {decode} from 'whatwg-encoding';
import {textPicker} from './pickFile';

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** ({bytes, code}) → {name, text} of the file that the user chooses, or null. */
export const pickTextFile = textPicker(async ({uri}) =>
  decode(await new File(uri).bytes(), 'UTF-8'),
);

/** The same for a file that this app wrote. It is UTF-8, and can be too large to decode in JavaScript. */
export const pickOwnFile = textPicker(async ({uri}) => new File(uri).text());

/** (name, media type, text) opens the share sheet, from which the file is saved or sent. */
export const saveTextFile = async (name, mimeType, text) => {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  file.write(text);
  await shareAsync(file.uri, {
    mimeType,
    UTI: APPLE_TYPES[mimeType],
    dialogTitle: name,
  });
};
