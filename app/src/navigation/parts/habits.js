import {StatisticsScreen} from '../../features/statistics';

export const tabs = [];
export const screens = [
  {name: 'Statistics', path: 'statistics', component: StatisticsScreen},
];
