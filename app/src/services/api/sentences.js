import {request} from './request';

/** (language of the meanings) → {sets, sentences, rules, conjugations, meanings}: all that the trainer needs offline. */
export const fetchSentences = to => request('GET', '/sentences', {query: {to}});
