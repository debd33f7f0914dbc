import {parseArgs} from 'node:util';
import {updateUser} from '../features/accounts/queries.js';
import {withAccount} from '../features/accounts/withAccount.js';

export const usage = 'staff <email> [--revoke]';
export const summary =
  'Lets the account use the Editor console, or takes that away.';

export const run = (settings, args) => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {revoke: {type: 'boolean'}},
  });
  return withAccount(settings, positionals[0], async (db, user) => {
    await updateUser(db, user.id, {staff: values.revoke ? 0 : 1});
    console.log(`${user.email} is ${values.revoke ? 'not' : 'now'} staff.`);
  });
};
