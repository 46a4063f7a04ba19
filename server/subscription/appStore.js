import { decodeJwt, SignJWT } from 'jose';
import { planOf } from '../../src/schema/subscription.js';
import { callStore } from './callStore.js';

// The others are expired, billing retry and revoked.
const PAID_STATUSES = { 1: 'active', 4: 'grace' };
const UNKNOWN_ID = [400, 404];

export function createAppStore({ bundleId, issuerId, keyId, privateKey, apiUrls }) {
  const signBearer = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);

  // App Review buys in the sandbox but talks to the production server, so each is asked in turn.
  // An id counts as unknown only if every one of them said so.
  async function readStatuses(purchaseId) {
    const bearer = await signBearer();
    let failure;
    for (const url of apiUrls) {
      try {
        return await callStore(`${url}/inApps/v1/subscriptions/${purchaseId}`, { bearer });
      } catch (error) {
        if (!UNKNOWN_ID.includes(error.status)) failure ??= error;
      }
    }
    if (failure) throw failure;
    return null;
  }

  async function lookUp(purchaseId) {
    const latest = (await readStatuses(purchaseId))?.data
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === purchaseId);
    if (!latest) return null;
    // These came straight from Apple over TLS, never through a phone, so they are only decoded.
    const transaction = decodeJwt(latest.signedTransactionInfo);
    const renewal = decodeJwt(latest.signedRenewalInfo);
    const plan = planOf(transaction.productId);
    if (!plan || transaction.bundleId !== bundleId) return null;
    const status = PAID_STATUSES[latest.status] ?? 'expired';
    const paidUntil = transaction.revocationDate ?? transaction.expiresDate;
    return {
      plan,
      status,
      expiresAt: new Date(status === 'grace' ? renewal.gracePeriodExpiresDate : paidUntil),
      accountId: transaction.appAccountToken,
    };
  }

  return { lookUp };
}
