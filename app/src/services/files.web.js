import {textPicker} from './pickFile';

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

export const saveTextFile = async (name, type, text) => {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([text], {type}));
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
};
