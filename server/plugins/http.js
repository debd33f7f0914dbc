import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import plugin from 'fastify-plugin';
import {ApiError} from '../errors.js';

export default plugin(async app => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        mediaSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: null,
      },
    },
  });
  // Callers prove themselves with a bearer token, never a cookie, so any origin may call.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    zlibOptions: {level: 1},
    globalDecompression: false,
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new ApiError(429, 'rate_limited'),
  });

  // Clients often label an empty POST as JSON.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
});
