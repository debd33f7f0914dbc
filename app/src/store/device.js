import {scopedStorage} from '../services/scopedStorage';
import {storage} from '../services/storage';

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = scopedStorage(storage, 'device/');

/** (userId) → that account's own storage. */
export const storageOf = userId => scopedStorage(storage, `account/${userId}/`);
