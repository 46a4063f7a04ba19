// What a finished session says about the practice.

/** "Corrections made": how many of the cues given were followed. */
export function countCorrections(poseResults) {
  const cues = poseResults.flatMap((pose) => pose.cues);
  return { corrected: cues.filter((cue) => cue.corrected).length, given: cues.length };
}
