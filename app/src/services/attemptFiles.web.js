import {storage} from './storage';

const PREFIX = 'attempts/';

const keyOf = (attemptId, name) => `${PREFIX}${attemptId}/${name}`;

const addresses = new Map();

const forget = key => {
  URL.revokeObjectURL(addresses.get(key));
  addresses.delete(key);
};

const keep = async (attemptId, name, blob) => {
  // Bytes, because Safari's private windows store no Blob.
  await storage.set(keyOf(attemptId, name), {
    type: blob.type,
    bytes: await blob.arrayBuffer(),
  });
  forget(keyOf(attemptId, name));
};

const readBlob = async (attemptId, name) => {
  const file = await storage.get(keyOf(attemptId, name));
  return file && new Blob([file.bytes], {type: file.type});
};

export const attemptFiles = {
  download: async (attemptId, name, url, headers) => {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw new Error(`${url} answered ${response.status}.`);
    }
    await keep(attemptId, name, await response.blob());
  },
  sizeOf: blob => blob.size,
  keep,
  address: async (attemptId, name) => {
    const key = keyOf(attemptId, name);
    const blob = !addresses.has(key) && (await readBlob(attemptId, name));
    if (blob) {
      addresses.set(key, URL.createObjectURL(blob));
    }
    return addresses.get(key) ?? null;
  },
  formPart: readBlob,
  prune: async isWanted => {
    const keys = (await storage.keys(PREFIX)).filter(
      key => !isWanted(key.split('/')[1]),
    );
    keys.forEach(forget);
    await storage.remove(keys);
  },
};
