// Properties of the tracker, checked with noise-free samples of one movement.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { quat } from 'gl-matrix';
import { measureAngle } from '../../src/coach/angles.js';
import { X, Y, Z, compose, turnAbout } from '../../src/coach/rotation.js';
import { createBodyTracker } from '../../src/coach/tracking/bodyTracker.js';
import { mapSlots } from '../../src/schema/slots.js';
import { readIdealSensor } from '../support/idealSensor.js';

const FINAL_ORIENTATIONS = {
  chest: turnAbout(Y, 35),
  pelvis: turnAbout(Y, 20),
  leftThigh: turnAbout(Y, -60),
  leftShin: turnAbout(Y, 25),
};
const EXPECTED_DEG = {
  leftKneeFlexion: 85,
  leftHipFlexion: 80,
  spineBend: 15,
  spineTwist: 0,
  chestForwardLean: 35,
};
const SLOTS = Object.keys(FINAL_ORIENTATIONS);
const MOVE_MS = 2000;
const END_MS = 5000;

const anyAngleDeg = fc.integer({ min: -180, max: 180 });
const anyAnglePerSlot = fc.record(mapSlots(SLOTS, () => anyAngleDeg));

function trackSquat({
  intervalMs = 20,
  burstSize = 1,
  negateEvery = Infinity,
  userFacingDeg = 0,
  headingsDeg = {},
  rollsDeg = {},
} = {}) {
  function readSensor(slot, tMs) {
    const progress = Math.min(1, tMs / MOVE_MS);
    const segmentToWorld = compose(
      turnAbout(Z, (headingsDeg[slot] ?? 0) + progress * userFacingDeg),
      quat.slerp([], turnAbout(X, 0), FINAL_ORIENTATIONS[slot], progress),
    );
    return readIdealSensor(slot, segmentToWorld, { rollDeg: rollsDeg[slot] });
  }

  const tracker = createBodyTracker(
    mapSlots(SLOTS, (slot) => readSensor(slot, 0)),
    0,
  );
  for (let index = 1; index * intervalMs <= END_MS; index++) {
    const arrivalMs = Math.min(END_MS, Math.ceil(index / burstSize) * burstSize * intervalMs);
    const sign = index % negateEvery === 0 ? -1 : 1;
    for (const slot of SLOTS) {
      tracker.addSample(
        slot,
        arrivalMs,
        readSensor(slot, index * intervalMs).map((value) => sign * value),
      );
    }
  }
  return tracker;
}

function assertAnglesIndependentOf(optionName, arbitrary) {
  const property = fc.property(arbitrary, (value) => {
    const body = trackSquat({ [optionName]: value }).getBody(END_MS);
    for (const [angleName, expectedDeg] of Object.entries(EXPECTED_DEG)) {
      const actualDeg = measureAngle(angleName, body);
      assert.ok(
        actualDeg !== null && Math.abs(actualDeg - expectedDeg) < 0.5,
        `${angleName} is ${actualDeg}°`,
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
}

test('angles are independent of each sensor’s initial heading', () => {
  assertAnglesIndependentOf('headingsDeg', anyAnglePerSlot);
});

test('angles are independent of each sensor’s rotation about its face normal', () => {
  assertAnglesIndependentOf('rollsDeg', anyAnglePerSlot);
});

test('angles are independent of the direction that the user faces', () => {
  assertAnglesIndependentOf('userFacingDeg', anyAngleDeg);
});

test('angles are independent of the sample rate', () => {
  assertAnglesIndependentOf('intervalMs', fc.integer({ min: 5, max: 200 }));
});

test('angles are independent of burst delivery', () => {
  assertAnglesIndependentOf('burstSize', fc.integer({ min: 2, max: 15 }));
});

test('angles are independent of quaternion sign', () => {
  assertAnglesIndependentOf('negateEvery', fc.integer({ min: 1, max: 7 }));
});

test('a sensor is unmeasured after 1 s without a sample', () => {
  const tracker = trackSquat();
  assert.deepEqual(Object.keys(tracker.getBody(END_MS + 999)), SLOTS);
  assert.deepEqual(tracker.getBody(END_MS + 1000), {});
});

test('a sensor is unmeasured while it sends non-unit quaternions', () => {
  for (const wxyz of [
    [0, 0, 0, 0],
    [NaN, 0, 0, 0],
    [1, 1, 1, 1],
  ]) {
    const tracker = trackSquat();
    tracker.addSample('chest', END_MS, wxyz);
    assert.equal(measureAngle('chestTilt', tracker.getBody(END_MS)), null, `quaternion ${wxyz}`);
  }
});
