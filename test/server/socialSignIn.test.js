import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startSignInProvider } from '../../dev/signInProvider.js';
import { newEmail, newIp, startTestServer } from '../support/testServer.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import {
  accountAfter,
  APP_URL,
  locationOf,
  PUBLIC_URL,
  queryOf,
  startSocialSignIn,
  visitLocalProvider,
} from './support/socialFlow.js';
import { letTimePass } from './support/tables.js';

const provider = await startSignInProvider();
const server = await startTestServer({ ...provider.env, PUBLIC_URL });
after(() => Promise.all([server.close(), provider.close()]));

function visitAs(claims) {
  provider.signInAs({ sub: randomUUID(), email: newEmail(), email_verified: true, ...claims });
  return visitLocalProvider(server);
}

const signInAs = async (claims) => accountAfter(server, await visitAs(claims));

test('only configured providers are offered', async () => {
  const { body } = await server.request('GET', '/auth/providers');
  assert.deepEqual(body, { providers: [{ id: 'oidc', name: 'Local provider' }] });
  assertRefused((await startSocialSignIn(server, 'google')).reply, 404, 'notFound');
});

test('a person is known by their subject, even after their address changes', async () => {
  const [sub, email] = [randomUUID(), newEmail()];
  const first = await signInAs({ sub, email });
  const again = await signInAs({ sub, email: newEmail(), email_verified: false });
  assert.deepEqual([again.id, again.email], [first.id, email]);
});

test('an address that is vouched for joins its account', async () => {
  const { userId, email } = await server.signIn();
  assert.equal((await signInAs({ email: email.toUpperCase() })).id, userId);
});

test('one that is not is sent to e-mail sign-in, whether or not it has an account', async () => {
  for (const email of [(await server.signIn()).email, newEmail()]) {
    for (const unverified of [false, 'false', undefined]) {
      const { outcome } = await visitAs({ email, email_verified: unverified });
      assert.deepEqual(outcome, { error: 'useEmail' });
    }
  }
});

test('people without an address each get an account of their own', async () => {
  const one = await signInAs({ email: undefined });
  const another = await signInAs({ email: undefined });
  assert.equal(one.email, null);
  assert.notEqual(one.id, another.id);
  assert.equal((await server.request('DELETE', '/account', one)).status, 204);
});

test('a ticket needs the app’s verifier, works once and lasts a minute', async () => {
  const { outcome, redeem } = await visitAs();
  assert.deepEqual(Object.keys(outcome), ['ticket']);
  assertRefused(await redeem({ ...outcome, codeVerifier: 'x'.repeat(43) }), 400, 'signInExpired');
  assert.deepEqual(tally(await inParallel(4, () => redeem(outcome))), { 200: 1, 400: 3 });

  const late = await visitAs();
  await letTimePass(server.db, 'social_tickets', '60 seconds');
  assertRefused(await late.redeem(late.outcome), 400, 'signInExpired');
});

test('a provider’s answer is heard once, and only for the visit that it belongs to', async () => {
  const { answer, callBack } = await visitAs();
  assert.deepEqual(queryOf(await callBack(answer)), { error: 'failed' });

  const [mine, theirs] = await inParallel(2, () => startSocialSignIn(server, 'oidc'));
  const { code } = queryOf(await fetch(locationOf(theirs.reply), { redirect: 'manual' }));
  const mixed = await mine.callBack({ code, state: queryOf(mine.reply).state });
  assert.deepEqual(queryOf(mixed), { error: 'failed' });
});

test('cancelling, or a provider’s error, returns to the app', async () => {
  for (const [error, told] of [
    ['access_denied', 'cancelled'],
    ['server_error', 'failed'],
  ]) {
    const { reply, callBack } = await startSocialSignIn(server, 'oidc');
    const back = await callBack({ error, state: queryOf(reply).state });
    assert.equal(locationOf(back).href, `${APP_URL}?error=${told}`);
  }
});

test('the browser is sent back only to a listed address', async () => {
  for (const redirectUri of ['other://sign-in', `${APP_URL}.example`, `${APP_URL}?next=x`, '']) {
    const { reply } = await startSocialSignIn(server, 'oidc', { redirectUri });
    assertRefused(reply, 400, 'invalid');
  }
});

test('one network can leave only so many sign-ins unfinished', async () => {
  const ip = newIp();
  const flows = await inParallel(62, () => startSocialSignIn(server, 'oidc', { ip }));
  assert.equal(flows.filter(({ reply }) => queryOf(reply).error === 'failed').length, 2);
});
