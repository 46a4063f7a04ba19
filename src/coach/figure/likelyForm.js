// Guesses how far towards the easier option someone is, so that the limbs without sensors suit
// the trunk: a low bridge is drawn with the legs of a low bridge, and stays on the mat.
import { postureToBody } from '../posture.js';
import { degreesApart } from '../rotation.js';
import { buildSkeleton } from './skeleton.js';

// Where the sensors see less difference than this between the forms, a guess would only follow noise.
const TELLING_DEG = 14;

function blend(from, to, share) {
  if (from === undefined || to === undefined) return share < 0.5 ? from : to;
  if (typeof from === 'number') return from + (to - from) * share;
  return Object.fromEntries(
    Object.keys({ ...from, ...to }).map((key) => [key, blend(from[key], to[key], share)]),
  );
}

/** `measured` must already face as the two scenes do. */
export function likelyForm(measured, full, easier) {
  const squaredGap = (a, b) =>
    Object.keys(measured).reduce(
      (sum, slot) => sum + degreesApart(a[slot].segmentToWorld, b[slot].segmentToWorld) ** 2,
      0,
    );
  const span = squaredGap(full.body, easier.body);
  const along = squaredGap(measured, full.body) - squaredGap(measured, easier.body) + span;
  const share = span < TELLING_DEG ** 2 ? 0 : Math.max(0, Math.min(1, along / (2 * span)));

  const posture = blend(full.posture, easier.posture, share);
  const body = postureToBody(posture);
  return {
    posture,
    body,
    skeleton: buildSkeleton(body, posture),
    floorZ: blend(full.floorZ, easier.floorZ, share),
  };
}
