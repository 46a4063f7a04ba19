import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import { instantSchema } from '../../schema/fields.js';
import { isPremium, NO_SUBSCRIPTION, subscriptionSchema } from '../../schema/subscription.js';
import { NAMES } from '../storage/names.js';
import { createQueue } from '../storage/queue.js';

// A subscription has usually renewed by its expiry, and a week's retreat may have no signal.
const TRUSTED_PAST_EXPIRY_MS = 7 * 24 * 60 * 60 * 1000;

const recordSchema = z.object({ subscription: subscriptionSchema, checkedAt: instantSchema });

const storesSchema = z.object({ stores: z.array(z.string()) });

function hasLapsed({ subscription: { expiresAt }, checkedAt }) {
  // The server may vouch for one past its expiry, as it does during a store outage.
  const vouchedUntil = Math.max(Date.parse(expiresAt ?? checkedAt), Date.parse(checkedAt));
  return Date.now() > vouchedUntil + TRUSTED_PAST_EXPIRY_MS;
}

/** The server's last word on the subscription, kept for use offline. */
export async function openSubscription({ api, storage }) {
  let record = await storage.read(NAMES.subscription, recordSchema);
  const store = createStore(() => ({ subscription: record?.subscription ?? NO_SUBSCRIPTION }));
  // In turn, so that a slow refresh can't undo a purchase.
  const inTurn = createQueue();

  function checkExpiry() {
    const { subscription } = store.getState();
    if (isPremium(subscription) && hasLapsed(record)) {
      store.setState({ subscription: { ...subscription, status: 'expired' } });
    }
  }
  checkExpiry();

  const ask = (method, body) =>
    inTurn(async () => {
      const subscription = await api.request(method, '/subscription', body, subscriptionSchema);
      record = { subscription, checkedAt: new Date().toISOString() };
      store.setState({ subscription });
      // A purchase has succeeded even if the phone has no room to note it.
      await storage.write(NAMES.subscription, record).catch(() => {});
      return subscription;
    });

  return {
    store,
    checkExpiry,
    refresh: () => ask('GET'),
    getConfiguredStores: () => api.request('GET', '/subscription/stores', null, storesSchema),
    submitPurchase: (purchase) => ask('POST', purchase),
  };
}
