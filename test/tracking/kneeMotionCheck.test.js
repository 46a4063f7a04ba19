import assert from 'node:assert/strict';
import { test } from 'node:test';
import { X, Y, turnAbout } from '../../src/coach/rotation.js';
import { createKneeMotionCheck } from '../../src/coach/tracking/kneeMotionCheck.js';
import { applyOffsets, createOffsetEstimator } from '../../src/coach/tracking/offsetEstimator.js';

const UPRIGHT = [0, 0, 0, 1];
// The raw orientation of a thigh flexed by 60°, for each sensor position.
const FLEXED_THIGH = { sensorOnSide: turnAbout(Y, -60), sensorOnFront: turnAbout(X, 60) };

/** Triggers a correction during movement, then verifies it with a stationary raw orientation. */
function getVerifiedStrapDeg(stationaryThigh) {
  const estimator = createOffsetEstimator({ leftThigh: UPRIGHT, leftShin: UPRIGHT });
  const check = createKneeMotionCheck('left', estimator);
  check.update(FLEXED_THIGH.sensorOnFront, UPRIGHT);
  const offsets = estimator.getOffsets('leftThigh');
  assert.equal(offsets.strapDeg, 90);

  check.verifyCorrection({ leftThigh: applyOffsets(stationaryThigh, offsets), leftShin: UPRIGHT });
  return estimator.getOffsets('leftThigh').strapDeg;
}

test('a correction is kept when a stationary knee confirms it', () => {
  assert.equal(getVerifiedStrapDeg(FLEXED_THIGH.sensorOnFront), 90);
});

test('a correction is rolled back when a stationary knee contradicts it', () => {
  assert.equal(getVerifiedStrapDeg(FLEXED_THIGH.sensorOnSide), 0);
});
