import {request} from './request';

/** () → {sets, sentences, rules, conjugations}: all that the trainer needs offline. */
export const getSentences = () => request('GET', '/sentences');
