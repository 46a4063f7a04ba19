import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { NO_SUBSCRIPTION } from '../../src/schema/subscription.js';
import { refuseCall, startStoreServer } from './storeServer.js';

const {
  server,
  store: { ledger },
  traffic,
  submit,
  subscribe,
  letPass,
  statusOf,
} = await startStoreServer();
const anHourAgo = new Date(Date.now() - 3_600_000);

for (const store of ['apple', 'google']) {
  describe(`a purchase from ${store}`, () => {
    test('gives the plan and expiry that the store reports', async () => {
      const { user, purchase, reply } = await subscribe({ store, plan: 'yearly' });
      const expected = {
        plan: 'yearly',
        status: 'active',
        expiresAt: purchase.expiresAt.toISOString(),
      };
      assert.deepEqual(reply.body, expected);
      assert.deepEqual((await user.request('GET', '/subscription')).body, expected);
      assert.equal(await statusOf(await server.signIn()), 'none');
    });

    test('follows each of the store’s states', async () => {
      const { user, purchase } = await subscribe({ store });
      for (const [state, status] of Object.entries({
        cancelled: 'active',
        grace: 'grace',
        onHold: 'expired',
        active: 'active',
        refunded: 'expired',
        expired: 'expired',
      })) {
        purchase.state = state;
        assert.equal((await submit(user, purchase)).body.status, status, state);
      }
    });

    test('grants nothing if it is made up or of another product', async () => {
      const { user, reply } = await subscribe({ store, productId: 'another.product' });
      assert.equal(reply.body.error.code, 'unknownPurchase');
      assert.equal(
        (await submit(user, { store, purchaseId: '12345' })).body.error.code,
        'unknownPurchase',
      );
      assert.equal(await statusOf(user), 'none');
    });

    test('stays with its buyer even if another account sends it first', async () => {
      const [buyer, other] = [await server.signIn(), await server.signIn()];
      const purchase = ledger.sell({ store, accountId: buyer.userId.toUpperCase() });
      assert.equal((await submit(other, purchase)).body.error.code, 'purchaseTaken');
      assert.deepEqual([await statusOf(buyer), await statusOf(other)], ['active', 'none']);
    });

    test('leaves with a deleted account, and then one other can claim it', async () => {
      const { user, purchase } = await subscribe({ store });
      await user.request('DELETE', '/account');
      const left = await server.db.query('SELECT FROM purchases WHERE purchase_id = $1', [
        purchase.purchaseId,
      ]);
      assert.equal(left.rowCount, 0);

      const claimants = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
      const replies = await Promise.all(claimants.map((claimant) => submit(claimant, purchase)));
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
    });

    test('moves to the account that it is bought for again', async () => {
      const { user, purchase } = await subscribe({ store });
      const { reply } = await subscribe({ store, purchaseId: purchase.purchaseId });
      assert.deepEqual([reply.body.status, await statusOf(user)], ['active', 'none']);
    });

    test('is not granted while the store is down, and is once it is back', async () => {
      traffic.disturb = refuseCall;
      const { user, purchase, reply } = await subscribe({ store });
      assert.deepEqual([reply.status, reply.body.error.code], [503, 'storeUnavailable']);
      assert.equal(await statusOf(user), 'none');
      traffic.disturb = null;
      assert.equal((await submit(user, purchase)).body.status, 'active');
    });
  });
}

test('App Review’s sandbox purchase counts, also while production refuses the app', async () => {
  const order = { store: 'apple', environment: 'Sandbox' };
  assert.equal((await subscribe(order)).reply.body.status, 'active');
  traffic.disturb = ({ url }, reply) => url.includes('Production') && reply.code(401).send();
  assert.equal((await subscribe(order)).reply.body.status, 'active');
});

test('Apple’s grace runs past the paid time', async () => {
  const { reply } = await subscribe({ store: 'apple', state: 'grace', expiresAt: anHourAgo });
  assert.ok(Date.parse(reply.body.expiresAt) > Date.now());
});

test('a cancelled Play subscription ends with its paid time', async () => {
  const { reply } = await subscribe({ state: 'cancelled', expiresAt: anHourAgo });
  assert.equal(reply.body.status, 'expired');
});

test('a Play purchase is granted and acknowledged only once it is paid', async () => {
  const { user, purchase, reply } = await subscribe({
    state: 'pending',
    purchaseId: `ab.AO-J1_${'x'.repeat(200)}`,
  });
  assert.deepEqual([reply.body, purchase.acknowledged], [NO_SUBSCRIPTION, false]);
  purchase.state = 'active';
  await submit(user, purchase);
  assert.equal(purchase.acknowledged, true);
});

test('a failed acknowledgement costs no access and is tried again', async () => {
  traffic.disturb = (request, reply) =>
    request.url.endsWith(':acknowledge') && refuseCall(request, reply);
  const { user, purchase, reply } = await subscribe();
  assert.deepEqual([reply.body.status, purchase.acknowledged], ['active', false]);
  traffic.disturb = null;
  await letPass(user, '6 minutes');
  await statusOf(user);
  assert.equal(purchase.acknowledged, true);
});

test('a replaced Play purchase gives nothing, even if it is sent again', async () => {
  const { user, purchase } = await subscribe();
  await subscribe({ replaces: purchase.purchaseId });
  assert.equal((await submit(user, purchase)).body.status, 'none');
});

test('a malformed purchase is refused without asking a store', async () => {
  const user = await server.signIn();
  for (const purchaseId of ['', '..', 'a/b', 'a?b', 'a%2Fb', 'a\0', 'x'.repeat(2001), 7, null]) {
    assert.equal((await submit(user, { store: 'google', purchaseId })).body.error.code, 'invalid');
  }
  assert.equal((await submit(user, { store: 'constructor', purchaseId: '1' })).status, 400);
  assert.equal(traffic.calls, 0);
});
