// The state of one sensor's sample stream: latest orientation, stationarity and discontinuities.
import { quat } from 'gl-matrix';
import { degreesApart, fromWxyz, getTiltDifferenceDeg, isUnitQuaternion } from '../rotation.js';
import { getSegmentToSensor } from './mounting.js';
import { HEADING_JUMP, TIMING } from './tuning.js';

export function createSensorStream(slot, standingWxyz, startMs) {
  let sensorToOwnWorld = quat.normalize([], fromWxyz(standingWxyz));
  const segmentToSensor = getSegmentToSensor(slot, sensorToOwnWorld);
  let lastSampleMs = startMs;
  let lastStepDeg = 0;
  let isLastSampleValid = true;
  let hasRestarted = false;
  let lastMotionCheck = { sensorToOwnWorld, atMs: startMs };
  let lastMovementMs = startMs;

  // Samples in a burst share a timestamp, so the step is also compared with the previous step.
  function isHeadingJump(orientation, stepDeg, elapsedMs) {
    return (
      stepDeg > HEADING_JUMP.minDeg + (HEADING_JUMP.maxBodySpeedDegPerSec * elapsedMs) / 1000 &&
      stepDeg > HEADING_JUMP.minRatioToPreviousStep * lastStepDeg &&
      getTiltDifferenceDeg(orientation, sensorToOwnWorld) < HEADING_JUMP.maxTiltChangeDeg
    );
  }

  return {
    /** Returns true if a discontinuity precedes this sample, so its heading may have changed. */
    addSample(tMs, wxyz) {
      isLastSampleValid = isUnitQuaternion(wxyz);
      if (!isLastSampleValid) return false;
      const orientation = fromWxyz(wxyz);
      quat.normalize(orientation, orientation);
      const stepDeg = degreesApart(orientation, sensorToOwnWorld);
      const elapsedMs = tMs - lastSampleMs;
      const isDiscontinuous =
        hasRestarted ||
        elapsedMs >= TIMING.sampleTimeoutMs ||
        isHeadingJump(orientation, stepDeg, elapsedMs);

      hasRestarted = false;
      sensorToOwnWorld = orientation;
      lastSampleMs = tMs;
      lastStepDeg = stepDeg;
      return isDiscontinuous;
    },

    markRestarted() {
      hasRestarted = true;
    },

    hasValidSample: (nowMs) => isLastSampleValid && nowMs - lastSampleMs < TIMING.sampleTimeoutMs,
    getSampleAgeSec: (nowMs) => (nowMs - lastSampleMs) / 1000,
    getRawOrientation: () => quat.multiply([], sensorToOwnWorld, segmentToSensor),

    /** Measures the rotation since the previous call. */
    measureMotion(nowMs) {
      const rotationDeg = degreesApart(sensorToOwnWorld, lastMotionCheck.sensorToOwnWorld);
      const maxStationaryDeg =
        (TIMING.stationaryMaxDegPerSec * (nowMs - lastMotionCheck.atMs)) / 1000;
      const isActive = nowMs - lastSampleMs <= TIMING.stationaryMinMs;
      if (!isActive || rotationDeg > maxStationaryDeg) lastMovementMs = nowMs;
      lastMotionCheck = { sensorToOwnWorld, atMs: nowMs };
      return {
        rotationDeg,
        isActive,
        isStationary: nowMs - lastMovementMs >= TIMING.stationaryMinMs,
      };
    },
  };
}
