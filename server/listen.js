import {OperatorError} from './errors.js';

/** Serves until the process is told to stop, and prints the address. */
export const listen = async app => {
  const {host, port} = app.settings;
  await app.ready();
  try {
    console.log(`Language Exam Prep is at ${await app.listen({host, port})}`);
  } catch (error) {
    await app.close();
    throw new OperatorError(
      `Cannot listen on HOST ${host} and PORT ${port} (${error.code}).`,
    );
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
};
