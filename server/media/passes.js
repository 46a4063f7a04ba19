import { jwtVerify, SignJWT } from 'jose';
import { deriveKey } from '../auth/secrets.js';

const PASS_SEC = 6 * 60 * 60;

/** A pass names one account and one key, and outlasts a class, which an access token may not. */
export function createPasses(tokenSecret) {
  const secret = deriveKey(tokenSecret, 'media pass');
  return {
    issue: (userId, key) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(userId)
        .setAudience(key)
        .setExpirationTime(`${PASS_SEC} seconds`)
        .sign(secret),

    /** The account that holds this pass, or null if it is not a live pass for this key. */
    holderOf: (pass, key) =>
      jwtVerify(pass, secret, { algorithms: ['HS256'], audience: [key] }).then(
        ({ payload }) => payload.sub,
        () => null,
      ),
  };
}
