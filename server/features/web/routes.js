import {join} from 'node:path';
import serveFiles from '@fastify/static';

const WEB_APP = join(import.meta.dirname, '../../../app/dist');

export default async app => {
  await app.register(serveFiles, {
    root: WEB_APP,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = {
    config: {public: true},
    schema: {hide: true},
    compress: false,
  };

  for (const url of ['/', '/app', '/app/*']) {
    app.get(url, options, (request, reply) => reply.sendFile('index.html'));
  }
  for (const file of ['sw.js', 'favicon.ico']) {
    app.get(`/${file}`, options, (request, reply) => reply.sendFile(file));
  }
  // These files carry a hash of their content in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, options, (request, reply) =>
      reply.sendFile(`${folder}/${request.params['*']}`, {
        maxAge: '1y',
        immutable: true,
      }),
    );
  }
};
