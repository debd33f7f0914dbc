export {default as SyncNotice} from './SyncNotice';
export {default as SyncPanel} from './SyncPanel';
