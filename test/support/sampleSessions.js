import { createRandom } from '../../dev/simulation/random.js';

const FIRST_DAY_MS = Date.parse('2017-01-01T07:30:00Z');
const DAY_MS = 24 * 60 * 60 * 1000;

function samplePose(order, random) {
  const tenths = (low, high) => Math.floor(random.between(low, high) * 10) / 10;
  const poseId = `pose-${Math.floor(random.between(0, 40))}`;
  const rules = ['trunk', 'knee', 'arms'].map((part) => ({
    ruleId: `${poseId}.${part}`,
    label: `Line of the ${part}`,
    cueText: `Keep the line of your ${part} long and steady.`,
    score: tenths(40, 100),
    meanDeg: tenths(-90, 90),
  }));
  const cues = rules
    .filter(() => random.chance(0.4))
    .map(({ ruleId, cueText }, at) => {
      const corrected = random.chance(0.7);
      const atSec = 8 * at + tenths(2, 4);
      return {
        ruleId,
        text: cueText,
        atSec,
        corrected,
        correctedAtSec: corrected ? 8 * at + 7 : null,
      };
    });
  return {
    order,
    poseId,
    poseName: `Sample ${poseId}`,
    score: tenths(40, 100),
    holdSec: 30,
    cues,
    rules,
  };
}

/** The practice of one day in a daily history. Twelve poses make it the size of a real one. */
export function sampleSession(day, { poseCount = 2, ...given } = {}) {
  const random = createRandom(day);
  return {
    id: `day-${day}`,
    classId: 'first-steps',
    classTitle: 'First steps',
    startedAt: new Date(FIRST_DAY_MS + day * DAY_MS).toISOString(),
    durationSec: 45 * poseCount,
    overallScore: Math.round(random.between(40, 100)),
    sensorsUsed: 6,
    feedbackLevel: 'standard',
    poses: Array.from({ length: poseCount }, (_, order) => samplePose(order, random)),
    ...given,
  };
}
