// A histogram filter over one sensor's heading offset, updated once per stationary posture.
import { getHeadingChangeDeg, getTiltDifferenceDeg, wrapDeg } from '../rotation.js';
import { ALL_CONSTRAINTS } from './constraints.js';
import { JOINTS } from './jointLimits.js';
import { getGaussianDensity } from './kalmanFilter.js';
import { findMostLikely, getPostureLikelihood, sumWeights } from './likelihood.js';
import { getBodyRegion } from './mounting.js';
import { applyOffsets } from './offsetEstimator.js';
import { createPostureGate } from './postureGate.js';
import { selectSegments } from './segments.js';
import { HEADING_SEARCH as SEARCH, REGION_PRIORS } from './tuning.js';

const HYPOTHESIS_COUNT = 360 / SEARCH.gridStepDeg;

/** The heading offset that restores `slot` to its previous posture, or null if the posture changed. */
function getRestoringHeadingDeg(slot, previousSegments, segments) {
  const otherSlots = Object.keys(segments).filter(
    (other) => other !== slot && previousSegments[other],
  );
  if (!previousSegments[slot] || otherSlots.length === 0) return null;

  const getTiltChangeDeg = (key) => getTiltDifferenceDeg(previousSegments[key], segments[key]);
  const getOffsetDeg = (key) => getHeadingChangeDeg(segments[key], previousSegments[key]);
  const getRelativeOffsetDeg = (key) => wrapDeg(getOffsetDeg(key) - getOffsetDeg(otherSlots[0]));
  const changesDeg = [
    getTiltChangeDeg(slot),
    ...otherSlots.map(getTiltChangeDeg),
    ...otherSlots.map(getRelativeOffsetDeg),
  ];
  const isUnchanged = changesDeg.every((deg) => Math.abs(deg) < SEARCH.maxUnchangedPostureDeg);
  return isUnchanged ? getRelativeOffsetDeg(slot) : null;
}

function getUnchangedPostureLikelihood(differenceDeg) {
  const density = getGaussianDensity(wrapDeg(differenceDeg), SEARCH.gridSdDeg ** 2);
  return 1 / 360 + (SEARCH.unchangedPostureWeight * density) / Math.sqrt(2 * Math.PI);
}

/** `previousSegments` is the stationary posture at this sensor's last update before the discontinuity. */
export function createHeadingSearch(slot, previousSegments) {
  const postureGate = createPostureGate();
  const hypotheses = Array.from({ length: HYPOTHESIS_COUNT }, (_, index) => ({
    headingDeg: wrapDeg(index * SEARCH.gridStepDeg),
    weight: 1 / HYPOTHESIS_COUNT + (index === 0 ? SEARCH.unchangedHeadingWeight : 0),
  }));
  let isFirstUpdate = true;
  let wasPostureUnchanged = false;

  function updateWeights(getLikelihood) {
    const totalWeight = sumWeights(hypotheses);
    for (const hypothesis of hypotheses)
      hypothesis.weight *= getLikelihood(hypothesis) / totalWeight;
  }

  /** `segments` holds this slot and the slots with a known heading. Returns whether weights changed. */
  function update(segments) {
    if (Object.keys(segments).length < 2) return false;
    const isNewEvidence = (subject) =>
      subject.slots.length > 1 &&
      subject.slots.includes(slot) &&
      postureGate.tryAdmit(subject, segments);
    const constraints = ALL_CONSTRAINTS.filter(isNewEvidence).filter((constraint) =>
      constraint.isApplicable(...selectSegments(constraint, segments)),
    );
    const joints = JOINTS.filter(isNewEvidence);
    const restoringDeg = isFirstUpdate
      ? getRestoringHeadingDeg(slot, previousSegments, segments)
      : null;
    isFirstUpdate = false;
    if (restoringDeg === null && constraints.length === 0 && joints.length === 0) return false;

    if (restoringDeg !== null) {
      wasPostureUnchanged = true;
      updateWeights(({ headingDeg }) => getUnchangedPostureLikelihood(headingDeg - restoringDeg));
    }
    updateWeights((hypothesis) => {
      const candidate = { ...segments, [slot]: applyOffsets(segments[slot], hypothesis) };
      return getPostureLikelihood({ constraints, joints }, candidate, SEARCH.gridSdDeg);
    });
    return true;
  }

  /** The most likely `{ headingDeg, sdDeg }`, or null while its confidence is below `minConfidence`. */
  function getConfidentResult() {
    const { headingToleranceDeg } = REGION_PRIORS[getBodyRegion(slot)];
    const best = findMostLikely(hypotheses);
    const neighbours = hypotheses.filter(
      ({ headingDeg }) => Math.abs(wrapDeg(headingDeg - best.headingDeg)) <= headingToleranceDeg,
    );
    const confidence = sumWeights(neighbours) / sumWeights(hypotheses);
    if (confidence < SEARCH.minConfidence) return null;
    const sdsDeg = wasPostureUnchanged ? SEARCH.samePostureSdDeg : SEARCH.newPostureSdDeg;
    return {
      headingDeg: best.headingDeg,
      sdDeg: best.headingDeg === 0 ? sdsDeg.sameHeading : sdsDeg.newHeading,
    };
  }

  return { update, getConfidentResult };
}
