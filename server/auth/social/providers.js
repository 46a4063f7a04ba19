import * as client from 'openid-client';
import { emailSchema } from '../../../src/schema/auth.js';
import { apple } from './apple.js';
import { google } from './google.js';
import { oidc } from './oidc.js';
import { transportFor } from './transport.js';

const KINDS = { apple, google, oidc };

async function configure({ describeServer, clientId, authenticate }) {
  const server = await describeServer();
  const metadata = { id_token_signed_response_alg: 'RS256' };
  const config = new client.Configuration(server, clientId, metadata, authenticate);
  const { timeout, execute } = transportFor(server.issuer);
  config.timeout = timeout;
  for (const extend of [...execute, client.enableNonRepudiationChecks]) extend(config);
  return { config, hasPkce: config.serverMetadata().supportsPKCE() };
}

function createProvider(id, kind, publicUrl) {
  const callbackUrl = `${publicUrl}/auth/social/${id}/callback`;
  let configured;
  // On first use, so that a provider's outage can't stop the server from starting.
  const connect = async () => (configured ??= await configure(kind));

  async function signInUrl({ state, nonce, verifier }) {
    const { config, hasPkce } = await connect();
    return client.buildAuthorizationUrl(config, {
      redirect_uri: callbackUrl,
      scope: 'openid email',
      state,
      nonce,
      ...kind.parameters,
      ...(hasPkce && {
        code_challenge: await client.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }),
    }).href;
  }

  /** Exchanges the provider's answer for who signed in. */
  async function identify(answer, { state, nonce, verifier }) {
    const { config, hasPkce } = await connect();
    const tokens = await client.authorizationCodeGrant(
      config,
      new URL(`${callbackUrl}?${new URLSearchParams(answer)}`),
      {
        expectedState: state,
        expectedNonce: nonce,
        ...(hasPkce && { pkceCodeVerifier: verifier }),
      },
    );
    const claims = tokens.claims();
    const email = emailSchema.safeParse(claims.email).data ?? null;
    return {
      provider: id,
      subject: claims.sub,
      email,
      isVouched: email !== null && kind.vouches(claims, email),
      grant: kind.revokesOnDeletion ? tokens.refresh_token : undefined,
    };
  }

  async function revoke(grant) {
    const { config } = await connect();
    await client.tokenRevocation(config, grant, { token_type_hint: 'refresh_token' });
  }

  return { id, name: kind.name, signInUrl, identify, revoke };
}

/** The configured providers by id. */
export const createProviders = ({ providers, publicUrl }) =>
  new Map(
    providers.map(({ id, ...settings }) => [
      id,
      createProvider(id, KINDS[id](settings), publicUrl),
    ]),
  );
