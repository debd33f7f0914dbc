import {Refusal} from '@exam-prep/core/sync';
import {getDocumentAsync} from 'expo-document-picker';

/**
 * (read(asset) → text) → a function of ({bytes, code}: the largest size and its refusal) that lets
 * the user choose a file and gives its {name, text}, or null if they cancel.
 */
export const textPicker = read => async limit => {
  // Any type: phones label the same CSV file in many ways.
  const {assets} = await getDocumentAsync({base64: false});
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }
  if (asset.size > limit.bytes) {
    throw new Refusal(limit.code);
  }
  const text = await read(asset).catch(() => {
    throw new Refusal('file_unreadable');
  });
  return {name: asset.name, text};
};
