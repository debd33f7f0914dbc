import {CommunityDecksScreen} from '../../features/community';

export const tabs = [];
export const screens = [
  {name: 'CommunityDecks', path: 'community', component: CommunityDecksScreen},
];
