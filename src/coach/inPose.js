import { TRUNK_SLOTS } from '../schema/slots.js';
import { getTiltDifferenceDeg } from './rotation.js';

const MAX_TILT_DIFFERENCE_DEG = 60;

/** Returns `isInPose(body)` for one hold. It is false while the user rests or is still arriving. */
export function createInPoseCheck(pose, referenceBody) {
  // In a standing or seated fold the pelvis's tilt depends on flexibility, so the chest decides.
  const isPelvisReliable = !['standing', 'seated'].includes(pose.position);
  // A slot keeps its last result while it is unmeasured, so a dropout cannot end a rest.
  const isOutOfPose = { chest: false, pelvis: false };

  return function isInPose(body) {
    for (const slot of TRUNK_SLOTS) {
      if (!body[slot]) continue;
      const differenceDeg = getTiltDifferenceDeg(
        body[slot].segmentToWorld,
        referenceBody[slot].segmentToWorld,
      );
      isOutOfPose[slot] = differenceDeg > MAX_TILT_DIFFERENCE_DEG;
    }
    if (isOutOfPose.chest) return false;
    const usesPelvis = isPelvisReliable || !body.chest;
    return !(usesPelvis && isOutOfPose.pelvis);
  };
}
