export * from './load.js';
export * from './reminder.js';
export * from './spread.js';
export * from './statistics.js';
