export {default as CreditsScreen} from './CreditsScreen';
