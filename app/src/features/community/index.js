export {default as CommunityDecksScreen} from './CommunityDecksScreen';
