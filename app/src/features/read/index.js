export {default as ReadScreen} from './ReadScreen';
export {default as StoryScreen} from './StoryScreen';
