import { codeRequestSchema, verificationSchema } from '../../src/schema/auth.js';
import { NO_SUBSCRIPTION } from '../../src/schema/subscription.js';
import { accountRoutes, parse, refuse } from './memoryBackendRoutes.js';

/**
 * The API in memory, as a `fetch` function, held to the real server by test/contract/.
 * `codeFor(email)` stands for the inbox, and `setSubscription(email, subscription)` for the store.
 */
export function createMemoryBackend({ poses, classes }) {
  const accounts = new Map();
  const codes = new Map();
  const accessTokens = new Map();
  const expiredAccessTokens = new Set();
  const refreshTokens = new Map();
  let count = 0;

  function createAccount(email) {
    const settings = { heightCm: null, feedbackLevel: 'standard', voiceOn: true, cueVolume: 1 };
    const createdAt = new Date().toISOString();
    const user = { id: `user-${++count}`, email, displayName: '', createdAt, ...settings };
    return { user, subscription: NO_SUBSCRIPTION, classes: new Map(), changes: [] };
  }

  function issueTokens(signIn) {
    const tokens = { accessToken: `access-${++count}`, refreshToken: `refresh-${count}` };
    accessTokens.set(tokens.accessToken, signIn);
    refreshTokens.set(tokens.refreshToken, signIn);
    return tokens;
  }

  const unauthorized = () => refuse(401, 'unauthorized', 'Please sign in again.');

  function accountOf(authorization = '') {
    const accessToken = authorization.replace('Bearer ', '');
    const signIn = accessTokens.get(accessToken);
    if (signIn?.account.isDeleted) refuse(401, 'accountDeleted', 'This account has been deleted.');
    return signIn?.isLive && !expiredAccessTokens.has(accessToken)
      ? signIn.account
      : unauthorized();
  }

  const routes = {
    'GET /auth/providers': () => ({ providers: [] }),
    'POST /auth/email-code'({ body }) {
      const sent = { requestId: `request-${++count}`, code: String(100_000 + count) };
      codes.set(parse(codeRequestSchema, body).email, sent);
      return { requestId: sent.requestId };
    },
    'POST /auth/verify'({ body }) {
      const { email, code, requestId } = parse(verificationSchema, body);
      if (codes.get(email)?.code !== code || codes.get(email).requestId !== requestId) {
        refuse(400, 'wrongCode', 'That code is wrong or has expired.');
      }
      codes.delete(email);
      if (!accounts.has(email)) accounts.set(email, createAccount(email));
      return issueTokens({ account: accounts.get(email), isLive: true });
    },
    'POST /auth/refresh'({ body }) {
      const signIn = refreshTokens.get(body.refreshToken);
      return signIn?.isLive && !signIn.account.isDeleted ? issueTokens(signIn) : unauthorized();
    },
    'POST /auth/sign-out'({ body }) {
      if (refreshTokens.has(body.refreshToken)) refreshTokens.get(body.refreshToken).isLive = false;
    },
    'DELETE /account'({ account }) {
      account.isDeleted = true;
      accounts.delete(account.user.email);
    },
    ...accountRoutes({ poses, classes }),
  };

  function answer(url, { method = 'GET', headers = {}, body }) {
    const { pathname, searchParams: query } = new URL(url);
    const [, collection, id] = pathname.match(/^(\/classes|\/sessions)\/(.+)$/) ?? [];
    const route = routes[`${method} ${id ? `${collection}/:id` : pathname}`];
    if (!route) refuse(404, 'notFound', 'There is nothing at this address.');
    const account = pathname.startsWith('/auth/') ? null : accountOf(headers.authorization);
    return route({ account, id, query, body: body && JSON.parse(body) });
  }

  const reply = (status, body) => ({
    status,
    ok: status < 400,
    headers: new Map(),
    json: async () => JSON.parse(JSON.stringify(body)),
  });

  return {
    url: 'https://backend.test',
    async fetch(url, request = {}) {
      try {
        const body = answer(url, request);
        return reply(body ? 200 : 204, body);
      } catch (error) {
        const { status = 500, code = 'internal', message } = error;
        return reply(status, { error: { code, message } });
      }
    },
    codeFor: (email) => codes.get(email).code,
    setSubscription: (email, subscription) => Object.assign(accounts.get(email), { subscription }),
    expireAccessTokens() {
      for (const accessToken of accessTokens.keys()) expiredAccessTokens.add(accessToken);
    },
    endSignIns: () => refreshTokens.forEach((signIn) => (signIn.isLive = false)),
  };
}
