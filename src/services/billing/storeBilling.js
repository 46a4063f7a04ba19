import { PLANS, PRODUCT_IDS } from '../../schema/subscription.js';
import { Problem } from '../../utils/Problem.js';

const STORES = {
  apple: { storeName: 'App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: {
    storeName: 'Google Play',
    manageUrl: 'https://play.google.com/store/account/subscriptions',
  },
};

const unavailable = () =>
  new Problem('purchasesUnavailable', 'Purchases are unavailable in this version of the app.');

/**
 * The app's billing interface over a store's bridge, which is null where there is no store.
 * Only the App Store has `sync` and `finish`.
 */
export function createStoreBilling(bridge) {
  async function call(action, failure = 'The store isn’t answering. Please try again shortly.') {
    if (!bridge) throw unavailable();
    return action().catch((cause) => {
      throw new Problem('storeFailed', failure, { cause });
    });
  }

  return {
    ...(STORES[bridge?.store] ?? { storeName: null, manageUrl: null }),
    storeId: bridge?.store,

    async getPlans() {
      const prices = await call(() => bridge.prices(Object.values(PRODUCT_IDS)));
      const plans = PLANS.map((plan) => ({ plan, priceText: prices[PRODUCT_IDS[plan]] }));
      const onSale = plans.filter(({ priceText }) => priceText);
      if (onSale.length === 0) throw unavailable();
      return onSale;
    },

    /** Gives 'purchased', 'cancelled' or 'pending'. */
    buy: (plan, accountId) =>
      call(
        () => bridge.buy(PRODUCT_IDS[plan], accountId),
        'The store didn’t complete the purchase. Check your payment method and try again.',
      ),

    /**
     * The purchases of whoever is signed in to the store. Unless asked `quietly`, the store first
     * brings the phone up to date, for which it may want a password.
     */
    restore: (accountId, { quietly }) =>
      call(async () => {
        if (!quietly) await bridge.sync?.();
        const held = await bridge.purchases(accountId);
        return held.map(({ purchaseId, forOtherAccount }) => ({
          store: bridge.store,
          purchaseId,
          forOtherAccount,
          finish: () => bridge.finish?.(purchaseId),
        }));
      }),

    onStatusChange(listener) {
      const listening = bridge?.addListener('onChange', () => listener());
      return () => listening?.remove();
    },
  };
}
