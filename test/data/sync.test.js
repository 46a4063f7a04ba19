import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSession } from '../support/sampleSessions.js';
import {
  countRequests,
  dropRequest,
  failing,
  hang,
  holdReply,
  idsOf,
  keyEndingWith,
  loseReply,
  on,
  OWNER,
  refusal,
  setUp,
} from './setUp.js';

const syncState = (phone) => phone.account.sync.store.getState().state;
const syncedIds = (phone) => idsOf(phone.index.filter((entry) => entry.synced));

test('sessions saved offline go up oldest first on reconnecting', async (t) => {
  const { phone, settle } = await setUp(t);
  phone.goOffline();
  for (const day of [2, 3, 1]) await phone.account.sessions.save(sampleSession(day));
  await settle();
  assert.deepEqual([syncState(phone), syncedIds(phone)], ['offline', []]);

  const sent = [];
  phone.network = on('POST /sessions', (pass, { body }) => sent.push(JSON.parse(body)) && pass());
  phone.wake();
  await settle();
  assert.deepEqual(idsOf(sent), ['day-1', 'day-2', 'day-3']);
  assert.deepEqual([syncState(phone), syncedIds(phone).length], ['idle', 3]);
});

test('retries back off to five minutes, and stop on success', async (t) => {
  const { phone, clock } = await setUp(t);
  const times = [];
  phone.network = () => times.push(Date.now()) && refusal(503, 'unavailable')();
  await phone.account.sessions.save(sampleSession(1));
  await clock.tickAsync('01:00:00');
  assert.equal(syncState(phone), 'failing');
  assert.ok(times.length > 12);
  times.slice(1).forEach((time, retry) => {
    const ceiling = Math.min(2000 * 2 ** retry, 300_000);
    assert.ok(time - times[retry] >= ceiling / 2 && time - times[retry] <= ceiling);
  });
  phone.goOnline();
  await clock.runAllAsync();
  assert.deepEqual(syncedIds(phone), ['day-1']);
});

test('a retry waits as long as the server asks', async (t) => {
  const { phone, clock } = await setUp(t);
  phone.network = on('POST /sessions', refusal(429, 'tooManyTries', { 'retry-after': '60' }));
  await phone.account.sessions.save(sampleSession(1));
  await clock.tickAsync(59_000);
  assert.equal(countRequests(phone, 'POST /sessions'), 1);
  await clock.tickAsync(1000);
  assert.equal(countRequests(phone, 'POST /sessions'), 2);
});

test('a session that the server rejects is kept and marked, and blocks no other', async (t) => {
  const { phone, clock } = await setUp(t);
  const overlong = sampleSession(1, { durationSec: 99_999 });
  await phone.account.sessions.save(overlong);
  await phone.account.sessions.save(sampleSession(2));
  await clock.runAllAsync();
  assert.equal(countRequests(phone, 'POST /sessions'), 2);

  await phone.start();
  await clock.runAllAsync();
  assert.equal(countRequests(phone, 'POST /sessions'), 3);
  assert.deepEqual(syncedIds(phone), ['day-2']);
  assert.ok(phone.index[1].rejected);
  assert.deepEqual(await phone.account.sessions.get('day-1'), overlong);
});

test('a session that keeps failing holds its place at first, and then lets others pass', async (t) => {
  const { phone, clock, settle } = await setUp(t);
  phone.network = on('POST /sessions', (pass, { body }) =>
    body.includes('day-1') ? new Response('Too large for this proxy', { status: 413 }) : pass(),
  );
  for (const day of [1, 2]) await phone.account.sessions.save(sampleSession(day));
  await settle();
  assert.deepEqual(syncedIds(phone), []);
  await clock.tickAsync('01:00');
  assert.deepEqual(syncedIds(phone), ['day-2']);
  phone.goOnline();
  await clock.runAllAsync();
  assert.deepEqual(syncedIds(phone), ['day-2', 'day-1']);
});

