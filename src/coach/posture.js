// Turns a posture's readable angles into segment orientations.
import { SIDES } from '../schema/slots.js';
import { X, Y, Z, compose, turnAbout } from './rotation.js';

/** `outward` is the sign of Y on the limb's side; `hinge` is the sign of its joint's bend about Y. */
export const LIMBS = SIDES.flatMap((side) => {
  const outward = side === 'left' ? 1 : -1;
  const limb = (kind, upper, lower, end, hinge) => ({
    name: side + kind,
    kind: kind.toLowerCase(),
    upper: side + upper,
    lower: side + lower,
    end: side + end,
    outward,
    hinge,
  });
  return [limb('Leg', 'Thigh', 'Shin', 'Foot', 1), limb('Arm', 'UpperArm', 'Wrist', 'Hand', -1)];
});

export const ARMS = LIMBS.filter(({ kind }) => kind === 'arm');

export const trunkRotation = ({ lean, side, turn }) =>
  compose(turnAbout(Y, lean), turnAbout(X, -side), turnAbout(Z, turn));

function limbRotations({ upper, lower, outward, hinge }, { lift, out, roll, bend }) {
  const upperToWorld = compose(
    turnAbout(Z, outward * out),
    turnAbout(Y, -lift),
    turnAbout(Z, outward * (roll - out)),
  );
  return [
    [upper, upperToWorld],
    [lower, compose(upperToWorld, turnAbout(Y, hinge * bend))],
  ];
}

/** The body that ten perfect sensors would measure on someone in this posture. */
export function postureToBody(posture) {
  const rotations = [
    ['chest', trunkRotation(posture.chest)],
    ['pelvis', trunkRotation(posture.pelvis)],
    ...LIMBS.flatMap((limb) => limbRotations(limb, posture[limb.name])),
  ];
  return Object.fromEntries(
    rotations.map(([slot, segmentToWorld]) => [slot, { segmentToWorld, headingKnown: true }]),
  );
}
