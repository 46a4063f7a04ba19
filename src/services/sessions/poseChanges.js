// Two scores compare only for the same pose with the same rules measured.
const likenessOf = ({ poseId, rules }) =>
  [poseId, ...rules.map((rule) => rule.ruleId).sort()].join(' ');

const scoredPoses = (session) => session.poses.filter((pose) => pose.score !== null);

// Stored in the index. A collision costs only one needless read.
function markOf(pose) {
  const likeness = likenessOf(pose);
  let hash = 0;
  for (let at = 0; at < likeness.length; at++) {
    hash = (hash * 31 + likeness.charCodeAt(at)) % 36 ** 4;
  }
  return hash.toString(36).padStart(4, '0');
}

/** A digest of what a session scored, so that a search needn't open years of sessions. */
export const poseMarksOf = (session) => [...new Set(scoredPoses(session).map(markOf))].join(' ');

/**
 * `{ [order]: change }` in whole points, for each pose since it was last practised at the same
 * feedback level with the same rules measured. A pose with no such practice has no entry.
 */
export async function poseChanges(sessions, session) {
  const startedAt = new Date(session.startedAt).toISOString();
  const marksLeft = new Map(scoredPoses(session).map((pose) => [pose, markOf(pose)]));
  const changes = {};

  for (const entry of sessions.store.getState().index) {
    if (marksLeft.size === 0) break;
    if (entry.startedAt >= startedAt || entry.feedbackLevel !== session.feedbackLevel) continue;
    if (![...marksLeft.values()].some((mark) => entry.poseMarks.includes(mark))) continue;

    const earlier = await sessions.get(entry.id);
    if (!earlier) continue;
    const lastScores = new Map(scoredPoses(earlier).map((pose) => [likenessOf(pose), pose.score]));
    for (const pose of [...marksLeft.keys()]) {
      const lastScore = lastScores.get(likenessOf(pose));
      if (lastScore === undefined) continue;
      changes[pose.order] = Math.round(pose.score) - Math.round(lastScore);
      marksLeft.delete(pose);
    }
  }
  return changes;
}
