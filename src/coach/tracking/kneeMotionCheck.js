// Detects a thigh sensor, or both leg sensors, worn on the front, from knee bends without a pause.
// Both segments share the knee's axis, so their roll angles match when both strap angles are correct.
// Roll depends only on gravity, which makes it more reliable during movement than the joint limits.
import { getPitchDeg, getRollDeg, getTiltDeg, wrapDeg } from '../rotation.js';
import { getKneeViolationDeg } from './jointLimits.js';
import { facingDeg } from './mounting.js';
import { applyOffsets, getStrapShift } from './offsetEstimator.js';
import { KNEE_MOTION_CHECK as CHECK } from './tuning.js';

const getCorrectedRollDeg = (rawOrientation, strapDeg) =>
  getRollDeg(applyOffsets(rawOrientation, { strapDeg }));

const getRollCost = (thighRollDeg, shinRollDeg) =>
  Math.max(0, Math.abs(thighRollDeg - shinRollDeg) - CHECK.deadbandDeg) ** 2;

function getHyperextensionDeg(rawOrientations, strapsDeg) {
  const [thighPitchDeg, shinPitchDeg] = rawOrientations.map((orientation, index) =>
    getPitchDeg(applyOffsets(orientation, { strapDeg: strapsDeg[index] })),
  );
  return Math.max(0, wrapDeg(thighPitchDeg - shinPitchDeg));
}

/** A placement's cost is the minimum over a grid of strap errors around `strapsDeg`. */
function createPlacement(strapsDeg) {
  const gridSize = CHECK.strapErrorsDeg.length;
  const costs = new Array(gridSize ** 2).fill(0);
  const priorCost =
    CHECK.costPerMisplacement * strapsDeg.filter((strapDeg) => strapDeg !== 0).length;
  const backStrapsDeg = strapsDeg.map((strapDeg) => -strapDeg);
  const hyperextensionSumDeg = { front: 0, back: 0 };
  return {
    strapsDeg,
    getCost: () => priorCost + Math.min(...costs),

    /** The back of the leg has the same roll cost as the front, but reverses the flexion's sign. */
    isBackMoreLikely: () =>
      hyperextensionSumDeg.front > CHECK.minHyperextensionRatio * hyperextensionSumDeg.back,

    addSample(rawOrientations) {
      hyperextensionSumDeg.front += getHyperextensionDeg(rawOrientations, strapsDeg);
      hyperextensionSumDeg.back += getHyperextensionDeg(rawOrientations, backStrapsDeg);
      const [thighRollsDeg, shinRollsDeg] = rawOrientations.map((orientation, index) =>
        CHECK.strapErrorsDeg.map((errorDeg) =>
          getCorrectedRollDeg(orientation, strapsDeg[index] + errorDeg),
        ),
      );
      for (let row = 0; row < gridSize; row++) {
        for (let column = 0; column < gridSize; column++) {
          costs[row * gridSize + column] += getRollCost(thighRollsDeg[row], shinRollsDeg[column]);
        }
      }
    },
  };
}

export function createKneeMotionCheck(side, estimator) {
  const slots = [`${side}Thigh`, `${side}Shin`];
  const frontDeg = facingDeg(slots[0]);
  const placements = [
    createPlacement([0, 0]),
    createPlacement([frontDeg, 0]),
    createPlacement([frontDeg, frontDeg]),
  ];
  // Each is applied at most once, so later evidence from a stationary knee takes precedence.
  const appliedPlacements = new Set();
  let rollbackOffsetsDeg = null;

  const getEstimatedStrapDeg = (slot) => estimator.getOffsets(slot).strapDeg;

  function findEstimatedPlacement() {
    const getDistanceDeg = ({ strapsDeg }) =>
      Math.hypot(
        ...slots.map((slot, index) => wrapDeg(strapsDeg[index] - getEstimatedStrapDeg(slot))),
      );
    return placements.reduce((nearest, placement) =>
      getDistanceDeg(placement) < getDistanceDeg(nearest) ? placement : nearest,
    );
  }

  function shiftStraps(offsetsDeg) {
    slots.forEach((slot, index) => {
      if (offsetsDeg[index] === 0) return;
      estimator.addOffsets(slot, getStrapShift(offsetsDeg[index]));
      estimator.addStrapUncertainty(slot);
    });
  }

  function applyPlacement(placement) {
    if (appliedPlacements.has(placement)) return;
    appliedPlacements.add(placement);
    const offsetsDeg = slots.map((slot, index) => {
      const offsetDeg = wrapDeg(placement.strapsDeg[index] - getEstimatedStrapDeg(slot));
      return Math.abs(offsetDeg) < CHECK.minCorrectionDeg ? 0 : offsetDeg;
    });
    shiftStraps(offsetsDeg);
    rollbackOffsetsDeg = offsetsDeg.map(
      (offsetDeg, index) => (rollbackOffsetsDeg?.[index] ?? 0) - offsetDeg,
    );
  }

  /** Rolls back the unverified correction if a stationary knee fits its joint limits better without it. */
  function verifyCorrection(stationarySegments) {
    if (!slots.every((slot) => stationarySegments[slot])) return;
    const corrected = slots.map((slot) => stationarySegments[slot]);
    const uncorrected = corrected.map((segment, index) =>
      applyOffsets(segment, getStrapShift(rollbackOffsetsDeg[index])),
    );
    const improvementDeg = getKneeViolationDeg(...uncorrected) - getKneeViolationDeg(...corrected);
    if (Math.abs(improvementDeg) < CHECK.minViolationDifferenceDeg) return;
    if (improvementDeg < 0) shiftStraps(rollbackOffsetsDeg);
    rollbackOffsetsDeg = null;
  }

  return {
    slots,
    hasUnverifiedCorrection: () => rollbackOffsetsDeg !== null,
    verifyCorrection,

    /** `thigh` and `shin` are raw orientations. */
    update(thigh, shin) {
      // A straight knee reveals only the difference between the two strap angles.
      if (Math.abs(getTiltDeg(thigh) - getTiltDeg(shin)) < CHECK.minTiltDifferenceDeg) return;

      for (const placement of placements) placement.addSample([thigh, shin]);
      const [best] = placements.sort((a, b) => a.getCost() - b.getCost());
      const estimatedCost = findEstimatedPlacement().getCost();
      const isDecisive = estimatedCost > CHECK.minCostRatio * best.getCost();
      if (isDecisive && !best.isBackMoreLikely()) applyPlacement(best);
    },
  };
}
