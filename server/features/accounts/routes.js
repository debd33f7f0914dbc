import {normalizeEmail} from '#core';
import {readQuota} from '../../ai/quota.js';
import {ApiError} from '../../errors.js';
import {boolean, noContent, object} from '../../schemas.js';
import {deleteAccount, finishDeletions} from './deletion.js';
import {passwordMatches} from './passwords.js';
import * as queries from './queries.js';
import * as schemas from './schemas.js';
import {emailTaken, logIn, newCredentials, signUp} from './signIn.js';

const GUESSES = {max: 10, timeWindow: '5 minutes'};

export default async app => {
  const {db, settings} = app;
  const closing = new AbortController();
  const eraseInBackground = () => {
    finishDeletions(db, closing.signal).catch(
      ({name, code}) =>
        closing.signal.aborted || app.log.error({job: 'deletion', name, code}),
    );
  };
  app.addHook('onReady', async () => eraseInBackground());
  app.addHook('onClose', async () => closing.abort());

  const sessionFor = async user => ({
    token: await queries.startSession(db, user.id),
    user,
  });
  const profileOf = async user => ({
    user,
    quota: await readQuota(app, user.id),
  });

  const limit = options => {
    const count = app.createRateLimit(options);
    return async (request, reply) => {
      const {isExceeded, ttlInSeconds} = await count(request);
      if (isExceeded) {
        reply.header('retry-after', ttlInSeconds);
        throw new ApiError(429, 'rate_limited');
      }
    };
  };
  // A classroom shares one address, so the tight limit is for each account from an address.
  const perAddress = limit({max: settings.signInLimit, timeWindow: '1 minute'});
  const perAccount = limit({
    ...GUESSES,
    keyGenerator: ({ip, user, body}) =>
      `${ip} ${user?.id ?? body.deviceKey ?? normalizeEmail(body.email ?? '')}`,
  });

  app.post(
    '/auth/signup',
    {
      config: {public: true},
      preHandler: perAddress,
      schema: {
        summary: 'Make an account, with an email and password or a device key',
        body: object(
          {},
          {...schemas.credentials, settings: object({}, schemas.settingFields)},
        ),
        response: {200: schemas.session},
      },
    },
    async ({body}) => sessionFor(await signUp(db, body)),
  );

  app.post(
    '/auth/login',
    {
      config: {public: true},
      preHandler: [perAddress, perAccount],
      schema: {
        summary: 'Sign in',
        body: object({}, schemas.credentials),
        response: {200: schemas.session},
      },
    },
    async ({body}) => sessionFor(await logIn(db, body)),
  );

  app.post(
    '/auth/logout',
    {schema: {summary: 'Revoke this token', response: noContent}},
    async ({token}, reply) => {
      await queries.endSession(db, token);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/credentials',
    {
      preHandler: perAccount,
      schema: {
        summary:
          'Change the password, or give a device account an email and password',
        body: object(
          {password: schemas.secret},
          {email: schemas.credentials.email, currentPassword: schemas.secret},
        ),
        response: {200: schemas.profile},
      },
    },
    async ({user, token, body}) => {
      if (
        user.passwordHash &&
        !(await passwordMatches(body.currentPassword ?? '', user.passwordHash))
      ) {
        throw new ApiError(
          400,
          'wrong_password',
          'The current password is wrong.',
        );
      }
      const fields = await newCredentials({
        email: user.email ?? body.email,
        password: body.password,
      });
      if (!user.email && (await queries.findUser(db, 'email', fields.email))) {
        throw emailTaken();
      }
      return profileOf(
        await queries.setCredentials(db, user.id, fields, token),
      );
    },
  );

  app.get(
    '/me',
    {
      schema: {
        summary: 'Settings and AI quota',
        response: {200: schemas.profile},
      },
    },
    ({user}) => profileOf(user),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change settings, or give or withdraw AI consent',
        body: object({}, {...schemas.settingFields, aiConsent: boolean}),
        response: {200: schemas.profile},
      },
    },
    async ({user, body: {aiConsent, ...fields}}) => {
      if (aiConsent !== undefined) {
        fields.aiConsentAt = aiConsent
          ? (user.aiConsentAt ?? new Date().toISOString())
          : null;
      }
      return profileOf(await queries.updateUser(db, user.id, fields));
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and all its records',
        response: noContent,
      },
    },
    async ({user}, reply) => {
      if (!(await deleteAccount(db, user.id))) {
        eraseInBackground();
      }
      return reply.code(204).send();
    },
  );
};
