import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {actions} from '#core/sync';
import {Device} from './Device.js';

export const FRENCH = {name: 'French', frontLang: 'fr', backLang: 'en'};

export const syncAll = async (...devices) => {
  for (const device of [...devices, ...devices]) {
    await device.sync();
  }
};

/** Syncs the devices, and gives the view that they must then share. */
export const agreedView = async (...devices) => {
  await syncAll(...devices);
  const [view, ...others] = await Promise.all(
    devices.map(device => device.view()),
  );
  others.forEach(other => assert.deepEqual(other, view));
  return view;
};

/** (server) → {a, b, deckId, cardId, another(options?)}: two synced devices that hold "pain". */
export const twoDevices = async server => {
  const deviceKey = randomUUID();
  const another = options => new Device(server, deviceKey, options).signIn();
  const a = await another();
  const b = await another();
  const [deck, card] = await a.commit(
    actions.addDeck(FRENCH, [{front: 'pain', back: 'bread'}]),
  );
  await syncAll(a, b);
  return {a, b, another, deckId: deck.record.id, cardId: card.record.id};
};

/** (count, stem?) → texts for `addCards`. */
export const words = (count, stem = 'mot') =>
  Array.from({length: count}, (_, index) => ({
    front: `${stem} ${index}`,
    back: `word ${index}`,
  }));

export const ratingsOf = ({reviews}) =>
  reviews
    .toSorted((a, b) => a.reviewedAt.localeCompare(b.reviewedAt))
    .map(({rating}) => rating);
