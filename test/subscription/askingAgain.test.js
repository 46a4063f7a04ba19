import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startLocalStore } from '../../dev/store/localStore.js';
import { readSettings } from '../../server/settings.js';
import { savePurchase } from '../../server/subscription/purchaseRecords.js';
import { refuseCall, startStoreServer } from './storeServer.js';

const { server, store, traffic, submit, subscribe, letPass, statusOf } = await startStoreServer();

test('the store is asked again once its answer is a day old', async () => {
  const { user, purchase } = await subscribe({ store: 'apple' });
  purchase.state = 'refunded';
  await letPass(user, '23 hours');
  assert.equal(await statusOf(user), 'active');
  await letPass(user, '1 hour');
  assert.equal(await statusOf(user), 'expired');
});

test('the store is asked again at expiry, and daily after that', async () => {
  const { user, purchase } = await subscribe({ expiresAt: new Date(Date.now() + 3_600_000) });
  Object.assign(purchase, { state: 'onHold', expiresAt: new Date() });
  await letPass(user, '1 hour');
  assert.equal(await statusOf(user), 'expired');
  store.ledger.sell({ accountId: user.userId });
  await letPass(user, '1 hour');
  assert.equal(await statusOf(user), 'expired');
  await letPass(user, '1 day');
  assert.equal(await statusOf(user), 'active');
});

test('an outage takes nothing away, and one request in five minutes asks', async () => {
  const { user, purchase } = await subscribe();
  purchase.state = 'expired';
  await letPass(user, '40 days');
  Object.assign(traffic, { calls: 0, disturb: refuseCall });
  const statuses = await Promise.all(Array.from({ length: 8 }, () => statusOf(user)));
  assert.deepEqual([...new Set([...statuses, await statusOf(user)])], ['active']);
  assert.equal(traffic.calls, 1);

  traffic.disturb = null;
  await letPass(user, '5 minutes');
  assert.equal(await statusOf(user), 'expired');
});

test('Apple’s sandbox not knowing a purchase means nothing while production is down', async () => {
  const { user } = await subscribe({ store: 'apple' });
  await letPass(user, '40 days');
  traffic.disturb = (request, reply) =>
    request.url.includes('Production') && refuseCall(request, reply);
  assert.equal(await statusOf(user), 'active');
});

test(
  'a request is answered before a slow store is, whose answer still counts',
  { timeout: 30_000 },
  async () => {
    const { user, purchase } = await subscribe();
    purchase.state = 'expired';
    await letPass(user, '1 day');
    let release;
    const released = new Promise((resolve) => (release = resolve));
    traffic.disturb = () => released;
    let status = await statusOf(user);
    assert.equal(status, 'active');
    release();
    while (status === 'active') status = await statusOf(user);
    assert.equal(status, 'expired');
  },
);

test('an answer to an earlier question never overwrites a later one', async () => {
  const askedAt = new Date();
  const { user, purchase } = await subscribe({ state: 'refunded' });
  const late = { plan: 'monthly', status: 'active', expiresAt: purchase.expiresAt, askedAt };
  await savePurchase(server.db, purchase, late, user.userId);
  assert.equal(await statusOf(user), 'expired');
});

test('a purchase that the store has forgotten lasts for its paid time', async (t) => {
  const [kept, ended] = [await subscribe(), await subscribe()];
  const nextStore = await startLocalStore();
  t.after(() => Promise.all([nextStore.close(), server.restart()]));
  await server.restart(nextStore.env);

  await letPass(kept.user, '2 days');
  assert.equal(await statusOf(kept.user), 'active');
  await letPass(kept.user, '31 days');
  assert.equal(await statusOf(kept.user), 'expired');
  const again = nextStore.ledger.sell({ accountId: kept.user.userId });
  assert.equal((await submit(kept.user, again)).body.status, 'active');

  nextStore.ledger.expire(ended.user.userId);
  const [held] = nextStore.ledger.heldBy(ended.user.userId);
  assert.equal((await submit(ended.user, held)).body.status, 'expired');
});

test('with no store configured, nothing is granted or extended', async (t) => {
  const earlier = await subscribe();
  const credentials = Object.keys(store.env).filter((name) => !name.includes('URL'));
  t.after(() => server.restart());
  await server.restart(Object.fromEntries(credentials.map((name) => [name, ''])));

  const { user, reply } = await subscribe();
  assert.deepEqual([reply.body.error.code, await statusOf(user)], ['purchasesUnavailable', 'none']);
  await letPass(earlier.user, '32 days');
  assert.equal(await statusOf(earlier.user), 'expired');
});

test('a wrong or missing store setting is named at start', () => {
  for (const [name, value] of [
    ['APP_STORE_KEY_ID', ''],
    ['APP_STORE_PRIVATE_KEY', store.env.PLAY_PRIVATE_KEY],
    ['APP_STORE_API_URLS', 'http://store.example.com'],
    ['PLAY_PRIVATE_KEY', 'key.json'],
    ['PLAY_PRIVATE_KEY', ''],
  ]) {
    assert.throws(() => readSettings({ ...server.env, [name]: value }), new RegExp(`  ${name}`));
  }
});

test('a key pasted on one line is read', () => {
  const PLAY_PRIVATE_KEY = store.env.PLAY_PRIVATE_KEY.replaceAll('\n', '\\n');
  const { google } = readSettings({ ...server.env, PLAY_PRIVATE_KEY }).stores;
  assert.ok(google.privateKey.equals(readSettings(server.env).stores.google.privateKey));
});
