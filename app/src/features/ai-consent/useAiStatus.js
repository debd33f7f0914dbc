import {getAiStatus} from '../../services/api/ai';
import {useRemote} from '../../store/useRemote';

/** () → `useRemote`'s state for {chatHost, transcriptionHost, isFake}. */
export const useAiStatus = options =>
  useRemote('ai-status', getAiStatus, options);
