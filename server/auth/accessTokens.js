import { randomUUID } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { deriveKey } from './secrets.js';

const LIFETIME_MS = 15 * 60 * 1000;

// fast-jwt, as jose would send every request's token through the thread pool.
export function createAccessTokens(tokenSecret) {
  const key = Buffer.from(deriveKey(tokenSecret, 'access token'));
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: LIFETIME_MS });
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });

  const issue = ({ userId, signInId }) => sign({ sub: userId, sid: signInId, jti: randomUUID() });

  /** What a token says, expired or not, or null if this server did not sign it. */
  function read(token) {
    try {
      const { sub, sid, exp } = verify(token);
      return { userId: sub, signInId: sid, isExpired: exp * 1000 <= Date.now() };
    } catch {
      return null;
    }
  }

  return { issue, read };
}
