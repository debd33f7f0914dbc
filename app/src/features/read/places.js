import {accountValue} from '../../store/accountValue';

/** Where the learner is in each story that they have opened: {storyId: {paragraph, finished?}}. */
export const places = accountValue('storyPlaces', {});

// Losing this costs a little scrolling, so a failed write is not worth interrupting for.
export const rememberPlace = (storyId, change) => {
  const all = places.get();
  return places
    .set({...all, [storyId]: {...all[storyId], ...change}})
    .catch(() => {});
};
