// Tracks which sensors have an unknown heading, and runs a heading search for each.
import { SLOTS } from '../../schema/slots.js';
import { createHeadingSearch } from './headingSearch.js';
import { getBodyRegion } from './mounting.js';
import { filterSegments } from './segments.js';

const isArm = (slot) => getBodyRegion(slot) === 'arm';

/** An arm's range of motion is too wide for it to constrain the trunk or a leg. */
const canConstrain = (referenceSlot, slot) => isArm(slot) || !isArm(referenceSlot);

export function createHeadingRecovery(slots, estimator) {
  const searches = new Map();
  const lastPostureBySlot = {};

  const isHeadingKnown = (slot) => !searches.has(slot);

  function invalidateHeading(slot) {
    searches.set(slot, createHeadingSearch(slot, lastPostureBySlot[slot] ?? {}));
  }

  /** Headings are relative, so when no reference remains, one unknown heading becomes the reference. */
  function ensureReference(activeSlots) {
    const candidate = SLOTS.find((slot) => !isHeadingKnown(slot) && activeSlots.includes(slot));
    if (!candidate) return;
    if (activeSlots.some((slot) => isHeadingKnown(slot) && canConstrain(slot, candidate))) return;
    slots.filter((slot) => slot !== candidate).forEach(invalidateHeading);
    searches.delete(candidate);
  }

  function updateSearch(slot, stationarySegments) {
    if (!stationarySegments[slot]) return false;
    const search = searches.get(slot);
    const segments = filterSegments(
      stationarySegments,
      (other) => other === slot || isHeadingKnown(other),
    );
    if (!search.update(segments)) return false;

    const result = search.getConfidentResult();
    if (result) {
      estimator.addOffsets(slot, { headingDeg: result.headingDeg });
      estimator.addHeadingUncertainty(slot, result.sdDeg);
      searches.delete(slot);
    }
    return true;
  }

  return {
    isHeadingKnown,
    invalidateHeading,

    /** Updates at most one search, to bound the time per call. Returns whether it did. */
    update(activeSlots, stationarySegments) {
      const posture = filterSegments(stationarySegments, isHeadingKnown);
      for (const slot of activeSlots.filter(isHeadingKnown)) lastPostureBySlot[slot] = posture;
      ensureReference(activeSlots);
      for (const slot of searches.keys()) {
        if (updateSearch(slot, stationarySegments)) return true;
      }
      return false;
    },
  };
}
