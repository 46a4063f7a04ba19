// Someone on the mat, who follows the class and hears its cues.
import { measurableRules } from '../../src/coach/coverage.js';
import { postureToBody } from '../../src/coach/posture.js';
import { SLOTS, mapSlots } from '../../src/schema/slots.js';
import { breakRule } from './formFaults.js';
import { createMovingBody } from './movingBody.js';

export const MANNERS = {
  good: { label: 'Good form', errs: 0, listens: 1 },
  beginner: { label: 'Errs, then follows cues', errs: 1, listens: 1 },
  stubborn: { label: 'Errs, and ignores cues', errs: 1, listens: 0 },
};

const PACE_SEC = { arriving: 4, hearing: 1.2, correcting: 1.2 };
// Far enough outside the band to be cued at Relaxed too.
const FAULT_DEG = [16, 22];

const STANDING = mapSlots(SLOTS, () => ({ segmentToWorld: [0, 0, 0, 1] }));

/** A manner's `errs` and `listens` are the chances of a fault in a pose and of following a cue. */
export function createPractitioner(random) {
  const body = createMovingBody(random);
  let isStanding = true;

  function attemptAt(pose, slots) {
    const faults = measurableRules(pose.rules, slots).flatMap((rule) =>
      [rule.cueBelow && 'below', rule.cueAbove && 'above']
        .filter(Boolean)
        .map((direction) => [rule, direction]),
    );
    if (faults.length === 0) return postureToBody(pose.posture);
    return breakRule(pose, ...random.pick(faults), random.between(...FAULT_DEG));
  }

  return {
    segmentAt: body.segmentAt,

    stand(nowMs) {
      if (!isStanding) body.moveTo(STANDING, nowMs, PACE_SEC.correcting);
      isStanding = true;
    },

    /** Any fault is one that the sensors in `slots` can see. */
    enter(pose, { manner, slots }, nowMs) {
      isStanding = false;
      body.moveTo(
        attemptAt(pose, random.chance(manner.errs) ? slots : []),
        nowMs,
        PACE_SEC.arriving,
      );
    },

    hearCue(pose, { manner }, nowMs) {
      if (!random.chance(manner.listens)) return;
      body.moveTo(
        postureToBody(pose.posture),
        nowMs + PACE_SEC.hearing * 1000,
        PACE_SEC.correcting,
      );
    },
  };
}
