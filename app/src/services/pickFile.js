import {Refusal} from '@exam-prep/core/sync';
import {getDocumentAsync} from 'expo-document-picker';

/** ({bytes, code}: the largest size and its refusal, media types?) → the chosen asset, if any. */
export const pickAsset = async (limit, type) => {
  const {assets} = await getDocumentAsync({base64: false, ...(type && {type})});
  const asset = assets?.[0];
  if (asset?.size > limit.bytes) {
    throw new Refusal(limit.code);
  }
  return asset;
};

/**
 * (read(asset) → text) → a function of ({bytes, code}) that lets the user choose a file and gives
 * its {name, text}, or null if they cancel.
 */
export const textPicker = read => async limit => {
  // Any type: phones label the same CSV file in many ways.
  const asset = await pickAsset(limit);
  if (!asset) {
    return null;
  }
  const text = await read(asset).catch(() => {
    throw new Refusal('file_unreadable');
  });
  return {name: asset.name, text};
};
