import { degreesApart } from '../rotation.js';
import { TIMING } from './tuning.js';

function hasPostureChanged(slots, segments, previousSegments) {
  return slots.some(
    (slot) => degreesApart(segments[slot], previousSegments[slot]) >= TIMING.postureChangeDeg,
  );
}

/** Deduplicates evidence: each constraint or joint is admitted once per posture. */
export function createPostureGate() {
  const lastAdmitted = new Map();
  return {
    /** Returns true, and records `segments`, if they cover `subject.slots` in a new posture. */
    tryAdmit(subject, segments) {
      if (!subject.slots.every((slot) => segments[slot])) return false;
      const previousSegments = lastAdmitted.get(subject);
      if (previousSegments && !hasPostureChanged(subject.slots, segments, previousSegments)) {
        return false;
      }
      lastAdmitted.set(subject, segments);
      return true;
    },
  };
}
