import {inTurn} from './inTurn';

// A phone runs one copy of the app, so there is nobody else to tell or to wait for.

/** (work) runs while no other copy of the app is in `exclusive`. */
export const exclusive = inTurn();

/** (topic) tells the other copies. */
export const announce = () => {};

/** (listener(topic)) */
export const onAnnouncement = () => {};
