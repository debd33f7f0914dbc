import {checkServerAddress} from './serverAddress';

export const serverUrl = () =>
  checkServerAddress(process.env.EXPO_PUBLIC_SERVER_URL);
