import {scratchDatabase} from '../../server/testing/database.js';
import {spawnServer} from '../../server/testing/process.js';

// The screens talk to the real server, as they do on a phone.
export default async () => {
  const database = await scratchDatabase();
  const server = await spawnServer(database.env);
  process.env.EXPO_PUBLIC_SERVER_URL = server.url;
  globalThis.stopServer = () => server.stop().then(database.remove);
};
