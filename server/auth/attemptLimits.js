// What one network can use up is well short of what an address allows, and the owner's usual
// networks answer only for themselves, so a stranger's attempts don't lock the owner out.

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const WEEK = 7 * 24 * HOUR;

const byNetwork = (attempt) => attempt.sameNetwork;
const byAddress = (attempt) => attempt.sameAddress;
const byBoth = (attempt) => attempt.sameNetwork && attempt.sameAddress;

const familiar = ({ isFamiliar }) => isFamiliar;
const familiarOrFresh = ({ isFamiliar, attempts }) =>
  isFamiliar || attempts.filter(byBoth).length < 2;

const LIMITS = {
  send: [
    { counts: byNetwork, max: 30, windowSec: 15 * MINUTE },
    { counts: byBoth, max: 5, windowSec: 15 * MINUTE },
    { counts: byAddress, max: 10, windowSec: 15 * MINUTE, spares: familiarOrFresh },
    { counts: byAddress, max: 40, windowSec: 15 * MINUTE, spares: familiar },
  ],
  wrongCode: [
    { counts: byNetwork, max: 50, windowSec: HOUR },
    { counts: byBoth, max: 10, windowSec: HOUR },
    { counts: byBoth, max: 20, windowSec: WEEK },
    { counts: byAddress, max: 30, windowSec: WEEK, spares: familiarOrFresh },
    { counts: byAddress, max: 80, windowSec: WEEK, spares: familiar },
  ],
  // With no live code there is nothing to guess, so these don't count against the address.
  deadCode: [{ counts: byNetwork, max: 50, windowSec: HOUR }],
  unfinishedVisit: [{ counts: byNetwork, max: 60, windowSec: 15 * MINUTE }],
};

/** How long an attempt of this kind can still count. */
export const memorySec = (kind) => Math.max(...LIMITS[kind].map((limit) => limit.windowSec));

/**
 * Seconds until the caller may try again, or 0. `history` is `{ isFamiliar, attempts }`, where each
 * earlier attempt is `{ ageSec, sameAddress, sameNetwork }`, newest first.
 */
export function secondsToWait(kind, history) {
  const waits = LIMITS[kind]
    .filter(({ spares }) => !spares?.(history))
    .map(({ counts, max, windowSec }) => {
      const oldestAllowed = history.attempts.filter(counts)[max - 1];
      return oldestAllowed ? windowSec - oldestAllowed.ageSec : 0;
    });
  return Math.ceil(Math.max(0, ...waits));
}
