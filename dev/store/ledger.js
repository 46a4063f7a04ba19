import { hash } from 'node:crypto';
import { addMonths } from 'date-fns';
import { PRODUCT_IDS } from '../../src/schema/subscription.js';

const MONTHS = { monthly: 1, yearly: 12 };

// The same on every run, so that a new local store can renew or end what an earlier one sold.
const idFor = (accountId) => String(parseInt(hash('sha256', accountId).slice(0, 13), 16));

/**
 * What the local store has sold. A purchase's `state` is active, cancelled (not renewing), grace,
 * onHold, expired, refunded or pending. Purchases are plain objects, which a test may change.
 */
export function createLedger() {
  const purchases = new Map();
  const find = (store, purchaseId) => purchases.get(`${store} ${purchaseId}`);
  const heldBy = (accountId) =>
    [...purchases.values()].filter((purchase) => purchase.accountId === accountId);

  function sell({
    accountId,
    plan = 'monthly',
    store = 'google',
    purchaseId = idFor(accountId),
    ...rest
  }) {
    const purchase = {
      store,
      purchaseId,
      accountId,
      productId: PRODUCT_IDS[plan],
      state: 'active',
      expiresAt: addMonths(new Date(), MONTHS[plan]),
      acknowledged: false,
      ...rest,
    };
    purchases.set(`${store} ${purchaseId}`, purchase);
    return purchase;
  }

  function expire(accountId) {
    const held = heldBy(accountId);
    for (const purchase of held.length > 0 ? held : [sell({ accountId })]) {
      Object.assign(purchase, { state: 'expired', expiresAt: new Date() });
    }
  }

  return { find, heldBy, sell, expire };
}
