// `segments` is { [slot]: orientation }.

/** The orientations for a constraint's or joint's slots, in order. */
export const selectSegments = ({ slots }, segments) => slots.map((slot) => segments[slot]);

export function filterSegments(segments, isIncluded) {
  const filtered = {};
  for (const slot in segments) {
    if (isIncluded(slot)) filtered[slot] = segments[slot];
  }
  return filtered;
}
