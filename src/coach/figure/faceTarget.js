// Sensors know nothing of where the mat lies, so a measured body is turned to face as its target does.
import { Z, compose, inverse, toDegree, turnAbout } from '../rotation.js';

// A stray limb should be drawn astray, not swing the whole body round.
const TRUNK_WEIGHT = 4;

/** The turn about the vertical that brings these segments closest to the target's. */
function bestTurn(slots, body, target) {
  let sine = 0;
  let cosine = 0;
  for (const slot of slots) {
    const [, , z, w] = compose(target[slot].segmentToWorld, inverse(body[slot].segmentToWorld));
    const weight = slot === 'chest' || slot === 'pelvis' ? TRUNK_WEIGHT : 1;
    sine += weight * 2 * z * w;
    cosine += weight * (w * w - z * z);
  }
  return turnAbout(Z, toDegree(Math.atan2(sine, cosine)));
}

export function faceTarget(body, target) {
  const measured = Object.keys(body);
  const sharedTurn = bestTurn(
    measured.filter((slot) => body[slot].headingKnown),
    body,
    target,
  );
  const faced = {};
  for (const slot of measured) {
    const turn = body[slot].headingKnown ? sharedTurn : bestTurn([slot], body, target);
    faced[slot] = { segmentToWorld: compose(turn, body[slot].segmentToWorld) };
  }
  return faced;
}
