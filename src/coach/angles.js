// A body is { [slot]: { segmentToWorld, headingKnown } }, without the slots that are not measured.
import { vec3 } from 'gl-matrix';
import { ANGLE_SLOTS } from '../schema/jointAngles.js';
import {
  Y,
  Z,
  asinDeg,
  degreesBetween,
  getChildToParent,
  getPitchDeg,
  getRollDeg,
  getTiltDeg,
  getUpVector,
  inverse,
  rotate,
  toDegree,
  twistDeg,
} from './rotation.js';

// With the legs closer than this, there is no stride for the hips to be square to.
const MIN_STRIDE_DEG = 20;

const bend = (a, b) => degreesBetween(rotate(a, Z), rotate(b, Z));
const getSpineTwistDeg = (pelvis, chest) => twistDeg(getChildToParent(pelvis, chest));

function getSideLeanDeg(segmentToWorld) {
  const [, y, z] = getUpVector(segmentToWorld);
  return toDegree(Math.atan2(-y, z));
}

function hipsTurnedToLeft(pelvis, leftThigh, rightThigh) {
  if (bend(leftThigh, rightThigh) < MIN_STRIDE_DEG) return null;
  const kneeToKnee = vec3.subtract([], rotate(leftThigh, Z), rotate(rightThigh, Z));
  const stride = vec3.normalize([], rotate(inverse(pelvis), kneeToKnee));
  return -Math.sign(stride[0]) * asinDeg(vec3.dot(stride, Y));
}

const KINDS = [
  { names: /Flexion|Elevation|legSpread|spineBend/, measure: bend, needsHeading: true },
  { names: /spineTwist/, measure: getSpineTwistDeg, needsHeading: true },
  { names: /hipSquare/, measure: hipsTurnedToLeft, needsHeading: true },
  { names: /Tilt/, measure: getTiltDeg },
  { names: /ForwardLean/, measure: getPitchDeg },
  { names: /SideLean/, measure: getSideLeanDeg },
  { names: /FacingDown/, measure: (segment) => -asinDeg(getUpVector(segment)[0]) },
  { names: /Level/, measure: getRollDeg },
  { names: /leftKneeInward/, measure: (_thigh, shin) => getRollDeg(shin) },
  { names: /rightKneeInward/, measure: (_thigh, shin) => -getRollDeg(shin) },
];

const ANGLES = Object.fromEntries(
  Object.entries(ANGLE_SLOTS).map(([name, slots]) => [
    name,
    { slots, ...KINDS.find((kind) => kind.names.test(name)) },
  ]),
);

/** The named angle in degrees, or null when this body cannot tell. */
export function measureAngle(name, body) {
  const { slots, measure, needsHeading } = ANGLES[name];
  const segments = [];
  for (const slot of slots) {
    const segment = body[slot];
    if (!segment || (needsHeading && !segment.headingKnown)) return null;
    segments.push(segment.segmentToWorld);
  }
  return measure(...segments);
}
