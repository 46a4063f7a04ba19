import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sensorIdOf } from '../../dev/simulation/studio.js';
import { postureToBody } from '../../src/coach/posture.js';
import { createTrunkSwapDetector } from '../../src/coach/trunkSwap.js';
import { classOf, posesById, startPracticeRig } from '../support/practiceRig.js';

async function runClassWithSwappedSensors(t) {
  const rig = await startPracticeRig({ manner: 'good' });
  t.after(rig.close);
  await rig.kit.assign(sensorIdOf('chest'), 'pelvis');
  await rig.kit.assign(sensorIdOf('pelvis'), 'chest');
  rig.start(classOf(['mountain', 10], ['chair', 20]));
  await rig.waitUntil(() => rig.practices.store.getState().unsaved);
  return rig;
}

test('swapped chest and pelvis sensors produce no cue and no score', async (t) => {
  const rig = await runClassWithSwappedSensors(t);
  const { poses, overallScore } = rig.practices.store.getState().unsaved.session;
  assert.deepEqual(
    poses.flatMap(({ cues }) => cues),
    [],
  );
  assert.equal(overallScore, null);
});

test('swapped chest and pelvis sensors are announced once', async (t) => {
  const rig = await runClassWithSwappedSensors(t);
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

for (const [heldPoseId, actualPoseId] of [
  ['standing-side-bend-left', 'standing-side-bend-right'],
  ['cat', 'boat'],
]) {
  test(`doing ${actualPoseId} during ${heldPoseId} is not a swap`, () => {
    const detector = createTrunkSwapDetector();
    const body = postureToBody(posesById[actualPoseId].posture);
    for (const nowSec of [0, 10]) detector.update(posesById[heldPoseId], body, nowSec);
    assert.equal(detector.isSwapped(), false);
  });
}
