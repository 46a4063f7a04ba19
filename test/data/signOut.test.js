import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { sampleSession } from '../support/sampleSessions.js';
import {
  assertCleared,
  DRAFT,
  failing,
  hang,
  holdReply,
  idsOf,
  killAtEveryWrite,
  OTHER,
  OWNER,
  setUp,
} from './setUp.js';

test('sign-out counts what would be lost, after trying to sync it', async (t) => {
  const { phone } = await setUp(t);
  const { sessions, profile, classes } = phone.account;
  await classes.save('mine', DRAFT);
  phone.goOffline();
  for (const day of [1, 2, 3]) await sessions.save(sampleSession(day));
  await sessions.remove('day-1');
  await profile.update({ voiceOn: false });
  await classes.remove('mine');
  assert.deepEqual(await phone.auth.prepareSignOut(), { unsyncedSessions: 2, otherChanges: 3 });
  phone.goOnline();
  assert.deepEqual(await phone.auth.prepareSignOut(), { unsyncedSessions: 0, otherChanges: 0 });
});

test('sign-out clears the phone and asks for revocation, without waiting for the reply', async (t) => {
  const { phone, settle } = await setUp(t);
  await phone.account.sessions.save(sampleSession(1));
  await phone.account.storage.write('pairings', ['chest']);
  phone.network = hang;
  await phone.auth.signOut();
  assertCleared(phone);
  await settle();
  assert.equal(phone.requests.at(-1), 'POST /auth/sign-out');
});

const IN_FLIGHT = [
  'POST /auth/refresh',
  'GET /profile',
  'POST /sessions',
  'GET /sessions',
  'GET /subscription',
  'GET /classes',
  'GET /poses',
];
for (const request of IN_FLIGHT) {
  test(`a reply to ${request} that arrives after sign-out leads to nothing`, async (t) => {
    const { phone, backend, settle, clock } = await setUp(t);
    const { account } = phone;
    backend.expireAccessTokens();
    const release = holdReply(phone, request);
    await account.sessions.save(sampleSession(1));
    phone.wake();
    await settle();
    await phone.auth.signOut();
    await settle();

    phone.requests = [];
    release();
    await assert.rejects(account.storage.write('late', 1), { code: 'signedOut' });
    await clock.runAllAsync();
    assertCleared(phone);
    assert.deepEqual(phone.requests, []);
  });
}

test('a sign-out that has begun finishes after a kill', async (t) => {
  const { addPhone, settle } = await setUp(t);
  const kills = await killAtEveryWrite({
    settle,
    prepare: addPhone,
    act: (phone) => phone.auth.signOut(),
    check: (phone, writes) =>
      writes === 0 ? assert.equal(phone.state.status, 'signedIn') : assertCleared(phone),
  });
  assert.ok(kills > 5);
});

test('a sign-out works on a full disk', async (t) => {
  const { phone } = await setUp(t);
  phone.beforeAccess = failing('write', /./);
  await phone.auth.signOut();
  assertCleared(phone);
});

for (const part of ['keychain', 'caches', 'profile']) {
  test(`a failure to clear the ${part} is reported, and made good at the next start`, async (t) => {
    const { phone, settle } = await setUp(t);
    phone.beforeAccess = failing('remove', new RegExp(part));
    await assert.rejects(phone.auth.signOut(), { code: 'storage' });
    phone.beforeAccess = () => {};
    await phone.start();
    await settle();
    assertCleared(phone);
  });
}

test('an expired sign-in keeps what was unsent, for its owner alone', async (t) => {
  const { phone, backend, settle, addPhone } = await setUp(t);
  for (const day of [1, 2]) await phone.account.sessions.save(sampleSession(day));
  await settle();
  phone.goOffline();
  await phone.account.sessions.save(sampleSession(3));
  await phone.account.sessions.remove('day-2');
  await phone.account.profile.update({ heightCm: 171 });
  backend.endSignIns();
  phone.goOnline();
  phone.wake();
  await settle();

  assert.deepEqual(phone.state, { status: 'signedOut', account: null, notice: 'expired' });
  assert.equal(phone.keychain, null);
  assert.doesNotMatch([...phone.disk].join(), /day-1|owner@/);

  await phone.signIn(OTHER);
  assert.deepEqual(phone.index, []);
  assert.equal(phone.account.profile.store.getState().user.heightCm, null);
  await phone.auth.signOut();
  assert.deepEqual((await addPhone(OTHER)).index, []);

  await phone.signIn(OWNER);
  for (const each of [phone, await addPhone()]) {
    assert.deepEqual(idsOf(each.index), ['day-3', 'day-1']);
    assert.equal(each.account.profile.store.getState().user.heightCm, 171);
  }
});

test('a keychain that has lost the tokens counts as an expired sign-in', async (t) => {
  const { phone, settle } = await setUp(t);
  phone.goOffline();
  await phone.account.sessions.save(sampleSession(1));
  phone.keychain = null;
  await phone.start();
  await settle();
  assert.equal(phone.state.notice, 'expired');
  phone.goOnline();
  await phone.signIn(OWNER);
  assert.deepEqual(idsOf(phone.index), ['day-1']);
});

test('an account’s parts can save their work as its sign-in expires', async (t) => {
  const extendAccount = async ({ storage }) => ({
    broken: { close: () => assert.fail('A part that fails stops no other.') },
    practice: { close: () => void storage.write('unfinished', 'half a class') },
  });
  const { phone, backend, settle } = await setUp(t, { extendAccount });
  backend.endSignIns();
  phone.wake();
  await settle();
  await phone.signIn(OWNER);
  assert.equal(await phone.account.storage.read('unfinished', z.string()), 'half a class');
});

test('a failed erasure is completed before another account signs in', async (t) => {
  const { phone } = await setUp(t);
  const { userId } = phone.account;
  phone.beforeAccess = failing('remove', /profile/);
  await assert.rejects(phone.auth.signOut(), { code: 'storage' });
  await assert.rejects(phone.signIn(OTHER), { code: 'storage' });
  phone.beforeAccess = () => {};
  await phone.signIn(OTHER);
  assert.deepEqual(
    [...phone.disk.keys()].filter((key) => key.includes(`:${userId}:`)),
    [],
  );
});
