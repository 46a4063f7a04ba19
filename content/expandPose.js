// Turns a pose as it is written into the records that are served: one, or one for each side.
import { ANGLE_SLOTS } from '../src/schema/jointAngles.js';
import { poseSchema, postureSchema } from '../src/schema/pose.js';
import { SLOTS } from '../src/schema/slots.js';
import { mirrorPose } from './mirrorPose.js';

const withBothLimbs = ({ legs, arms, trunk, ...parts }) => ({
  ...(legs && { leftLeg: legs, rightLeg: legs }),
  ...(arms && { leftArm: arms, rightArm: arms }),
  ...(trunk && { pelvis: trunk, chest: trunk }),
  ...parts,
});

function ruleRecord(poseId, { angle, band: [low, high], label, aim, below, above, safety }) {
  return {
    id: `${poseId}.${angle}`,
    poseId,
    jointAngle: angle,
    targetDeg: (low + high) / 2,
    toleranceDeg: (high - low) / 2,
    requiredSlots: ANGLE_SLOTS[angle],
    label,
    cueText: aim,
    cueBelow: below,
    cueAbove: above,
    safety: safety ?? false,
  };
}

function poseRecord(pose, side) {
  const id = side ? `${pose.family}-${side}` : pose.family;
  const rules = pose.rules.map((rule) => ruleRecord(id, rule));
  return poseSchema.parse({
    caution: null,
    ...pose,
    id,
    side,
    name: side ? `${pose.name}, ${side} side` : pose.name,
    imageKey: `pose-${id}.svg`,
    requiredSlots: SLOTS.filter((slot) => rules.some((rule) => rule.requiredSlots.includes(slot))),
    rules,
  });
}

export function expandPose({ oneSided, posture, easier, ...written }) {
  const parts = withBothLimbs(posture);
  const pose = {
    position: written.category === 'balance' ? 'standing' : written.category,
    ...written,
    posture: postureSchema.parse(parts),
    easierPosture: postureSchema.parse({ ...parts, ...withBothLimbs(easier) }),
  };
  return oneSided
    ? [poseRecord(pose, 'left'), poseRecord(mirrorPose(pose), 'right')]
    : [poseRecord(pose, null)];
}
