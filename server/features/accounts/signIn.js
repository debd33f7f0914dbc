import {emailProblem, normalizeEmail, passwordProblem} from '#core';
import {ApiError, refuseIf} from '../../errors.js';
import {sha256} from '../../hash.js';
import {hashPassword, passwordMatches} from './passwords.js';
import {findUser, insertUser} from './queries.js';

export const emailTaken = () =>
  new ApiError(
    409,
    'email_taken',
    'That email already has an account. Sign in instead.',
  );

/** ({email, password}) → {email, passwordHash}, or a refusal that names the fault. */
export const newCredentials = async ({email = '', password = ''}) => {
  refuseIf(emailProblem(email) ?? passwordProblem(password));
  return {
    email: normalizeEmail(email),
    passwordHash: await hashPassword(password),
  };
};

export const signUp = async (db, {deviceKey, settings, ...credentials}) => {
  if (deviceKey) {
    // Holding the key is the proof, so a second sign-up with it signs in.
    const deviceKeyHash = sha256(deviceKey);
    return (
      (await insertUser(db, {...settings, deviceKeyHash})) ??
      findUser(db, 'deviceKeyHash', deviceKeyHash)
    );
  }
  const user = await insertUser(db, {
    ...settings,
    ...(await newCredentials(credentials)),
  });
  if (!user) {
    throw emailTaken();
  }
  return user;
};

export const logIn = async (db, {deviceKey, email, password}) => {
  if (deviceKey) {
    const user = await findUser(db, 'deviceKeyHash', sha256(deviceKey));
    if (!user) {
      throw new ApiError(401, 'device_unknown', 'This device has no account.');
    }
    return user;
  }
  if (email === undefined || password === undefined) {
    throw new ApiError(
      400,
      'invalid',
      'Send an email and a password, or a device key.',
    );
  }
  const user = await findUser(db, 'email', normalizeEmail(email));
  if (!(await passwordMatches(password, user?.passwordHash))) {
    throw new ApiError(
      401,
      'wrong_credentials',
      'The email or password is wrong.',
    );
  }
  return user;
};
