import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SLOTS } from '../../src/schema/slots.js';
import { createTrackedSubject } from '../support/trackedSubject.js';

const SEEDS = [1, 2, 3, 4, 5];
const MAX_ERROR_DEG = 10;

function createSubjects(sensorCount, misplacementsDeg) {
  const slots = SLOTS.slice(0, sensorCount);
  return SEEDS.map((seed) => createTrackedSubject(seed, { slots, misplacementsDeg }));
}

function bendTwice(subject, poseId, pauseSec) {
  for (const nextPoseId of ['mountain', poseId, 'mountain', poseId]) {
    subject.moveToPose(nextPoseId, 1);
    subject.advance(pauseSec);
  }
}

function assertAccurate(subject, angleName) {
  const errorDeg = subject.getErrorDeg(angleName);
  assert.ok(errorDeg !== null && errorDeg < MAX_ERROR_DEG, `${angleName} error is ${errorDeg}°`);
}

function assertCorrectedOrRejected(subject, slot, angleName) {
  const isRejected = subject.tracker.getRejectedSlots().includes(slot);
  if (isRejected) assert.equal(subject.getErrorDeg(angleName), null);
  else assertAccurate(subject, angleName);
}

for (const [side, frontDeg] of [
  ['left', -90],
  ['right', 90],
]) {
  for (const pauseSec of [3, 0]) {
    test(`a ${side} thigh sensor on the front is corrected within 2 bends held for ${pauseSec} s`, () => {
      for (const subject of createSubjects(6, { [`${side}Thigh`]: frontDeg })) {
        bendTwice(subject, 'chair', pauseSec);
        assertAccurate(subject, `${side}KneeFlexion`);
      }
    });
  }
}

test('thigh and shin sensors that are both on the front are corrected within 2 bends', () => {
  for (const subject of createSubjects(6, { leftThigh: -90, leftShin: -90 })) {
    bendTwice(subject, 'low-lunge-left', 3);
    assertAccurate(subject, 'leftHipFlexion');
  }
});

test('a shin sensor on the front is corrected or rejected after kneeling', () => {
  for (const subject of createSubjects(6, { leftShin: -90 })) {
    bendTwice(subject, 'tabletop', 3);
    assertCorrectedOrRejected(subject, 'leftShin', 'leftKneeFlexion');
  }
});

test('without a shin sensor, a thigh sensor on the front is corrected or rejected', () => {
  for (const subject of createSubjects(4, { leftThigh: -90 })) {
    bendTwice(subject, 'staff', 3);
    assertCorrectedOrRejected(subject, 'leftThigh', 'leftHipFlexion');
  }
});

test('a strap that slips by 90° is rejected, and the other leg is still measured', () => {
  for (const subject of createSubjects(6)) {
    bendTwice(subject, 'chair', 3);
    subject.sensors.leftShin.slip(90);
    bendTwice(subject, 'chair', 3);
    assert.ok(subject.tracker.getRejectedSlots().includes('leftShin'));
    assert.equal(subject.getErrorDeg('leftKneeFlexion'), null);
    assertAccurate(subject, 'rightKneeFlexion');
  }
});

test('straps that are 35° crooked in opposite directions are not rejected', () => {
  const misplacementsDeg = { rightUpperArm: 35, rightWrist: -35 };
  for (const seed of SEEDS) {
    const subject = createTrackedSubject(seed, { misplacementsDeg, strapDeg: 0 });
    bendTwice(subject, 'constructive-rest', 3);
    assert.deepEqual(subject.tracker.getRejectedSlots(), []);
  }
});
