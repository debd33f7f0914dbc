import plugin from 'fastify-plugin';
import {ApiError} from '../errors.js';
import {userForToken} from '../features/accounts/queries.js';

// Every route needs a token unless its config says `public`; `staff` needs a staff account too.
export default plugin(async app => {
  app.decorateRequest('user', null);
  app.decorateRequest('token', null);
  app.addHook('onRequest', async request => {
    const {config} = request.routeOptions;
    if (config.public || request.is404 || request.method === 'OPTIONS') {
      return;
    }
    request.token = /^Bearer (\S+)$/i.exec(
      request.headers.authorization ?? '',
    )?.[1];
    request.user = request.token && (await userForToken(app.db, request.token));
    if (!request.user) {
      throw new ApiError(401, 'unauthorized');
    }
    if (config.staff && !request.user.staff) {
      throw new ApiError(403, 'staff_only');
    }
  });
});
