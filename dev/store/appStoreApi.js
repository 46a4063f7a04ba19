import { jwtVerify, SignJWT } from 'jose';

const STATUSES = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const GRACE_MS = 16 * 24 * 60 * 60 * 1000;

/** The App Store Server API's "Get All Subscription Statuses". */
export default async function appStoreApi(app, { ledger, credentials, keys }) {
  const bundleId = credentials.STORE_APP_ID;
  const sign = (payload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(keys.privateKey);

  app.addHook('onRequest', async ({ headers }, reply) => {
    const bearer = await jwtVerify(headers.authorization?.replace('Bearer ', ''), keys.publicKey, {
      issuer: credentials.APP_STORE_ISSUER_ID,
      audience: 'appstoreconnect-v1',
      typ: 'JWT',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isOurs =
      bearer?.payload.bid === bundleId &&
      bearer.protectedHeader.kid === credentials.APP_STORE_KEY_ID;
    if (!isOurs) return reply.code(401).send();
  });

  app.get('/:environment/inApps/v1/subscriptions/:id', async ({ params }, reply) => {
    const { environment, id: originalTransactionId } = params;
    const purchase = ledger.find('apple', originalTransactionId);
    if (!STATUSES[purchase?.state] || (purchase.environment ?? 'Production') !== environment) {
      return reply
        .code(404)
        .send({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
    }
    const { productId, state, accountId } = purchase;
    const expiresDate = purchase.expiresAt.getTime();
    const common = { originalTransactionId, productId, environment, signedDate: Date.now() };
    const latest = {
      originalTransactionId,
      status: STATUSES[state],
      signedTransactionInfo: await sign({
        ...common,
        bundleId,
        expiresDate,
        appAccountToken: accountId,
        ...(state === 'refunded' && { revocationDate: Date.now() }),
      }),
      signedRenewalInfo: await sign({
        ...common,
        ...(state === 'grace' && { gracePeriodExpiresDate: expiresDate + GRACE_MS }),
      }),
    };
    return { environment, bundleId, data: [{ lastTransactions: [latest] }] };
  });
}
