import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { userSchema } from '../../src/schema/user.js';
import { sampleSession } from '../support/sampleSessions.js';
import { PREMIUM_VIDEO, startLivedInServer } from './support/livedInServer.js';
import { assertRefused } from './support/replies.js';
import { sampleDraft } from './support/sampleDraft.js';
import { dumpTables, untilBlocked } from './support/tables.js';

const server = await startLivedInServer();
after(server.close);

test('a profile starts with the defaults, and a change touches only what it names', async () => {
  const { request, userId, email } = await server.signIn();
  const { body: fresh } = await request('GET', '/profile');
  assert.deepEqual(userSchema.parse(fresh), {
    id: userId,
    email,
    displayName: '',
    heightCm: null,
    feedbackLevel: 'standard',
    voiceOn: true,
    cueVolume: 1,
    createdAt: fresh.createdAt,
  });

  let expected = fresh;
  for (const change of [
    { displayName: 'Zoë 🧘', heightCm: 171.5 },
    { voiceOn: false, cueVolume: 0 },
    { feedbackLevel: 'relaxed' },
    { heightCm: null },
    {},
  ]) {
    expected = { ...expected, ...change };
    assert.deepEqual((await request('PATCH', '/profile', change)).body, expected);
  }

  const refused = await request('PATCH', '/profile', {
    voiceOn: true,
    heightCm: 5.9,
    cueVolume: 2,
  });
  assert.deepEqual(Object.keys(refused.body.error.fields), ['heightCm', 'cueVolume']);
  assert.deepEqual((await request('GET', '/profile')).body, expected);
});

test('deleting an account leaves every table as it was before the account existed', async () => {
  await server.busyAccount('Stays');
  const before = await dumpTables(server.db);
  const leaver = await server.busyAccount('Leaves');
  await leaver.openCode.answer({ requestId: 'mistaken' });

  const during = await dumpTables(server.db);
  const unused = Object.keys(during).filter(
    (table) => during[table].length === before[table].length,
  );
  assert.deepEqual(
    unused.sort(),
    ['migrations', 'social_visits'],
    'the account should use every table',
  );

  assert.equal((await leaver.request('DELETE', '/account')).status, 204);
  assert.deepEqual(await dumpTables(server.db), before);
});

test('nothing issued before a deletion works after it, and the address starts afresh', async () => {
  const leaver = await server.busyAccount('Returns');
  const { email, openCode, openVisit } = leaver;
  const otherPhone = await server.signIn(email);
  const video = `/media/${PREMIUM_VIDEO}`;
  const { pass } = (await leaver.request('POST', `${video}/pass`)).body;
  await leaver.request('DELETE', '/account');

  assertRefused(await openCode.answer(), 400, 'wrongCode');
  assertRefused(await openVisit.redeem(openVisit.outcome), 400, 'signInExpired');
  assertRefused(await server.request('GET', video, { token: pass }), 401, 'accountDeleted');

  const returned = await server.signIn(email);
  assert.notEqual(returned.userId, leaver.userId);
  assert.deepEqual((await returned.request('GET', '/sessions')).body.sessions, []);
  assertRefused(await otherPhone.request('GET', '/profile'), 401, 'accountDeleted');
});

test('a write that is overtaken by the deletion is told so, and leaves nothing', async () => {
  for (const write of [
    ['POST', '/sessions', sampleSession(1)],
    ['DELETE', '/sessions/day-1'],
    ['PUT', '/classes/late', sampleDraft()],
    ['PATCH', '/profile', { heightCm: 170 }],
  ]) {
    const { userId, request } = await server.signIn();
    const { writing } = await server.db.transaction(async (tx) => {
      await tx.query('DELETE FROM users WHERE id = $1', [userId]);
      const meanwhile = request(...write);
      await untilBlocked(server.db, meanwhile);
      return { writing: meanwhile };
    });
    assertRefused(await writing, 401, 'accountDeleted', write[1]);
    assert.ok(!JSON.stringify(await dumpTables(server.db)).includes(userId));
  }
});
