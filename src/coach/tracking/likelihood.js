// Scores hypotheses about sensor offsets. A hypothesis has an unnormalised posterior `weight`.
import { getGaussianDensity } from './kalmanFilter.js';
import { selectSegments } from './segments.js';
import { JOINT_LIMITS } from './tuning.js';

// Another sensor can cause a joint's violation, so no violation eliminates a hypothesis.
const MIN_JOINT_LIKELIHOOD = 1e-4;

function getConstraintLikelihood(constraint, segments, gridSdDeg) {
  const { sdDeg, outlierProbability, outlierSdDeg } = constraint.noise;
  const residualDeg = constraint.getResidualDeg(...selectSegments(constraint, segments));
  return (
    (1 - outlierProbability) * getGaussianDensity(residualDeg, sdDeg ** 2 + gridSdDeg ** 2) +
    outlierProbability * getGaussianDensity(residualDeg, outlierSdDeg ** 2 + gridSdDeg ** 2)
  );
}

function getJointLikelihood(joint, segments) {
  const violationDeg = joint.getViolationDeg(...selectSegments(joint, segments));
  const excessDeg = Math.max(0, violationDeg - joint.softLimitDeg);
  return MIN_JOINT_LIKELIHOOD + getGaussianDensity(excessDeg / JOINT_LIMITS.softLimitSdDeg, 1);
}

/** `gridSdDeg` is the extra residual noise caused by the hypothesis grid's resolution. */
export function getPostureLikelihood({ constraints, joints }, segments, gridSdDeg) {
  let likelihood = 1;
  for (const constraint of constraints) {
    likelihood *= getConstraintLikelihood(constraint, segments, gridSdDeg);
  }
  for (const joint of joints) likelihood *= getJointLikelihood(joint, segments);
  return likelihood;
}

export const sumWeights = (hypotheses) => hypotheses.reduce((sum, { weight }) => sum + weight, 0);

export const findMostLikely = (hypotheses) =>
  hypotheses.reduce((best, hypothesis) => (hypothesis.weight > best.weight ? hypothesis : best));
