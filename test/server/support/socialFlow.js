import { hash, randomBytes } from 'node:crypto';
import { newIp } from '../../support/testServer.js';

// Only ever written in redirects, as a proxy's address would be. Nothing is sent to it.
export const PUBLIC_URL = 'https://coach.example/api';
export const APP_URL = 'plumbline://sign-in';

export const locationOf = ({ headers }) => new URL(headers.get('location'));
export const queryOf = (reply) => Object.fromEntries(locationOf(reply).searchParams);

/** The app's side of a social sign-in: `reply` sends the browser off, and `redeem` ends it. */
export async function startSocialSignIn(server, provider, { ip = newIp(), ...change } = {}) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const codeChallenge = hash('sha256', codeVerifier, 'base64url');
  const query = new URLSearchParams({ codeChallenge, redirectUri: APP_URL, ...change });
  return {
    reply: await server.request('GET', `/auth/social/${provider}/start?${query}`, { ip }),
    callBack: (answer) =>
      server.request('GET', `/auth/social/${provider}/callback?${new URLSearchParams(answer)}`),
    redeem: (body) => server.request('POST', '/auth/social', { body: { codeVerifier, ...body } }),
  };
}

/** Takes the browser to the local provider and back. `outcome` is what the app is opened with. */
export async function visitLocalProvider(server) {
  const flow = await startSocialSignIn(server, 'oidc');
  const answer = queryOf(await fetch(locationOf(flow.reply), { redirect: 'manual' }));
  return { ...flow, answer, outcome: queryOf(await flow.callBack(answer)) };
}

/** Redeems a finished visit, and gives the account with its access token. */
export async function accountAfter(server, { redeem, outcome }) {
  const token = (await redeem(outcome)).body.accessToken;
  return { ...(await server.request('GET', '/profile', { token })).body, token };
}
