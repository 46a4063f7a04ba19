import { planOf } from '../../src/schema/subscription.js';
import { createSignal } from '../../src/utils/signal.js';

/**
 * Stands in for modules/store-billing, selling from the local store at `url`.
 * `confirm({ title, priceText })` is the payment sheet, and gives 'buy', 'cancel' or 'decline'.
 */
export function createLocalBridge({ url, confirm }) {
  const changed = createSignal();

  async function call(path, body) {
    const response = await fetch(
      url + path,
      body && {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    if (!response.ok) throw new Error(`The local store answered ${response.status}`);
    return response.json();
  }

  const prices = () => call('/prices');

  return {
    store: 'google',
    prices,

    async buy(productId, accountId) {
      const plan = planOf(productId);
      const priceText = (await prices())[productId];
      const choice = await confirm({ title: `Plumbline Premium, ${plan}`, priceText });
      if (choice === 'decline') throw new Error('The payment was declined');
      if (choice !== 'buy') return 'cancelled';
      await call('/control/buy', { accountId, plan });
      return 'purchased';
    },

    async purchases(accountId) {
      const held = await call(`/purchases/${accountId}`);
      return held.map(({ purchaseId }) => ({ purchaseId, forOtherAccount: false }));
    },

    addListener: (event, listener) => ({ remove: changed.on(listener) }),

    /** Ends the account's subscription in the store, and tells the app that something changed. */
    async expire(accountId) {
      await call('/control/expire', { accountId });
      changed.emit();
    },
  };
}
