import {History} from './History.js';
import {inProcess} from './support/servers.js';
import {holdTime} from './support/time.js';

const START = Date.UTC(2027, 0, 4);

/** (Fastify app, {first: seed, count}) → how often each thing happened. Throws at a fault. */
export const simulate = async (app, {first, count}) => {
  const counts = {};
  for (let seed = first; seed < first + count; seed += 1) {
    const time = holdTime(START);
    try {
      await new History(inProcess(app), time, seed, counts).run();
    } catch (cause) {
      throw new Error(`History ${seed}: ${cause.message}`, {cause});
    } finally {
      time.stop();
    }
  }
  return counts;
};
