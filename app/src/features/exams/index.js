export {default as ExamsScreen} from './ExamsScreen';
export {default as LevelRow} from './LevelRow';
export {default as ProgressScreen} from './ProgressScreen';
export {default as StartScreen} from './StartScreen';
export {default as UnfinishedRows} from './UnfinishedRows';
