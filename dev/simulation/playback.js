const CALIBRATION_MS = 3000;

/** Reads a recording as live sensors would: it stays in its opening stand until `play`, then loops. */
export function createPlayback(samples) {
  const endMs = samples.at(-1).tMs - samples[0].tMs;
  const tracks = {};
  for (const sample of samples) (tracks[sample.slot] ??= []).push(sample);
  let playingSinceMs = null;

  // Going back and forth leaves no jump where the recording ends.
  const bounce = (ms, spanMs) => spanMs - Math.abs((ms % (2 * spanMs)) - spanMs);

  return {
    has: (slot) => slot in tracks,
    play: (nowMs) => (playingSinceMs ??= nowMs),
    rewind: () => (playingSinceMs = null),
    read(slot, nowMs) {
      const atMs =
        playingSinceMs === null
          ? bounce(nowMs, CALIBRATION_MS)
          : bounce(CALIBRATION_MS + nowMs - playingSinceMs, endMs);
      return (tracks[slot].find(({ tMs }) => tMs - samples[0].tMs >= atMs) ?? tracks[slot].at(-1))
        .quat;
    },
  };
}
