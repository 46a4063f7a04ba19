import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speakingSec } from '../../src/coach/schedule.js';
import { classOf, posesById, startPracticeRig } from '../support/practiceRig.js';

async function startCobraClass(t) {
  const rig = await startPracticeRig({ manner: 'good' });
  t.after(rig.close);
  const practice = rig.start(classOf(['cobra', 20], ['sphinx', 20], ['child', 20]));
  const { getState } = practice.store;
  await rig.waitUntil(() => getState().status === 'running');
  return { rig, practice, getState };
}

test('a lead-in that is paused before its caution speaks the caution after resuming', async (t) => {
  const { rig, practice, getState } = await startCobraClass(t);
  await rig.wait(2);
  practice.pause();
  practice.resume();
  await rig.waitUntil(() => getState().view.phase === 'hold');
  assert.ok(rig.heard().includes(posesById.cobra.caution));
});

test('recalibrating at the end of a lead-in restarts the lead-in', async (t) => {
  const { rig, practice, getState } = await startCobraClass(t);
  const leadInSec = getState().view.secondsLeft;
  await rig.wait(leadInSec - 1);
  practice.pause();
  practice.recalibrate();
  await rig.waitUntil(() => getState().status === 'running');
  assert.equal(getState().view.secondsLeft, leadInSec);
});

test('resuming a floor pose counts in for 10 s', async (t) => {
  const { rig, practice, getState } = await startCobraClass(t);
  await rig.waitUntil(() => getState().view.phase === 'hold');
  practice.pause();
  practice.resume();
  await rig.wait(9.9);
  assert.equal(getState().status, 'countingIn');
  await rig.wait(0.2);
  assert.equal(getState().status, 'running');
});

test('a double tap on Skip skips one pose', async (t) => {
  const { rig, practice, getState } = await startCobraClass(t);
  practice.skip();
  await rig.wait(0.15);
  practice.skip();
  assert.equal(getState().view.step.order, 1);
});

test('the first lead-in does not interrupt "Calibrated."', async (t) => {
  const { rig } = await startCobraClass(t);
  await rig.wait(3);
  const index = rig.heard().indexOf('Calibrated.');
  const [statusLine, nextLine] = rig.speech.lines.slice(index);
  assert.ok(nextLine.atMs - statusLine.atMs >= Math.floor(1000 * speakingSec(statusLine.text)));
});
