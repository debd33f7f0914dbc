import {normalizeEmail} from '#core';
import {openDatabase} from '../../db/open.js';
import {OperatorError} from '../../errors.js';
import {findUser} from './queries.js';

/** For operator commands: runs `work(db, user)` on the account with that email. */
export const withAccount = async (settings, email, work) => {
  if (!email) {
    throw new OperatorError("Give the account's email address.");
  }
  const db = await openDatabase(settings);
  try {
    const user = await findUser(db, 'email', normalizeEmail(email));
    if (!user) {
      throw new OperatorError(`No account has the email ${email}.`);
    }
    await work(db, user);
  } finally {
    await db.destroy();
  }
};
