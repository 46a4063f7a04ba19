import { ClientSecretPost, discovery } from 'openid-client';
import { transportFor } from './transport.js';

/** Any other OpenID Connect provider, found from its issuer's address. */
export const oidc = ({ name, issuer, clientId, clientSecret }) => ({
  name,
  clientId,
  authenticate: ClientSecretPost(clientSecret),
  async describeServer() {
    const found = await discovery(new URL(issuer), clientId, {}, undefined, transportFor(issuer));
    return found.serverMetadata();
  },
  vouches: (claims) => claims.email_verified === true,
});
