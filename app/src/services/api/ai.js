import {request} from './request';

/** () → {chatHost, transcriptionHost, isFake}; a host is null where no provider is set. */
export const getAiStatus = () => request('GET', '/ai/status');
