import { wrapDeg } from './rotation.js';

const ZERO_SCORE_MISS_DEG = 30;
const MIN_MEASURED_SEC = 3;

export const toTenths = (value) => Math.round(value * 10) / 10 + 0;

const meanOf = (values) =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;

const ruleScore = (missDeg) => Math.max(0, 100 - (100 * missDeg) / ZERO_SCORE_MISS_DEG);

/** The pose's score at one moment, or null when nothing is measured. */
export const momentScore = (readings) => meanOf(readings.map(({ missDeg }) => ruleScore(missDeg)));

export function sessionScore(poseResults) {
  const mean = meanOf(poseResults.map(({ score }) => score).filter((score) => score !== null));
  return mean === null ? null : toTenths(mean);
}

function createTimeAverage() {
  let sum = 0;
  let seconds = 0;
  return {
    add(value, durationSec) {
      sum += value * durationSec;
      seconds += durationSec;
    },
    mean: () => (toTenths(seconds) < MIN_MEASURED_SEC ? null : toTenths(sum / seconds)),
  };
}

/** Averages a hold by time, over the moments when each rule could be measured. */
export function createHoldScore(rules) {
  const pose = createTimeAverage();
  const byRule = new Map(
    rules.map((rule) => [rule, { score: createTimeAverage(), off: createTimeAverage() }]),
  );

  return {
    add(readings, durationSec) {
      if (readings.length > 0) pose.add(momentScore(readings), durationSec);
      for (const { rule, offDeg, missDeg } of readings) {
        byRule.get(rule).score.add(ruleScore(missDeg), durationSec);
        byRule.get(rule).off.add(offDeg, durationSec);
      }
    },
    poseScore: pose.mean,
    ruleResults: () =>
      [...byRule]
        .filter(([, { score }]) => score.mean() !== null)
        .map(([rule, { score, off }]) => ({
          ruleId: rule.id,
          label: rule.label,
          cueText: rule.cueText,
          score: score.mean(),
          meanDeg: toTenths(wrapDeg(rule.targetDeg + off.mean())),
        })),
  };
}
