// Joins segment orientations into bones. A bone is { origin, rotation }, with the hips at 0.
import { quat, vec3 } from 'gl-matrix';
import { LIMBS, trunkRotation } from '../posture.js';
import { Y, Z, compose, rotate, turnAbout } from '../rotation.js';
import { HIP_HALF_WIDTH, LIMB_LENGTHS, NECK, SHOULDER, SPINE } from './anatomy.js';

export const pointOn = ({ origin, rotation }, offset) =>
  vec3.add([], origin, rotate(rotation, offset));

const between = (from, to, share) => quat.slerp([], from, to, share);

function spineBones(pelvis, chest) {
  const bones = {};
  let below = { origin: [0, 0, 0], rotation: pelvis };
  for (const { name, length, follow } of SPINE) {
    const rotation = between(pelvis, chest, follow);
    const link = { origin: below.origin, rotation: between(below.rotation, rotation, 0.5) };
    below = bones[name] = { origin: pointOn(link, [0, 0, length]), rotation };
  }
  return bones;
}

function headBones(shoulders, headAngles) {
  const rotation = compose(shoulders.rotation, trunkRotation(headAngles));
  const neck = {
    origin: pointOn(shoulders, [0, 0, NECK.base]),
    rotation: between(shoulders.rotation, rotation, 0.5),
  };
  return { neck, head: { origin: pointOn(neck, [0, 0, NECK.length]), rotation } };
}

function handOrFootRotation({ kind, outward }, { planted, point }, lowerRotation) {
  if (planted === undefined) return compose(lowerRotation, turnAbout(Y, point));
  // A hand hangs along its forearm, so it turns a quarter to lie flat as a foot does.
  return compose(turnAbout(Z, outward * planted), turnAbout(Y, kind === 'arm' ? -90 : 0));
}

/** A shoulder rides up and in as its arm goes overhead. */
function shoulderJoint(shoulders, upperArm, outward) {
  const overhead = Math.max(0, -vec3.dot(rotate(shoulders.rotation, Z), rotate(upperArm, Z)));
  return pointOn(shoulders, [
    SHOULDER.forward,
    outward * (SHOULDER.halfWidth - SHOULDER.ridesIn * overhead),
    SHOULDER.ridesUp * overhead,
  ]);
}

function limbBones(limb, angles, body, spine) {
  const [upperLength, lowerLength] = LIMB_LENGTHS[limb.kind];
  const origin =
    limb.kind === 'leg'
      ? pointOn(spine.hips, [0, limb.outward * HIP_HALF_WIDTH, 0])
      : shoulderJoint(spine.shoulders, body[limb.upper].segmentToWorld, limb.outward);
  const upper = { origin, rotation: body[limb.upper].segmentToWorld };
  const lower = {
    origin: pointOn(upper, [0, 0, -upperLength]),
    rotation: body[limb.lower].segmentToWorld,
  };
  const end = {
    origin: pointOn(lower, [0, 0, -lowerLength]),
    rotation: handOrFootRotation(limb, angles, lower.rotation),
  };
  return [upper, lower, end];
}

/** `body` has all ten slots. No sensor reads the head, hands or feet, so `posture` sets them. */
export function buildSkeleton(body, posture) {
  const spine = spineBones(body.pelvis.segmentToWorld, body.chest.segmentToWorld);
  const skeleton = { ...spine, ...headBones(spine.shoulders, posture.head) };
  for (const limb of LIMBS) skeleton[limb.name] = limbBones(limb, posture[limb.name], body, spine);
  return skeleton;
}
