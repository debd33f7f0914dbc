import {join} from 'node:path';
import multipart from '@fastify/multipart';
import serveFiles from '@fastify/static';
import {EDITOR_LIMITS} from '#core/editor';
import {CONTENT_DIR} from '../../content/files.js';
import {object, oneOf, string} from '../../schemas.js';
import {UPLOAD_PATH, saveUpload, sendUpload} from './uploads.js';

// Public, because a media player sends no token.
const download = summary => ({
  config: {public: true},
  compress: false,
  helmet: {crossOriginResourcePolicy: {policy: 'cross-origin'}},
  schema: {
    summary,
    params: object({
      file: {type: 'string', pattern: '^[\\w-]{1,100}\\.\\w{1,5}$'},
    }),
  },
});

export default async app => {
  await app.register(serveFiles, {
    root: join(CONTENT_DIR, 'media'),
    serve: false,
    suppressWarning: true,
  });
  await app.register(multipart, {
    limits: {files: 1, fields: 0, fileSize: EDITOR_LIMITS.mediaBytes},
  });

  app.get(
    '/media/:file',
    download('A recording or picture of the starter content'),
    ({params}, reply) => reply.sendFile(params.file),
  );

  app.get(
    `${UPLOAD_PATH}:file`,
    download('A recording or picture that an editor uploaded'),
    (request, reply) => sendUpload(app.db, request, reply),
  );

  app.post(
    '/editor/media',
    {
      config: {staff: true},
      schema: {
        summary: 'Upload a recording or picture',
        consumes: ['multipart/form-data'],
        querystring: object({type: oneOf(['audio', 'image'])}),
        response: {201: object({url: string})},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await saveUpload(app.db, request)),
  );
};
