import {spawn} from 'node:child_process';
import {networkInterfaces} from 'node:os';
import {ROOT, expo} from './run.js';

const address = Object.values(networkInterfaces())
  .flat()
  .find(({family, internal}) => family === 'IPv4' && !internal)?.address;
if (!address) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}

const host = process.env.HOST ?? address;
const server = spawn(process.execPath, ['server/cli.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {...process.env, HOST: host},
});
process.on('exit', () => server.kill());

expo(['start'], {
  EXPO_PUBLIC_SERVER_URL: `http://${host === '0.0.0.0' ? address : host}:${process.env.PORT ?? 3000}`,
});
process.exit();
