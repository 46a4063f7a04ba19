import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { poses } from '../../content/index.js';
import { toleranceAt } from '../../src/coach/feedbackLevels.js';
import { createHold } from '../../src/coach/hold.js';
import { Y, turnAbout } from '../../src/coach/rotation.js';
import { sessionScore } from '../../src/coach/scoring.js';

const leanRule = (slot, more) => ({
  id: slot,
  label: `Upright ${slot}`,
  jointAngle: `${slot}ForwardLean`,
  targetDeg: 0,
  toleranceDeg: 10,
  requiredSlots: [slot],
  cueBelow: `${slot} forward`,
  cueAbove: `${slot} back`,
  safety: false,
  ...more,
});

/** Holds a pose while `leanAt(sec)` gives each measured slot's forward lean. */
function hold(
  leanAt,
  {
    level = 'standard',
    holdSec = 20,
    tickSec = 0.05,
    rules = [leanRule('chest'), leanRule('pelvis')],
    canSpeakAt = () => true,
    ageAt = () => 0,
  } = {},
) {
  const pose = { ...poses.find(({ id }) => id === 'mountain'), rules };
  const coach = createHold({ pose, level, holdSec });
  const said = [];
  for (let tick = 0; tick <= Math.round(holdSec / tickSec); tick++) {
    const sec = Number((tick * tickSec).toFixed(3));
    const body = Object.fromEntries(
      Object.entries(leanAt(sec)).map(([slot, deg]) => [
        slot,
        { segmentToWorld: turnAbout(Y, deg), headingKnown: true, ageSec: ageAt(sec) },
      ]),
    );
    const { say } = coach.advance(sec, body, { canSpeak: canSpeakAt(sec) });
    if (say) said.push([sec, say.text]);
  }
  return { said, ...coach.result(0) };
}

