import NetInfo from '@react-native-community/netinfo';
import {serverLink} from './api/request';

/** (listener(connected: boolean)) */
export const watchNetwork = listener => {
  // Left alone, the library probes a Google address. Our own requests show whether the server answers.
  NetInfo.configure({
    reachabilityUrl: serverLink('/health'),
    reachabilityShouldRun: () => false,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
};
