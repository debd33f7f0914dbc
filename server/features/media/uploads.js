import {EDITOR_LIMITS} from '#core/editor';
import {ApiError, notFound} from '../../errors.js';
import {sha256} from '../../hash.js';
import {findUpload, storeUpload} from './queries.js';

export const UPLOAD_PATH = '/media/upload-';

// What Android, iOS and browsers all play or show, known by its first bytes.
const FORMATS = [
  ['png', 'image/png', /^\x89PNG\r\n/],
  ['jpg', 'image/jpeg', /^\xff\xd8\xff/],
  ['mp3', 'audio/mpeg', /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/],
  ['wav', 'audio/wav', /^RIFF.{4}WAVE/s],
  // By brand, since a HEIC photo starts alike.
  ['m4a', 'audio/mp4', /^.{4}ftyp(M4A |iso[m2-6]|mp4[12]|dash)/s],
];

const readFile = async request => {
  try {
    return await (await request.file()).toBuffer();
  } catch (error) {
    if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
      const message = `A file holds at most ${EDITOR_LIMITS.mediaBytes / 1e6} MB.`;
      throw new ApiError(413, 'upload_large', message);
    }
    throw new ApiError(400, 'invalid', 'Send one file in a multipart form.');
  }
};

/** Stores the request's file under a name made from its bytes. → {url} */
export const saveUpload = async (db, request) => {
  const bytes = await readFile(request);
  const head = bytes.toString('latin1', 0, 12);
  const [extension, type] =
    FORMATS.find(([, , start]) => start.test(head)) ?? [];
  if (!type?.startsWith(request.query.type)) {
    const message = 'Audio must be MP3, M4A or WAV, and a picture PNG or JPEG.';
    throw new ApiError(415, 'upload_type', message);
  }
  const name = `${sha256(bytes).slice(0, 24)}.${extension}`;
  await storeUpload(db, {name, type, bytes});
  return {url: UPLOAD_PATH + name};
};

/** (Range header, size) → [first, last] byte, or null for the whole file. */
const rangeOf = (header, size) => {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  if (from) {
    return [Number(from), Math.min(to ? Number(to) : size, size - 1)];
  }
  return to ? [Math.max(size - to, 0), size - 1] : null;
};

/** An iPhone plays audio only from a server that answers Range requests. */
export const sendUpload = async (db, {params, headers}, reply) => {
  const upload = await findUpload(db, params.file);
  if (!upload) {
    throw notFound();
  }
  const {type, bytes} = upload;
  const range = rangeOf(headers.range, bytes.length);
  const [first, last] = range ?? [0, bytes.length - 1];
  if (first > last) {
    reply.header('content-range', `bytes */${bytes.length}`);
    throw new ApiError(416, 'invalid', 'That range is outside the file.');
  }
  if (range) {
    reply
      .code(206)
      .header('content-range', `bytes ${first}-${last}/${bytes.length}`);
  }
  return reply
    .type(type)
    .header('accept-ranges', 'bytes')
    .header('cache-control', 'public, max-age=31536000, immutable')
    .send(bytes.subarray(first, last + 1));
};
