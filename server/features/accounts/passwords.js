import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

const COST = {N: 2 ** 14, r: 8, p: 5};

// NFKC, so that the same password typed on another keyboard still matches.
const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost);

/** (password) → `scrypt$N$r$p$salt$hash` */
export const hashPassword = async password => {
  const salt = randomBytes(16).toString('base64url');
  const hash = await derive(password, salt, COST);
  return [
    'scrypt',
    COST.N,
    COST.r,
    COST.p,
    salt,
    hash.toString('base64url'),
  ].join('$');
};

/** With no stored hash it takes as long, so that timing does not tell who has an account. */
export const passwordMatches = async (password, stored) => {
  if (!stored) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, hash] = stored.split('$');
  const derived = await derive(password, salt, {
    N: Number(N),
    r: Number(r),
    p: Number(p),
  });
  return timingSafeEqual(derived, Buffer.from(hash, 'base64url'));
};
