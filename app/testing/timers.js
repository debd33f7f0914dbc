import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15_000});

// The app's sync and day checks repeat for as long as it runs, so they are ended with the file.
const started = [];
let ended = false;
for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  const tracked = (...args) => {
    const timer = start(...args);
    started.push(timer);
    return ended ? timer.unref() : timer;
  };
  global[name] = Object.assign(tracked, start);
}
afterAll(() => {
  ended = true;
  started.forEach(clearTimeout);
});

// Syncs land whenever the real server answers, which `act` cannot wrap.
const {error} = console;
console.error = (message, ...rest) =>
  String(message).includes('not wrapped in act') || error(message, ...rest);
