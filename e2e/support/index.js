import {test as base, expect} from '@playwright/test';
import {scratchDatabase} from '../../server/testing/database.js';
import {spawnServer} from '../../server/testing/process.js';
import {newLearner} from './learner.js';

export {expect};
export * from './app.js';
export * from './learner.js';
export * from './look.js';
export * from './speech.js';
export * from './strings.js';

/** (environment variables?, args?) → {url, env, close()}: the real server on an empty database. */
export const ownServer = async (variables, args) => {
  const database = await scratchDatabase();
  const env = {...database.env, ...variables};
  const server = await spawnServer(env, args);
  return {...server, env, close: () => server.stop().then(database.remove)};
};

export const test = base.extend({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await ownServer();
      await provide(server);
      await server.close();
    },
    {scope: 'worker'},
  ],

  learner: async ({server}, provide) => provide(await newLearner(server.url)),

  // Every test also shows that the app throws nothing and contacts no other host.
  context: async ({context}, provide) => {
    const faults = [];
    context.on('weberror', failure => faults.push(failure.error().stack));
    context.on(
      'request',
      request =>
        /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) &&
        faults.push(request.url()),
    );
    await provide(context);
    expect(faults).toEqual([]);
  },
});
