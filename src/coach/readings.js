// Compares a measured body with a pose at one moment.
import { measureAngle } from './angles.js';
import { toleranceAt } from './feedbackLevels.js';
import { wrapDeg } from './rotation.js';

// Longer than the gaps between a healthy link's bursts.
const FRESH_SEC = 0.3;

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
