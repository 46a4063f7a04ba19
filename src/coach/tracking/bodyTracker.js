// Converts sensor samples to segment orientations, and refines each sensor's offsets from stationary
// postures. docs/body-tracking.md describes the method.
import { SIDES, mapSlots } from '../../schema/slots.js';
import { ALL_CONSTRAINTS } from './constraints.js';
import { createDriftObserver } from './driftObserver.js';
import { createHeadingRecovery } from './headingRecovery.js';
import { createKneeMotionCheck } from './kneeMotionCheck.js';
import { applyOffsets, createOffsetEstimator } from './offsetEstimator.js';
import { createPlacementMonitor } from './placementMonitor.js';
import { createPostureGate } from './postureGate.js';
import { selectSegments } from './segments.js';
import { createSensorStream } from './sensorStream.js';
import { KNEE_MOTION_CHECK, TIMING } from './tuning.js';

/** `standing` is the calibration result. Only `addSample` advances the estimate. */
export function createBodyTracker(standing, startMs) {
  const slots = Object.keys(standing);
  const streams = mapSlots(slots, (slot) => createSensorStream(slot, standing[slot], startMs));
  const getRawOrientation = (slot) => streams[slot].getRawOrientation();
  const estimator = createOffsetEstimator(mapSlots(slots, getRawOrientation));
  const driftObserver = createDriftObserver(estimator);
  const headingRecovery = createHeadingRecovery(slots, estimator);
  const placementMonitor = createPlacementMonitor(estimator);
  const kneeChecks = SIDES.map((side) => createKneeMotionCheck(side, estimator));
  const postureGate = createPostureGate();
  const { isHeadingKnown } = headingRecovery;
  const { isTrusted, getRejectedSlots } = placementMonitor;
  let lastUpdateMs = startMs;

  const getSegmentToWorld = (slot) =>
    applyOffsets(getRawOrientation(slot), estimator.getOffsets(slot));

  function applyConstraints(usableSlots) {
    // The gate compares raw orientations, so an estimate change is not taken for a new posture.
    const rawOrientations = mapSlots(usableSlots, getRawOrientation);
    for (const constraint of ALL_CONSTRAINTS) {
      if (!postureGate.tryAdmit(constraint, rawOrientations)) continue;
      const segments = constraint.slots.map(getSegmentToWorld);
      if (constraint.isApplicable(...segments)) estimator.applyConstraint(constraint, segments);
    }
  }

  function checkKnees(activeSlots, nowMs) {
    const recentSlots = activeSlots.filter(
      (slot) => streams[slot].getSampleAgeSec(nowMs) <= KNEE_MOTION_CHECK.maxSampleAgeSec,
    );
    const rawOrientations = mapSlots(recentSlots, getRawOrientation);
    for (const check of kneeChecks) {
      if (postureGate.tryAdmit(check, rawOrientations))
        check.update(...selectSegments(check, rawOrientations));
    }
  }

  function updateEstimate(nowMs) {
    const activeSlots = [];
    const stationarySlots = [];
    for (const slot of slots) {
      const { rotationDeg, isActive, isStationary } = streams[slot].measureMotion(nowMs);
      estimator.predict(slot, (nowMs - lastUpdateMs) / 60_000, rotationDeg);
      if (!isActive || getRejectedSlots().includes(slot)) continue;
      activeSlots.push(slot);
      if (isStationary) stationarySlots.push(slot);
    }
    lastUpdateMs = nowMs;

    checkKnees(activeSlots, nowMs);
    const alignedSlots = stationarySlots.filter(isHeadingKnown);
    for (const check of kneeChecks) {
      if (!check.hasUnverifiedCorrection()) continue;
      check.verifyCorrection(mapSlots(alignedSlots, getSegmentToWorld));
    }
    driftObserver.update(mapSlots(alignedSlots, getRawOrientation), nowMs);
    // Each of the following steps is expensive, so an update runs only the first that has work.
    if (headingRecovery.update(activeSlots, mapSlots(stationarySlots, getSegmentToWorld))) return;
    const usableSlots = alignedSlots.filter(isHeadingKnown);
    if (placementMonitor.update(mapSlots(usableSlots, getSegmentToWorld), nowMs)) return;
    applyConstraints(usableSlots.filter(isTrusted));
  }

  return {
    addSample(slot, tMs, wxyz) {
      const elapsedMs = tMs - lastUpdateMs;
      // Updates are aligned to a fixed grid, so results do not depend on the sample rate.
      if (elapsedMs >= TIMING.updateIntervalMs)
        updateEstimate(tMs - (elapsedMs % TIMING.updateIntervalMs));
      const isDiscontinuous = streams[slot]?.addSample(tMs, wxyz);
      if (isDiscontinuous) headingRecovery.invalidateHeading(slot);
    },

    /** Declares that the slot's next sample may have a different heading. */
    markRestarted: (slot) => streams[slot]?.markRestarted(),

    getBody(nowMs) {
      const body = {};
      for (const slot of slots) {
        if (!streams[slot].hasValidSample(nowMs) || !isTrusted(slot)) continue;
        body[slot] = {
          segmentToWorld: getSegmentToWorld(slot),
          headingKnown: isHeadingKnown(slot),
          ageSec: streams[slot].getSampleAgeSec(nowMs),
        };
      }
      return body;
    },

    /** Slots that are no longer measured because their sensor is misplaced or has slipped. */
    getRejectedSlots,
  };
}
