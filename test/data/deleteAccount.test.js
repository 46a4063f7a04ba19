import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSession } from '../support/sampleSessions.js';
import {
  assertCleared,
  countRequests,
  dropRequest,
  failing,
  hang,
  idsOf,
  killAtEveryWrite,
  loseReply,
  on,
  OWNER,
  setUp,
} from './setUp.js';

test('deleting the account clears this phone, and another when it next connects', async (t) => {
  const { phone, addPhone, settle } = await setUp(t);
  await phone.account.sessions.save(sampleSession(1));
  const second = await addPhone();
  await phone.auth.deleteAccount();
  second.wake();
  await settle();
  for (const each of [phone, second]) {
    assertCleared(each);
    assert.equal(each.state.notice, 'deleted');
  }
});

test('a deletion that lands just before a refresh is not taken for an expiry', async (t) => {
  const { phone, addPhone, backend, settle } = await setUp(t);
  const second = await addPhone();
  backend.expireAccessTokens();
  phone.network = on('POST /auth/refresh', (pass) => second.auth.deleteAccount().then(pass));
  await phone.account.sessions.save(sampleSession(1));
  await settle();
  assertCleared(phone);
});

test('a deletion whose reply is lost still finishes', async (t) => {
  const { phone } = await setUp(t);
  phone.network = on('DELETE /account', (pass) => loseReply(pass).finally(phone.goOnline));
  await phone.auth.deleteAccount();
  assertCleared(phone);
});

test('a deletion that went through unconfirmed clears the phone on reconnecting', async (t) => {
  const { phone, settle } = await setUp(t);
  phone.network = on('DELETE /account', loseReply);
  await assert.rejects(phone.auth.deleteAccount(), { code: 'offline', message: /confirm/ });
  phone.wake();
  await settle();
  assertCleared(phone);
});

test('a deletion that was reported as failed is never sent again', async (t) => {
  const { phone, clock } = await setUp(t);
  phone.goOffline();
  await phone.account.sessions.save(sampleSession(1));
  await assert.rejects(phone.auth.deleteAccount(), { code: 'offline' });
  phone.requests = [];
  phone.goOnline();
  await phone.start();
  await clock.runAllAsync();
  assert.equal(countRequests(phone, 'DELETE /account'), 0);
  assert.deepEqual(idsOf(phone.index), ['day-1']);
});

test('nor is it when the disk fills up before the failure can be noted', async (t) => {
  const { phone, settle } = await setUp(t);
  const { userId } = phone.account;
  phone.network = on('DELETE /account', () => {
    phone.beforeAccess = failing('write', /./);
    return dropRequest();
  });
  await assert.rejects(phone.auth.deleteAccount(), { code: 'offline' });
  phone.beforeAccess = () => {};
  phone.goOnline();
  await phone.start();
  await settle();
  await phone.signIn(OWNER);
  assert.equal(phone.account.userId, userId);
});

test('a deletion that has begun finishes after a kill', async (t) => {
  const { addPhone, settle } = await setUp(t);
  let user;
  const kills = await killAtEveryWrite({
    settle,
    prepare: addPhone,
    act(phone) {
      ({ user } = phone.account.profile.store.getState());
      phone.auth.deleteAccount();
    },
    async check(phone, writes) {
      if (writes === 0) return assert.equal(phone.account.userId, user.id);
      assertCleared(phone);
      assert.notEqual((await addPhone(user.email)).account.userId, user.id);
    },
  });
  assert.ok(kills > 5);
});

test('killed before the server heard, it erases the data at once and tells the server later', async (t) => {
  const { phone, settle } = await setUp(t);
  const { userId } = phone.account;
  await phone.account.sessions.save(sampleSession(1));
  phone.network = hang;
  phone.auth.deleteAccount();
  await settle();

  phone.goOffline();
  await phone.start();
  await settle();
  assert.deepEqual(phone.state, { status: 'signedOut', account: null, notice: null });
  assert.deepEqual([...phone.disk.keys()], ['plumbline:v1:device:tenant']);

  phone.goOnline();
  await phone.signIn(OWNER);
  assert.notEqual(phone.account.userId, userId);
});
