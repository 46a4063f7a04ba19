// The simple movements that a body can make.
import { LIMBS } from '../../src/coach/posture.js';
import { X, Y, Z, compose, getChildToParent, rotate, turnAbout } from '../../src/coach/rotation.js';

// The sine of the few degrees that a knee or elbow can go past straight.
const PAST_STRAIGHT = 0.09;

// A movement turns `slots` together about an axis of the first. Knees and elbows only hinge.
const about = (axes, ...slots) => axes.map((axis) => ({ axis, slots }));

const slotsOfBoth = (kind) =>
  LIMBS.filter((limb) => limb.kind === kind).flatMap(({ upper, lower }) => [upper, lower]);

export const TRUNK_MOVEMENTS = [['chest'], ['pelvis'], ['pelvis', 'chest']].flatMap((slots) =>
  about([X, Y, Z], ...slots),
);

export const LIMB_MOVEMENTS = [
  ...['leg', 'arm'].flatMap((kind) => about([Y], ...slotsOfBoth(kind))),
  ...LIMBS.flatMap(({ upper, lower }) => [
    ...about([Y, X], upper, lower),
    ...about([X], lower, upper),
    ...about([Y], upper),
    ...about([Y], lower),
  ]),
];

export function move(body, { axis, slots }, deg) {
  const turn = turnAbout(rotate(body[slots[0]].segmentToWorld, axis), deg);
  const moved = { ...body };
  for (const slot of slots) {
    moved[slot] = { segmentToWorld: compose(turn, body[slot].segmentToWorld), headingKnown: true };
  }
  return moved;
}

export const bendsBackwards = (body) =>
  LIMBS.some(({ upper, lower, hinge }) => {
    const lowerToUpper = getChildToParent(body[upper].segmentToWorld, body[lower].segmentToWorld);
    return hinge * rotate(lowerToUpper, Z)[0] < -PAST_STRAIGHT;
  });
