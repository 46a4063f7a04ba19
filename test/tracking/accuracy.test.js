import assert from 'node:assert/strict';
import { test } from 'node:test';
import { starterClasses } from '../../content/index.js';
import { measureAngle } from '../../src/coach/angles.js';
import { postureToBody } from '../../src/coach/posture.js';
import { Z, compose, turnAbout } from '../../src/coach/rotation.js';
import { SLOTS } from '../../src/schema/slots.js';
import { posesById } from '../support/practiceRig.js';
import { createTrackedSubject, runClassInGoodForm } from '../support/trackedSubject.js';

const SEEDS = [1, 2, 3, 4, 5];

for (const sensorCount of [2, 6, 10]) {
  for (const [index, yogaClass] of starterClasses.entries()) {
    test(`${yogaClass.id} in good form gives under 1 cue per 20 min with ${sensorCount} sensors`, () => {
      const subject = createTrackedSubject(index, {
        slots: SLOTS.slice(0, sensorCount),
        rateHz: 4,
      });
      const { cues, durationMin } = runClassInGoodForm(subject, yogaClass);
      assert.ok(cues.length < durationMin / 20, `False cues: ${cues.map(({ ruleId }) => ruleId)}`);
      // A rejected sensor would also give no cues.
      assert.deepEqual(subject.tracker.getRejectedSlots(), []);
    });
  }
}

/** Averages over 10 s to remove body sway. */
function measureMeanTwistDeg(subject) {
  const anglesDeg = [];
  subject.advance(10, () => anglesDeg.push(measureAngle('spineTwist', subject.getBody())));
  return anglesDeg.reduce((sum, angleDeg) => sum + angleDeg) / anglesDeg.length;
}

test('a 20° twist held for 5 minutes changes by less than 4°', () => {
  const twistedBody = postureToBody(posesById.mountain.posture);
  twistedBody.chest.segmentToWorld = compose(turnAbout(Z, 20), twistedBody.chest.segmentToWorld);
  for (const seed of SEEDS) {
    const subject = createTrackedSubject(seed, { slots: ['chest', 'pelvis'] });
    subject.moveTo(twistedBody);
    const initialDeg = measureMeanTwistDeg(subject);
    subject.advance(300);
    const finalDeg = measureMeanTwistDeg(subject);
    assert.ok(initialDeg > 12, `seed ${seed}: initial twist ${initialDeg}°`);
    assert.ok(
      Math.abs(finalDeg - initialDeg) < 4,
      `seed ${seed}: ${initialDeg}° became ${finalDeg}°`,
    );
  }
});
