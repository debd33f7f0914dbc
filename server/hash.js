import {createHash} from 'node:crypto';

/** (text | Buffer) → its SHA-256, in 43 URL-safe characters. */
export const sha256 = data =>
  createHash('sha256').update(data).digest('base64url');
