// An arm without sensors must still look attached: it goes with the chest, or keeps its hand on the mat.
import { quat, vec3 } from 'gl-matrix';
import { ARMS } from '../posture.js';
import { Y, compose, inverse, rotate, toDegree, turnAbout } from '../rotation.js';
import { LIMB_LENGTHS } from './anatomy.js';
import { buildSkeleton } from './skeleton.js';

const [UPPER_CM, LOWER_CM] = LIMB_LENGTHS.arm;
// With its wrist any lower, a hanging hand would touch the floor.
const HAND_CM = 17;

/** The upper arm and forearm that take the wrist as near to `goal` as it reaches. */
function reachFor(goal, shoulder) {
  const way = vec3.subtract([], goal, shoulder.origin);
  const cosine =
    (vec3.squaredLength(way) - UPPER_CM ** 2 - LOWER_CM ** 2) / (2 * UPPER_CM * LOWER_CM);
  const elbow = turnAbout(Y, -toDegree(Math.acos(Math.max(-1, Math.min(1, cosine)))));
  const wrist = rotate(
    shoulder.rotation,
    vec3.add([], [0, 0, -UPPER_CM], rotate(elbow, [0, 0, -LOWER_CM])),
  );
  const swing = quat.rotationTo([], vec3.normalize([], wrist), vec3.normalize([], way));
  const upperArm = compose(swing, shoulder.rotation);
  return [upperArm, compose(upperArm, elbow)].map((segmentToWorld) => ({ segmentToWorld }));
}

/** A ten-slot body: the measured segments, and the others as they would be in the `target` form. */
export function completeBody(measured, target) {
  const body = { ...target.body, ...measured };
  const carry = (slot, parent) => {
    if (measured[slot]) return;
    const relative = compose(
      inverse(target.body[parent].segmentToWorld),
      target.body[slot].segmentToWorld,
    );
    body[slot] = { segmentToWorld: compose(body[parent].segmentToWorld, relative) };
  };
  for (const { upper, lower } of ARMS) {
    carry(upper, 'chest');
    carry(lower, upper);
  }

  const skeleton = buildSkeleton(body, target.posture);
  for (const { name, upper, lower } of ARMS) {
    if (measured[upper] || measured[lower]) continue;
    const [
      shoulder,
      ,
      {
        origin: [x, y, z],
      },
    ] = skeleton[name];
    const targetWrist = target.skeleton[name][2].origin;
    const clearZ = target.floorZ + HAND_CM;
    const goal = targetWrist[2] < clearZ ? targetWrist : [x, y, Math.max(z, clearZ)];
    [body[upper], body[lower]] = reachFor(goal, shoulder);
  }
  return body;
}
