// Lays a class out on its clock: for each step, a spoken lead-in and then the hold.

const TIMING = {
  wordsPerSec: 2.6,
  pauseAfterLineSec: 0.5,
  // Left after the last word, to finish arriving.
  settleSec: 2,
  // Moving starts with the way in, and is counted from its end.
  moveSec: { samePosition: 3, onFloor: 6, toOrFromFloor: 10 },
};

/** About how long a calm voice takes to say this. */
export const speakingSec = (text) =>
  text.split(/\s+/).length / TIMING.wordsPerSec + TIMING.pauseAfterLineSec;

export function getTransitionSec(fromPosition, toPosition) {
  if (fromPosition === toPosition) return TIMING.moveSec.samePosition;
  const standsAtOneEnd = fromPosition === 'standing' || toPosition === 'standing';
  return standsAtOneEnd ? TIMING.moveSec.toOrFromFloor : TIMING.moveSec.onFloor;
}

const totalSpeakingSec = (lines) => lines.reduce((sum, line) => sum + speakingSec(line), 0);

/**
 * Each step with its pose, its narration and its times from the start of the class.
 * A step with `holdAtSec` follows the teacher's video instead of the narration's length.
 */
export function scheduleClass(steps, posesById) {
  const introduced = new Set();
  let startSec = 0;
  let position = 'standing';

  return steps.map(({ poseId, holdSec, note, holdAtSec }, order) => {
    const pose = posesById[poseId];
    const isFirstTime = !introduced.has(pose.family);
    const wayIn = [`${pose.name}.`, pose.instruction];
    const advice = [isFirstTime && pose.caution, isFirstTime && pose.easierOption, note].filter(
      Boolean,
    );
    const afterWayInSec = Math.max(
      getTransitionSec(position, pose.position),
      totalSpeakingSec(advice) + TIMING.settleSec,
    );
    const holdStartSec = holdAtSec ?? startSec + Math.ceil(totalSpeakingSec(wayIn) + afterWayInSec);
    const endSec = holdStartSec + holdSec;
    const step = {
      order,
      pose,
      note,
      isFirstTime,
      narration: [...wayIn, ...advice],
      holdSec,
      startSec,
      holdStartSec,
      endSec,
    };

    introduced.add(pose.family);
    position = pose.position;
    startSec = endSec;
    return step;
  });
}

export const classDurationSec = (steps, posesById) =>
  Math.ceil(scheduleClass(steps, posesById).at(-1)?.endSec ?? 0);
