import {ReadScreen, StoryScreen} from '../../features/read';

export const tabs = [
  {name: 'Read', path: 'read', component: ReadScreen, icon: 'book-open'},
];
export const screens = [
  {name: 'Story', path: 'story/:storyId', component: StoryScreen},
];
