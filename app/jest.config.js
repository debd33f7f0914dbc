import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);

const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: import.meta.dirname,
  testMatch: ['<rootDir>/src/**/*.test.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.cjs'),
        caller: {name: 'metro', bundler: 'metro', platform},
      },
    ],
  },
  // The server is left to Node, which runs its modules as they are.
  transformIgnorePatterns: [
    ...require('jest-expo/jest-preset').transformIgnorePatterns,
    '/server/',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/nativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/testing/timers.js'],
});

export default {
  projects: [project('ios'), project('android')],
  globalSetup: './testing/startServer.js',
  globalTeardown: './testing/stopServer.js',
  testTimeout: 90_000,
  maxWorkers: 2,
};
