import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, test } from 'node:test';
import { sampleSession } from '../support/sampleSessions.js';
import { PREMIUM_VIDEO, startLivedInServer } from './support/livedInServer.js';
import { assertRefused } from './support/replies.js';
import { sampleDraft } from './support/sampleDraft.js';
import { dumpTables } from './support/tables.js';

// Taken from Fastify as they are registered, so that a new route is tested or fails here.
const routesByApp = [];
subscribe('fastify.initialization', ({ fastify }) => {
  const own = [];
  routesByApp.push(own);
  fastify.addHook('onRoute', ({ method: methods, url }) => {
    for (const method of [methods].flat()) own.push({ method, url });
  });
});
const server = await startLivedInServer();
after(server.close);
// The local store is a Fastify app too.
const routes = routesByApp.find((own) => own.some(({ url }) => url === '/health'));

const OPEN_TO_ALL = [
  'GET /health',
  'GET /auth/providers',
  'GET /auth/social/:provider/start',
  'GET /auth/social/:provider/callback',
  'POST /auth/social/:provider/callback',
  'POST /auth/social',
  'POST /auth/email-code',
  'POST /auth/verify',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

const nameOf = ({ method, url }) => `${method.replace('HEAD', 'GET')} ${url}`;
const guarded = routes.filter((route) => !OPEN_TO_ALL.includes(nameOf(route)));

const MARK = 'Private to its owner';
const owner = await server.busyAccount(MARK);
const asOwner = { id: owner.userId, userId: owner.userId, ownerId: owner.userId };

// Each route as another account would call it with the owner's ids, and the answer that it gets.
const CALLS = {
  'GET /profile': { status: 200 },
  'PATCH /profile': { body: { ...asOwner, email: owner.email, displayName: 'Other' }, status: 200 },
  'GET /poses': { status: 200 },
  'GET /classes': { status: 200 },
  'GET /classes/:id': { id: owner.classId, status: 404 },
  'DELETE /classes/:id': { id: owner.classId, status: 204 },
  'PUT /classes/:id': { id: owner.classId, body: sampleDraft(asOwner), status: 200 },
  'GET /sessions': { status: 200 },
  'POST /sessions': { body: sampleSession(2, { ...asOwner, id: owner.sessionId }), status: 201 },
  'DELETE /sessions/:id': { id: owner.sessionId, status: 204 },
  'GET /subscription': { status: 200 },
  'GET /subscription/stores': { status: 200 },
  'POST /subscription': { body: { ...asOwner, ...owner.purchase }, status: 409 },
  'GET /media/:key': { id: PREMIUM_VIDEO, status: 403 },
  'POST /media/:key/pass': { id: PREMIUM_VIDEO, status: 403 },
  'DELETE /account': { body: asOwner, status: 204 },
};

function call({ method, url }, token) {
  const { id, body } = CALLS[nameOf({ method, url })];
  const path = `${url.replace(/:\w+/, id)}?${new URLSearchParams(asOwner)}`;
  return server.request(method, path, { token, body });
}

const ownersView = () =>
  Promise.all(
    ['/profile', '/classes', '/sessions', '/subscription'].map(
      async (path) => (await owner.request('GET', path)).body,
    ),
  );

test('every route is either known to be open or called below', () => {
  assert.deepEqual(new Set(routes.map(nameOf)), new Set([...OPEN_TO_ALL, ...Object.keys(CALLS)]));
});

test('without a live token every other route is refused, and changes nothing', async () => {
  const [signedOut, deleted] = [await server.signIn(owner.email), await server.signIn()];
  await server.request('POST', '/auth/sign-out', { body: signedOut });
  await deleted.request('DELETE', '/account');
  const before = await dumpTables(server.db);

  for (const [token, code] of [
    [undefined, 'unauthorized'],
    ['not-a-token', 'unauthorized'],
    [signedOut.accessToken, 'unauthorized'],
    [deleted.accessToken, 'accountDeleted'],
  ]) {
    for (const route of guarded) {
      const expected = route.method === 'HEAD' ? undefined : code;
      assertRefused(await call(route, token), 401, expected, nameOf(route));
    }
  }
  assert.deepEqual(await dumpTables(server.db), before);
});

test('with another account’s ids, no route shows or changes anything of theirs', async () => {
  const before = await ownersView();
  assert.equal(JSON.stringify(before).split(MARK).length, 4, 'a profile, a class and a session');
  const { accessToken } = await server.signIn();
  for (const [name, { status }] of Object.entries(CALLS)) {
    const [method, url] = name.split(' ');
    const reply = await call({ method, url }, accessToken);
    assert.equal(reply.status, status, name);
    for (const secret of [MARK, owner.email, owner.userId, '"active"']) {
      assert.ok(!JSON.stringify(reply.body).includes(secret), name);
    }
    assert.deepEqual(await ownersView(), before, name);
  }
});

test('ids that another account used or deleted first are still free', async () => {
  const other = await server.signIn();
  await other.request('POST', '/sessions', sampleSession(5));
  await other.request('DELETE', '/sessions/day-6');
  await other.request('PUT', '/classes/taken', sampleDraft());
  for (const day of [5, 6]) {
    assert.equal((await owner.request('POST', '/sessions', sampleSession(day))).status, 201);
  }
  const { body } = await owner.request('PUT', '/classes/taken', sampleDraft());
  assert.equal(body.ownerId, owner.userId);
});

test('every route answers a malformed request with a refusal that the app can show', async () => {
  const { accessToken } = await server.signIn();
  async function assertClearRefusal(method, path, body, type = 'application/json') {
    const headers = {
      authorization: `Bearer ${accessToken}`,
      ...(body && { 'content-type': type }),
    };
    const response = await fetch(server.url + path, { method, headers, body, redirect: 'manual' });
    const what = `${method} ${path} ${body}`;
    assert.match(String(response.status), /^4/, what);
    assert.match((await response.json()).error.message, /^[A-Z].*\.$/, what);
  }

  for (const { method, url } of routes.filter((route) => route.method !== 'HEAD')) {
    for (const id of url.includes(':') ? ['%00', '%E0%A4%A', 'x'.repeat(500), "a'%20b"] : []) {
      await assertClearRefusal(method, url.replace(/:\w+/, id));
    }
    if (['GET', 'DELETE'].includes(method)) continue;
    const path = url.replace(/:\w+/, 'oidc');
    for (const body of ['{', '[]', '"text"', '7']) await assertClearRefusal(method, path, body);
    await assertClearRefusal(method, path, '{}', 'text/plain');
  }
  await assertClearRefusal('GET', '/nowhere');
});

test('a body past the limit is refused', async () => {
  const reply = await owner.request('PATCH', '/profile', { displayName: 'x'.repeat(128 * 1024) });
  assertRefused(reply, 413, 'tooLarge');
});
