import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedDemoAccount } from '../../dev/demoAccount.js';
import { startTestServer } from '../support/testServer.js';

test('restarts do not sign in to the demo account again', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const signIn = t.mock.method(server, 'signIn');
  await seedDemoAccount(server, server.env.DATABASE_URL);
  await seedDemoAccount(server, server.env.DATABASE_URL);
  assert.equal(signIn.mock.callCount(), 1);
});
