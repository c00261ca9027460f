import { randomBytes } from 'node:crypto';

const ALPHANUMERICS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const MODULUS = 2147483647;

export function randomToken(length: number): string {
  return Array.from(randomBytes(length), byte =>
    ALPHANUMERICS.charAt(byte % ALPHANUMERICS.length),
  ).join('');
}

/** A Lehmer generator: the same seed gives the same numbers in [0, 1). */
export function seededRandom(seed: number): () => number {
  let state = (Math.abs(Math.trunc(seed)) % (MODULUS - 1)) + 1;
  const next = (): number => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  // The first numbers of neighbouring seeds are nearly equal.
  next();
  next();
  return next;
}
