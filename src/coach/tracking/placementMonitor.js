// Diagnoses joint limit violations: it corrects a misplaced sensor's strap angle, or rejects the sensor.
import { getChildToParent, getTiltDeg } from '../rotation.js';
import { JOINTS } from './jointLimits.js';
import { findMostLikely, sumWeights } from './likelihood.js';
import { createPlacementHypotheses, updatePlacementWeights } from './placementHypotheses.js';
import { createPostureGate } from './postureGate.js';
import { selectSegments } from './segments.js';
import { PLACEMENT } from './tuning.js';

const getStrapOffsetDeg = ({ offsets }, slot) => offsets[slot]?.strapDeg ?? 0;
const isNullHypothesis = ({ offsets }) => Object.keys(offsets).length === 0;

/** The posterior probability of the correctable hypotheses within one grid step of `best`. */
function getConfidence(hypotheses, best, { slots }) {
  const isNeighbour = (hypothesis) =>
    slots.every((slot) => {
      const differenceDeg = getStrapOffsetDeg(hypothesis, slot) - getStrapOffsetDeg(best, slot);
      return Math.abs(differenceDeg) <= PLACEMENT.gridStepDeg;
    });
  const neighbours = hypotheses.filter(
    (hypothesis) => hypothesis.isCorrectable && isNeighbour(hypothesis),
  );
  return sumWeights(neighbours) / sumWeights(hypotheses);
}

function findFaultySlots(hypotheses, { slots }) {
  const getFaultWeight = (slot) => sumWeights(hypotheses.filter(({ offsets }) => offsets[slot]));
  const minWeight = PLACEMENT.minRejectionWeightRatio * Math.max(...slots.map(getFaultWeight));
  return slots.filter((slot) => getFaultWeight(slot) >= minWeight);
}

export function createPlacementMonitor(estimator) {
  // joint → { hypotheses, deepFlexionCount, isFlexed, exceedsHardLimit, violatedSinceMs }
  const diagnoses = new Map();
  // joint → count. Repeated corrections indicate a loose strap.
  const correctionCounts = new Map();
  let postureGate = createPostureGate();
  let rejectedSlots = [];

  function closeDiagnoses(slots) {
    for (const joint of diagnoses.keys()) {
      if (joint.slots.some((slot) => slots.includes(slot))) diagnoses.delete(joint);
    }
    postureGate = createPostureGate();
  }

  function applyCorrection(joint, { offsets }) {
    correctionCounts.set(joint, (correctionCounts.get(joint) ?? 0) + 1);
    for (const slot in offsets) {
      estimator.addOffsets(slot, offsets[slot]);
      estimator.addStrapUncertainty(slot);
    }
    closeDiagnoses(Object.keys(offsets));
  }

  function rejectFaultySlots(joint) {
    const faultySlots = findFaultySlots(diagnoses.get(joint).hypotheses, joint);
    rejectedSlots = [...rejectedSlots, ...faultySlots];
    closeDiagnoses(faultySlots);
  }

  function canApplyCorrection(joint, hypotheses, best) {
    // A correction of one grid step needs no confidence, because the Kalman filter can undo it.
    const isSmall = joint.slots.every(
      (slot) => Math.abs(getStrapOffsetDeg(best, slot)) <= PLACEMENT.gridStepDeg,
    );
    return (
      !isNullHypothesis(best) &&
      best.isCorrectable &&
      (isSmall || getConfidence(hypotheses, best, joint) >= PLACEMENT.minConfidence) &&
      (correctionCounts.get(joint) ?? 0) < PLACEMENT.maxCorrectionCount
    );
  }

  function diagnoseViolation(joint, segments, { isFlexed, exceedsHardLimit }, nowMs) {
    if (!diagnoses.has(joint)) {
      diagnoses.set(joint, {
        hypotheses: createPlacementHypotheses(joint, estimator),
        deepFlexionCount: 0,
      });
    }
    const diagnosis = diagnoses.get(joint);
    updatePlacementWeights(diagnosis.hypotheses, joint, segments);
    const best = findMostLikely(diagnosis.hypotheses);

    if (isNullHypothesis(best) && !exceedsHardLimit) {
      diagnoses.delete(joint);
    } else if (canApplyCorrection(joint, diagnosis.hypotheses, best)) {
      applyCorrection(joint, best);
    } else {
      if (isFlexed && !diagnosis.isFlexed) diagnosis.deepFlexionCount += 1;
      diagnosis.isFlexed = isFlexed;
      diagnosis.exceedsHardLimit = exceedsHardLimit;
      diagnosis.violatedSinceMs ??= nowMs;
      if (diagnosis.deepFlexionCount >= PLACEMENT.maxDeepFlexionCount) rejectFaultySlots(joint);
    }
  }

  /** Returns whether the joint exceeds its soft limit. */
  function checkJoint(joint, segments, nowMs) {
    const [parent, child] = selectSegments(joint, segments);
    const violationDeg = joint.getViolationDeg(parent, child);
    const isFlexed = getTiltDeg(getChildToParent(parent, child)) > PLACEMENT.minDeepFlexionDeg;
    if (violationDeg > joint.softLimitDeg) {
      const exceedsHardLimit = violationDeg > joint.hardLimitDeg;
      diagnoseViolation(joint, segments, { isFlexed, exceedsHardLimit }, nowMs);
      return true;
    }
    // An extended joint is within limits at any strap angle, so only a flexed one ends a diagnosis.
    if (isFlexed) {
      diagnoses.delete(joint);
    } else if (diagnoses.has(joint)) {
      Object.assign(diagnoses.get(joint), {
        isFlexed,
        exceedsHardLimit: false,
        violatedSinceMs: null,
      });
    }
    return false;
  }

  return {
    getRejectedSlots: () => rejectedSlots,

    isTrusted(slot) {
      for (const [joint, { violatedSinceMs }] of diagnoses) {
        if (violatedSinceMs !== null && joint.slots.includes(slot)) return false;
      }
      return !rejectedSlots.includes(slot);
    },

    /** Diagnoses at most one joint, to bound the time per call. Returns whether it did. */
    update(stationarySegments, nowMs) {
      for (const [joint, { exceedsHardLimit, violatedSinceMs }] of diagnoses) {
        if (exceedsHardLimit && nowMs - violatedSinceMs >= PLACEMENT.hardLimitTimeoutMs) {
          rejectFaultySlots(joint);
          return true;
        }
      }
      for (const joint of JOINTS) {
        if (!postureGate.tryAdmit(joint, stationarySegments)) continue;
        if (checkJoint(joint, stationarySegments, nowMs)) return true;
      }
      return false;
    },
  };
}
