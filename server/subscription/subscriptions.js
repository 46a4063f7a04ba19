import { setTimeout as sleep } from 'node:timers/promises';
import { NO_SUBSCRIPTION } from '../../src/schema/subscription.js';
import { Refusal } from '../http/Refusal.js';
import { createAppStore } from './appStore.js';
import { createPlayStore } from './playStore.js';
import * as records from './purchaseRecords.js';

// A store that takes longer is still heard, but by the next request.
const PATIENCE_MS = 1500;

export function createSubscriptions({ db, settings, log }) {
  const { apple, google } = settings.stores;
  const stores = {
    apple: apple && createAppStore(apple),
    google: google && createPlayStore(google),
  };

  /** The store's answer, or nothing if the purchase is not one of ours. Rejects in an outage. */
  async function ask({ store, purchaseId }) {
    const askedAt = new Date();
    const answer = await stores[store]?.lookUp(purchaseId);
    return answer && { ...answer, askedAt };
  }

  async function keep(purchase, answer, claimantId) {
    const ownerId = await records.savePurchase(db, purchase, answer, claimantId);
    try {
      await answer.acknowledge?.();
      await records.markSettled(db, purchase);
    } catch (err) {
      log.error({ err, store: purchase.store }, 'purchase not acknowledged yet');
    }
    return ownerId;
  }

  async function askAgain(purchase, userId) {
    try {
      if (!(await records.takeTurnToAsk(db, purchase))) return;
      const answer = await ask(purchase);
      if (answer && answer.status !== 'none') return await keep(purchase, answer, userId);
      // With no word on it, a purchase lasts for the time that is known to be paid for.
      await records.expireIfRunOut(db, purchase);
      await records.markSettled(db, purchase);
    } catch (err) {
      log.warn({ err, store: purchase.store }, 'store not reached');
    }
  }

  async function statusOf(userId) {
    let purchases = await records.listPurchases(db, userId);
    const asking = purchases.filter(({ isDue }) => isDue).map((due) => askAgain(due, userId));
    if (asking.length > 0) {
      await Promise.race([Promise.all(asking), sleep(PATIENCE_MS, null, { ref: false })]);
      purchases = await records.listPurchases(db, userId);
    }
    if (purchases.length === 0) return NO_SUBSCRIPTION;
    const { plan, status, expiresAt } = purchases[0];
    return { plan, status, expiresAt: expiresAt.toISOString() };
  }

  async function submit(userId, purchase) {
    if (!stores[purchase.store]) {
      throw new Refusal(503, 'purchasesUnavailable', 'Purchases aren’t available just now.');
    }
    const answer = await ask(purchase).catch((cause) => {
      const message = 'The store isn’t answering. Please try again shortly.';
      throw new Refusal(503, 'storeUnavailable', message, { cause });
    });
    if (!answer) {
      throw new Refusal(400, 'unknownPurchase', 'The store has no record of that subscription.');
    }
    if (answer.status !== 'none' && (await keep(purchase, answer, userId)) !== userId) {
      const message =
        'This subscription belongs to another Plumbline account. Sign in to that one to use it.';
      throw new Refusal(409, 'purchaseTaken', message);
    }
    return statusOf(userId);
  }

  const listConfiguredStores = () => Object.keys(stores).filter((name) => stores[name]);

  return { statusOf, submit, listConfiguredStores };
}
