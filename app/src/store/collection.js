import {Collection} from '@exam-prep/core';
import {create} from 'zustand';
import {collectionSender} from '../services/api/collection';
import {DeviceCollection} from '../services/collection/DeviceCollection';
import {newId} from '../services/ids';
import {announce, exclusive} from '../services/instances';
import {storageOf} from './device';

const closedState = () => ({
  device: null,
  collection: new Collection(new Date()),
  unsent: 0,
  refused: [],
  downloaded: false,
});

// The collection is changed in place, so `revision` is what tells screens to read it again.
export const useCollectionStore = create(() => ({
  ...closedState(),
  revision: 0,
}));

const publish = fields =>
  useCollectionStore.setState(({revision}) => ({
    ...fields,
    revision: revision + 1,
  }));

export const openCollection = async (userId, token) => {
  const device = new DeviceCollection({
    storage: storageOf(userId),
    send: collectionSender(token),
    now: () => new Date(),
    newId,
    exclusive,
    onChange: stored => {
      if (!device.closed) {
        const {collection, unsent, state} = device;
        publish({
          device,
          collection,
          unsent: unsent.size,
          refused: state.refused,
          downloaded: state.cursor !== null,
        });
      }
      if (stored) {
        announce('collection');
      }
    },
  });
  await device.load();
};

export const closeCollection = async erase => {
  const closing = useCollectionStore.getState().device?.close(erase);
  publish(closedState());
  await closing;
};

/** (one of core's `actions`) → its changes, once stored. Rejects with a `code` for `errorText`. */
export const commit = action =>
  useCollectionStore.getState().device.commit(action);

/** (cardId?) → every standing review, or one card's. It reads storage, so ask once for a screen. */
export const readHistory = cardId =>
  useCollectionStore.getState().device.history(cardId);

export const getCollection = () => useCollectionStore.getState().collection;

export const refreshToday = () =>
  getCollection().setToday(new Date()) && publish();
