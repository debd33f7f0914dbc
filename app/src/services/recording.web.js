const PART_MS = 1000;
const TYPES = ['audio/webm', 'audio/mp4'];

// Not expo-av, which gives nothing until the end: a closed tab would lose the whole take.
export const startRecording = async ({onPart, onCut}) => {
  const stream = await navigator.mediaDevices.getUserMedia({audio: true});
  const recorder = new MediaRecorder(stream, {
    mimeType: TYPES.find(type => MediaRecorder.isTypeSupported(type)),
    audioBitsPerSecond: 48_000,
  });
  const parts = [];
  const audioSoFar = () => new Blob(parts, {type: parts[0]?.type});
  recorder.ondataavailable = ({data}) => {
    parts.push(data);
    onPart(audioSoFar());
  };
  // It also stops by itself, when the microphone is unplugged or taken away.
  recorder.onstop = onCut;
  const stopped = new Promise(resolve =>
    recorder.addEventListener('stop', resolve),
  );
  recorder.start(PART_MS);
  return async () => {
    recorder.onstop = null;
    recorder.stop();
    await stopped;
    stream.getTracks().forEach(track => track.stop());
    return audioSoFar();
  };
};
