export * from './judge.js';
export * from './verbOrigin.js';
