export {default as RecordScreen} from './RecordScreen';
export {default as RecordsScreen} from './RecordsScreen';
