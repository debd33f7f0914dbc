import {Directory, File, Paths} from 'expo-file-system';

// Not the cache, which the system may empty in the middle of an exam.
const root = () => new Directory(Paths.document, 'attempts');

const fileOf = (attemptId, name) => new File(root(), attemptId, name);

const emptyPlace = (attemptId, name) => {
  new Directory(root(), attemptId).create({
    intermediates: true,
    idempotent: true,
  });
  const file = fileOf(attemptId, name);
  if (file.exists) {
    file.delete();
  }
  return file;
};

/** An attempt's audio, pictures and spoken answers on this device, each under a name. */
export const attemptFiles = {
  download: async (attemptId, name, url, headers) =>
    File.downloadFileAsync(url, emptyPlace(attemptId, name), {headers}),

  /** (a fresh recording, as `startRecording` gives it) → its bytes. */
  sizeOf: uri => new File(uri).size,

  /** Takes over a fresh recording. */
  keep: async (attemptId, name, uri) =>
    new File(uri).move(emptyPlace(attemptId, name)),

  /** → an address to play or show, or null. */
  address: async (attemptId, name) => {
    const file = fileOf(attemptId, name);
    return file.exists ? file.uri : null;
  },

  /** → a recording as FormData takes it, or null. */
  formPart: async (attemptId, name) => {
    const file = fileOf(attemptId, name);
    return file.exists ? {uri: file.uri, name, type: 'audio/mp4'} : null;
  },

  /** (isWanted(attemptId)) removes the files of every other attempt. */
  prune: async isWanted =>
    (root().exists ? root().list() : [])
      .filter(folder => !isWanted(folder.name))
      .forEach(folder => folder.delete()),
};
