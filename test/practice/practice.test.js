import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classDurationSec } from '../../src/coach/schedule.js';
import { sessionSchema } from '../../src/schema/session.js';
import { classOf, posesById, startPracticeRig } from '../support/practiceRig.js';

const TWO_POSES = classOf(['mountain', 20], ['chair', 20]);

async function begin(t, choices, settings) {
  const rig = await startPracticeRig(choices);
  t.after(rig.close);
  const practice = rig.start(TWO_POSES, settings);
  const state = () => practice.store.getState();
  return {
    ...rig,
    practice,
    state,
    untilCaption: (kind) => rig.waitUntil(() => state().view.caption?.kind === kind),
    untilHolding: (order) =>
      rig.waitUntil(() => state().view.phase === 'hold' && state().view.step.order === order),
    async finish() {
      await rig.waitUntil(() => state().status === 'ended');
      return sessionSchema.parse(rig.practices.store.getState().unsaved.session);
    },
  };
}

test('a beginner hears a cue and "Good" in each pose, with no touch from Start to the end', async (t) => {
  const { finish, heard, felt } = await begin(t);
  const session = await finish();
  const cues = session.poses.flatMap((pose) => pose.cues);
  assert.deepEqual(
    cues.map(({ corrected }) => corrected),
    [true, true],
  );
  for (const { text } of cues) assert.equal(heard()[heard().indexOf(text) + 1], 'Good');
  assert.deepEqual(felt.slice(1), ['warning', 'success', 'warning', 'success']);
  assert.ok(session.overallScore > 80 && session.overallScore < 100);
  assert.equal(session.durationSec, classDurationSec(TWO_POSES.steps, posesById));
  assert.equal(session.sensorsUsed, 2);
});

test('with the cue voice off, cues are felt, shown and recorded, and instruction goes on', async (t) => {
  const { finish, heard, felt, untilCaption } = await begin(t, {}, { voiceOn: false });
  await untilCaption('good');
  const [cue] = (await finish()).poses[0].cues;
  assert.ok(!heard().includes(cue.text) && !heard().includes('Good'));
  assert.ok(heard().includes(posesById.chair.instruction));
  assert.ok(felt.includes('warning'));
});

test('speech that never answers costs no cue', async (t) => {
  const { finish, speech } = await begin(t);
  speech.behaviour = 'neverAnswers';
  assert.deepEqual(
    (await finish()).poses.map(({ cues }) => Math.round(cues[0].atSec * 2) / 2),
    [1.5, 1.5],
  );
});

test('without sensors the class plays on its timings, and is saved unscored', async (t) => {
  const { finish, practices, saved, studio } = await begin(t, { wornCount: 0 });
  assert.equal(studio.radio.usage().subscriptions, 0);
  await finish();
  await practices.save();
  assert.deepEqual([saved[0].overallScore, saved[0].sensorsUsed], [null, 0]);
  assert.deepEqual(
    saved[0].poses.map(({ score, holdSec }) => [score, holdSec]),
    [
      [null, 20],
      [null, 20],
    ],
  );
});

test('a sensor switched off mid-pose suspends only its rules, and comes back', async (t) => {
  const { studio, state, wait, waitUntil, untilHolding, finish, heard } = await begin(t, {
    manner: 'good',
  });
  await untilHolding(0);
  studio.store.setState({ switchedOff: ['pelvis'] });
  await wait(2);
  assert.deepEqual([state().view.sensors.lostSlots, state().view.score], [['pelvis'], 100]);
  await waitUntil(() => state().view.step.order === 1);
  studio.store.setState({ switchedOff: [] });

  const slotsOf = ({ poseId, rules }) =>
    new Set(
      rules.flatMap(
        ({ ruleId }) => posesById[poseId].rules.find(({ id }) => id === ruleId).requiredSlots,
      ),
    );
  const { poses, overallScore } = await finish();
  assert.deepEqual(poses.map(slotsOf), [new Set(['chest']), new Set(['chest', 'pelvis'])]);
  assert.equal(overallScore, 100);
  assert.equal(heard().filter((line) => line.includes('lost your pelvis sensor')).length, 1);
});

