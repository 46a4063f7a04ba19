// What the app relies on, asked through its own client of both the server and the stand-in.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { poses, starterClasses } from '../../content/index.js';
import { createHttp } from '../../src/api/http.js';
import { createSignInApi } from '../../src/api/signInApi.js';
import { NO_SUBSCRIPTION } from '../../src/schema/subscription.js';
import { yogaClassSchema } from '../../src/schema/yogaClass.js';
import { DRAFT, idsOf } from '../data/setUp.js';
import { sampleSession } from '../support/sampleSessions.js';
import { newEmail } from '../support/testServer.js';
import { startMemoryBackend, startRealBackend } from './backends.js';

const BACKENDS = { 'the real server': startRealBackend, 'the memory backend': startMemoryBackend };

const refused = (reply, status, code) => assert.rejects(reply, { status, code, message: /\w/ });

for (const [name, startBackend] of Object.entries(BACKENDS)) {
  describe(name, () => {
    let backend, send, auth;
    before(async () => {
      backend = await startBackend();
      send = createHttp({ apiUrl: backend.url, fetch: backend.fetch });
      auth = createSignInApi(send);
    });
    after(() => backend.close());

    async function proofFor(email) {
      const { requestId } = await auth.requestCode({ email });
      return { email, requestId, code: backend.codeFor(email) };
    }

    async function signIn(email = newEmail()) {
      const { accessToken, refreshToken } = await auth.verifyCode(await proofFor(email));
      const call = (method, path, body) => send(method, path, { body, accessToken });
      return { call, refreshToken, user: await auth.ownerOf(accessToken) };
    }

    test('a code signs in once, and a wrong one never', async () => {
      assert.deepEqual(await auth.providers(), []);
      await refused(auth.requestCode({ email: 'nobody' }), 400, 'invalid');
      const proof = await proofFor(newEmail());
      const code = proof.code === '000000' ? '111111' : '000000';
      await refused(auth.verifyCode({ ...proof, code }), 400, 'wrongCode');
      await auth.verifyCode(proof);
      await refused(auth.verifyCode(proof), 400, 'wrongCode');
    });

    test('a refresh can be repeated after a lost reply, but not after sign-out', async () => {
      const { call, refreshToken, user } = await signIn();
      await auth.refresh(refreshToken);
      const renewed = await auth.refresh(refreshToken);
      assert.deepEqual(await auth.ownerOf(renewed.accessToken), user);
      assert.equal(await auth.revoke(refreshToken), null);
      await refused(auth.refresh(renewed.refreshToken), 401, 'unauthorized');
      await refused(call('GET', '/profile'), 401, 'unauthorized');
    });

    test('a new account is blank, and a change touches only its own fields', async () => {
      const { call, user } = await signIn();
      const blank = { displayName: '', heightCm: null, feedbackLevel: 'standard', voiceOn: true };
      assert.deepEqual(user, { ...user, ...blank, cueVolume: 1 });
      assert.deepEqual(await call('GET', '/subscription'), NO_SUBSCRIPTION);
      assert.deepEqual(await call('PATCH', '/profile', { heightCm: 170 }), {
        ...user,
        heightCm: 170,
      });
      await refused(call('PATCH', '/profile', { cueVolume: 2 }), 400, 'invalid');
    });

    test('the catalogue comes in order, with premium steps held back', async () => {
      const { call } = await signIn();
      assert.deepEqual(idsOf((await call('GET', '/poses')).poses), idsOf(poses));
      const { classes, nextCursor } = await call('GET', '/classes');
      assert.deepEqual([idsOf(classes), nextCursor], [idsOf(starterClasses), null]);
      for (const listed of classes) {
        assert.equal(yogaClassSchema.parse(listed).steps.length === 0, listed.premium);
        const opening = call('GET', `/classes/${listed.id}`);
        if (listed.premium) await refused(opening, 403, 'subscriptionRequired');
        else assert.deepEqual(await opening, listed);
      }
    });

    test('a free account keeps three classes, which no one else sees', async () => {
      const [{ call, user }, other] = [await signIn(), await signIn()];
      for (const id of ['a', 'b', 'c', 'a']) {
        const saved = yogaClassSchema.parse(await call('PUT', `/classes/${id}`, DRAFT));
        assert.deepEqual([saved.id, saved.ownerId], [id, user.id]);
      }
      await refused(call('PUT', '/classes/d', DRAFT), 403, 'classLimit');
      await refused(call('PUT', '/classes/a', { ...DRAFT, steps: [] }), 400, 'invalid');
      await refused(other.call('GET', '/classes/a'), 404, 'notFound');
      assert.equal(await call('DELETE', '/classes/a'), null);
      assert.equal(await call('DELETE', '/classes/a'), null);
      await call('PUT', '/classes/d', DRAFT);
    });

    test('sessions are stored once, and paged in the order that they changed', async () => {
      const { call } = await signIn();
      for (const day of [3, 1, 3, 2]) {
        assert.deepEqual(await call('POST', '/sessions', sampleSession(day)), { id: `day-${day}` });
      }
      await refused(
        call('POST', '/sessions', sampleSession(4, { sensorsUsed: 11 })),
        400,
        'invalid',
      );
      const first = await call('GET', '/sessions?limit=2');
      assert.deepEqual(
        [first.sessions, first.hasMore],
        [[sampleSession(3), sampleSession(1)], true],
      );
      const second = await call('GET', `/sessions?limit=2&cursor=${first.cursor}`);
      assert.deepEqual([idsOf(second.sessions), second.hasMore], [['day-2'], false]);
      assert.deepEqual((await (await signIn()).call('GET', '/sessions')).sessions, []);
    });

    test('a deleted session leaves a tombstone, even before its upload arrives', async () => {
      const { call } = await signIn();
      await call('POST', '/sessions', sampleSession(1));
      const { cursor } = await call('GET', '/sessions');
      for (const day of [1, 2]) {
        assert.equal(await call('DELETE', `/sessions/day-${day}`), null);
        await refused(call('POST', '/sessions', sampleSession(day)), 410, 'sessionDeleted');
      }
      const { sessions, deletedIds } = await call('GET', `/sessions?cursor=${cursor}`);
      assert.deepEqual([sessions, deletedIds], [[], ['day-1', 'day-2']]);
    });

    test('a deleted account’s token is told so, and its address starts afresh', async () => {
      const { call, refreshToken, user } = await signIn();
      assert.equal(await call('DELETE', '/account'), null);
      await refused(call('DELETE', '/account'), 401, 'accountDeleted');
      await refused(call('GET', '/profile'), 401, 'accountDeleted');
      await refused(auth.refresh(refreshToken), 401, 'unauthorized');
      assert.notEqual((await signIn(user.email)).user.id, user.id);
    });
  });
}
