export * from './assemble.js';
export * from './estimates.js';
export * from './formats.js';
export * from './levels.js';
export * from './score.js';
export * from './sitting.js';
export * from './stages.js';
