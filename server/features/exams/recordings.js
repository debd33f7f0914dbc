import {RECORDING_BYTES, itemsOf} from '#core/exams';
import {ApiError, notFound} from '../../errors.js';
import {requireAttempt, storeRecording} from './queries.js';

const TYPES = ['audio/mp4', 'audio/m4a', 'audio/x-m4a', 'audio/webm'];

export const UPLOAD_OPTIONS = {
  throwFileSizeLimit: false,
  limits: {files: 1, fields: 0, fileSize: RECORDING_BYTES.max},
};

const readUpload = async request => {
  try {
    const upload = await request.file();
    const audio = await upload.toBuffer();
    return {type: upload.mimetype, audio, isCut: upload.file.truncated};
  } catch {
    throw new ApiError(
      400,
      'invalid',
      'Send the recording as the one file of a multipart form.',
    );
  }
};

/** Stores the spoken answer to one task, in place of any before it. */
export const saveRecording = async (db, key, request) => {
  const {type, audio, isCut} = await readUpload(request);
  const {state, sets} = await requireAttempt(db, key);
  const isTask = ({id, skill}) => id === key.itemId && skill === 'speaking';
  if (!itemsOf(sets).some(isTask)) {
    throw notFound();
  }
  if (state !== 'in_progress') {
    throw new ApiError(409, 'already_submitted', 'This attempt is submitted.');
  }
  if (isCut) {
    const message = `A recording holds at most ${RECORDING_BYTES.max / 1e6} MB.`;
    throw new ApiError(413, 'recording_large', message);
  }
  if (audio.length < RECORDING_BYTES.min) {
    throw new ApiError(400, 'recording_empty', 'The recording is empty.');
  }
  if (!TYPES.includes(type)) {
    const message = 'A recording must be m4a or WebM audio.';
    throw new ApiError(415, 'recording_type', message);
  }
  await storeRecording(db, key, {type, audio});
};
