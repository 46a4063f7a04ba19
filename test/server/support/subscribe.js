import { createCaller } from '../../support/testServer.js';

/** Buys a plan at the local store, and tells the server of it. Gives the purchase. */
export async function subscribe(account, store) {
  const { body: purchase } = await createCaller(store.url).request('POST', '/control/buy', {
    body: { accountId: account.userId, plan: 'monthly' },
  });
  await account.request('POST', '/subscription', purchase);
  return purchase;
}
