// The 3 s stand in mountain pose, which gives each sensor's zero.
import { quat, vec4 } from 'gl-matrix';
import {
  Z,
  degreesApart,
  degreesBetween,
  fromWxyz,
  isUnitQuaternion,
  rotate,
  toWxyz,
} from './rotation.js';

export const CALIBRATION = {
  durationMs: 3000,
  maxMovementDeg: 5,
  silentMs: 1000,
  // Worn on a standing body, a sensor faces sideways. A sloping breastbone can tip it up by 45°.
  flatWithinDeg: 25,
};

function meanOf(readings) {
  const sum = [0, 0, 0, 0];
  for (const reading of readings) {
    vec4.scaleAndAdd(sum, sum, reading, quat.dot(reading, readings[0]) < 0 ? -1 : 1);
  }
  return quat.normalize(sum, sum);
}

function liesFlat(sensorToWorld) {
  const fromUpDeg = degreesBetween(rotate(sensorToWorld, Z), Z);
  return Math.min(fromUpDeg, 180 - fromUpDeg) < CALIBRATION.flatWithinDeg;
}

/** Movement is a sensor's turn away from where it began. The first failure stands. */
export function createCalibration({ slots, startMs }) {
  const endMs = startMs + CALIBRATION.durationMs;
  const sensors = new Map(slots.map((slot) => [slot, { readings: [], heardMs: startMs }]));
  let failure = null;

  function fail(reason, slot) {
    failure ??= { status: 'failed', reason, slot };
  }

  function checkHeard(slot, atMs) {
    if (atMs - sensors.get(slot).heardMs >= CALIBRATION.silentMs) fail('silent', slot);
  }

  function addSample(slot, tMs, wxyz) {
    const sensor = sensors.get(slot);
    if (!sensor || tMs < startMs || tMs > endMs || !isUnitQuaternion(wxyz)) return;
    checkHeard(slot, tMs);
    const reading = quat.normalize([], fromWxyz(wxyz));
    sensor.readings.push(reading);
    sensor.heardMs = tMs;
    if (degreesApart(reading, sensor.readings[0]) > CALIBRATION.maxMovementDeg) fail('moved', slot);
  }

  function resultAt(nowMs) {
    for (const slot of slots) checkHeard(slot, Math.min(nowMs, endMs));
    if (failure) return failure;
    if (nowMs < endMs) {
      return {
        status: 'measuring',
        progress: Math.max(0, nowMs - startMs) / CALIBRATION.durationMs,
      };
    }
    const standing = {};
    for (const [slot, { readings }] of sensors) {
      const mean = meanOf(readings);
      if (liesFlat(mean)) fail('flat', slot);
      standing[slot] = toWxyz(mean);
    }
    return failure ?? { status: 'done', standing };
  }

  return { addSample, resultAt };
}
