import { ClientSecretPost } from 'openid-client';

export const google = ({ clientId, clientSecret }) => ({
  name: 'Google',
  clientId,
  authenticate: ClientSecretPost(clientSecret),
  describeServer: async () => ({
    issuer: 'https://accounts.google.com',
    authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    token_endpoint: 'https://oauth2.googleapis.com/token',
    jwks_uri: 'https://www.googleapis.com/oauth2/v3/certs',
    code_challenge_methods_supported: ['S256'],
  }),
  parameters: { prompt: 'select_account' },
  // Any other address was checked once, long ago, and may have changed hands since.
  vouches: (claims, email) =>
    email.endsWith('@gmail.com') || (claims.email_verified === true && Boolean(claims.hd)),
});
