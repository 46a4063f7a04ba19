// A person who glides from posture to posture, never quite exact and never quite still.
import { quat } from 'gl-matrix';
import { X, Y, Z, compose, turnAbout } from '../../src/coach/rotation.js';
import { SIDES, SLOTS, mapSlots } from '../../src/schema/slots.js';
import { createWander } from './wander.js';

// Standard deviations, in degrees.
const STANCE = { lean: 2, trunkTurn: 2, legTurn: 6, armTurn: 10, forearmTurn: 10 };
const POSTURE_MISS_DEG = 1.5;
const SWAY = { deg: 0.5, periodSec: [3, 11] };

const turned = (xDeg, yDeg, zDeg) =>
  compose(turnAbout(X, xDeg), turnAbout(Y, yDeg), turnAbout(Z, zDeg));

function naturalStance(random) {
  const turnDeg = {
    chest: random.normal(STANCE.trunkTurn),
    pelvis: random.normal(STANCE.trunkTurn),
  };
  for (const side of SIDES) {
    const legDeg = random.normal(STANCE.legTurn);
    const armDeg = random.normal(STANCE.armTurn);
    turnDeg[`${side}Thigh`] = legDeg;
    turnDeg[`${side}Shin`] = legDeg;
    turnDeg[`${side}UpperArm`] = armDeg;
    turnDeg[`${side}Wrist`] = armDeg + random.normal(STANCE.forearmTurn);
  }
  return mapSlots(SLOTS, (slot) =>
    turned(random.normal(STANCE.lean), random.normal(STANCE.lean), turnDeg[slot]),
  );
}

/** Starts in mountain pose. */
export function createMovingBody(random) {
  const sways = mapSlots(SLOTS, () =>
    [X, Y, Z].map(() => createWander(random, SWAY.deg, SWAY.periodSec)),
  );
  const stance = naturalStance(random);
  let glide = { from: stance, to: stance, startMs: 0, endMs: 0 };

  function intendedAt(slot, nowMs) {
    const { from, to, startMs, endMs } = glide;
    if (nowMs >= endMs) return to[slot];
    if (nowMs <= startMs) return from[slot];
    const eased = (1 - Math.cos((Math.PI * (nowMs - startMs)) / (endMs - startMs))) / 2;
    return quat.slerp([], from[slot], to[slot], eased);
  }

  return {
    moveTo(body, nowMs, seconds) {
      const miss = () => turned(...[X, Y, Z].map(() => random.normal(POSTURE_MISS_DEG)));
      glide = {
        from: mapSlots(SLOTS, (slot) => intendedAt(slot, nowMs)),
        to: mapSlots(SLOTS, (slot) => compose(body[slot].segmentToWorld, miss())),
        startMs: nowMs,
        endMs: nowMs + 1000 * seconds,
      };
    },
    segmentAt: (slot, nowMs) =>
      compose(intendedAt(slot, nowMs), turned(...sways[slot].map((sway) => sway(nowMs)))),
  };
}
