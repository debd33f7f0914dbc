import {Audio} from 'expo-av';
import {AppState} from 'react-native';
import {allowRecording} from './audio';

const {android, ios} = Audio.RecordingOptionsPresets.HIGH_QUALITY;
const SPEECH = {numberOfChannels: 1, bitRate: 48_000};
const OPTIONS = {android: {...android, ...SPEECH}, ios: {...ios, ...SPEECH}};

/**
 * ({onPart(audio so far), onCut()}) → stop(), which gives the audio as `attemptFiles.keep` takes it.
 * `onCut` asks for an early stop. A phone gives no parts: an m4a file plays only once it is closed.
 */
export const startRecording = async ({onCut}) => {
  await allowRecording(true);
  const {recording} = await Audio.Recording.createAsync(OPTIONS);
  // In the background the microphone is silent, and the app may be ended with no further warning.
  const watch = AppState.addEventListener(
    'change',
    state => state === 'background' && onCut(),
  );
  return async () => {
    watch.remove();
    await recording.stopAndUnloadAsync();
    await allowRecording(false);
    return recording.getURI();
  };
};
