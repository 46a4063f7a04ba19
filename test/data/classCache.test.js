import assert from 'node:assert/strict';
import { test } from 'node:test';
import { failing, idsOf, keyEndingWith, setUp } from './setUp.js';

async function getClassIdsAfterOfflineStart(phone) {
  phone.goOffline();
  await phone.start();
  return idsOf(phone.account.classes.store.getState().classes);
}

test('a read error on one class leaves the other classes available', async (t) => {
  const { phone } = await setUp(t);
  phone.beforeAccess = failing('read', /class:free/);
  assert.deepEqual(await getClassIdsAfterOfflineStart(phone), ['paid']);
});

test('a corrupt class order leaves every class available', async (t) => {
  const { phone } = await setUp(t);
  phone.disk.set(keyEndingWith(phone, 'classOrder'), '{');
  assert.deepEqual(await getClassIdsAfterOfflineStart(phone), ['free', 'paid']);
});
