// Anatomical joint limits. `getViolationDeg` is the measure that a joint's limits apply to.
import { SIDES } from '../../schema/slots.js';
import {
  Y,
  Z,
  degreesApart,
  degreesBetween,
  getChildToParent,
  getRollDeg,
  getTiltDeg,
  getUpVector,
  rotate,
  toDegree,
  turnAbout,
  twistDeg,
  wrapDeg,
} from '../rotation.js';
import { isLevel } from './constraints.js';
import { JOINT_LIMITS as LIMITS } from './tuning.js';

/** The hinge rotation nearest to `flexionDeg` within 0 to `maxHingeFlexionDeg`. */
function clampFlexionDeg(flexionDeg) {
  const halfRangeDeg = LIMITS.maxHingeFlexionDeg / 2;
  const offsetDeg = wrapDeg(flexionDeg - halfRangeDeg);
  return halfRangeDeg + Math.max(-halfRangeDeg, Math.min(halfRangeDeg, offsetDeg));
}

export function getKneeViolationDeg(thigh, shin) {
  const shinToThigh = getChildToParent(thigh, shin);
  const flexionDeg = toDegree(2 * Math.atan2(shinToThigh[1], shinToThigh[3]));
  return degreesApart(shinToThigh, turnAbout(Y, clampFlexionDeg(flexionDeg)));
}

/** Compares directions only, because a forearm twists freely. */
function getElbowViolationDeg(upperArm, forearm) {
  const forearmAxis = rotate(getChildToParent(upperArm, forearm), Z);
  const flexionDeg = toDegree(Math.atan2(-forearmAxis[0], forearmAxis[2]));
  return degreesBetween(forearmAxis, rotate(turnAbout(Y, -clampFlexionDeg(flexionDeg)), Z));
}

function getSpineViolationDeg(pelvis, chest) {
  const chestToPelvis = getChildToParent(pelvis, chest);
  return Math.max(
    Math.abs(twistDeg(chestToPelvis)) - LIMITS.spineTwistPerPelvisTilt * getTiltDeg(pelvis),
    getTiltDeg(chestToPelvis) - LIMITS.spineExtraBendDeg,
  );
}

/** A flexed hip has few limits, but under a level pelvis the thigh's lateral side cannot face up. */
function getHipViolationDeg(side, pelvis, thigh) {
  const thighToPelvis = getChildToParent(pelvis, thigh);
  const isProne = getUpVector(pelvis)[0] < 0 && getTiltDeg(pelvis) > LIMITS.minProneTiltDeg;
  const lateralElevationDeg = side === 'left' ? getRollDeg(thigh) : -getRollDeg(thigh);
  return Math.max(
    isLevel(pelvis) && !isProne ? lateralElevationDeg : 0,
    Math.abs(twistDeg(thighToPelvis)) - LIMITS.hipTwistPerFlexion * getTiltDeg(thighToPelvis),
  );
}

/** Hinge joints are first, because they identify the faulty sensor most precisely. */
export const JOINTS = [
  ...SIDES.flatMap((side) => [
    {
      ...LIMITS.knee,
      slots: [`${side}Thigh`, `${side}Shin`],
      getViolationDeg: getKneeViolationDeg,
    },
    {
      ...LIMITS.elbow,
      slots: [`${side}UpperArm`, `${side}Wrist`],
      getViolationDeg: getElbowViolationDeg,
    },
  ]),
  { ...LIMITS.spine, slots: ['pelvis', 'chest'], getViolationDeg: getSpineViolationDeg },
  ...SIDES.map((side) => ({
    ...LIMITS.hip,
    slots: ['pelvis', `${side}Thigh`],
    getViolationDeg: (pelvis, thigh) => getHipViolationDeg(side, pelvis, thigh),
  })),
];
