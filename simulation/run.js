// node simulation/run.js [histories] [first seed]
import {buildApp} from '../server/app.js';
import {readSettings} from '../server/settings.js';
import {simulate} from './simulate.js';

const [count = 1000, first = 1] = process.argv.slice(2).map(Number);
if (![count, first].every(Number.isInteger) || count < 1) {
  console.error('Usage: node simulation/run.js [histories] [first seed]');
  process.exit(1);
}

const app = await buildApp({
  ...readSettings({SIGN_IN_LIMIT: '1000000'}),
  inMemory: true,
});
try {
  console.table(await simulate(app, {first, count}));
  console.log(`Histories ${first} to ${first + count - 1} passed.`);
} finally {
  await app.close();
}
