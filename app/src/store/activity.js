import {accountValue} from './accountValue';

/** What Home offers to continue: {kind, name?, route, params}, shown as `activity.<kind>`. */
export const lastActivity = accountValue('activity', null);

// Losing this costs one tap, so a failed write is not worth interrupting for.
export const rememberActivity = activity =>
  lastActivity.set(activity).catch(() => {});
