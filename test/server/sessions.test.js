import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { deleteSession, saveSession } from '../../server/sessions/sessions.js';
import { LIMITS } from '../../src/schema/limits.js';
import { sampleSession } from '../support/sampleSessions.js';
import { startTestServer } from '../support/testServer.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import { isStored, untilBlocked } from './support/tables.js';

const server = await startTestServer();
after(server.close);

const upload = (account, session) => account.request('POST', '/sessions', session);

/** A second phone, which keeps its cursor and the ids that it has been told of. */
function follow(account, limit = 100) {
  const ids = new Set();
  let cursor = '';
  return async function pull() {
    const { body } = await account.request('GET', `/sessions?limit=${limit}&cursor=${cursor}`);
    for (const { id } of body.sessions) ids.add(id);
    for (const id of body.deletedIds) ids.delete(id);
    cursor = body.cursor;
    return body.hasMore ? pull() : ids;
  };
}

function longestSession(day) {
  const session = sampleSession(day, { poseCount: LIMITS.steps });
  const [ruleId, text] = ['r'.repeat(LIMITS.idLength), 'ॐ'.repeat(LIMITS.cueLength)];
  const cue = { ruleId, text, atSec: Math.PI, corrected: true, correctedAtSec: Math.PI };
  const rule = { ruleId, label: text, cueText: text, score: Math.PI, meanDeg: Math.PI };
  const lists = {
    cues: Array(LIMITS.cuesPerPose).fill(cue),
    rules: Array(LIMITS.rulesPerPose).fill(rule),
  };
  return { ...session, poses: session.poses.map((pose) => ({ ...pose, ...lists })) };
}

test('a session comes back as it was sent, whatever became of its class', async () => {
  const account = await server.signIn();
  const classTitle = `=Café "sun" \\ 🧘'); --`;
  const session = sampleSession(1, { classId: 'long-gone', classTitle });
  const reply = await upload(account, { ...session, synced: false, samples: [[1, 0, 0, 0]] });
  assert.deepEqual([reply.status, reply.body], [201, { id: session.id }]);
  const { body, headers } = await account.request('GET', '/sessions');
  assert.deepEqual(body.sessions, [session]);
  assert.equal(headers.get('cache-control'), 'no-store');
});

test('repeats, even at the same moment, store it once and change nothing', async () => {
  const account = await server.signIn();
  const session = sampleSession(1);
  assert.deepEqual(tally(await inParallel(8, () => upload(account, session))), { 200: 7, 201: 1 });
  assert.equal((await upload(account, { ...session, overallScore: 1 })).status, 200);
  assert.deepEqual((await account.request('GET', '/sessions')).body.sessions, [session]);
});

test('a deletion erases the content, reaches other phones and outlasts a late upload', async () => {
  const account = await server.signIn();
  const [stored, onItsWay] = [sampleSession(1, { classTitle: 'To be erased' }), sampleSession(2)];
  const pull = follow(account);
  await upload(account, stored);
  assert.equal((await pull()).size, 1);
  for (const session of [stored, onItsWay]) {
    assert.equal((await account.request('DELETE', `/sessions/${session.id}`)).status, 204);
    assertRefused(await upload(account, session), 410, 'sessionDeleted');
  }
  assert.equal((await pull()).size, 0);
  assert.ok(!(await isStored(server.db, 'To be erased')));
});

test('pages follow the order of change, and the last one keeps its cursor', async () => {
  const account = await server.signIn();
  for (const day of [3, 1, 2, 4]) await upload(account, sampleSession(day));
  await account.request('DELETE', '/sessions/day-1');
  const page = async (cursor) => {
    const { body } = await account.request('GET', `/sessions?limit=2&cursor=${cursor}`);
    return { ...body, seen: [body.sessions.map(({ id }) => id), body.deletedIds, body.hasMore] };
  };
  const first = await page('');
  assert.deepEqual(first.seen, [['day-3', 'day-2'], [], true]);
  const second = await page(first.cursor);
  assert.deepEqual(second.seen, [['day-4'], ['day-1'], false]);
  await account.request('DELETE', '/sessions/day-1');
  const third = await page(second.cursor);
  assert.deepEqual([third.seen, third.cursor], [[[], [], false], second.cursor]);
});

for (const [kind, slowChange, expected] of [
  [
    'upload',
    (tx, userId) => saveSession(tx, userId, sampleSession(2)),
    ['day-1', 'day-2', 'day-3'],
  ],
  ['deletion', (tx, userId) => deleteSession(tx, userId, 'day-1'), ['day-3']],
]) {
  test(`the cursor does not pass a slow ${kind} that a later change overtakes`, async () => {
    const account = await server.signIn();
    const pull = follow(account);
    await upload(account, sampleSession(1));
    const { pulling } = await server.db.transaction(async (tx) => {
      await slowChange(tx, account.userId);
      assert.equal((await upload(account, sampleSession(3))).status, 201);
      const meanwhile = pull();
      await untilBlocked(server.db, meanwhile);
      return { pulling: meanwhile };
    });
    await pulling;
    assert.deepEqual(await pull(), new Set(expected));
  });
}

test('a phone that pulls all through a burst of writes ends with exactly what is stored', async () => {
  const account = await server.signIn();
  const pull = follow(account, 7);
  const kept = new Set();
  let isWriting = true;
  const writing = inParallel(15, async (writer) => {
    for (let day = writer * 10; day < writer * 10 + 10; day++) {
      await upload(account, sampleSession(day));
      if (day % 3 === 0) await account.request('DELETE', `/sessions/day-${day}`);
      else kept.add(`day-${day}`);
    }
  }).finally(() => (isWriting = false));
  while (isWriting) await pull();
  await writing;
  assert.deepEqual(await pull(), kept);
});

test('the longest valid session is taken, and such sessions come a page each', async () => {
  const account = await server.signIn();
  for (const day of [1, 2]) assert.equal((await upload(account, longestSession(day))).status, 201);
  const { body } = await account.request('GET', '/sessions');
  assert.deepEqual([body.sessions.length, body.hasMore], [1, true]);
  assert.equal((await follow(account)()).size, 2);
});

test('a wrong session is refused by field and stores nothing', async () => {
  const account = await server.signIn();
  const [pose] = sampleSession(1).poses;
  for (const [field, change] of [
    ['id', { id: '../1' }],
    ['overallScore', { overallScore: 101 }],
    ['startedAt', { startedAt: 'yesterday' }],
    ['classTitle', { classTitle: 'a\0b' }],
    ['poses', { poses: undefined }],
    ['poses', { poses: Array(100_000).fill({}) }],
    ['poses.0', { poses: [null] }],
    ['poses.0.cues', { poses: [{ ...pose, cues: Array(100_000).fill({}) }] }],
    ['poses.0.score', { poses: [{ ...pose, score: '80' }] }],
  ]) {
    const reply = await upload(account, sampleSession(1, change));
    assertRefused(reply, 400, 'invalid');
    assert.deepEqual(Object.keys(reply.body.error.fields), [field]);
    assert.doesNotMatch(reply.body.error.message, /expected|Invalid/);
  }
  assert.equal((await follow(account)()).size, 0);
});

test('a wrong cursor or limit is refused', async () => {
  const account = await server.signIn();
  for (const query of [
    'cursor=x',
    `cursor=${'9'.repeat(19)}`,
    'cursor=1&cursor=2',
    'limit=0',
    'limit=1e9',
  ]) {
    assertRefused(await account.request('GET', `/sessions?${query}`), 400, 'invalid', query);
  }
});
