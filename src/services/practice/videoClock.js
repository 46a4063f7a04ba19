const INTERRUPTED_MS = 1500;
const STALLED_MS = 10_000;
const VOLUME_UNDER_VOICE = 0.25;

/**
 * The class clock that an expo-video player supplies, so that buffering holds the class back too.
 * It reports a video that cannot go on, and one that the system paused, as for a phone call.
 */
export function createVideoClock(player, { voice, onUnavailable, onInterrupted }) {
  let positionSec = 0;
  let movedAtMs = 0;
  let watchdog = null;

  const stopDucking = voice.store.subscribe(({ speaking }) => {
    player.volume = speaking ? VOLUME_UNDER_VOICE : 1;
  });
  // The last reported time can fall just short of the last hold's end.
  const ending = player.addListener('playToEnd', () => {
    positionSec = Math.max(positionSec, Math.ceil(player.duration));
  });

  function nowSec() {
    const { currentTime } = player;
    if (currentTime > positionSec) {
      positionSec = currentTime;
      movedAtMs = performance.now();
    }
    return positionSec;
  }

  function checkProgress() {
    nowSec();
    const stillMs = performance.now() - movedAtMs;
    const isReady = player.status === 'readyToPlay';
    if (player.status === 'error' || stillMs > STALLED_MS) onUnavailable();
    else if (isReady && !player.playing && stillMs > INTERRUPTED_MS) onInterrupted();
  }

  function pause() {
    clearInterval(watchdog);
    player.pause();
  }

  return {
    nowSec,
    pause,
    play() {
      movedAtMs = performance.now();
      watchdog = setInterval(checkProgress, 250);
      if (player.status !== 'error') player.play();
    },
    seek(sec) {
      positionSec = sec;
      movedAtMs = performance.now();
      player.currentTime = sec;
    },
    close() {
      pause();
      stopDucking();
      ending.remove();
    },
  };
}
