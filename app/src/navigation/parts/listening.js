import {PlayerScreen} from '../../features/player';

export const tabs = [];
export const screens = [
  {name: 'Player', path: 'player', component: PlayerScreen},
];
