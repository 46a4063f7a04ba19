// Every pose and side, through simulated sensors, the body tracker and the hold.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { poses } from '../../content/index.js';
import { faultsOf } from '../../dev/simulation/formFaults.js';
import { postureToBody } from '../../src/coach/posture.js';
import { createTrackedSubject, runHold } from '../support/trackedSubject.js';

const FAULT_DEG = 15;
const SHORT_HOLD_SEC = 6;
// Long enough for every rule of a pose to be cued in turn.
const LONG_HOLD_SEC = 35;

function createSubjectInPosture(seed, body) {
  const subject = createTrackedSubject(seed, { rateHz: 4 });
  subject.moveTo(body);
  return subject;
}

/** Holds the fault until its expected cue is given, then moves to the reference posture. */
function runFault(seed, pose, fault) {
  const referenceBody = postureToBody(pose.posture);
  const subject = createSubjectInPosture(seed, referenceBody);
  subject.advance(2);
  subject.moveTo(fault.body, 1);
  return runHold(subject, pose, LONG_HOLD_SEC, (atSec, { say }) => {
    if (say?.text === fault.cue) subject.startMove(referenceBody, 1);
  });
}

for (const [seed, pose] of poses.filter(({ rules }) => rules.length > 0).entries()) {
  describe(pose.id, () => {
    for (const postureName of ['posture', 'easierPosture']) {
      test(`${postureName} scores 100 with no cue`, () => {
        const subject = createSubjectInPosture(seed, postureToBody(pose[postureName]));
        const { score, cues } = runHold(subject, pose, SHORT_HOLD_SEC);
        assert.deepEqual({ score: Math.round(score), cues }, { score: 100, cues: [] });
      });
    }

    test('each fault gets its own cue, and is marked corrected after it is fixed', () => {
      for (const fault of faultsOf(pose, FAULT_DEG)) {
        const { cues } = runFault(seed, pose, fault);
        assert.deepEqual(
          cues
            .filter(({ ruleId }) => ruleId === fault.rule.id)
            .map(({ text, corrected }) => ({ text, corrected })),
          [{ text: fault.cue, corrected: true }],
          `${fault.rule.id} ${fault.direction}`,
        );
      }
    });
  });
}

test('standing upright is not scored in any prone pose', () => {
  const subject = createTrackedSubject(1, { slots: ['chest', 'pelvis'], rateHz: 4 });
  for (const pose of poses.filter(({ category }) => category === 'prone')) {
    assert.equal(runHold(subject, pose, SHORT_HOLD_SEC).score, null, pose.id);
  }
});
