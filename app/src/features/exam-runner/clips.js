import {playAudio, stopAudio} from '../../services/audio';
import {speak, stopSpeaking} from '../../services/speech';
import {mediaAddress} from '../attempts';

/** (set, items) → what is heard for them, in order: [{key, recording, isQuestion}]. */
export const clipsOf = (set, items) => [
  ...set.recordings.flatMap((recording, index) =>
    items.some(item => item.recording === index)
      ? {key: `${set.id}/${index}`, recording}
      : [],
  ),
  ...items
    .filter(item => item.spokenPrompt)
    .map(item => ({
      key: item.id,
      recording: item.spokenPrompt,
      isQuestion: true,
    })),
];

export const scriptOf = ({script}) => script.map(line => line.text).join('\n');

const readScript = async ({script, lang}, isStopped) => {
  for (const {text} of script) {
    const outcome = isStopped() ? 'stopped' : await speak(text, lang);
    if (outcome !== 'done') {
      return outcome;
    }
  }
  return 'done';
};

/** (address() → an address | null, a recording's script?, playAudio's options) → {ended, stop()} */
export const play = (address, recording, options) => {
  let isStopped = false;
  let isOver = false;
  const start = async () => {
    const uri = await address();
    if (isStopped) {
      return 'stopped';
    }
    return uri
      ? playAudio(uri, options)
      : readScript(recording, () => isStopped);
  };
  return {
    ended: start()
      .catch(() => 'failed')
      .finally(() => (isOver = true)),
    stop: () => {
      isStopped = true;
      if (!isOver) {
        stopAudio();
        stopSpeaking();
      }
    },
  };
};

/** Plays a recording's file, or with none has the device read its script. */
export const playRecording = (attemptId, recording, options) =>
  play(
    () => recording.audioUrl && mediaAddress(attemptId, recording.audioUrl),
    recording,
    options,
  );
