// The only file that imports expo-av, which SDK 54 is the last to carry.
import {Audio} from 'expo-av';

const {android, ios} = Audio.RecordingOptionsPresets.HIGH_QUALITY;
const SPEECH = {numberOfChannels: 1, bitRate: 48_000};
const RECORDING_OPTIONS = {
  android: {...android, ...SPEECH},
  ios: {...ios, ...SPEECH},
  web: {mimeType: 'audio/webm', bitsPerSecond: SPEECH.bitRate},
};

// While recording is allowed, an iPhone plays through its earpiece.
const setMode = allowsRecordingIOS =>
  Audio.setAudioModeAsync({playsInSilentModeIOS: true, allowsRecordingIOS});

let finishCurrent = null;

export const stopAudio = () => finishCurrent?.('stopped');

/**
 * (full URL or local file, {rate?, fromMs?, onProgress?({positionMs, durationMs})}) →
 * 'done' | 'stopped' | 'failed'. Stops what was playing.
 */
export const playAudio = (uri, {rate = 1, fromMs = 0, onProgress} = {}) => {
  stopAudio();
  return new Promise(resolve => {
    let sound = null;
    const isCurrent = () => finishCurrent === finish;
    const finish = outcome => {
      if (isCurrent()) {
        finishCurrent = null;
      }
      sound?.unloadAsync().catch(() => {});
      resolve(outcome);
    };
    finishCurrent = finish;

    const onStatus = status => {
      if (!isCurrent()) {
        return;
      }
      if (status.error || status.didJustFinish) {
        finish(status.error ? 'failed' : 'done');
      } else if (status.isPlaying) {
        onProgress?.({
          positionMs: status.positionMillis,
          durationMs: status.durationMillis,
        });
      }
    };
    const start = async () => {
      await setMode(false);
      const initial = {positionMillis: fromMs, rate, shouldCorrectPitch: true};
      ({sound} = await Audio.Sound.createAsync(
        {uri},
        initial,
        onStatus,
        false,
      ));
      await (isCurrent() ? sound.playAsync() : sound.unloadAsync());
    };
    start().catch(() => finish('failed'));
  });
};

/** () → whether the microphone may be used. Asks the learner if the system still allows that. */
export const askForMicrophone = async () =>
  (await Audio.requestPermissionsAsync()).granted;

/** () → stop(), which gives the recording's address: a temporary file, or a blob on the web. */
export const startRecording = async () => {
  stopAudio();
  await setMode(true);
  const {recording} = await Audio.Recording.createAsync(RECORDING_OPTIONS);
  return async () => {
    await recording.stopAndUnloadAsync();
    await setMode(false);
    return recording.getURI();
  };
};
