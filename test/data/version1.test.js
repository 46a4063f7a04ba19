// version1.json is a phone as the first release left it. Never edit it: every later release must
// open it, and a new format gets a fixture of its own beside it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { poseChanges } from '../../src/services/sessions/poseChanges.js';
import { idsOf, setUp } from './setUp.js';

const { keychain, disk } = JSON.parse(readFileSync(new URL('version1.json', import.meta.url)));

test('a phone written by version 1 opens offline with everything that it held', async (t) => {
  const phone = await (await setUp(t)).addPhone(null);
  Object.entries(disk).forEach(([key, value]) => phone.disk.set(key, JSON.stringify(value)));
  phone.keychain = keychain;
  phone.goOffline();
  await phone.start();
  const { profile, subscription, sessions, classes, sync } = phone.account;

  const { displayName, heightCm, voiceOn } = profile.store.getState().user;
  assert.deepEqual([displayName, heightCm, voiceOn], ['Owner', 171, false]);
  assert.equal(subscription.store.getState().subscription.status, 'active');

  assert.deepEqual(idsOf(classes.store.getState().classes), ['paid', 'mine']);
  assert.equal((await classes.open('paid')).steps[0].note, 'Breathe.');
  assert.ok(classes.store.getState().posesById.mountain.rules.length > 0);

  assert.deepEqual(
    phone.index.map(({ id, synced, rejected }) => [id, synced, rejected]),
    [
      ['rejected', false, true],
      ['unsent', false, false],
      ['synced', true, false],
    ],
  );
  for (const { id } of phone.index) {
    const stored = disk[`plumbline:v1:account:${keychain.userId}:session:${id}`];
    assert.deepEqual(await sessions.get(id), stored.session);
  }
  assert.deepEqual(await poseChanges(sessions, await sessions.get('unsent')), { 0: 12 });
  assert.ok(sync.store.getState().hasPulled);
  assert.deepEqual(await phone.auth.prepareSignOut(), { unsyncedSessions: 2, otherChanges: 3 });
});
