// Feeds a recording to the calibration and the body tracker, one sample at a time.
import { CALIBRATION, createCalibration } from '../../src/coach/calibration.js';
import { createBodyTracker } from '../../src/coach/tracking/bodyTracker.js';
import { Problem } from '../../src/utils/Problem.js';

const FAILURE_DESCRIPTIONS = {
  moved: `moved more than ${CALIBRATION.maxMovementDeg}°`,
  silent: `sent no unit quaternion for ${CALIBRATION.silentMs} ms`,
  flat: 'was lying flat instead of worn',
};

function createCalibrationError(cause) {
  return new Problem('calibrationFailed', `Calibration failed: ${cause}.`);
}

/** `getBody` takes increasing times from `startMs`, the end of calibration, to `endMs`. */
export function startReplay(samples) {
  const startMs = samples[0].tMs + CALIBRATION.durationMs;
  const endMs = samples.at(-1).tMs;
  if (endMs < startMs) {
    throw createCalibrationError(`the recording is shorter than ${CALIBRATION.durationMs} ms`);
  }

  let nextIndex = 0;
  function sendSamples(consumer, untilMs) {
    while (nextIndex < samples.length && samples[nextIndex].tMs <= untilMs) {
      const { slot, tMs, quat } = samples[nextIndex];
      consumer.addSample(slot, tMs, quat);
      nextIndex += 1;
    }
  }

  const slots = [...new Set(samples.map(({ slot }) => slot))];
  const calibration = createCalibration({ slots, startMs: samples[0].tMs });
  sendSamples(calibration, startMs);
  const result = calibration.resultAt(startMs);
  if (result.status === 'failed') {
    throw createCalibrationError(
      `${result.slot} ${FAILURE_DESCRIPTIONS[result.reason]} in the first ${CALIBRATION.durationMs} ms`,
    );
  }

  const tracker = createBodyTracker(result.standing, startMs);
  return {
    startMs,
    endMs,
    getRejectedSlots: tracker.getRejectedSlots,
    getBody(nowMs) {
      sendSamples(tracker, nowMs);
      return tracker.getBody(nowMs);
    },
  };
}
