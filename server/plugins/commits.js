import {setImmediate} from 'node:timers/promises';
import plugin from 'fastify-plugin';

// Writes that wait for a shared commit run in the next turn, which must come before the database closes.
export default plugin(async app => {
  app.addHook('onClose', () => setImmediate());
});
