import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { createLocalBridge } from '../../dev/store/localBridge.js';
import { NO_SUBSCRIPTION } from '../../src/schema/subscription.js';
import { createPurchases } from '../../src/services/billing/purchases.js';
import { createStoreBilling } from '../../src/services/billing/storeBilling.js';
import { Problem } from '../../src/utils/Problem.js';
import { startTestServer } from '../support/testServer.js';
import { startStoreServer } from './storeServer.js';

const { server, store, subscribe, statusOf } = await startStoreServer();

/** The app's side for one account, between the local store and the real server. */
function openApp(t, user, { confirm = () => 'buy', ...bridgeParts } = {}) {
  const state = createStore(() => ({ subscription: NO_SUBSCRIPTION }));
  async function ask(method, purchase) {
    if (app.isOffline) throw new Problem('offline', 'You’re offline.');
    const { body } = await user.request(method, '/subscription', purchase);
    if (body.error) throw new Problem(body.error.code, body.error.message);
    state.setState({ subscription: body });
  }
  const bridge = { ...createLocalBridge({ url: store.url, confirm }), ...bridgeParts };
  const app = {
    ...createPurchases({
      billing: createStoreBilling(bridge),
      subscription: {
        store: state,
        refresh: () => ask('GET'),
        getConfiguredStores: async () => (await user.request('GET', '/subscription/stores')).body,
        submitPurchase: (purchase) => ask('POST', purchase),
      },
      userId: user.userId,
    }),
    bridge,
    isOffline: false,
    nextStatus: () =>
      new Promise((resolve) => state.subscribe(({ subscription }) => resolve(subscription.status))),
  };
  t.after(app.close);
  return app;
}

test('both plans are offered at the store’s prices, and buying subscribes', async (t) => {
  const user = await server.signIn();
  const app = openApp(t, user);
  assert.deepEqual(await app.plans(), [
    { plan: 'monthly', priceText: '£6.99' },
    { plan: 'yearly', priceText: '£49.99' },
  ]);
  assert.equal(await app.buy('yearly'), 'subscribed');
  assert.equal((await user.request('GET', '/subscription')).body.plan, 'yearly');
});

test('cancelling, a declined payment and one awaiting approval change nothing', async (t) => {
  const user = await server.signIn();
  assert.equal(await openApp(t, user, { confirm: () => 'cancel' }).buy('monthly'), 'cancelled');
  await assert.rejects(openApp(t, user, { confirm: () => 'decline' }).buy('monthly'), {
    code: 'storeFailed',
  });
  assert.equal(await openApp(t, user, { buy: async () => 'pending' }).buy('monthly'), 'pending');
  assert.equal(await openApp(t, user).restore(), 'nothing');
  assert.equal(await statusOf(user), 'none');
});

test('nobody is asked to pay while offline or already subscribed', async (t) => {
  const { user } = await subscribe({ store: 'apple' });
  const confirm = t.mock.fn();
  const app = openApp(t, user, { confirm, purchases: async () => [] });
  app.isOffline = true;
  await assert.rejects(app.buy('monthly'), { code: 'offline' });
  app.isOffline = false;
  assert.equal(await app.buy('monthly'), 'subscribed');
  assert.equal(confirm.mock.callCount(), 0);
});

test('expiry shows at once after a status event or a restore', async (t) => {
  const user = await server.signIn();
  const app = openApp(t, user);
  await app.buy('monthly');
  const [status] = await Promise.all([app.nextStatus(), app.bridge.expire(user.userId)]);
  assert.equal(status, 'expired');

  assert.equal(await app.buy('monthly'), 'subscribed');
  store.ledger.expire(user.userId);
  assert.equal(await app.restore(), 'nothing');
  assert.equal(await statusOf(user), 'expired');
});

test('a purchase paid for just before the app was killed is sent on opening', async (t) => {
  const user = await server.signIn();
  store.ledger.sell({ accountId: user.userId });
  assert.equal(await openApp(t, user).nextStatus(), 'active');
});

test('a purchase paid for as the signal drops is retried, and finished only then', async (t) => {
  const finish = t.mock.fn();
  function confirm() {
    app.isOffline = true;
    return 'buy';
  }
  const app = openApp(t, await server.signIn(), { confirm, finish });
  await assert.rejects(app.buy('monthly'), { code: 'notConfirmed' });
  assert.equal(finish.mock.callCount(), 0);
  app.isOffline = false;
  assert.equal(await app.nextStatus(), 'active');
  await new Promise(setImmediate);
  assert.equal(finish.mock.callCount(), 1);
});

test('another account’s purchase is claimed only by Restore, once that account is gone', async (t) => {
  const { user: buyer, purchase } = await subscribe();
  const purchases = async () => [{ purchaseId: purchase.purchaseId, forOtherAccount: true }];
  const user = await server.signIn();
  await assert.rejects(openApp(t, user, { purchases }).restore(), { code: 'purchaseTaken' });

  await buyer.request('DELETE', '/account');
  const request = t.mock.method(user, 'request');
  const app = openApp(t, user, { purchases });
  await new Promise(setImmediate);
  assert.equal(request.mock.callCount(), 0);
  assert.equal(await app.restore(), 'subscribed');
});

test('without the native module, every call says that purchases are unavailable', async () => {
  const purchases = createPurchases({ billing: createStoreBilling(null) });
  for (const call of [purchases.plans, purchases.buy, purchases.restore]) {
    await assert.rejects(call('monthly'), { code: 'purchasesUnavailable' });
  }
  assert.equal(purchases.manageUrl, null);
  purchases.close();
});

test('the payment sheet does not open when the server has no store configured', async (t) => {
  const serverWithoutStores = await startTestServer();
  t.after(serverWithoutStores.close);
  const confirm = t.mock.fn();
  const app = openApp(t, await serverWithoutStores.signIn(), { confirm });
  await assert.rejects(app.buy('monthly'), { code: 'purchasesUnavailable' });
  assert.equal(confirm.mock.callCount(), 0);
});
