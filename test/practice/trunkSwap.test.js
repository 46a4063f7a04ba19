import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sensorIdOf } from '../../dev/simulation/studio.js';
import { postureToBody } from '../../src/coach/posture.js';
import { createTrunkSwapDetector } from '../../src/coach/trunkSwap.js';
import { classOf, posesById, startPracticeRig } from '../support/practiceRig.js';

async function runChairWithSwappedSensors(t) {
  const rig = await startPracticeRig({ manner: 'good' });
  t.after(rig.close);
  await rig.kit.assign(sensorIdOf('chest'), 'pelvis');
  await rig.kit.assign(sensorIdOf('pelvis'), 'chest');
  rig.start(classOf(['chair', 20]));
  await rig.waitUntil(() => rig.practices.store.getState().unsaved);
  return rig;
}

test('swapped chest and pelvis sensors produce no cue and no score', async (t) => {
  const rig = await runChairWithSwappedSensors(t);
  const [{ cues, score }] = rig.practices.store.getState().unsaved.session.poses;
  assert.deepEqual({ cues, score }, { cues: [], score: null });
});

test('swapped chest and pelvis sensors are announced once', async (t) => {
  const rig = await runChairWithSwappedSensors(t);
  assert.deepEqual(
    rig.heard().filter((text) => text.includes('swapped')),
    ['Your chest and pelvis sensors may be swapped. Pause to check them.'],
  );
});

test('lying face up in a face-down pose is not a swap once the placement is confirmed', () => {
  const detector = createTrunkSwapDetector();
  const { plank, corpse } = posesById;
  for (const nowSec of [0, 1]) detector.update(plank, postureToBody(plank.posture), nowSec);
  for (const nowSec of [2, 10]) detector.update(plank, postureToBody(corpse.posture), nowSec);
  assert.equal(detector.isSwapped(), false);
});
