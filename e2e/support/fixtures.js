import {test as base, expect} from '@playwright/test';
import {scratchDatabase} from '../../server/testing/database.js';
import {spawnServer} from '../../server/testing/process.js';
import {mockProvider} from '../../server/testing/provider.js';
import {newLearner} from './learner.js';
import {stringsFor} from './strings.js';

/** (environment variables?, args?) → {url, env, close()}: the real server on an empty database. */
export const ownServer = async (variables, args) => {
  const database = await scratchDatabase();
  const env = {...database.env, ...variables};
  const server = await spawnServer(env, args);
  return {...server, env, close: () => server.stop().then(database.remove)};
};

/** (environment variables?) → a `mockProvider` whose `url` is that of a server which calls it. */
export const serverWithAi = async variables => {
  const provider = await mockProvider();
  const {url, close} = await ownServer({...provider.env, ...variables});
  return {...provider, url, close: () => close().then(provider.close)};
};

const onePerWorker = start => [
  // Playwright reads a fixture's needs from this pattern.
  async ({}, provide) => {
    const started = await start();
    await provide(started);
    await started.close();
  },
  {scope: 'worker'},
];

export const test = base.extend({
  server: onePerWorker(ownServer),
  ai: onePerWorker(serverWithAi),
  settings: [{}, {option: true}],
  look: [null, {option: true}],
  t: ({settings}, provide) => provide(stringsFor(settings.uiLang)),
  learner: async ({server, settings}, provide) =>
    provide(await newLearner(server.url, settings)),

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
