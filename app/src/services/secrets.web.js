import {storage} from './storage';

// A browser has no keychain, so these are kept with the site's other data.
export const secrets = {
  get: key => storage.get(`secret/${key}`),
  set: (key, value) => storage.set(`secret/${key}`, value),
  remove: key => storage.remove([`secret/${key}`]),
};
