export {default as DuePanel} from './DuePanel';
