import { randomUUID } from 'node:crypto';
import { mock } from 'node:test';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

/**
 * Answers for Google's and Apple's documented addresses inside this process, by replacing fetch.
 * From then on only loopback requests leave it.
 */
export async function standInForVendors() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current', alg: 'RS256' }];
  const issued = new Map();
  const vendors = { exchanges: [], revocations: [], isDown: false, issueCode };

  async function issueCode(claims, key = privateKey) {
    const now = Math.floor(Date.now() / 1000);
    const idToken = await new SignJWT({ iat: now, exp: now + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'current' })
      .sign(key);
    const code = randomUUID();
    const grant = `grant-${randomUUID()}`;
    issued.set(code, { id_token: idToken, refresh_token: grant });
    return { code, grant };
  }

  function exchange(form) {
    vendors.exchanges.push(form);
    return Response.json({
      access_token: 'unused',
      token_type: 'Bearer',
      ...issued.get(form.code),
    });
  }

  function revoke(form) {
    vendors.revocations.push(form);
    return new Response();
  }

  const answers = {
    'https://oauth2.googleapis.com/token': exchange,
    'https://www.googleapis.com/oauth2/v3/certs': () => Response.json({ keys }),
    'https://appleid.apple.com/auth/token': exchange,
    'https://appleid.apple.com/auth/keys': () => Response.json({ keys }),
    'https://appleid.apple.com/auth/revoke': revoke,
  };

  const loopbackFetch = fetch;
  mock.method(globalThis, 'fetch', async (url, options) => {
    if (new URL(url).hostname === '127.0.0.1') return loopbackFetch(url, options);
    if (vendors.isDown || !answers[url]) throw new TypeError('fetch failed');
    return answers[url](Object.fromEntries(new URLSearchParams(options.body)));
  });
  return vendors;
}
