import {scratchDatabase} from '../../server/testing/database.js';
import {spawnServer} from '../../server/testing/process.js';
import {overHttp} from './servers.js';

/**
 * (test context, processes?) → {env, servers, stop(signal?), start()}: the real server on an empty
 * database, in that many processes, which start together. `servers` outlive a stop and a start.
 */
export const serve = async (context, count = 1) => {
  const {env, remove} = await scratchDatabase();
  let processes = [];
  const start = async () => {
    const starts = await Promise.allSettled(
      Array.from({length: count}, () => spawnServer(env)),
    );
    processes = starts.map(({value}) => value).filter(Boolean);
    if (processes.length < count) {
      throw new Error('A server did not start.');
    }
  };
  const stop = signal => Promise.all(processes.map(each => each.stop(signal)));
  context.after(() => stop().then(remove));
  await start();
  const servers = processes.map((_, index) =>
    overHttp(() => processes[index].url),
  );
  return {env, servers, stop, start};
};
