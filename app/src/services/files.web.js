import {pickAsset, textPicker} from './pickFile';

const DOWNLOAD_MS = 60_000;

export const pickTextFile = textPicker(
  ({file, uri}) =>
    new Promise((resolve, reject) => {
      URL.revokeObjectURL(uri);
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result);
      reader.onerror = () => reject(reader.error);
      reader.readAsText(file);
    }),
);

export const pickOwnFile = pickTextFile;

/** ({bytes, code}, media types) → the chosen File, if any. Only the web's Editor console uploads. */
export const pickUpload = async (limit, types) => {
  const asset = await pickAsset(limit, types);
  URL.revokeObjectURL(asset?.uri);
  return asset?.file;
};

export const saveTextFile = async (name, type, text) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], {type}));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
};
