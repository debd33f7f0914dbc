import {headwordOf} from '../words/index.js';

export * from './judge.js';
export * from './verbOrigin.js';

/** (token) → its key in the `meanings` that come with the sentences, such as "se lever verb". */
export const meaningKey = token => `${headwordOf(token)} ${token.pos}`;
