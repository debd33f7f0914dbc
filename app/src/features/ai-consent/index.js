export {default as ConsentSheet} from './ConsentSheet';
export {useAiStatus} from './useAiStatus';
