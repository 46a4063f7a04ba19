import { createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';

/** A key for one purpose, so that nothing signed or hashed for one use passes in another. */
export const deriveKey = (tokenSecret, purpose) =>
  new Uint8Array(hkdfSync('sha256', tokenSecret, 'plumbline', purpose, 32));

export const randomToken = () => randomBytes(32).toString('base64url');

/** For random tokens, which are too many to guess. */
export const hashToken = (token) => createHash('sha256').update(token).digest();

/** For values that could be found from a plain hash by trying them all. */
export function createKeyedHash(tokenSecret, purpose) {
  const key = deriveKey(tokenSecret, purpose);
  return (text) => createHmac('sha256', key).update(text).digest();
}
