const LEVELS = {
  relaxed: { extraToleranceDeg: 8, cueIntervalSec: 8 },
  standard: { extraToleranceDeg: 0, cueIntervalSec: 5 },
  attentive: { extraToleranceDeg: -4, cueIntervalSec: 3, minToleranceDeg: 2 },
};

export const cueIntervalSec = (level) => LEVELS[level].cueIntervalSec;

/** The tolerance that both cues and scores use. */
export function toleranceAt(level, rule) {
  const { extraToleranceDeg, minToleranceDeg = 0 } = LEVELS[level];
  return Math.max(minToleranceDeg, rule.toleranceDeg + extraToleranceDeg);
}
