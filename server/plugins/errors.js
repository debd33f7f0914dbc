import plugin from 'fastify-plugin';
import {ApiError, notFound} from '../errors.js';

const CODES = {404: 'not_found', 413: 'too_large'};

export const sendError = (error, request, reply) => {
  const {statusCode, message} = error;
  if (error instanceof ApiError) {
    return reply.code(statusCode).send({message, code: error.code});
  }
  if (statusCode >= 400 && statusCode < 500) {
    // 401 and 403 send the app to Sign-in, so a library's own use of them must not get out.
    const status = statusCode === 401 || statusCode === 403 ? 404 : statusCode;
    return reply.code(status).send({message, code: CODES[status] ?? 'invalid'});
  }
  // The caller hung up, which is no fault of ours.
  if (error.code === 'ERR_STREAM_PREMATURE_CLOSE') {
    return reply.code(499).send();
  }
  // Database and parser messages quote the values that they met, so only the place is logged.
  const frames = error.stack
    ?.split('\n')
    .filter(line => line.startsWith('    at '));
  request.log.error({
    route: request.routeOptions.url,
    name: error.name,
    code: error.code,
    frames,
  });
  return reply.code(500).send({
    message: 'The server had a problem. Try again.',
    code: 'server_error',
  });
};

export default plugin(async app => {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(notFound(), request, reply),
  );
});
