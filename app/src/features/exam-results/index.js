export {default as LevelSummary} from './LevelSummary';
export {default as ResultsScreen} from './ResultsScreen';
