// Estimates what calibration cannot observe: each sensor's heading offset, drift rate and strap
// angle. A raw orientation is a segment's rotation before these offsets are applied.
import { quat } from 'gl-matrix';
import { mapSlots } from '../../schema/slots.js';
import { Z, toRadian, turnAbout, twistDeg } from '../rotation.js';
import { createKalmanFilter } from './kalmanFilter.js';
import { getBodyRegion } from './mounting.js';
import { PROCESS_NOISE, REGION_PRIORS, ZERO_ROTATION_UPDATE } from './tuning.js';

const STATES_PER_SENSOR = 4;
const FINITE_DIFFERENCE_DEG = 0.1;

/** `headingDeg` rotates about the world's Z axis, and `strapDeg` about the segment's own Z axis. */
export function applyOffsets(segmentToWorld, { headingDeg = 0, strapDeg = 0 }) {
  const result = turnAbout(Z, headingDeg);
  quat.multiply(result, result, segmentToWorld);
  return quat.rotateZ(result, result, toRadian(strapDeg));
}

/** The offsets that change a strap angle and keep the calibration posture unchanged. */
export const getStrapShift = (strapDeg) => ({ headingDeg: -strapDeg, strapDeg });

const getPriors = (slot) => REGION_PRIORS[getBodyRegion(slot)];

/** `standingOrientations` maps each slot to its raw orientation during calibration. */
export function createOffsetEstimator(standingOrientations) {
  const slots = Object.keys(standingOrientations);
  const filter = createKalmanFilter(slots.length * STATES_PER_SENSOR);
  const { state } = filter;
  const stateIndexes = mapSlots(slots, (slot) => {
    const first = slots.indexOf(slot) * STATES_PER_SENSOR;
    // `anchor` is the heading offset at the start of the current stationary period.
    return { heading: first, drift: first + 1, strap: first + 2, anchor: first + 3 };
  });

  /** Calibration observes heading + strap, so their errors are anticorrelated. */
  function addStrapUncertainty(slot) {
    const { heading, strap } = stateIndexes[slot];
    filter.addCorrelatedVariance(
      [
        [heading, -1],
        [strap, 1],
      ],
      getPriors(slot).strapSdDeg ** 2,
    );
  }

  function getOffsets(slot) {
    const { heading, strap } = stateIndexes[slot];
    return { headingDeg: state[heading], strapDeg: state[strap] };
  }

  for (const slot of slots) {
    const { heading, drift } = stateIndexes[slot];
    state[heading] = -twistDeg(standingOrientations[slot]);
    filter.addVariance(heading, getPriors(slot).stanceSdDeg ** 2);
    filter.addVariance(drift, PROCESS_NOISE.initialDriftSdDegPerMin ** 2);
    addStrapUncertainty(slot);
  }

  return {
    getOffsets,
    addStrapUncertainty,

    addHeadingUncertainty(slot, sdDeg) {
      filter.addVariance(stateIndexes[slot].heading, sdDeg ** 2);
    },

    /** The strap angle's variance as a fraction of its prior variance, from 0 to 1. */
    getStrapVarianceRatio(slot) {
      const variance = filter.getVariance(stateIndexes[slot].strap);
      return Math.min(1, variance / getPriors(slot).strapSdDeg ** 2);
    },

    addOffsets(slot, { headingDeg = 0, strapDeg = 0 }) {
      state[stateIndexes[slot].heading] += headingDeg;
      state[stateIndexes[slot].strap] += strapDeg;
    },

    predict(slot, elapsedMin, rotationDeg) {
      const { heading, drift, strap, anchor } = stateIndexes[slot];
      filter.applyTransition({
        target: heading,
        targetFactor: 1,
        source: drift,
        sourceFactor: elapsedMin,
      });
      filter.addVariance(heading, elapsedMin * PROCESS_NOISE.headingSdDeg ** 2);
      filter.addVariance(heading, (rotationDeg / 360) * PROCESS_NOISE.scaleErrorSdDeg ** 2);
      filter.addVariance(drift, elapsedMin * PROCESS_NOISE.driftSdDegPerMin ** 2);
      filter.addVariance(strap, elapsedMin * PROCESS_NOISE.strapSdDeg ** 2);
      filter.addVariance(anchor, elapsedMin * PROCESS_NOISE.anchorSdDeg ** 2);
    },

    /** `segments` holds the segmentToWorld of each of `constraint.slots`, in order. */
    applyConstraint(constraint, segments) {
      const residualDeg = constraint.getResidualDeg(...segments);
      function getDerivative(segmentIndex, offsetName) {
        const perturbed = [...segments];
        perturbed[segmentIndex] = applyOffsets(segments[segmentIndex], {
          [offsetName]: FINITE_DIFFERENCE_DEG,
        });
        return (constraint.getResidualDeg(...perturbed) - residualDeg) / FINITE_DIFFERENCE_DEG;
      }
      const jacobian = constraint.slots.flatMap((slot, segmentIndex) => [
        [stateIndexes[slot].heading, getDerivative(segmentIndex, 'headingDeg')],
        [stateIndexes[slot].strap, getDerivative(segmentIndex, 'strapDeg')],
      ]);
      filter.update(jacobian, residualDeg, constraint.noise);
    },

    setAnchor(slot) {
      const { heading, anchor } = stateIndexes[slot];
      filter.applyTransition({ target: anchor, targetFactor: 0, source: heading, sourceFactor: 1 });
      filter.addVariance(anchor, ZERO_ROTATION_UPDATE.swaySdDeg ** 2);
    },

    /** The segment has been stationary since `setAnchor`, so `rawHeadingChangeDeg` is drift. */
    applyZeroRotation(slot, rawHeadingChangeDeg) {
      const { heading, anchor } = stateIndexes[slot];
      const jacobian = [
        [heading, 1],
        [anchor, -1],
      ];
      const residualDeg = rawHeadingChangeDeg + state[heading] - state[anchor];
      filter.update(jacobian, residualDeg, { sdDeg: ZERO_ROTATION_UPDATE.swaySdDeg });
    },
  };
}
