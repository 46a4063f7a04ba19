// The wait before calibrating, so that stepping into mountain pose is not taken for a failure.
import { degreesApart } from './rotation.js';

const SETTLING = {
  swayDeg: 3,
  stillMs: 1000,
  // Someone who never settles is measured anyway, and then told which sensor moved.
  patienceMs: 8000,
};

export function createSettling(startMs) {
  const anchors = new Map();
  let movedMs = startMs;

  return {
    addSample(slot, tMs, wxyz) {
      const anchor = anchors.get(slot);
      if (anchor && degreesApart(anchor, wxyz) <= SETTLING.swayDeg) return;
      anchors.set(slot, wxyz);
      movedMs = tMs;
    },
    isOver: (nowMs) =>
      nowMs - movedMs >= SETTLING.stillMs || nowMs - startMs >= SETTLING.patienceMs,
  };
}
