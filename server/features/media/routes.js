import {join} from 'node:path';
import serveFiles from '@fastify/static';
import {CONTENT_DIR} from '../../content/files.js';
import {object} from '../../schemas.js';

export default async app => {
  await app.register(serveFiles, {
    root: join(CONTENT_DIR, 'media'),
    serve: false,
    suppressWarning: true,
  });

  // Public, because a media player sends no token.
  app.get(
    '/media/:file',
    {
      config: {public: true},
      compress: false,
      helmet: {crossOriginResourcePolicy: {policy: 'cross-origin'}},
      schema: {
        summary: 'A recording or picture of the starter content',
        params: object({
          file: {type: 'string', pattern: '^[\\w-]{1,100}\\.\\w{1,5}$'},
        }),
      },
    },
    ({params}, reply) => reply.sendFile(params.file),
  );
};
