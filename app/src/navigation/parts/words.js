import {BackupScreen} from '../../features/backup';
import {BrowseScreen, CardHistoryScreen} from '../../features/decks';
import {ImportScreen} from '../../features/import';

export const tabs = [];
export const screens = [
  {name: 'Import', path: 'import', component: ImportScreen},
  {name: 'Backup', path: 'backup', component: BackupScreen},
  {name: 'Browse', path: 'browse', component: BrowseScreen},
  {name: 'CardHistory', path: 'card-history', component: CardHistoryScreen},
];
