import {randomBytes} from 'node:crypto';
import {hashPassword} from '../features/accounts/passwords.js';
import {setCredentials} from '../features/accounts/queries.js';
import {withAccount} from '../features/accounts/withAccount.js';

export const usage = 'reset-password <email>';
export const summary =
  'Prints a new password for the account and signs it out everywhere.';

export const run = (settings, [email]) =>
  withAccount(settings, email, async (db, user) => {
    const password = randomBytes(12).toString('base64url');
    await setCredentials(db, user.id, {
      passwordHash: await hashPassword(password),
    });
    console.log(`New password for ${user.email}: ${password}`);
  });