for (const status of [200, 400, 401, 404, 410]) {
  test(`a proxy’s ${status} settles no upload or deletion`, async (t) => {
    const { phone, settle } = await setUp(t);
    await phone.account.sessions.save(sampleSession(1));
    await settle();
    phone.network = (request, pass) =>
      request.includes('/sessions') ? Response.json({ message: 'Proxy' }, { status }) : pass();
    await phone.account.sessions.save(sampleSession(2));
    await phone.account.sessions.remove('day-1');
    assert.deepEqual(await phone.auth.prepareSignOut(), { unsyncedSessions: 1, otherChanges: 1 });
    assert.ok(!phone.index[0].rejected);
  });
}

for (const request of ['POST /sessions', 'GET /sessions']) {
  test(`a session deleted during ${request} stays deleted`, async (t) => {
    const { phone, settle, addPhone } = await setUp(t);
    const release = holdReply(phone, request);
    await phone.account.sessions.save(sampleSession(1));
    await settle();
    await phone.account.sessions.remove('day-1');
    const listed = [];
    phone.account.sessions.store.subscribe(({ index }) => listed.push(...index));
    release();
    await settle();
    assert.deepEqual([...listed, ...phone.index, ...(await addPhone()).index], []);
  });
}

test('a retried upload doesn’t bring back what another phone has deleted', async (t) => {
  const { phone, settle, addPhone } = await setUp(t);
  phone.network = (request, pass) => (request.includes('/sessions') ? loseReply(pass) : pass());
  await phone.account.sessions.save(sampleSession(1));
  await settle();
  await (await addPhone()).account.sessions.remove('day-1');
  await settle();
  phone.network = on('GET /sessions', dropRequest);
  await phone.account.sync.now();
  assert.deepEqual(phone.index, []);
});

test('a second phone gets a long history over a slow link, and then its deletions', async (t) => {
  const { phone, clock, addPhone } = await setUp(t);
  for (let day = 0; day < 120; day++) await phone.account.sessions.save(sampleSession(day));
  await clock.runAllAsync();

  const second = await addPhone(null);
  second.network = on('GET /sessions', (pass, { url }) =>
    new URL(url).searchParams.get('limit') > 10 ? hang() : pass(),
  );
  second.signIn(OWNER);
  await clock.tickAsync(15_000);
  assert.equal(second.account.sync.store.getState().hasPulled, false);
  assert.ok(second.account.classes.store.getState().loaded);
  await clock.runAllAsync();
  assert.equal(second.account.sync.store.getState().hasPulled, true);

  await phone.account.sessions.remove('day-7');
  await clock.runAllAsync();
  second.wake();
  await clock.runAllAsync();
  assert.equal(second.index.length, 119);
  assert.deepEqual(second.index, phone.index);
});

test('a cursor that the server no longer accepts is replaced', async (t) => {
  const { phone, settle, addPhone } = await setUp(t);
  await (await addPhone()).account.sessions.save(sampleSession(1));
  await settle();
  phone.disk.set(keyEndingWith(phone, ':pull'), '{"cursor":"stale","hasPulled":true}');
  phone.network = on('GET /sessions', (pass, { url }) =>
    url.includes('stale') ? refusal(400, 'invalid')() : pass(),
  );
  await phone.start();
  await settle();
  assert.deepEqual([syncState(phone), syncedIds(phone)], ['idle', ['day-1']]);
});

test('a full disk doesn’t keep saved sessions from reaching the server', async (t) => {
  const { phone, clock, addPhone } = await setUp(t);
  phone.goOffline();
  for (const day of [1, 2]) await phone.account.sessions.save(sampleSession(day));
  await phone.account.profile.update({ voiceOn: false });
  phone.beforeAccess = failing('write', /./);
  phone.goOnline();
  await clock.tickAsync('10:00');
  assert.deepEqual(idsOf((await addPhone()).index), ['day-2', 'day-1']);
});
