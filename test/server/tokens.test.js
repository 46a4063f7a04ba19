import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../support/testServer.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import { isStored, letTimePass } from './support/tables.js';

const server = await startTestServer();
after(server.close);

const send = (path, { refreshToken }) => server.request('POST', path, { body: { refreshToken } });
const refresh = (tokens) => send('/auth/refresh', tokens);
const profile = ({ accessToken }) => server.request('GET', '/profile', { token: accessToken });

async function renewed(tokens) {
  const { status, body } = await refresh(tokens);
  assert.equal(status, 200);
  assert.equal((await profile(body)).status, 200);
  return body;
}

async function assertEnded(tokens) {
  assertRefused(await profile(tokens), 401, 'unauthorized');
  assertRefused(await refresh(tokens), 401, 'unauthorized');
}

async function wait(interval) {
  for (const table of ['refresh_tokens', 'sign_ins']) await letTimePass(server.db, table, interval);
}

function skipMinutes(t, minutes) {
  const laterMs = Date.now() + minutes * 60_000;
  t.mock.method(Date, 'now', () => laterMs);
}

test('an access token lasts 15 minutes, and a refresh replaces both tokens', async (t) => {
  const first = await server.signIn();
  skipMinutes(t, 15);
  assertRefused(await profile(first), 401, 'unauthorized');
  const second = await renewed(first);
  assert.notEqual(second.refreshToken, first.refreshToken);
  assert.ok(!(await isStored(server.db, second.refreshToken)));
});

test('a token that was altered or left unsigned is refused', async () => {
  const [own, other] = await inParallel(2, () => server.signIn());
  const [header, claims, signature] = own.accessToken.split('.');
  const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
  for (const accessToken of [
    `${header}.${other.accessToken.split('.')[1]}.${signature}`,
    `${unsigned}.${claims}.`,
    `${header}.${claims}.`,
    own.refreshToken,
  ]) {
    assertRefused(await profile({ accessToken }), 401, 'unauthorized');
  }
});

test('lost replies sign nobody out, even when the retry comes days later', async () => {
  const held = await renewed(await server.signIn());
  await refresh(held);
  await wait('3 days');
  await refresh(held);
  await renewed(await renewed(await renewed(held)));
});

test('of several refreshes at once, whichever reply the phone keeps goes on working', async () => {
  for (const kept of [0, 3]) {
    const held = await server.signIn();
    const replies = await inParallel(4, () => refresh(held));
    assert.deepEqual(tally(replies), { 200: 4 });
    await renewed(await renewed(replies[kept].body));
  }
});

test('a spent token that comes back ends that sign-in, and no other', async () => {
  const first = await server.signIn();
  const otherPhone = await server.signIn(first.email);
  const third = await renewed(await renewed(first));
  assertRefused(await refresh(first), 401, 'unauthorized');
  await assertEnded(third);
  await renewed(otherPhone);
});

test('two holders of one token are found out once both go on with it', async () => {
  const shared = await server.signIn();
  const [one, another] = await inParallel(2, () => renewed(shared));
  const replies = await Promise.all([refresh(one), refresh(another)]);
  assert.deepEqual(tally(replies), { 200: 1, 401: 1 });
  await assertEnded(replies.find(({ status }) => status === 200).body);
});

test('signing out ends the phone’s tokens at once, those it never received too', async () => {
  const held = await server.signIn();
  const otherPhone = await server.signIn(held.email);
  const neverReceived = await renewed(held);
  assert.equal((await send('/auth/sign-out', held)).status, 204);
  assert.equal((await send('/auth/sign-out', held)).status, 204);
  await assertEnded(neverReceived);
  await assertEnded(held);
  await renewed(otherPhone);
});

test('a sign-in ends after 90 days unused, and after a year however much it is used', async () => {
  let [unused, used] = await inParallel(2, () => server.signIn());
  for (let days = 45; days <= 360; days += 45) {
    await wait('45 days');
    used = await renewed(used);
    if (days === 90) assertRefused(await refresh(unused), 401, 'unauthorized');
  }
  await wait('5 days');
  assertRefused(await refresh(used), 401, 'unauthorized');
});

test('a deleted account is named as such to a token that has since expired', async (t) => {
  const account = await server.signIn();
  await account.request('DELETE', '/account');
  skipMinutes(t, 60 * 24 * 30);
  assertRefused(await profile(account), 401, 'accountDeleted');
  assertRefused(await refresh(account), 401, 'unauthorized');
});
