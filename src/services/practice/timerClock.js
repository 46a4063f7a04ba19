/** The class clock when there is no video. It starts paused. */
export function createTimerClock() {
  let positionSec = 0;
  let playingSinceMs = null;

  const nowSec = () =>
    playingSinceMs === null
      ? positionSec
      : positionSec + (performance.now() - playingSinceMs) / 1000;

  function setTo(sec, isPlaying) {
    positionSec = sec;
    playingSinceMs = isPlaying ? performance.now() : null;
  }

  return {
    nowSec,
    play: () => setTo(nowSec(), true),
    pause: () => setTo(nowSec(), false),
    seek: (sec) => setTo(sec, playingSinceMs !== null),
  };
}
