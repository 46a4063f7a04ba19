import { SIDES, SLOTS, TRUNK_SLOTS } from './slots.js';

/** Every angle that a rule can check, with the slots that measuring it takes. */
export const ANGLE_SLOTS = Object.fromEntries([
  ...SIDES.flatMap((side) => [
    [`${side}KneeFlexion`, [`${side}Thigh`, `${side}Shin`]],
    [`${side}HipFlexion`, ['pelvis', `${side}Thigh`]],
    [`${side}ElbowFlexion`, [`${side}UpperArm`, `${side}Wrist`]],
    [`${side}ArmElevation`, ['chest', `${side}UpperArm`]],
    [`${side}KneeInward`, [`${side}Thigh`, `${side}Shin`]],
  ]),
  ['legSpread', ['leftThigh', 'rightThigh']],
  ['spineBend', ['pelvis', 'chest']],
  ['spineTwist', ['pelvis', 'chest']],
  ['hipSquare', ['pelvis', 'leftThigh', 'rightThigh']],
  ['hipLevel', ['pelvis']],
  ['shoulderLevel', ['chest']],
  ['chestFacingDown', ['chest']],
  ...TRUNK_SLOTS.flatMap((slot) => [
    [`${slot}ForwardLean`, [slot]],
    [`${slot}SideLean`, [slot]],
  ]),
  ...SLOTS.map((slot) => [`${slot}Tilt`, [slot]]),
]);

export const JOINT_ANGLES = Object.keys(ANGLE_SLOTS);
