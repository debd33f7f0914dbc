import {request} from './request';

/** ({word, from, to, sentence?, at?}) → {entries}, likeliest first. */
export const lookUpWord = query => request('GET', '/lookup', {query});

/** () → {stories, series}, without the stories' text. */
export const fetchStories = () =>
  request('GET', '/stories', {query: {brief: true}});

/** (id, language of the meanings) → {story, next, lookups} */
export const fetchStory = (id, to) =>
  request('GET', `/stories/${encodeURIComponent(id)}`, {query: {to}});
