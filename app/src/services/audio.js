// Only this file and recording.js import expo-av, which SDK 54 is the last to carry.
import {Audio} from 'expo-av';

// While recording is allowed, an iPhone plays through its earpiece.
export const allowRecording = allowsRecordingIOS =>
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
      await allowRecording(false);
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
