// Detects chest and pelvis sensors worn in each other's positions. They face opposite ways, so a swap
// reverses every measured lean and every cue. The result only suspends measurement; it changes no angle.
import { TRUNK_SLOTS } from '../schema/slots.js';
import { postureToBody } from './posture.js';
import { degreesBetween, getUpVector } from './rotation.js';

// A placement is supported when its error is this much smaller than the other placement's.
const MIN_ERROR_DIFFERENCE_DEG = 35;
const MAX_ERROR_RATIO = 0.35;
const MIN_EVIDENCE_SEC = 1;

const getTrunkUpVectors = (body) =>
  TRUNK_SLOTS.map((slot) => getUpVector(body[slot].segmentToWorld));

function swapSensors([chest, pelvis]) {
  return [pelvis, chest].map(([x, y, z]) => [-x, -y, z]);
}

const mirrorSides = (upVectors) => upVectors.map(([x, y, z]) => [x, -y, z]);

function getErrorDeg(upVectors, expectedUpVectors) {
  return (
    degreesBetween(upVectors[0], expectedUpVectors[0]) +
    degreesBetween(upVectors[1], expectedUpVectors[1])
  );
}

function isMuchSmaller(errorDeg, otherErrorDeg) {
  return (
    otherErrorDeg - errorDeg >= MIN_ERROR_DIFFERENCE_DEG &&
    errorDeg <= MAX_ERROR_RATIO * otherErrorDeg
  );
}

/** Returns 'correct', 'swapped' or 'unknown'. */
function classifyPlacement(body, expectedUpVectors) {
  if (!expectedUpVectors || !TRUNK_SLOTS.every((slot) => body[slot])) return 'unknown';
  const upVectors = getTrunkUpVectors(body);
  const correctErrorDeg = getErrorDeg(upVectors, expectedUpVectors);
  const swappedErrorDeg = getErrorDeg(swapSensors(upVectors), expectedUpVectors);
  if (isMuchSmaller(correctErrorDeg, swappedErrorDeg)) return 'correct';
  // Doing a one-sided pose on the other side also reverses the sideways lean.
  const otherSideErrorDeg = getErrorDeg(mirrorSides(upVectors), expectedUpVectors);
  if (isMuchSmaller(swappedErrorDeg, Math.min(correctErrorDeg, otherSideErrorDeg)))
    return 'swapped';
  return 'unknown';
}

function getExpectedUpVectors(pose) {
  // A seated beginner can lean either way.
  if (!pose || pose.position === 'seated') return null;
  return getTrunkUpVectors(postureToBody(pose.posture));
}

/** Create one per calibration. Once one pose confirms the placement, no later pose reports a swap. */
export function createTrunkSwapDetector() {
  let placement = 'unknown';
  let current = { pose: null, expectedUpVectors: null };
  let evidence = { placement: 'unknown', sinceSec: 0 };

  return {
    /** `pose` is the pose being held, or null during a lead-in. */
    update(pose, body, nowSec) {
      if (placement === 'correct') return;
      if (pose !== current.pose) current = { pose, expectedUpVectors: getExpectedUpVectors(pose) };
      const observed = classifyPlacement(body, current.expectedUpVectors);
      if (observed !== evidence.placement) evidence = { placement: observed, sinceSec: nowSec };
      if (observed !== 'unknown' && nowSec - evidence.sinceSec >= MIN_EVIDENCE_SEC)
        placement = observed;
    },
    isSwapped: () => placement === 'swapped',
  };
}
