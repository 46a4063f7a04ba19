import { isPremium } from '../../schema/subscription.js';
import { Problem } from '../../utils/Problem.js';

const RETRY_MS = { first: 2000, longest: 120_000 };

// The server has then given the purchase to its owner, so there is nothing left to send.
const isTaken = (problem) => problem.code === 'purchaseTaken';

/**
 * Buys and restores for one account. The store remembers what was paid for, so nothing is kept
 * here: whatever it holds is sent to the server on opening, on each change, and until it arrives.
 */
export function createPurchases({ billing, subscription, userId }) {
  let isOpen = billing.storeName !== null;
  let retryMs = RETRY_MS.first;
  let retry;

  const isSubscribed = () => isPremium(subscription.store.getState().subscription);
  const listHeld = () => billing.restore(userId, { quietly: true });

  function retryLater() {
    clearTimeout(retry);
    if (isOpen) retry = setTimeout(catchUp, retryMs);
    retryMs = Math.min(2 * retryMs, RETRY_MS.longest);
  }

  /** Gives the problem, if there is one. */
  async function deliver({ store, purchaseId, finish }) {
    try {
      await subscription.submitPurchase({ store, purchaseId });
      await finish();
    } catch (problem) {
      if (isTaken(problem)) await finish();
      return problem;
    }
  }

  async function submit(held) {
    const problems = (await Promise.all(held.map(deliver))).filter(Boolean);
    if (!problems.every(isTaken)) retryLater();
    else retryMs = RETRY_MS.first;
    return problems[0];
  }

  // What was bought for another account is claimed only when the user asks.
  const catchUp = () =>
    listHeld().then(
      (held) => isOpen && submit(held.filter((each) => !each.forOtherAccount)),
      retryLater,
    );

  /** Whether the account is subscribed, by these purchases or by one on another kind of phone. */
  async function claim(held) {
    const problem = await submit(held);
    if (!problem) await subscription.refresh();
    else if (!isSubscribed()) throw problem;
    return isSubscribed();
  }

  async function buy(plan) {
    // Nobody should pay while the server is out of reach, or for what they already have.
    if (await claim(await listHeld())) return 'subscribed';
    const { stores } = await subscription.getConfiguredStores();
    if (!stores.includes(billing.storeId)) {
      throw new Problem(
        'purchasesUnavailable',
        'Purchases aren’t available just now. You haven’t been charged.',
      );
    }
    const outcome = await billing.buy(plan, userId);
    if (outcome !== 'purchased') return outcome;
    await catchUp();
    if (isSubscribed()) return 'subscribed';
    retryMs = RETRY_MS.first;
    retryLater();
    throw new Problem(
      'notConfirmed',
      'Your purchase went through, but we couldn’t confirm it yet. We’ll keep trying, so there’s no need to buy again.',
    );
  }

  async function restore() {
    const held = await billing.restore(userId, { quietly: false });
    return (await claim(held)) ? 'subscribed' : 'nothing';
  }

  const stopListening = billing.onStatusChange(catchUp);
  if (isOpen) catchUp();

  return {
    storeName: billing.storeName,
    manageUrl: billing.manageUrl,
    plans: billing.getPlans,
    buy,
    restore,
    close() {
      isOpen = false;
      clearTimeout(retry);
      stopListening();
    },
  };
}
