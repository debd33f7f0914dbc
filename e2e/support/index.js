export {expect} from '@playwright/test';
export * from './app.js';
export * from './fixtures.js';
export * from './learner.js';
export * from './look.js';
export * from './samples.js';
export * from './speech.js';
export * from './strings.js';
