export * from './pieces.js';
export * from './run.js';
