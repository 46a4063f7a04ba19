import { createQueue } from '../storage/queue.js';

const BACK_OFF = { firstMs: 2000, longestMs: 5 * 60_000 };

/**
 * Runs `round` on request, one at a time, and again with growing pauses while it fails.
 * A round resolves to its failure, or to nothing.
 */
export function createSyncLoop(round) {
  const inTurn = createQueue();
  let nextRound = null;
  let failedRounds = 0;
  let retryTimer;
  let isClosed = false;

  function retryLater({ retryAfterSec = 0 }) {
    const ceilingMs = Math.min(BACK_OFF.firstMs * 2 ** failedRounds++, BACK_OFF.longestMs);
    // Spread out, so that phones don't all return to a recovering server at once.
    const pauseMs = (ceilingMs * (1 + Math.random())) / 2;
    retryTimer = setTimeout(run, Math.max(pauseMs, retryAfterSec * 1000));
  }

  /** Resolves after a round that started no earlier than this call. */
  function run() {
    nextRound ??= inTurn(async () => {
      nextRound = null;
      clearTimeout(retryTimer);
      if (isClosed) return;
      const failure = await round();
      if (!failure) failedRounds = 0;
      else if (!isClosed) retryLater(failure);
    });
    return nextRound;
  }

  return {
    run,
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
    },
  };
}
