import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { jwtVerify } from 'jose';

const STATES = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  pending: 'PENDING',
};

const refuse = (reply, code) => reply.code(code).send({ error: { code } });

/** Google's service-account sign-in, and the Play Developer API's read and acknowledge calls. */
export default async function playApi(app, { ledger, credentials, keys }) {
  const accessToken = randomUUID();
  const purchasesPath = `/androidpublisher/v3/applications/${credentials.STORE_APP_ID}/purchases`;
  await app.register(formBody);

  app.post('/token', async ({ body, host, url }, reply) => {
    const assertion = await jwtVerify(body.assertion, keys.publicKey, {
      issuer: credentials.PLAY_CLIENT_EMAIL,
      audience: `http://${host}${url}`,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isGranted =
      body.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      assertion?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    if (!isGranted) return reply.code(400).send({ error: 'invalid_grant' });
    return { access_token: accessToken, token_type: 'Bearer', expires_in: 3600 };
  });

  const withPurchase =
    (answer) =>
    async ({ headers, params }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return refuse(reply, 401);
      const purchase = ledger.find('google', params.token);
      return purchase ? answer(purchase, params, reply) : refuse(reply, 400);
    };

  app.get(
    `${purchasesPath}/subscriptionsv2/tokens/:token`,
    withPurchase(({ state, productId, expiresAt, acknowledged, accountId, replaces }) => ({
      subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
      lineItems: [{ productId, ...(state !== 'pending' && { expiryTime: expiresAt }) }],
      externalAccountIdentifiers: accountId && { obfuscatedExternalAccountId: accountId },
      linkedPurchaseToken: replaces,
    })),
  );

  app.post(
    `${purchasesPath}/subscriptions/:productId/tokens/:token(^[^:]+)::acknowledge`,
    withPurchase((purchase, { productId }, reply) => {
      if (purchase.productId !== productId || purchase.state === 'pending')
        return refuse(reply, 400);
      purchase.acknowledged = true;
      return reply.code(204).send();
    }),
  );
}
