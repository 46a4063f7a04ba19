// Soft anatomical constraints. They do not depend on the pose being taught.
// `getResidualDeg` and `isApplicable` take the segmentToWorld of each of `slots`, in order.
import { SIDES } from '../../schema/slots.js';
import {
  asinDeg,
  getChildToParent,
  getRollDeg,
  getTiltDeg,
  getTiltDifferenceDeg,
  getUpVector,
  toRadian,
} from '../rotation.js';
import { CONSTRAINT_GATES as GATES, CONSTRAINT_NOISE as NOISE } from './tuning.js';

// Components of a joint's rotation about X, Y and Z. A hinge joint has only the Y component.
const getSideBendDeg = (parent, child) => 2 * asinDeg(getChildToParent(parent, child)[0]);
const getFlexionDeg = (parent, child) => 2 * asinDeg(getChildToParent(parent, child)[1]);
const getTwistDeg = (parent, child) => 2 * asinDeg(getChildToParent(parent, child)[2]);

/** The angle between the child's Z axis and the parent's sagittal plane. Twist does not affect it. */
const getOutOfPlaneDeg = (parent, child) => getRollDeg(getChildToParent(child, parent));

export const isLevel = (segment) => Math.abs(getRollDeg(segment)) < GATES.maxLevelRollDeg;
const isUpright = (segment) => getTiltDeg(segment) < GATES.maxUprightTiltDeg;
const areLevel = (...segments) => segments.every(isLevel);
const areUpright = (...segments) => segments.every(isUpright);

function hasSagittalLean(segment) {
  const [forward, lateral] = getUpVector(segment).map(Math.abs);
  const maxLateral = forward * Math.tan(toRadian(GATES.maxSagittalDeviationDeg));
  return asinDeg(forward) > GATES.minSagittalLeanDeg && lateral < maxLateral;
}

const hasSagittalStride = (pelvis, thigh) => isLevel(pelvis) && hasSagittalLean(thigh);

/** Reflects a rotation in the sagittal (XZ) plane. */
const mirrorRotation = ([x, y, z, w]) => [-x, y, -z, w];

function isSymmetric(trunk, left, right) {
  return (
    isLevel(trunk) &&
    Math.abs(getTiltDeg(left) - getTiltDeg(right)) < GATES.maxSymmetricTiltDifferenceDeg &&
    getTiltDifferenceDeg(left, mirrorRotation(right)) < GATES.maxMirroredUpDifferenceDeg
  );
}

function createConstraint(noise, slots, getResidualDeg, isApplicable = () => true) {
  return { noise, slots, getResidualDeg, isApplicable };
}

function createSymmetryConstraints(noise, trunkSlot, limbName) {
  const slots = [trunkSlot, `left${limbName}`, `right${limbName}`];
  const compareSides = (getDifferenceDeg) => (trunk, left, right) =>
    getDifferenceDeg(getChildToParent(trunk, left), mirrorRotation(getChildToParent(trunk, right)));
  return [
    createConstraint(noise, slots, compareSides(getSideBendDeg), isSymmetric),
    createConstraint(noise, slots, compareSides(getFlexionDeg), isSymmetric),
    createConstraint(NOISE.twistSymmetry, slots, compareSides(getTwistDeg), isSymmetric),
  ];
}

function createLimbConstraints(side) {
  const knee = [`${side}Thigh`, `${side}Shin`];
  const elbow = [`${side}UpperArm`, `${side}Wrist`];
  const hip = ['pelvis', `${side}Thigh`];
  const shoulder = ['chest', `${side}UpperArm`];
  return [
    createConstraint(NOISE.kneeSideBend, knee, getSideBendDeg),
    createConstraint(NOISE.kneeTwist, knee, getTwistDeg),
    createConstraint(NOISE.elbowSideBend, elbow, getOutOfPlaneDeg),
    createConstraint(NOISE.forearmTwist, elbow, getTwistDeg, areUpright),
    createConstraint(NOISE.hipTwist, hip, getTwistDeg, areUpright),
    createConstraint(NOISE.hipAbduction, hip, getOutOfPlaneDeg, hasSagittalStride),
    createConstraint(NOISE.shoulderTwist, shoulder, getTwistDeg, areUpright),
  ];
}

export const JOINT_CONSTRAINTS = [
  createConstraint(NOISE.trunkRoll, ['pelvis'], getRollDeg, hasSagittalLean),
  createConstraint(NOISE.trunkRoll, ['chest'], getRollDeg, hasSagittalLean),
  createConstraint(NOISE.spineTwist, ['pelvis', 'chest'], getTwistDeg, areLevel),
  createConstraint(NOISE.spineSideBend, ['pelvis', 'chest'], getSideBendDeg, areLevel),
  ...SIDES.flatMap(createLimbConstraints),
];

/** Ordered by reliability, because each update changes the outlier test of those after it. */
export const ALL_CONSTRAINTS = [
  ...JOINT_CONSTRAINTS,
  createConstraint(NOISE.thighsParallel, ['leftThigh', 'rightThigh'], getTwistDeg, areUpright),
  ...createSymmetryConstraints(NOISE.legSymmetry, 'pelvis', 'Thigh'),
  ...createSymmetryConstraints(NOISE.legSymmetry, 'pelvis', 'Shin'),
  ...createSymmetryConstraints(NOISE.armSymmetry, 'chest', 'UpperArm'),
  ...createSymmetryConstraints(NOISE.armSymmetry, 'chest', 'Wrist'),
];
