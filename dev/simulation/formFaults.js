// Bodies that get one thing wrong, found by trying the movements that a person could make.
import { measureAngle } from '../../src/coach/angles.js';
import { LIMBS, postureToBody } from '../../src/coach/posture.js';
import { X, Y, Z, compose, inverse, rotate, turnAbout, wrapDeg } from '../../src/coach/rotation.js';

const SEARCH = { stepDeg: 3, limitDeg: 150, halvings: 8, closeEnoughDeg: 0.5 };
// The sine of the few degrees that a knee or elbow can go past straight.
const PAST_STRAIGHT = 0.09;

// Each turns `slots` together about an axis of the first. Knees and elbows only hinge.
const about = (axes, ...slots) => axes.map((axis) => ({ axis, slots }));
const MOVEMENTS = [
  ...about([X, Y, Z], 'chest'),
  ...about([X, Y, Z], 'pelvis'),
  ...about([X, Y, Z], 'pelvis', 'chest'),
  ...LIMBS.flatMap(({ upper, lower }) => [
    ...about([X, Y], upper, lower),
    ...about([X], lower, upper),
    ...about([Y], upper),
    ...about([Y], lower),
  ]),
];

function move(body, { axis, slots }, deg) {
  const turn = turnAbout(rotate(body[slots[0]].segmentToWorld, axis), deg);
  const moved = { ...body };
  for (const slot of slots) {
    moved[slot] = { ...body[slot], segmentToWorld: compose(turn, body[slot].segmentToWorld) };
  }
  return moved;
}

const bendsBackwards = (body) =>
  LIMBS.some(({ upper, lower, hinge }) => {
    const lowerToUpper = compose(inverse(body[upper].segmentToWorld), body[lower].segmentToWorld);
    return hinge * rotate(lowerToUpper, Z)[0] < -PAST_STRAIGHT;
  });

const missDeg = (rule, body) =>
  wrapDeg((measureAngle(rule.jointAngle, body) ?? NaN) - rule.targetDeg);

/** Goes one way for as long as that helps, and stops where nothing is left to go. */
function amountDeg(shortfallAt, sign) {
  let reached = 0;
  let step = sign * SEARCH.stepDeg;
  let least = shortfallAt(0);
  for (let halvings = 0; halvings < SEARCH.halvings && Math.abs(reached) < SEARCH.limitDeg;) {
    const shortfall = shortfallAt(reached + step);
    if (shortfall >= 0 && shortfall < least) {
      reached += step;
      least = shortfall;
    } else {
      step /= 2;
      halvings += 1;
    }
  }
  return reached;
}

/**
 * The pose's body with this rule's angle `beyondDeg` outside its band, or as far out as a body goes.
 * Of the movements that get there, it takes the smallest that disturbs the other rules least.
 */
export function breakRule(pose, rule, direction, beyondDeg) {
  const reference = postureToBody(pose.posture);
  const shortfallOf = (body) =>
    rule.toleranceDeg + beyondDeg - (direction === 'above' ? 1 : -1) * missDeg(rule, body);
  const disturbanceOf = (body) =>
    pose.rules
      .filter((other) => other.id !== rule.id)
      .reduce(
        (sum, other) => sum + (Math.abs(missDeg(other, body)) / other.toleranceDeg || 0) ** 4,
        0,
      );

  const attempts = MOVEMENTS.filter(({ slots }) =>
    slots.some((slot) => rule.requiredSlots.includes(slot)),
  )
    .flatMap((movement) =>
      [1, -1].map((sign) => {
        const deg = amountDeg((amount) => shortfallOf(move(reference, movement, amount)), sign);
        const body = move(reference, movement, deg);
        return {
          body,
          shortfall: shortfallOf(body),
          cost: Math.abs(deg) / 20 + disturbanceOf(body),
        };
      }),
    )
    .filter(({ body }) => !bendsBackwards(body));
  const closest = Math.min(...attempts.map(({ shortfall }) => shortfall));
  return attempts
    .filter(({ shortfall }) => shortfall <= closest + SEARCH.closeEnoughDeg)
    .reduce((best, attempt) => (attempt.cost < best.cost ? attempt : best)).body;
}
