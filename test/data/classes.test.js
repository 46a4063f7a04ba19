import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  DAY_MS,
  DRAFT,
  hang,
  holdReply,
  idsOf,
  keyEndingWith,
  on,
  OWNER,
  setUp,
  subscribedFor,
} from './setUp.js';

const listOf = (phone) => phone.account.classes.store.getState().classes;
const paidSteps = (phone) => listOf(phone).find(({ id }) => id === 'paid').steps;
const statusOf = (phone) => phone.account.subscription.store.getState().subscription.status;

test('classes and their poses open after a cold start with no network', async (t) => {
  const { phone } = await setUp(t);
  const mine = await phone.account.classes.save('mine', DRAFT);
  phone.goOffline();
  await phone.start();
  const { open, store } = phone.account.classes;
  assert.deepEqual(await open('mine'), mine);
  const { steps } = await open('free');
  assert.ok(store.getState().posesById[steps[0].poseId].rules.length > 0);
  await assert.rejects(open('paid'), { code: 'subscriptionRequired' });
  await assert.rejects(open('unheard-of'), { code: 'offline' });
});

test('a class on the phone doesn’t wait out a stalled network', async (t) => {
  const { phone, clock } = await setUp(t);
  phone.network = hang;
  let opened;
  phone.account.classes.open('free').then((yogaClass) => (opened = yogaClass));
  await clock.tickAsync(1500);
  assert.equal(opened.title, 'Free');
});

test('the pose library is fetched again only when it has changed', async (t) => {
  const { phone } = await setUp(t);
  const statuses = [];
  phone.network = on('GET /poses', async (pass, { headers }) => {
    const reply =
      headers['if-none-match'] === '"one"'
        ? new Response(null, { status: 304 })
        : Response.json(await (await pass()).json(), { headers: { etag: '"one"' } });
    statuses.push(reply.status);
    return reply;
  });
  await phone.account.classes.refresh();
  await phone.start();
  await phone.account.sync.changes();
  assert.deepEqual(statuses, [200, 304]);
  assert.equal(phone.account.sync.store.getState().state, 'idle');
  assert.ok(phone.account.classes.store.getState().posesById.mountain);
});

test('a class deleted offline goes at once, and frees its place under the limit', async (t) => {
  const { phone, addPhone, settle } = await setUp(t);
  for (const id of ['a', 'b', 'c']) await phone.account.classes.save(id, DRAFT);
  await assert.rejects(phone.account.classes.save('d', DRAFT), { code: 'classLimit' });
  phone.goOffline();
  await phone.account.classes.remove('a');
  await phone.start();
  await settle();
  assert.deepEqual(idsOf(listOf(phone)), ['free', 'paid', 'b', 'c']);
  phone.goOnline();
  await assert.rejects(phone.account.classes.open('a'), { code: 'notFound' });
  await phone.account.classes.save('d', DRAFT);
  assert.deepEqual(idsOf(listOf(await addPhone())), ['free', 'paid', 'b', 'c', 'd']);
  assert.equal(keyEndingWith(phone, 'class:a'), undefined);
});

test('a class deleted on another phone leaves this one when it is opened', async (t) => {
  const { phone, addPhone, settle } = await setUp(t);
  await phone.account.classes.save('mine', DRAFT);
  await (await addPhone()).account.classes.remove('mine');
  await settle();
  await assert.rejects(phone.account.classes.open('mine'), { code: 'notFound' });
  assert.deepEqual(idsOf(listOf(phone)), ['free', 'paid']);
});

test('a slow list undoes neither a save nor a deletion', async (t) => {
  const { phone, settle } = await setUp(t);
  const { classes } = phone.account;
  await classes.save('old', DRAFT);
  const release = holdReply(phone, 'GET /classes');
  const changes = [classes.refresh(), classes.save('new', DRAFT), classes.remove('old')];
  await settle();
  release();
  await Promise.all(changes);
  assert.deepEqual(idsOf(listOf(phone)), ['free', 'paid', 'new']);
});

test('premium steps arrive with a subscription, and are erased when it ends', async (t) => {
  const { phone, backend, settle } = await setUp(t);
  backend.setSubscription(OWNER, subscribedFor(30));
  await phone.account.subscription.refresh();
  await settle();
  assert.equal(paidSteps(phone).length, 1);

  backend.setSubscription(OWNER, { ...subscribedFor(0), status: 'expired' });
  await assert.rejects(phone.account.classes.open('paid'), { code: 'subscriptionRequired' });
  assert.deepEqual([statusOf(phone), paidSteps(phone)], ['expired', []]);
  await settle();
  assert.deepEqual(JSON.parse(phone.disk.get(keyEndingWith(phone, 'class:paid'))).steps, []);
});

test('offline, a subscription unlocks for a week past its expiry and no longer', async (t) => {
  const { phone, backend, clock } = await setUp(t);
  backend.setSubscription(OWNER, subscribedFor(30));
  await phone.account.sync.now();
  phone.goOffline();
  clock.setSystemTime(Date.now() + 36 * DAY_MS);
  assert.equal((await phone.account.classes.open('paid')).steps.length, 1);

  clock.setSystemTime(Date.now() + 2 * DAY_MS);
  await assert.rejects(phone.account.classes.open('paid'), { code: 'subscriptionRequired' });
  await phone.start();
  assert.deepEqual([statusOf(phone), paidSteps(phone)], ['expired', []]);

  // The server's word stands even past the date, as during a store outage.
  phone.goOnline();
  await phone.account.sync.now();
  assert.equal((await phone.account.classes.open('paid')).steps.length, 1);
  assert.equal(statusOf(phone), 'active');
});

test('a slow refresh doesn’t undo a purchase', async (t) => {
  const { phone, settle } = await setUp(t);
  const { subscription } = phone.account;
  const release = holdReply(phone, 'GET /subscription');
  const refreshed = subscription.refresh();
  await settle();
  phone.network = on('POST /subscription', () => Response.json(subscribedFor(30)));
  const purchased = subscription.submitPurchase({ store: 'apple', purchaseId: '1' });
  await settle();
  release();
  await Promise.all([refreshed, purchased]);
  assert.equal(statusOf(phone), 'active');
});
