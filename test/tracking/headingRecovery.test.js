import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTrackedSubject } from '../support/trackedSubject.js';

const SEEDS = [1, 2, 3, 4, 5];

/** Returns a subject in chair pose, one sample after the slot's sensor restarted with a new heading. */
function createRestartedSubject(seed, slot) {
  const subject = createTrackedSubject(seed);
  subject.disconnectedSlots.add(slot);
  subject.moveToPose('chair');
  subject.sensors[slot].restart();
  subject.tracker.markRestarted(slot);
  subject.disconnectedSlots.delete(slot);
  subject.advance(0.1);
  return subject;
}

test('tilt is measured from the first sample after a restart', () => {
  const errorDeg = createRestartedSubject(1, 'leftThigh').getErrorDeg('leftThighTilt');
  assert.ok(errorDeg !== null && errorDeg < 6, `error is ${errorDeg}°`);
});

test('a heading-dependent angle is unmeasured immediately after a restart', () => {
  assert.equal(createRestartedSubject(1, 'leftThigh').getErrorDeg('leftKneeFlexion'), null);
});

for (const [slot, angleName] of [
  ['leftThigh', 'leftKneeFlexion'],
  ['rightShin', 'rightKneeFlexion'],
  ['chest', 'spineTwist'],
  ['pelvis', 'leftHipFlexion'],
]) {
  test(`the ${slot} heading is recovered within 3 postures`, () => {
    for (const seed of SEEDS) {
      const subject = createRestartedSubject(seed, slot);
      for (const poseId of ['chair', 'forward-fold', 'mountain']) {
        subject.moveToPose(poseId);
        subject.advance(3);
      }
      subject.moveToPose('chair');
      const errorDeg = subject.getErrorDeg(angleName);
      assert.ok(errorDeg !== null && errorDeg < 10, `seed ${seed}: error is ${errorDeg}°`);
    }
  });
}
