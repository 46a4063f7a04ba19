// Zero-rotation updates: slow heading change in a stationary segment is sensor drift. This keeps a
// long hold accurate without any assumption about the posture.
import { degreesApart, getHeadingChangeDeg } from '../rotation.js';
import { ZERO_ROTATION_UPDATE as UPDATE } from './tuning.js';

export function createDriftObserver(estimator) {
  const stationaryPeriods = new Map();

  function startPeriod(slot, orientation, nowMs) {
    estimator.setAnchor(slot);
    stationaryPeriods.set(slot, { orientation, updatedAtMs: nowMs, totalChangeDeg: 0 });
  }

  function updatePeriod(slot, orientation, nowMs) {
    const period = stationaryPeriods.get(slot);
    if (!period || degreesApart(orientation, period.orientation) > UPDATE.maxRotationDeg) {
      startPeriod(slot, orientation, nowMs);
      return;
    }
    if (nowMs - period.updatedAtMs < UPDATE.intervalMs) return;

    const changeDeg = getHeadingChangeDeg(period.orientation, orientation);
    if (Math.abs(changeDeg) > UPDATE.maxHeadingChangeDeg) {
      startPeriod(slot, orientation, nowMs);
      return;
    }
    const totalChangeDeg = period.totalChangeDeg + changeDeg;
    estimator.applyZeroRotation(slot, totalChangeDeg);
    stationaryPeriods.set(slot, { orientation, updatedAtMs: nowMs, totalChangeDeg });
  }

  return {
    /** `rawOrientations` contains only the stationary slots. */
    update(rawOrientations, nowMs) {
      for (const slot of stationaryPeriods.keys()) {
        if (!rawOrientations[slot]) stationaryPeriods.delete(slot);
      }
      for (const slot in rawOrientations) updatePeriod(slot, rawOrientations[slot], nowMs);
    },
  };
}
