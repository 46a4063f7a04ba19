// Compares a measured body with a pose at one moment.
import { measureAngle } from './angles.js';
import { toleranceAt } from './feedbackLevels.js';
import { getTiltDifferenceDeg, wrapDeg } from './rotation.js';

const OUT_OF_POSE_DEG = 60;
// Longer than the gaps between a healthy link's bursts.
const FRESH_SEC = 0.3;

/** False while the trunk is so far from the pose's that the user is resting or still arriving. */
export function isInPose(body, referenceBody) {
  const trunk = body.chest ? 'chest' : 'pelvis';
  if (!body[trunk]) return true;
  const differenceDeg = getTiltDifferenceDeg(
    body[trunk].segmentToWorld,
    referenceBody[trunk].segmentToWorld,
  );
  return differenceDeg <= OUT_OF_POSE_DEG;
}

/** One reading for each rule that can be measured. `missDeg` is how far it is outside its band. */
export function readRules(rules, body, level) {
  const readings = [];
  for (const rule of rules) {
    const angleDeg = measureAngle(rule.jointAngle, body);
    if (angleDeg === null) continue;
    const offDeg = wrapDeg(angleDeg - rule.targetDeg);
    readings.push({
      rule,
      offDeg,
      missDeg: Math.max(0, Math.abs(offDeg) - toleranceAt(level, rule)),
      isStale: rule.requiredSlots.some((slot) => body[slot]?.ageSec > FRESH_SEC),
    });
  }
  return readings;
}
