import { isPremium } from '../../schema/subscription.js';
import { Problem } from '../../utils/Problem.js';

const RETRY_MS = { first: 5000, longest: 120_000 };

/**
 * Buys and restores for one account. The store remembers what was paid for, so nothing is kept
 * here: whatever it holds is sent to the server on opening, on each change, and until it arrives.
 */
export function createPurchases({ billing, subscription, userId }) {
  let isClosed = false;
  let retry;

  const isSubscribed = () => isPremium(subscription.store.getState().subscription);

  /** One bought for another account is `claimed` only at the user's request. Gives its refusal. */
  async function submitHeld({ quietly = true, claiming = false } = {}) {
    const held = await billing.restore(userId, { quietly });
    const problems = [];
    for (const { store, purchaseId, forOtherAccount, finish } of held) {
      if (isClosed || (forOtherAccount && !claiming)) continue;
      await subscription
        .submitPurchase({ store, purchaseId })
        .then(finish)
        .catch((problem) => problems.push(problem));
    }
    const failure = problems.find(({ code }) => code !== 'purchaseTaken');
    if (failure) throw failure;
    return problems[0];
  }

  function catchUpAfter(delayMs) {
    clearTimeout(retry);
    if (isClosed) return;
    retry = setTimeout(() => catchUp(Math.min(2 * delayMs, RETRY_MS.longest)), delayMs);
  }

  const catchUp = (retryMs = RETRY_MS.first) => submitHeld().catch(() => catchUpAfter(retryMs));

  /** Whether the store holds a subscription that this account can use. */
  async function claim({ quietly }) {
    const problem = await submitHeld({ quietly, claiming: true }).catch((failure) => {
      if (billing.storeName) catchUpAfter(RETRY_MS.first);
      return failure;
    });
    if (problem && !isSubscribed()) throw problem;
    return isSubscribed();
  }

  async function buy(plan) {
    // Nobody should pay while the server is out of reach, or for what they already have.
    await subscription.refresh();
    await submitHeld({ claiming: true });
    if (isSubscribed()) return 'subscribed';

    const outcome = await billing.buy(plan, userId);
    if (outcome !== 'purchased') return outcome;
    try {
      if (await claim({ quietly: true })) return 'subscribed';
    } catch (problem) {
      if (problem.code === 'purchaseTaken') throw problem;
    }
    catchUpAfter(RETRY_MS.first);
    throw new Problem(
      'notConfirmed',
      'Your purchase went through, but we couldn’t confirm it yet. We’ll keep trying, so there’s no need to buy again.',
    );
  }

  async function restore() {
    await claim({ quietly: false });
    // It may have been bought on another kind of phone.
    await subscription.refresh();
    return isSubscribed() ? 'subscribed' : 'nothing';
  }

  const stopListening = billing.onStatusChange(catchUp);
  if (billing.storeName) catchUp();

  return {
    storeName: billing.storeName,
    manageUrl: billing.manageUrl,
    plans: billing.getPlans,
    buy,
    restore,
    close() {
      isClosed = true;
      clearTimeout(retry);
      stopListening();
    },
  };
}
