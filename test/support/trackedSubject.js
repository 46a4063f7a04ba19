// A simulated subject whose sensors feed the real calibration and body tracker, without timers.
import { createMovingBody } from '../../dev/simulation/movingBody.js';
import { createRandom } from '../../dev/simulation/random.js';
import { createWornSensor } from '../../dev/simulation/wornSensor.js';
import { measureAngle } from '../../src/coach/angles.js';
import { CALIBRATION, createCalibration } from '../../src/coach/calibration.js';
import { createHold } from '../../src/coach/hold.js';
import { postureToBody } from '../../src/coach/posture.js';
import { scheduleClass } from '../../src/coach/schedule.js';
import { createBodyTracker } from '../../src/coach/tracking/bodyTracker.js';
import { SLOTS, mapSlots } from '../../src/schema/slots.js';
import { posesById } from './practiceRig.js';

const TRANSITION_SEC = 4;

/**
 * Returns a calibrated subject. `misplacementsDeg` maps a slot to its sensor's rotation around the
 * limb. `sensorOptions` are passed to createWornSensor.
 */
export function createTrackedSubject(
  seed,
  { slots = SLOTS, rateHz = 8, misplacementsDeg = {}, ...sensorOptions } = {},
) {
  const random = createRandom(seed);
  const trueBody = createMovingBody(random);
  const sensors = mapSlots(slots, (slot) =>
    createWornSensor(slot, random, { ...sensorOptions, turnedDeg: misplacementsDeg[slot] }),
  );
  const disconnectedSlots = new Set();
  let nowMs = 0;

  function sendSamples(consumer, durationSec, onTick) {
    const startMs = nowMs;
    while (nowMs < startMs + 1000 * durationSec) {
      nowMs += 1000 / rateHz;
      for (const slot of slots) {
        const wxyz = sensors[slot].read(trueBody.segmentAt(slot, nowMs), nowMs);
        if (!disconnectedSlots.has(slot)) consumer.addSample(slot, nowMs, wxyz);
      }
      onTick?.((nowMs - startMs) / 1000);
    }
  }

  const calibration = createCalibration({ slots, startMs: nowMs });
  sendSamples(calibration, CALIBRATION.durationMs / 1000);
  const tracker = createBodyTracker(calibration.resultAt(nowMs).standing, nowMs);

  const advance = (durationSec, onTick) => sendSamples(tracker, durationSec, onTick);
  const getBody = () => tracker.getBody(nowMs);
  const startMove = (body, durationSec) => trueBody.moveTo(body, nowMs, durationSec);

  function moveTo(body, durationSec = TRANSITION_SEC) {
    startMove(body, durationSec);
    advance(durationSec);
  }

  return {
    sensors,
    disconnectedSlots,
    tracker,
    advance,
    getBody,
    startMove,
    moveTo,

    moveToPose: (poseId, durationSec) =>
      moveTo(postureToBody(posesById[poseId].posture), durationSec),

    /** The absolute error of an angle, or null when it is not measured. */
    getErrorDeg(angleName) {
      const measuredDeg = measureAngle(angleName, getBody());
      if (measuredDeg === null) return null;
      const expectedBody = mapSlots(slots, (slot) => ({
        segmentToWorld: trueBody.segmentAt(slot, nowMs),
        headingKnown: true,
      }));
      return Math.abs(measuredDeg - measureAngle(angleName, expectedBody));
    },
  };
}

/** Coaches the subject's current posture at Standard. `onTick` gets the time and the hold's state. */
export function runHold(subject, pose, holdSec, onTick) {
  const hold = createHold({ pose, level: 'standard', holdSec });
  subject.advance(holdSec, (atSec) => {
    const state = hold.advance(atSec, subject.getBody());
    onTick?.(atSec, state);
  });
  return hold.result(0);
}

/** Runs a class in the reference postures, so every returned cue is a false positive. */
export function runClassInGoodForm(subject, { steps }, onTick) {
  const schedule = scheduleClass(steps, posesById);
  const cues = schedule.flatMap(({ pose, holdSec, startSec, holdStartSec }) => {
    subject.advance(holdStartSec - startSec - TRANSITION_SEC);
    subject.moveToPose(pose.id);
    return runHold(subject, pose, holdSec, onTick).cues;
  });
  return { cues, durationMin: schedule.at(-1).endSec / 60 };
}
