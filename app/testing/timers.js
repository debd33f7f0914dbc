import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15_000});

// The app's sync and day checks repeat for as long as it runs, so they are ended with the file.
const started = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = Object.assign(
    (...args) => started[started.push(start(...args)) - 1],
    start,
  );
}
afterAll(() => started.forEach(clearTimeout));

// Syncs land whenever the real server answers, which `act` cannot wrap.
const {error} = console;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || error(message, ...rest);
