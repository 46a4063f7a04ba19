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
  loseReply,
  on,
  OWNER,
  refusal,
  setUp,
} from './setUp.js';

test('a mistyped address or code is named without asking the server', async (t) => {
  const phone = await (await setUp(t)).addPhone(null);
  await assert.rejects(phone.auth.requestCode('owner'), { code: 'invalid', message: /e-mail/ });
  const attempt = phone.auth.verifyCode({ email: OWNER, code: '12', requestId: 'a' });
  await assert.rejects(attempt, { code: 'invalid', message: /6-digit/ });
  assert.deepEqual(phone.requests, []);
});

test('a server that is silent for 10 s, even halfway through a reply, is given up on', async (t) => {
  const { addPhone, clock } = await setUp(t);
  const phone = await addPhone(null);
  for (const reply of [hang, () => ({ status: 200, ok: true, json: hang })]) {
    let signal;
    let problem;
    phone.network = (request, pass, details) => {
      signal = details.signal;
      return reply();
    };
    phone.auth.requestCode(OWNER).catch((error) => (problem = error));
    await clock.tickAsync(9999);
    assert.equal(problem, undefined);
    await clock.tickAsync(1);
    assert.equal(problem.code, 'offline');
    assert.ok(signal.aborted);
  }
});

test('a code still works when the connection drops just after it was accepted', async (t) => {
  const { addPhone, backend } = await setUp(t);
  const phone = await addPhone(null);
  const { requestId } = await phone.auth.requestCode(' Owner@Example.com ');
  const proof = { email: OWNER, requestId, code: backend.codeFor(OWNER) };
  phone.network = on('GET /profile', dropRequest);
  await assert.rejects(phone.auth.verifyCode(proof), { code: 'offline' });
  phone.goOnline();
  await phone.auth.verifyCode(proof);
  assert.equal(phone.account.profile.store.getState().user.email, OWNER);
});

test('social sign-in redeems its ticket, and tells cancelling from failing', async (t) => {
  const results = [
    { error: 'cancelled' },
    { error: 'useEmail' },
    { error: 'failed' },
    { ticket: 'ticket', codeVerifier: 'verifier' },
  ];
  const open = t.mock.fn(async () => results.shift());
  const { addPhone, backend, phone: first } = await setUp(t, { browserSignIn: { open } });
  const phone = await addPhone(null);

  await phone.auth.signInWith('google');
  await assert.rejects(phone.auth.signInWith('google'), { code: 'useEmail' });
  await assert.rejects(phone.auth.signInWith('google'), { code: 'signInFailed' });
  assert.equal(phone.state.status, 'signedOut');

  phone.network = on('POST /auth/social', (pass, { body }) => {
    assert.deepEqual(JSON.parse(body), { ticket: 'ticket', codeVerifier: 'verifier' });
    return Response.json(first.keychain);
  });
  await phone.auth.signInWith('google');
  assert.equal(phone.account.userId, first.account.userId);
  assert.deepEqual(open.mock.calls[0].arguments, [`${backend.url}/auth/social/google/start`]);
});

test('a signed-in start shows the phone’s data without waiting for the network', async (t) => {
  const { phone } = await setUp(t);
  await phone.account.sessions.save(sampleSession(1));
  phone.network = hang;
  await phone.start();
  assert.deepEqual(idsOf(phone.index), ['day-1']);
  assert.deepEqual(idsOf(phone.account.classes.store.getState().classes), ['free', 'paid']);
  assert.equal(phone.account.profile.store.getState().user.email, OWNER);
});

test('parallel and late 401s share one refresh', async (t) => {
  const { phone, backend, settle } = await setUp(t);
  const { request } = phone.account.api;
  const before = phone.keychain;
  backend.expireAccessTokens();
  const release = holdReply(phone, 'GET /subscription');
  const late = request('GET', '/subscription');
  await settle();
  await Promise.all([1, 2, 3].map(() => request('GET', '/profile')));
  release();
  assert.equal((await late).status, 'none');
  assert.equal(countRequests(phone, 'POST /auth/refresh'), 1);
  assert.notEqual(phone.keychain.refreshToken, before.refreshToken);
});

const NOT_A_VERDICT = {
  'no network': dropRequest,
  'a lost reply': loseReply,
  'a server fault': refusal(500, 'internal'),
  'a rate limit': refusal(429, 'tooManyTries'),
  'a captive portal': () => new Response('<h1>Hotel Wi-Fi</h1>'),
  'a portal that speaks JSON': () => Response.json({ captive: true }),
  'a proxy’s 401 page': () => new Response('Unauthorized', { status: 401 }),
  'a gateway’s own 401': refusal(401, 'InvalidAuthenticationToken'),
};
for (const [cause, reply] of Object.entries(NOT_A_VERDICT)) {
  test(`a refresh that meets ${cause} signs no one out`, async (t) => {
    const { phone, backend, settle } = await setUp(t);
    backend.expireAccessTokens();
    phone.network = on('POST /auth/refresh', reply);
    await assert.rejects(phone.account.api.request('GET', '/profile'));
    await settle();
    phone.goOnline();
    assert.equal((await phone.account.api.request('GET', '/profile')).email, OWNER);
  });
}

test('a keychain that can’t be read is tried again, and nothing is erased', async (t) => {
  const { phone, settle } = await setUp(t);
  await phone.account.sessions.save(sampleSession(1));
  phone.beforeAccess = failing('read', /keychain/);
  await phone.start();
  assert.equal(phone.state.status, 'unreadable');
  phone.beforeAccess = () => {};
  phone.wake();
  await settle();
  assert.deepEqual(idsOf(phone.index), ['day-1']);
});

test('renewed tokens that the keychain refused are saved at the next request', async (t) => {
  const { phone, backend } = await setUp(t);
  const before = phone.keychain;
  backend.expireAccessTokens();
  phone.beforeAccess = failing('write', /keychain/);
  await phone.account.api.request('GET', '/profile');
  phone.beforeAccess = () => {};
  await phone.account.api.request('GET', '/profile');
  assert.notEqual(phone.keychain.refreshToken, before.refreshToken);
});

test('tokens are only in the keychain, and don’t outlive a reinstall', async (t) => {
  const { phone } = await setUp(t);
  const { accessToken, refreshToken } = phone.keychain;
  assert.doesNotMatch([...phone.disk].join(), new RegExp(`${accessToken}|${refreshToken}`));
  phone.disk.clear();
  await phone.start();
  assert.equal(phone.state.status, 'signedOut');
  assert.equal(phone.keychain, null);
});
