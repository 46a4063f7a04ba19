import { SignJWT } from 'jose';
import { planOf } from '../../src/schema/subscription.js';
import { callStore } from './callStore.js';

// 410 is for a token that expired over 60 days ago.
const UNKNOWN_TOKEN = [400, 404, 410];
const RENEW_EARLY_SEC = 60;

function toStatus(subscriptionState, expiresAt) {
  const statuses = {
    SUBSCRIPTION_STATE_ACTIVE: 'active',
    // Renewal is off, but the time that was paid for still runs.
    SUBSCRIPTION_STATE_CANCELED: expiresAt > Date.now() ? 'active' : 'expired',
    SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'grace',
    SUBSCRIPTION_STATE_ON_HOLD: 'expired',
    SUBSCRIPTION_STATE_PAUSED: 'expired',
    SUBSCRIPTION_STATE_EXPIRED: 'expired',
  };
  return statuses[subscriptionState] ?? 'none';
}

export function createPlayStore({ packageName, clientEmail, privateKey, apiUrl, tokenUrl }) {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;
  let access = { renewAtMs: 0 };

  async function signIn() {
    if (Date.now() < access.renewAtMs) return access.bearer;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const reply = await callStore(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    access = {
      bearer: reply.access_token,
      renewAtMs: Date.now() + (reply.expires_in - RENEW_EARLY_SEC) * 1000,
    };
    return access.bearer;
  }

  async function lookUp(token) {
    const bearer = await signIn();
    const purchase = await callStore(`${purchasesUrl}/subscriptionsv2/tokens/${token}`, {
      bearer,
    }).catch((error) => {
      if (!UNKNOWN_TOKEN.includes(error.status)) throw error;
    });
    const item = purchase?.lineItems.find(({ productId }) => planOf(productId));
    if (!item) return null;

    const expiresAt = new Date(item.expiryTime);
    const status = toStatus(purchase.subscriptionState, expiresAt);
    const buyer =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const isUnacknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    const acknowledge = () =>
      callStore(`${purchasesUrl}/subscriptions/${item.productId}/tokens/${token}:acknowledge`, {
        method: 'POST',
        bearer,
      });
    return {
      plan: planOf(item.productId),
      status,
      expiresAt,
      accountId: buyer?.obfuscatedExternalAccountId,
      replaces: purchase.linkedPurchaseToken,
      ...(isUnacknowledged && status !== 'expired' && { acknowledge }),
    };
  }

  return { lookUp };
}
