// Bodies that get one thing wrong, found by trying the movements that a person could make.
import { measureAngle } from '../../src/coach/angles.js';
import { buildSkeleton } from '../../src/coach/figure/skeleton.js';
import { createInPoseCheck } from '../../src/coach/inPose.js';
import { postureToBody } from '../../src/coach/posture.js';
import { wrapDeg } from '../../src/coach/rotation.js';
import { LIMB_MOVEMENTS, TRUNK_MOVEMENTS, bendsBackwards, move } from './movements.js';

const SEARCH = { stepDeg: 8, limitDeg: 150, halvings: 9, closeEnoughDeg: 0.5 };
// Equally awkward: moving this far, leaving the mat by this much, and nearing another band's edge.
const AWKWARD = { movedDeg: 30, offMatCm: 10, marginDeg: 8 };
// A joint this near the lowest one is taken to be resting on the mat.
const RESTING_CM = 16;
const ADJUSTMENTS_DEG = [8, 16, 26].flatMap((deg) => [deg, -deg]);

const offTargetDeg = (rule, body) =>
  wrapDeg((measureAngle(rule.jointAngle, body) ?? NaN) - rule.targetDeg);

const cheapest = (options) => options.reduce((best, each) => (each.cost < best.cost ? each : best));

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

/** Rates a body by how far it has left the mat and how near it comes to breaking the pose's other rules. */
function awkwardnessIn(pose, brokenRule, reference) {
  const heightsOf = (body) =>
    Object.values(buildSkeleton(body, pose.posture))
      .flat()
      .map(({ origin }) => origin[2]);
  const before = heightsOf(reference);
  const restingBelow = Math.min(...before) + RESTING_CM;
  const otherRules = pose.rules.filter(({ id }) => id !== brokenRule.id);

  return (body, movedDeg) => {
    const rises = heightsOf(body).flatMap((height, joint) =>
      before[joint] < restingBelow ? height - before[joint] : [],
    );
    return otherRules.reduce(
      (sum, rule) =>
        sum + (offTargetDeg(rule, body) / (rule.toleranceDeg - AWKWARD.marginDeg) || 0) ** 8,
      Math.abs(movedDeg) / AWKWARD.movedDeg +
        (Math.max(...rises) - Math.min(...rises)) / AWKWARD.offMatCm,
    );
  };
}

/**
 * The pose's body with this rule's angle `beyondDeg` outside its band, or as far out as a body goes.
 * It takes the least awkward movement that gets there, then lets the other limbs find the mat again.
 */
export function breakRule(pose, rule, direction, beyondDeg) {
  const reference = postureToBody(pose.posture);
  const isInPose = createInPoseCheck(pose, reference);
  const awkwardness = awkwardnessIn(pose, rule, reference);
  const shortfallOf = (body) =>
    rule.toleranceDeg + beyondDeg - (direction === 'above' ? 1 : -1) * offTargetDeg(rule, body);
  const changesRule = ({ slots }) => slots.some((slot) => rule.requiredSlots.includes(slot));
  const attempt = (from, movement, deg) => {
    const body = move(from, movement, deg);
    return bendsBackwards(body) || !isInPose(body) ? [] : { body, cost: awkwardness(body, deg) };
  };

  const faults = [...TRUNK_MOVEMENTS, ...LIMB_MOVEMENTS].filter(changesRule).flatMap((movement) =>
    [1, -1].flatMap((sign) =>
      attempt(
        reference,
        movement,
        amountDeg((deg) => shortfallOf(move(reference, movement, deg)), sign),
      ),
    ),
  );
  const closest = Math.min(...faults.map(({ body }) => shortfallOf(body)));
  const fault = cheapest(
    faults.filter(({ body }) => shortfallOf(body) <= closest + SEARCH.closeEnoughDeg),
  );

  return LIMB_MOVEMENTS.filter((movement) => !changesRule(movement)).reduce(
    (body, movement) =>
      cheapest([0, ...ADJUSTMENTS_DEG].flatMap((deg) => attempt(body, movement, deg))).body,
    fault.body,
  );
}

/** Each way in which a pose can be got wrong, with the cue that it should bring. */
export const faultsOf = (pose, beyondDeg) =>
  pose.rules.flatMap((rule) =>
    Object.entries({ below: rule.cueBelow, above: rule.cueAbove })
      .filter(([, cue]) => cue)
      .map(([direction, cue]) => ({
        rule,
        direction,
        cue,
        body: breakRule(pose, rule, direction, beyondDeg),
      })),
  );
