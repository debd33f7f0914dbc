import {gzipSync} from 'node:zlib';

/** (reply, its body) → the bytes to keep, for a large reply that many learners get. */
export const precompress = (reply, body) => {
  const plain = Buffer.from(reply.serialize(body));
  return {plain, gzipped: gzipSync(plain, {level: 3})};
};

/** (reply, what `precompress` gave) */
export const sendPrecompressed = (reply, {plain, gzipped}) => {
  reply.type('application/json').header('vary', 'accept-encoding');
  return reply.request.headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
};
