import {object, oneOf} from '../../schemas.js';

export default async app => {
  app.get(
    '/health',
    {
      config: {public: true},
      schema: {
        summary: 'Whether the server is up',
        response: {200: object({status: oneOf(['ok'])})},
      },
    },
    async () => ({status: 'ok'}),
  );
};
