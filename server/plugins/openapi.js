import swagger from '@fastify/swagger';
import plugin from 'fastify-plugin';

export default plugin(async app => {
  await app.register(swagger, {
    openapi: {
      info: {
        title: 'Language Exam Prep',
        version: '1',
        description: 'Every error is {message, code}.',
      },
      components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    },
    transform: ({schema, url, route: {config}}) => ({
      url,
      schema: {
        ...schema,
        ...config?.documented,
        security: config?.public ? [] : [{token: []}],
      },
    }),
  });
  app.get(
    '/openapi.json',
    {config: {public: true}, schema: {summary: 'This document'}},
    async () => app.swagger(),
  );
});
