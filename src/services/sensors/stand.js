import { createCalibration } from '../../coach/calibration.js';
import { createSettling } from '../../coach/settling.js';
import { HOLD_STILL, STAND_TALL } from './warmUpWords.js';

// Time to step back from the phone and straighten up, even when there is no voice to wait for.
const LEAST_POSING_MS = 4000;

/** One try at calibrating: the instruction, the wait until the body has settled, the 3 s still. */
export function startStand({ slots, voice }) {
  const beganMs = performance.now();
  let settling = null;
  let calibration = null;
  let instructed = false;
  let restartedSlot = null;

  voice.narrate(STAND_TALL).then(() => {
    instructed = true;
  });

  return {
    addSample(slot, tMs, wxyz) {
      if (slots.includes(slot)) (calibration ?? settling)?.addSample(slot, tMs, wxyz);
    },

    /** Readings from either side of a restart have different headings, and cannot be averaged. */
    noteRestart(slot) {
      if (calibration && slots.includes(slot)) restartedSlot = slot;
    },

    /** The calibration's result, or `{ status: 'posing' }` before it has begun. */
    resultAt(nowMs) {
      if (restartedSlot) return { status: 'failed', reason: 'silent', slot: restartedSlot };
      if (instructed && nowMs - beganMs >= LEAST_POSING_MS) settling ??= createSettling(nowMs);
      if (!calibration && settling?.isOver(nowMs)) {
        calibration = createCalibration({ slots, startMs: nowMs });
        voice.narrate(HOLD_STILL);
      }
      return calibration?.resultAt(nowMs) ?? { status: 'posing', progress: 0 };
    },
  };
}
