// Detects chest and pelvis sensors worn in each other's positions. They face opposite ways, so a swap
// reverses every measured lean and every cue. The result only suspends measurement; it changes no angle.
import { postureToBody } from './posture.js';
import { asinDeg, getUpVector } from './rotation.js';

export const TRUNK_SLOTS = ['chest', 'pelvis'];

const MIN_REFERENCE_LEAN_DEG = 20;
const MIN_MEASURED_LEAN_DEG = 12;
const MIN_EVIDENCE_SEC = 1;

/** 1 if both trunk segments face down by at least `minLeanDeg`, -1 if both face up, otherwise 0. */
function getFacingSign(body, minLeanDeg) {
  if (!TRUNK_SLOTS.every((slot) => body[slot])) return 0;
  const leansDeg = TRUNK_SLOTS.map((slot) => -asinDeg(getUpVector(body[slot].segmentToWorld)[0]));
  if (leansDeg.every((leanDeg) => leanDeg >= minLeanDeg)) return 1;
  if (leansDeg.every((leanDeg) => leanDeg <= -minLeanDeg)) return -1;
  return 0;
}

function getExpectedSign(pose) {
  // A seated beginner can lean either way.
  if (pose.position === 'seated') return 0;
  return getFacingSign(postureToBody(pose.posture), MIN_REFERENCE_LEAN_DEG);
}

/** Create one per calibration. Once one pose confirms the placement, no later pose reports a swap. */
export function createTrunkSwapDetector() {
  let status = 'unknown';
  let current = { pose: null, expectedSign: 0 };
  let evidence = { agreement: 0, sinceSec: 0 };

  return {
    /** `pose` is the pose being held, or null during a lead-in. */
    update(pose, body, nowSec) {
      if (status === 'confirmed') return;
      if (pose !== current.pose) current = { pose, expectedSign: pose ? getExpectedSign(pose) : 0 };
      const agreement = current.expectedSign * getFacingSign(body, MIN_MEASURED_LEAN_DEG);
      if (agreement !== evidence.agreement) evidence = { agreement, sinceSec: nowSec };
      if (agreement !== 0 && nowSec - evidence.sinceSec >= MIN_EVIDENCE_SEC) {
        status = agreement > 0 ? 'confirmed' : 'swapped';
      }
    },
    isSwapped: () => status === 'swapped',
  };
}
