// Explanations for a joint limit violation. A hypothesis is
// { weight, isCorrectable, offsets: { [slot]: { headingDeg, strapDeg } } }.
import { wrapDeg } from '../rotation.js';
import { JOINT_CONSTRAINTS } from './constraints.js';
import { JOINTS } from './jointLimits.js';
import { getGaussianDensity } from './kalmanFilter.js';
import { getPostureLikelihood } from './likelihood.js';
import { facingDeg, getBodyRegion } from './mounting.js';
import { applyOffsets, getStrapShift } from './offsetEstimator.js';
import { selectSegments } from './segments.js';
import { PLACEMENT } from './tuning.js';

const { gridStepDeg, priorWeights } = PLACEMENT;
const NONZERO_OFFSETS_DEG = Array.from({ length: 360 / gridStepDeg - 1 }, (_, index) =>
  wrapDeg((index + 1) * gridStepDeg),
);

const NULL_HYPOTHESIS = { weight: 1, isCorrectable: true, offsets: {} };

function getStrapPrior(slot, strapDeg) {
  const getDensityAt = (meanDeg) =>
    getGaussianDensity(wrapDeg(strapDeg - meanDeg) / PLACEMENT.positionSdDeg, 1);
  const prior = getDensityAt(0) + priorWeights.opposite * getDensityAt(180);
  if (getBodyRegion(slot) === 'trunk') return prior;
  return (
    prior +
    priorWeights.front * getDensityAt(facingDeg(slot)) +
    priorWeights.back * getDensityAt(-facingDeg(slot))
  );
}

/** The sensor has been at another strap angle since calibration. */
function createMisplacementHypotheses(slot, estimator) {
  const varianceRatio = estimator.getStrapVarianceRatio(slot);
  return NONZERO_OFFSETS_DEG.map((offsetDeg) => {
    const strapDeg = wrapDeg(estimator.getOffsets(slot).strapDeg + offsetDeg);
    return {
      weight: varianceRatio * getStrapPrior(slot, strapDeg),
      // 180° is indistinguishable from a left-right swap, where cues would name the wrong side.
      isCorrectable: Math.abs(strapDeg) < PLACEMENT.maxCorrectableStrapDeg,
      offsets: { [slot]: getStrapShift(offsetDeg) },
    };
  });
}

/** The strap slipped, or the heading jumped, after calibration. */
function createDisturbanceHypotheses(slot) {
  return NONZERO_OFFSETS_DEG.flatMap((offsetDeg) => [
    {
      weight: priorWeights.strapSlip,
      isCorrectable: false,
      offsets: { [slot]: { strapDeg: offsetDeg } },
    },
    {
      weight: priorWeights.headingJump,
      isCorrectable: false,
      offsets: { [slot]: { headingDeg: offsetDeg } },
    },
  ]);
}

export function createPlacementHypotheses({ slots }, estimator) {
  const [parentHypotheses, childHypotheses] = slots.map((slot) => [
    NULL_HYPOTHESIS,
    ...createMisplacementHypotheses(slot, estimator),
  ]);
  const combined = parentHypotheses.flatMap((parent) =>
    childHypotheses.map((child) => ({
      weight: parent.weight * child.weight,
      isCorrectable: parent.isCorrectable && child.isCorrectable,
      offsets: { ...parent.offsets, ...child.offsets },
    })),
  );
  return [...combined, ...slots.flatMap(createDisturbanceHypotheses)].filter(
    ({ weight }) => weight > PLACEMENT.minPriorWeight,
  );
}

/** Multiplies each weight by the likelihood of `segments` under that hypothesis. */
export function updatePlacementWeights(hypotheses, joint, segments) {
  const isRelevant = ({ slots }) =>
    slots.every((slot) => segments[slot]) && slots.some((slot) => joint.slots.includes(slot));
  const constraints = JOINT_CONSTRAINTS.filter(isRelevant).filter((constraint) =>
    constraint.isApplicable(...selectSegments(constraint, segments)),
  );
  const joints = JOINTS.filter(isRelevant);
  for (const hypothesis of hypotheses) {
    const candidate = { ...segments };
    for (const slot in hypothesis.offsets) {
      candidate[slot] = applyOffsets(segments[slot], hypothesis.offsets[slot]);
    }
    hypothesis.weight *= getPostureLikelihood(
      { constraints, joints },
      candidate,
      PLACEMENT.gridSdDeg,
    );
  }
}
