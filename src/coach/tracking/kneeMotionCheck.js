// Detects a thigh or shin sensor worn on the front of the leg, from knee bends with no pause in them.
// Both segments share the knee's axis, so their roll angles match when both strap angles are correct.
// Roll depends only on gravity, which makes it more reliable during movement than the joint limits.
import { getPitchDeg, getRollDeg, getTiltDeg, wrapDeg } from '../rotation.js';
import { facingDeg } from './mounting.js';
import { applyOffsets } from './offsetEstimator.js';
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
  const backStrapsDeg = strapsDeg.map((strapDeg) => -strapDeg);
  const hyperextensionSumDeg = { front: 0, back: 0 };
  return {
    strapsDeg,
    getCost: () => Math.min(...costs),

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
    createPlacement([0, frontDeg]),
    createPlacement([frontDeg, frontDeg]),
  ];
  let estimateCost = 0;

  const getEstimatedStrapDeg = (slot) => estimator.getOffsets(slot).strapDeg;

  function applyPlacement(placement) {
    slots.forEach((slot, index) => {
      const offsetDeg = placement.strapsDeg[index] - getEstimatedStrapDeg(slot);
      if (Math.abs(offsetDeg) < CHECK.minCorrectionDeg) return;
      estimator.addOffsets(slot, { headingDeg: -offsetDeg, strapDeg: offsetDeg });
      estimator.addStrapUncertainty(slot);
    });
    estimateCost = placement.getCost();
  }

  return {
    slots,

    /** `thigh` and `shin` are raw orientations. */
    update(thigh, shin) {
      // A straight knee reveals only the difference between the two strap angles.
      if (Math.abs(getTiltDeg(thigh) - getTiltDeg(shin)) < CHECK.minTiltDifferenceDeg) return;

      const [thighStrapDeg, shinStrapDeg] = slots.map(getEstimatedStrapDeg);
      estimateCost += getRollCost(
        getCorrectedRollDeg(thigh, thighStrapDeg),
        getCorrectedRollDeg(shin, shinStrapDeg),
      );
      for (const placement of placements) placement.addSample([thigh, shin]);

      const [best, secondBest] = placements.sort((a, b) => a.getCost() - b.getCost());
      const alternativeCost = Math.min(estimateCost, secondBest.getCost());
      const isDecisive =
        alternativeCost > CHECK.minCostRatio * best.getCost() + CHECK.minCostDifference;
      if (isDecisive && !best.isBackMoreLikely()) applyPlacement(best);
    },
  };
}
