import assert from 'node:assert/strict';
import { test } from 'node:test';
import { poseChanges } from '../../src/services/sessions/poseChanges.js';
import { sampleSession } from '../support/sampleSessions.js';
import { setUp } from './setUp.js';

const scored = (poseId, score, ruleIds = ['trunk', 'knee']) => ({
  poseId,
  score,
  cues: [],
  rules: ruleIds.map((ruleId) => ({ ruleId })),
});

const practice = (day, poses, feedbackLevel = 'standard') =>
  sampleSession(day, { feedbackLevel, poses: poses.map((pose, order) => ({ ...pose, order })) });

async function phoneWith(t, history) {
  const { phone } = await setUp(t);
  phone.goOffline();
  await Promise.all(history.map(phone.account.sessions.save));
  return phone;
}

test('a pose is compared with its last practice at that level with those rules', async (t) => {
  const today = practice(9, [
    scored('tree', 80.4),
    scored('chair', 60),
    scored('boat', 70),
    scored('plank', null),
    scored('bridge', 50),
  ]);
  const phone = await phoneWith(t, [
    practice(1, [scored('tree', 10), scored('chair', 75), scored('plank', 50)]),
    practice(2, [scored('tree', 69.6, ['knee', 'trunk']), scored('bridge', 0)]),
    practice(3, [scored('tree', 20)], 'relaxed'),
    practice(4, [scored('tree', 30, ['trunk'])]),
    practice(5, [scored('tree', null)]),
    today,
    practice(10, [scored('tree', 40), scored('boat', 40)]),
  ]);
  assert.deepEqual(await poseChanges(phone.account.sessions, today), { 0: 10, 1: -15, 4: 50 });
});

test('only the sessions that have a comparable pose are read', async (t) => {
  const between = Array.from({ length: 200 }, (_, day) => practice(day + 1, [scored('tree', 50)]));
  const phone = await phoneWith(t, [practice(0, [scored('boat', 40)]), ...between]);
  const read = [];
  phone.beforeAccess = (operation, key) => read.push(key.split(':').at(-1));
  const today = practice(300, [scored('boat', 45), scored('crow', 30)]);
  assert.deepEqual(await poseChanges(phone.account.sessions, today), { 0: 5 });
  assert.deepEqual(read, ['day-0']);
});
