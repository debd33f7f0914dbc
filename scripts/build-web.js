import {createHash} from 'node:crypto';
import {existsSync, readFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {brotliCompressSync, constants, gzipSync} from 'node:zlib';
import {APP, ROOT, expo} from './run.js';

const DIST = join(APP, 'dist');
const STAMP = join(DIST, '.sources');

const filesIn = folder =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .sort();

const sources = [
  ...['core', 'app/src', 'app/assets', 'app/public'].flatMap(folder =>
    filesIn(join(ROOT, folder)),
  ),
  ...['app/App.js', 'app/index.js', 'app/app.json', 'package-lock.json'].map(
    file => join(ROOT, file),
  ),
].filter(file => !file.endsWith('.test.js'));
const fingerprint = sources
  .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  // The web app calls the server that serves it, whatever address a phone build was given.
  expo(['export', '--platform', 'web', '--output-dir', 'dist'], {
    EXPO_PUBLIC_SERVER_URL: '',
  });

  const {generateSW} = await import('workbox-build');
  await generateSW({
    globDirectory: DIST,
    globPatterns: ['**/*.{html,js,css,ttf,ico}'],
    swDest: join(DIST, 'sw.js'),
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    modifyURLPrefix: {'index.html': '/'},
    navigateFallback: '/',
    navigateFallbackAllowlist: [/^\/app(\/|$)/],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });

  for (const file of filesIn(DIST).filter(name => /\.(js|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, {level: 9}));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(bytes, {
        params: {[constants.BROTLI_PARAM_QUALITY]: 9},
      }),
    );
  }
  writeFileSync(STAMP, fingerprint);
}