describe('cues', () => {
  test('a fault held for 2 s is cued once and recorded', () => {
    const { said, cues } = hold((sec) => (sec < 2 ? { chest: 25 } : {}));
    assert.deepEqual(said, [[1.5, 'chest back']]);
    assert.deepEqual(cues, [
      { ruleId: 'chest', text: 'chest back', atSec: 1.5, corrected: false, correctedAtSec: null },
    ]);
  });

  test('wobbles shorter than 1.5 s are not cued, however many', () => {
    assert.deepEqual(hold((sec) => ({ chest: sec % 1.5 < 1.4 ? 25 : 0 })).said, []);
  });

  test('the wording follows the direction, and an overshoot gets its own', () => {
    const { said } = hold((sec) => ({ chest: sec < 3 ? -25 : 25 }), { holdSec: 10 });
    assert.deepEqual(said, [
      [1.5, 'chest forward'],
      [6.5, 'chest back'],
    ]);
  });

  test('1 s back in tolerance earns "Good"', () => {
    const { said, cues } = hold((sec) => ({ chest: sec < 4 ? 25 : 0 }));
    assert.deepEqual(said, [
      [1.5, 'chest back'],
      [5, 'Good'],
    ]);
    assert.deepEqual([cues[0].corrected, cues[0].correctedAtSec], [true, 5]);
  });

  test('the correction must be complete within 10 s of the cue', () => {
    const correctedFrom = (fromSec) =>
      hold((sec) => ({ chest: sec < fromSec ? 25 : 0 })).cues[0].corrected;
    assert.equal(correctedFrom(10.5), true);
    assert.equal(correctedFrom(10.7), false);
  });

  test('6° beyond the tolerance is cued at Standard but not at Relaxed', () => {
    assert.equal(hold(() => ({ chest: 16 }), { holdSec: 10 }).cues.length, 1);
    const relaxed = hold(() => ({ chest: 16 }), { level: 'relaxed' });
    assert.deepEqual([relaxed.said, relaxed.score], [[], 100]);
  });

  test('Attentive takes 4° off the tolerance, but leaves at least 2°', () => {
    assert.equal(hold(() => ({ chest: 7 }), { level: 'attentive', holdSec: 10 }).cues.length, 1);
    assert.equal(toleranceAt('attentive', { toleranceDeg: 5 }), 2);
  });

  test('a fault that persists is cued again after its window and the interval', () => {
    const timesAt = (level) =>
      hold(() => ({ chest: 30 }), { level, holdSec: 40 }).cues.map(({ atSec }) => atSec);
    assert.deepEqual(timesAt('relaxed'), [1.5, 19.5, 37.5]);
    assert.deepEqual(timesAt('standard'), [1.5, 16.5, 31.5]);
    assert.deepEqual(timesAt('attentive'), [1.5, 14.5, 27.5]);
  });

  test('safety speaks first, then the largest miss', () => {
    const orderWith = (rules) =>
      hold(() => ({ chest: 20, pelvis: 30 }), { rules, holdSec: 10 }).said;
    assert.deepEqual(orderWith(), [
      [1.5, 'pelvis back'],
      [6.5, 'chest back'],
    ]);
    assert.deepEqual(orderWith([leanRule('chest', { safety: true }), leanRule('pelvis')])[0], [
      1.5,
      'chest back',
    ]);
  });

  test('a correction in progress gets its "Good" before the next cue', () => {
    const { said } = hold((sec) => ({ chest: 20, pelvis: sec < 6 ? 30 : 0 }), { holdSec: 10 });
    assert.deepEqual(said, [
      [1.5, 'pelvis back'],
      [7, 'Good'],
      [7.05, 'chest back'],
    ]);
  });

  test('"Good" names its rule when a later cue is still uncorrected', () => {
    const { said } = hold((sec) => ({ chest: 20, pelvis: sec < 8 ? 30 : 0 }), { holdSec: 10 });
    assert.deepEqual(said.at(-1), [9, 'Good: upright pelvis.']);
  });

  test('a chest dropout during a rest causes no cue', () => {
    const { cues } = hold((sec) => (sec < 2 ? { chest: 80, pelvis: 40 } : { pelvis: 40 }));
    assert.deepEqual(cues, []);
  });

  test('no cue starts in the last 2 s', () => {
    assert.deepEqual(hold((sec) => ({ chest: sec > 16.6 ? 25 : 0 })).said, []);
  });

  test('a cue that stops being true while the voice is busy is never given', () => {
    const { said, cues } = hold((sec) => ({ chest: sec < 3 ? 25 : 0 }), {
      canSpeakAt: (sec) => sec > 4,
    });
    assert.deepEqual([said, cues], [[], []]);
  });

  test('a sensor that falls silent just after entering the band earns no "Good"', () => {
    const { said } = hold((sec) => (sec < 5.1 ? { chest: sec < 4 ? 25 : 0 } : {}), {
      ageAt: (sec) => Math.max(0, sec - 4.1),
    });
    assert.deepEqual(said, [[1.5, 'chest back']]);
  });

  test('resting gets one kind word, no cues and no score', () => {
    const { said, score } = hold(() => ({ chest: 70, pelvis: 70 }));
    assert.deepEqual(said, [[1.5, 'Take your time. Join in when you’re ready.']]);
    assert.equal(score, null);
  });

  test('whatever the body does, cues keep their distance and each was true for 1.5 s', () => {
    const lean = fc.constantFrom(-35, 0, 35);
    const seconds = fc.array(fc.record({ chest: lean, pelvis: lean }, { requiredKeys: [] }), {
      minLength: 31,
      maxLength: 31,
    });
    fc.assert(
      fc.property(
        seconds,
        fc.constantFrom(['relaxed', 8], ['standard', 5], ['attentive', 3]),
        (leans, [level, intervalSec]) => {
          const leanAt = (sec) => leans[Math.floor(sec / 2)];
          const { cues } = hold(leanAt, { level, holdSec: 60, tickSec: 0.1 });
          cues.forEach(({ ruleId, atSec }, index) => {
            assert.ok(index === 0 || atSec - cues[index - 1].atSec > intervalSec - 0.01);
            assert.equal(Math.abs(leanAt(atSec)[ruleId]), 35);
            assert.equal(leanAt(atSec - 1.49)[ruleId], leanAt(atSec)[ruleId]);
          });
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('scores', () => {
  test('a rule loses 100 points over 30° beyond its tolerance', () => {
    fc.assert(
      fc.property(fc.integer({ min: -59, max: 59 }), (deg) => {
        const { score, rules } = hold(() => ({ chest: deg }), { holdSec: 5, tickSec: 0.5 });
        const expected = Math.max(0, 100 - (100 * Math.max(0, Math.abs(deg) - 10)) / 30);
        assert.ok(Math.abs(score - expected) < 0.06);
        assert.equal(rules[0].meanDeg, deg);
      }),
      { seed: 1 },
    );
  });

  test('a pose is the mean of its rules by time, at any tick rate', () => {
    for (const tickSec of [0.01, 0.05, 0.25]) {
      assert.equal(
        hold((sec) => ({ chest: sec <= 10 ? 25 : 0, pelvis: 0 }), { tickSec }).score,
        87.5,
      );
    }
  });

  test('a missing sensor, or arriving late, never lowers it', () => {
    assert.equal(hold((sec) => (sec < 5 ? { chest: 0, pelvis: 0 } : { chest: 0 })).score, 100);
    assert.equal(hold((sec) => ({ chest: sec < 8 ? 90 : 0 })).score, 100);
  });

  test('under 3 s of measuring gives no score', () => {
    assert.equal(hold((sec) => (sec <= 2.9 ? { chest: 0 } : {})).score, null);
    assert.equal(hold((sec) => (sec <= 3 ? { chest: 0 } : {})).score, 100);
  });

  test('a session leaves out its unscored poses', () => {
    assert.equal(sessionScore([{ score: 80 }, { score: null }, { score: 0 }]), 40);
    assert.equal(sessionScore([{ score: null }]), null);
  });
});
