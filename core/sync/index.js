export * as actions from './actions.js';
export {Refusal} from './actions.js';
export * from './changes.js';
export * from './clock.js';
export * from './ids.js';
export * from './lost.js';
export * from './Replica.js';
