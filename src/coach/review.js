// What a finished session says about the practice.

/** "Corrections made": how many of the cues given were followed. */
export function countCorrections(poseResults) {
  const cues = poseResults.flatMap((pose) => pose.cues);
  return { corrected: cues.filter((cue) => cue.corrected).length, given: cues.length };
}

// A rule that scored this well needs no work.
const WORTH_MENTIONING_BELOW = 97;

/** The lowest-scoring rule of the session, or null when all were good. */
export function nextThingToWorkOn(poseResults) {
  const [weakest] = poseResults
    .flatMap(({ poseName, rules }) => rules.map((rule) => ({ ...rule, poseName })))
    .filter(({ score }) => score !== null && score < WORTH_MENTIONING_BELOW)
    .sort((a, b) => a.score - b.score);
  return weakest ?? null;
}
