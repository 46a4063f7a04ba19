import { compactVerify, SignJWT } from 'jose';
import { deriveKey } from './secrets.js';

const LIFETIME = '15 minutes';

export async function createAccessTokens(tokenSecret) {
  const key = await crypto.subtle.importKey(
    'raw',
    deriveKey(tokenSecret, 'access token'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  const issue = ({ userId, signInId }) =>
    new SignJWT({ sid: signInId })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(userId)
      .setJti(crypto.randomUUID())
      .setIssuedAt()
      .setExpirationTime(LIFETIME)
      .sign(key);

  /** What a token says, expired or not, or null if this server did not sign it. */
  async function read(token) {
    const verified = await compactVerify(token, key, { algorithms: ['HS256'] }).catch(() => null);
    if (!verified) return null;
    const { sub, sid, exp } = JSON.parse(Buffer.from(verified.payload));
    return { userId: sub, signInId: sid, expiresAtMs: exp * 1000 };
  }

  return { issue, read };
}
