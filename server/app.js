import {join} from 'node:path';
import autoload from '@fastify/autoload';
import Fastify from 'fastify';
import {ContentStore} from './content/ContentStore.js';
import {openDatabase} from './db/open.js';
import {sendError} from './plugins/errors.js';
import {compileRouteSchema} from './validation.js';

/** (settings) → a Fastify app with its plugins and every `features/<name>/routes.js`. */
export const buildApp = async settings => {
  const db = await openDatabase(settings);
  const app = Fastify({
    // Request lines, logged at "info", would hold looked-up words and searches.
    logger: settings.log && {level: 'warn', stream: settings.logStream},
    trustProxy: settings.trustedProxies,
    forceCloseConnections: true,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(compileRouteSchema);
  app.decorate('settings', settings);
  app.decorate('db', db);
  app.decorate('content', new ContentStore(db));
  app.addHook('onClose', () => db.destroy());

  app.register(autoload, {
    dir: join(import.meta.dirname, 'plugins'),
    ignoreFilter: /\.test\.js$/,
  });
  app.register(autoload, {
    dir: join(import.meta.dirname, 'features'),
    dirNameRoutePrefix: false,
    indexPattern: /^routes\.js$/,
    matchFilter: /\/routes\.js$/,
  });
  return app;
};
