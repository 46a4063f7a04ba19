import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sampleSession } from '../support/sampleSessions.js';
import { failing, idsOf, keyEndingWith, killAtEveryWrite, OWNER, setUp } from './setUp.js';

const saveDays = (phone, days) =>
  Promise.all(days.map((day) => phone.account.sessions.save(sampleSession(day))));

test('sessions are listed newest first, whatever their time zone, and come back whole', async (t) => {
  const { phone } = await setUp(t);
  phone.goOffline();
  const abroad = sampleSession(0, { id: 'abroad', startedAt: '2017-02-01T01:00:00+09:00' });
  await saveDays(phone, [31, 400, 30, 31]);
  await phone.account.sessions.save(abroad);
  await phone.start();
  assert.deepEqual(idsOf(phone.index), ['day-400', 'day-31', 'abroad', 'day-30']);
  assert.deepEqual(await phone.account.sessions.get('abroad'), abroad);
  assert.equal(await phone.account.sessions.get('unknown'), null);
});

test('opening reads no session, and a save writes only its record and its month', async (t) => {
  const { phone, settle } = await setUp(t);
  phone.goOffline();
  await saveDays(phone, [1, 40, 80, 120]);
  const used = [];
  phone.beforeAccess = (operation, key) => used.push(`${operation} ${key.split(':').slice(4)}`);
  await phone.start();
  await saveDays(phone, [41]);
  await settle();
  assert.deepEqual(
    used.filter((use) => /^(write|remove|read session)/.test(use)),
    ['write session,day-41', 'write index,2017-02'],
  );
});

test('a failed write is reported, lists nothing, and can be tried again', async (t) => {
  const { phone } = await setUp(t);
  phone.beforeAccess = failing('write', /./);
  await assert.rejects(saveDays(phone, [1]), { code: 'storage', message: /Free up/ });
  assert.deepEqual(phone.index, []);
  phone.beforeAccess = failing('write', /index/);
  await saveDays(phone, [1]);
  await phone.start();
  assert.deepEqual(idsOf(phone.index), ['day-1']);
});

test('a value that Android could write but never read is refused', async (t) => {
  const { storage } = (await setUp(t)).phone.account;
  await storage.write('plain', 'a'.repeat(1_000_000));
  await assert.rejects(storage.write('wide', 'ॐ'.repeat(1_000_000)), { code: 'tooLarge' });
});

for (const damage of ['{"cut off', '[{"id":7}]', 'null', '']) {
  test(`an index month that reads '${damage}' is rebuilt`, async (t) => {
    const { phone, settle } = await setUp(t);
    await saveDays(phone, [1, 40]);
    await settle();
    phone.goOffline();
    await saveDays(phone, [2]);
    const before = phone.index;
    phone.disk.set(keyEndingWith(phone, 'index:2017-01'), damage);
    await phone.start();
    assert.deepEqual(phone.index, before);
  });
}

test('any one damaged record costs only itself, and the server makes it good', async (t) => {
  const { phone, settle } = await setUp(t);
  await saveDays(phone, [1, 2]);
  await phone.account.profile.update({ displayName: 'Owner' });
  await settle();
  const sound = new Map(phone.disk);
  const readSessions = () => Promise.all(['day-1', 'day-2'].map(phone.account.sessions.get));
  const stores = () =>
    ['profile', 'subscription', 'sessions', 'classes'].map((part) =>
      phone.account[part].store.getState(),
    );
  const before = stores();

  for (const damagedKey of [...sound.keys()].filter((key) => key.includes(':account:'))) {
    sound.forEach((text, key) =>
      phone.disk.set(key, key === damagedKey ? text.slice(0, -1) : text),
    );
    phone.goOffline();
    await phone.start();
    const readable = (await readSessions()).filter(Boolean);
    assert.equal(readable.length, damagedKey.includes(':session:') ? 1 : 2, damagedKey);
    phone.goOnline();
    await phone.account.sync.now();
    assert.deepEqual(stores(), before, damagedKey);
    assert.deepEqual(await readSessions(), [sampleSession(1), sampleSession(2)], damagedKey);
  }
});

test('damage to the record of who is signed in costs only a sign-in', async (t) => {
  const { phone } = await setUp(t);
  phone.goOffline();
  await saveDays(phone, [1]);
  phone.disk.set(keyEndingWith(phone, 'tenant'), '{');
  await phone.start();
  assert.equal(phone.state.status, 'signedOut');
  phone.goOnline();
  await phone.signIn(OWNER);
  assert.deepEqual(idsOf(phone.index), ['day-1']);
});

test('a record that can’t be read for a while is not taken for a damaged one', async (t) => {
  const { phone } = await setUp(t);
  phone.goOffline();
  await saveDays(phone, [1]);
  phone.beforeAccess = failing('read', /day-1/);
  await assert.rejects(phone.account.sessions.get('day-1'), { code: 'storage' });
  phone.disk.delete(keyEndingWith(phone, 'index:2017-01'));
  await phone.start();
  phone.beforeAccess = () => {};
  await phone.start();
  assert.deepEqual(await phone.account.sessions.get('day-1'), sampleSession(1));
});

test('a kill between any two writes loses no save and undoes no deletion', async (t) => {
  const { addPhone, settle } = await setUp(t);
  let second;
  let done;
  const kills = await killAtEveryWrite({
    settle,
    async prepare(email) {
      second = await addPhone(email);
      await saveDays(second, [1, 2]);
      await settle();
      const phone = await addPhone(email);
      await saveDays(second, [3, 40]);
      await second.account.sessions.remove('day-2');
      await settle();
      return phone;
    },
    async act(phone) {
      done = [];
      await saveDays(phone, [4]);
      done.push('save');
      await phone.account.sessions.remove('day-1');
      done.push('remove');
    },
    async check(phone) {
      await second.account.sync.now();
      assert.deepEqual(phone.index, second.index);
      const ids = idsOf(phone.index);
      assert.ok(ids.includes('day-3') && ids.includes('day-40') && !ids.includes('day-2'));
      if (done.includes('save')) assert.ok(ids.includes('day-4'));
      if (done.includes('remove')) assert.ok(!ids.includes('day-1'));
      const records = [...phone.disk.keys()].filter((key) => /session:/i.test(key));
      assert.equal(records.length, ids.length);
    },
  });
  assert.ok(kills > 10);
});
