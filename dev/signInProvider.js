import { randomUUID } from 'node:crypto';
import { OAuth2Server } from 'oauth2-mock-server';

/**
 * A loopback OpenID Connect provider. It shows no page: whoever visits is signed in as one person,
 * whose claims `signInAs` replaces. The server also needs PUBLIC_URL to use it.
 */
export async function startSignInProvider() {
  let person = { sub: 'local-person', email: 'social@example.com', email_verified: true };
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  server.service.on('beforeTokenSigning', ({ payload }) => Object.assign(payload, person));
  await server.start(0, '127.0.0.1');
  // It would call itself "localhost", which may resolve to IPv6, where it doesn't listen.
  server.issuer.url = `http://127.0.0.1:${server.address().port}`;

  return {
    env: {
      OIDC_NAME: 'Local provider',
      OIDC_ISSUER: server.issuer.url,
      OIDC_CLIENT_ID: 'plumbline',
      OIDC_CLIENT_SECRET: randomUUID(),
    },
    signInAs: (claims) => void (person = claims),
    close: () => server.stop(),
  };
}
