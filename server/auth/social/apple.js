import { SignJWT } from 'jose';
import { ClientSecretPost } from 'openid-client';

const ISSUER = 'https://appleid.apple.com';

const signClientSecret = ({ clientId, teamId, keyId, privateKey }) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);

export const apple = (settings) => ({
  name: 'Apple',
  clientId: settings.clientId,
  authenticate: async (...request) =>
    ClientSecretPost(await signClientSecret(settings))(...request),
  // Not discovered: Apple's discovery document has at times disagreed with its tokens.
  describeServer: async () => ({
    issuer: ISSUER,
    authorization_endpoint: `${ISSUER}/auth/authorize`,
    token_endpoint: `${ISSUER}/auth/token`,
    revocation_endpoint: `${ISSUER}/auth/revoke`,
    jwks_uri: `${ISSUER}/auth/keys`,
  }),
  // Required when an address is asked for.
  parameters: { response_mode: 'form_post' },
  // Apple sends either a boolean or its name.
  vouches: (claims) => String(claims.email_verified) === 'true',
  revokesOnDeletion: true,
});
