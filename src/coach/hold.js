import { TRUNK_SLOTS } from '../schema/slots.js';
import { CUE_TIMING, createCues, hasLasted } from './cues.js';
import { createInPoseCheck } from './inPose.js';
import { postureToBody } from './posture.js';
import { readRules } from './readings.js';
import { createHoldScore, momentScore } from './scoring.js';

const KIND_WORD = { kind: 'rest', text: 'Take your time. Join in when you’re ready.' };
// Nothing is known about a longer gap between two looks at the body.
const MAX_GAP_SEC = 1;

/** Coaches and scores one hold. Times are seconds from its start. */
export function createHold({ pose, level, holdSec }) {
  const isInPose = createInPoseCheck(pose, postureToBody(pose.posture));
  const score = createHoldScore(pose.rules);
  const cues = createCues({ rules: pose.rules, level, holdSec });
  let heldSec = 0;
  let lastInPoseSec = 0;
  let hasSaidKindWord = false;

  function takeKindWord(atSec) {
    if (hasSaidKindWord || holdSec - atSec < CUE_TIMING.quietEndSec) return null;
    hasSaidKindWord = hasLasted(CUE_TIMING.faultSec, lastInPoseSec, atSec);
    return hasSaidKindWord ? KIND_WORD : null;
  }

  return {
    /** While `canSpeak` is false a cue waits, and is never given if the fault ends first. */
    advance(atSec, body, { canSpeak = true } = {}) {
      const inPose = pose.rules.length === 0 || isInPose(body);
      const readings = inPose ? readRules(pose.rules, body, level) : [];
      const isTrunkMeasured = TRUNK_SLOTS.some((slot) => body[slot]);
      if (inPose || !isTrunkMeasured) lastInPoseSec = atSec;

      if (atSec - heldSec > MAX_GAP_SEC) cues.observe(atSec, []);
      else score.add(readings, atSec - heldSec);
      cues.observe(atSec, readings);
      heldSec = atSec;

      let say = cues.takePraise(atSec);
      if (canSpeak) say ??= cues.takeCue(atSec) ?? takeKindWord(atSec);
      return { say, inPose, readings, liveScore: momentScore(readings) };
    },

    result: (order) => ({
      order,
      poseId: pose.id,
      poseName: pose.name,
      score: score.poseScore(),
      holdSec: Math.round(heldSec),
      cues: cues.events(),
      rules: score.ruleResults(),
    }),
  };
}