test('a pause freezes the countdown and the window for a correction', async (t) => {
  const { practice, studio, state, wait, untilCaption, finish } = await begin(t, {
    manner: 'stubborn',
  });
  await untilCaption('cue');
  practice.pause();
  const { secondsLeft } = state().view;
  await wait(60);
  assert.equal(state().view.secondsLeft, secondsLeft);
  studio.store.setState({ manner: 'good' });
  practice.resume();
  const session = await finish();
  assert.equal(session.poses[0].cues[0].corrected, true);
  assert.equal(session.durationSec, classDurationSec(TWO_POSES.steps, posesById));
});

test('leaving the app pauses, even while getting ready', async (t) => {
  const { practice, state, wait } = await begin(t);
  practice.setAway(true);
  await wait(60);
  practice.setAway(false);
  assert.deepEqual([state().status, state().view.progress], ['paused', 0]);
  practice.resume();
  await wait(1);
  practice.setAway(true);
  assert.equal(state().status, 'paused');
});

test('skipping records the time really held, and costs no score', async (t) => {
  const { practice, wait, untilHolding, finish } = await begin(t, { manner: 'good' });
  await untilHolding(0);
  await wait(7);
  practice.skip();
  await wait(1);
  practice.skip();
  const { poses, overallScore } = await finish();
  assert.deepEqual(
    poses.map(({ holdSec, score }) => [holdSec, score]),
    [
      [7, 100],
      [0, null],
    ],
  );
  assert.equal(overallScore, 100);
});

test('recalibrating goes back to the same hold by itself', async (t) => {
  const { practice, state, wait, waitUntil, untilHolding, heard } = await begin(t, {
    manner: 'good',
  });
  await untilHolding(1);
  await wait(5);
  practice.pause();
  practice.recalibrate();
  await waitUntil(() => state().status === 'running');
  assert.equal(heard().filter((line) => line === 'Calibrated.').length, 2);
  assert.deepEqual([state().view.step.order, state().view.secondsLeft], [1, 15]);
});

test('a killed app offers the finished poses at the next launch, until they are saved', async (t) => {
  const { launch, untilHolding, saved } = await begin(t);
  await untilHolding(1);
  const relaunched = await launch();
  const { session, wasInterrupted } = relaunched.store.getState().unsaved;
  assert.deepEqual(
    [session.poses.map(({ poseId }) => poseId), wasInterrupted],
    [['mountain'], true],
  );
  await relaunched.save();
  assert.deepEqual(saved, [session]);
  assert.equal((await launch()).store.getState().unsaved, null);
});

test('a full phone is reported, and the practice can still be reviewed', async (t) => {
  const { storage, practices, finish } = await begin(t, { wornCount: 0 });
  storage.write = () => Promise.reject(new Error('Disk full'));
  assert.equal((await finish()).poses.length, 2);
  assert.equal(practices.store.getState().isUnprotected, true);
});

test('ending before any hold leaves nothing to save and nothing running', async (t) => {
  const { practice, practices, wait } = await begin(t);
  await wait(2);
  practice.end();
  assert.deepEqual(
    [practices.store.getState().active, practices.store.getState().unsaved],
    [null, null],
  );
});

test('a flat battery is mentioned once', async (t) => {
  const { studio, state, wait, untilHolding, finish, heard } = await begin(t, { manner: 'good' });
  await untilHolding(0);
  studio.sensorOn('pelvis').setBattery(0);
  await wait(1);
  assert.deepEqual(state().view.sensors.lowBatterySlots, ['pelvis']);
  await finish();
  assert.equal(heard().filter((line) => line.startsWith('Charge your pelvis')).length, 1);
});
