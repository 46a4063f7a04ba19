import assert from 'node:assert/strict';
import { test } from 'node:test';
import { failing, holdReply, on, refusal, setUp } from './setUp.js';

const userOf = (phone) => phone.account.profile.store.getState().user;

test('settings changed offline survive a restart, and merge with another phone’s', async (t) => {
  const { phone, addPhone, settle } = await setUp(t);
  phone.goOffline();
  await phone.account.profile.update({ feedbackLevel: 'relaxed', displayName: ' Owner ' });
  await phone.start();
  assert.equal(userOf(phone).feedbackLevel, 'relaxed');

  const second = await addPhone();
  await second.account.profile.update({ cueVolume: 0.4 });
  await settle();
  phone.goOnline();
  await phone.account.sync.now();
  await second.account.sync.now();
  const { displayName, feedbackLevel, cueVolume } = userOf(phone);
  assert.deepEqual([displayName, feedbackLevel, cueVolume], ['Owner', 'relaxed', 0.4]);
  assert.deepEqual(userOf(second), userOf(phone));
});

test('a setting changed while the last one is being sent never flicks back', async (t) => {
  const { phone, addPhone, settle } = await setUp(t);
  const { profile } = phone.account;
  const release = holdReply(phone, 'PATCH /profile');
  await profile.update({ cueVolume: 0.2 });
  await settle();
  await profile.update({ cueVolume: 0.9 });
  const shown = new Set();
  profile.store.subscribe(({ user }) => shown.add(user.cueVolume));
  release();
  await settle();
  assert.deepEqual([...shown], [0.9]);
  assert.equal(userOf(await addPhone()).cueVolume, 0.9);
});

test('a setting that is wrong, or can’t be saved, is reported and changes nothing', async (t) => {
  const { phone } = await setUp(t);
  const { update } = phone.account.profile;
  const before = userOf(phone);
  await update({ voiceOn: undefined });
  await assert.rejects(update({ heightCm: 1.7 }), { code: 'invalid', message: /centimetres/ });
  phone.beforeAccess = failing('write', /./);
  await assert.rejects(update({ heightCm: 170 }), { code: 'storage' });
  assert.deepEqual(userOf(phone), before);
});

test('a setting that the server rejects gives way to the server’s', async (t) => {
  const { phone, clock } = await setUp(t);
  phone.network = on('PATCH /profile', refusal(400, 'invalid'));
  await phone.account.profile.update({ heightCm: 170 });
  await clock.runAllAsync();
  assert.equal(userOf(phone).heightCm, null);
});
