import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { PRODUCT_IDS } from '../../src/schema/subscription.js';
import appStoreApi from './appStoreApi.js';
import { createLedger } from './ledger.js';
import playApi from './playApi.js';

const PRICES = { [PRODUCT_IDS.monthly]: '£6.99', [PRODUCT_IDS.yearly]: '£49.99' };

const toPem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

/**
 * Stands in for both stores: it sells to the app, and answers the server's calls as they would.
 * `onServerCall(request, reply)` sees each of those first, and may delay or refuse it.
 */
export async function startLocalStore({ onServerCall } = {}) {
  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 2000 } });
  const ledger = createLedger();
  const appleKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const credentials = {
    STORE_APP_ID: 'app.plumbline.coach',
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'LOCALSTORE',
    APP_STORE_PRIVATE_KEY: toPem(appleKeys),
    PLAY_CLIENT_EMAIL: 'local-store@example.com',
    PLAY_PRIVATE_KEY: toPem(googleKeys),
  };

  app.register(async (apis) => {
    apis.addHook('onRequest', async (request, reply) => onServerCall?.(request, reply));
    apis.register(appStoreApi, { prefix: '/apple', ledger, credentials, keys: appleKeys });
    apis.register(playApi, { prefix: '/google', ledger, credentials, keys: googleKeys });
  });

  app.get('/prices', async () => PRICES);
  app.get('/purchases/:accountId', async ({ params }) => ledger.heldBy(params.accountId));
  app.post('/control/buy', async ({ body }) => {
    const { store, purchaseId } = ledger.sell(body);
    return { store, purchaseId };
  });
  app.post('/control/expire', async ({ body }) => {
    ledger.expire(body.accountId);
    return {};
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const env = {
    ...credentials,
    APP_STORE_API_URLS: `${url}/apple/Production,${url}/apple/Sandbox`,
    PLAY_API_URL: `${url}/google`,
    PLAY_TOKEN_URL: `${url}/google/token`,
  };
  return { url, env, ledger, close: () => app.close() };
}
