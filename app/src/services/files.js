import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {textPicker} from './pickFile';

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** ({bytes, code}) → {name, text} of the file that the user chooses, or null. */
export const pickTextFile = textPicker(async ({uri}) => new File(uri).text());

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
