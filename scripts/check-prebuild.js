// Generates both native projects in a scratch copy and checks them. Needs no Android SDK or Xcode.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {APP} from './run.js';

const require = createRequire(join(APP, 'package.json'));
const {AndroidConfig} = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const PERMISSIONS_BY_USE = {
  microphone: ['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
  notifications: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'],
  overlay: ['SYSTEM_ALERT_WINDOW'],
  vibration: ['VIBRATE'],
  network: ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
};
const OVERLAY_CLASS = 'app.languageexamprep.floatingcard.FloatingCardModule';

// Inside the app's folder, so that it finds the same packages.
mkdirSync(join(APP, '.expo'), {recursive: true});
const scratch = mkdtempSync(join(APP, '.expo', 'prebuild-'));
after(() => rmSync(scratch, {recursive: true}));

const at = (...path) => join(scratch, ...path);
const read = (...path) => readFileSync(at(...path), 'utf8');
const runTool = (tool, ...args) =>
  execFileSync(process.execPath, [require.resolve(tool), ...args], {
    cwd: scratch,
    encoding: 'utf8',
    env: {...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
const autolink = (command, platform) =>
  JSON.parse(
    runTool('expo/bin/autolinking', command, '--platform', platform, '--json'),
  );
const hasFiles = (folder, ...names) =>
  names.forEach(name =>
    assert.ok(existsSync(at(folder, name)), `${name} is missing`),
  );

for (const part of [
  'app.json',
  'package.json',
  'index.js',
  'assets',
  'modules',
  'plugins',
]) {
  cpSync(join(APP, part), at(part), {recursive: true});
}
runTool('expo/bin/cli', 'prebuild', '--no-install', '--platform', 'all');

const {modules} = autolink('resolve', 'android');
const ANDROID = 'android/app/src/main';
const IOS = 'ios/ExamPrep';

test('the floating card is linked on Android alone, and its class exists', () => {
  const overlay = modules.find(one => one.packageName === 'floating-card');
  const [{sourceDir, modules: classes}] = overlay.projects;
  assert.deepEqual(classes, [OVERLAY_CLASS]);
  const source = join('src/main/java', ...OVERLAY_CLASS.split('.'));
  assert.match(
    readFileSync(join(sourceDir, `${source}.kt`), 'utf8'),
    /Name\("FloatingCard"\)/,
  );
  const apple = autolink('resolve', 'apple').modules.map(
    one => one.packageName,
  );
  assert.ok(apple.includes('expo-speech') && !apple.includes('floating-card'));
});

test('Android asks only for the permissions in use', async () => {
  const {dependencies} = autolink('react-native-config', 'android');
  const libraries = [
    ...modules.flatMap(one => one.projects),
    ...Object.values(dependencies).flatMap(one => one.platforms.android ?? []),
  ].map(({sourceDir}) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  const asked = new Set();
  const removed = new Set();
  for (const file of [at(ANDROID, 'AndroidManifest.xml'), ...libraries]) {
    if (existsSync(file)) {
      const {manifest} =
        await AndroidConfig.Manifest.readAndroidManifestAsync(file);
      for (const {$} of manifest['uses-permission'] ?? []) {
        ($['tools:node'] === 'remove' ? removed : asked).add($['android:name']);
      }
    }
  }
  assert.deepEqual(
    [...asked].filter(name => !removed.has(name)).sort(),
    Object.values(PERMISSIONS_BY_USE)
      .flat()
      .map(name => `android.permission.${name}`)
      .sort(),
  );
});

test('Android has its icons, its splash and room for a large collection', () => {
  hasFiles(
    `${ANDROID}/res`,
    'mipmap-anydpi-v26/ic_launcher.xml',
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
  );
  const colors = read(ANDROID, 'res/values/colors.xml');
  assert.match(colors, /"splashscreen_background">#39B8FF</);
  assert.match(colors, /"iconBackground">#39B8FF</);
  assert.match(read(ANDROID, 'res/values/strings.xml'), />Exam Prep</);
  assert.match(
    read('android/gradle.properties'),
    /^AsyncStorage_db_size_in_MB=1024$/m,
  );
});

test('iOS explains the microphone, and asks for nothing else and no push', () => {
  const info = plist.parse(read(IOS, 'Info.plist'));
  assert.deepEqual(
    Object.keys(info).filter(key =>
      /UsageDescription|BackgroundModes/.test(key),
    ),
    ['NSMicrophoneUsageDescription'],
  );
  assert.match(info.NSMicrophoneUsageDescription, /Speaking tasks/);
  assert.doesNotMatch(read(IOS, 'ExamPrep.entitlements'), /<key>/);
});

test('iOS has its icon and its splash', () => {
  for (const set of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
    const files = readdirSync(at(IOS, 'Images.xcassets', set));
    assert.ok(
      files.some(name => name.endsWith('.png')),
      `${set} is empty`,
    );
  }
  assert.match(read(IOS, 'SplashScreen.storyboard'), /SplashScreenLogo/);
});
