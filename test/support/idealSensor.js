import { Y, Z, compose, toWxyz, turnAbout } from '../../src/coach/rotation.js';
import { facingDeg } from '../../src/coach/tracking/mounting.js';

/**
 * The [w, x, y, z] of a noise-free sensor worn as in the placement diagram. `faceTiltDeg` is its face
 * normal's angle from the segment's Z axis, and `rollDeg` its rotation about that normal.
 */
export function readIdealSensor(slot, segmentToWorld, { faceTiltDeg = 90, rollDeg = 0 } = {}) {
  return toWxyz(
    compose(
      segmentToWorld,
      turnAbout(Z, facingDeg(slot)),
      turnAbout(Y, faceTiltDeg),
      turnAbout(Z, rollDeg),
    ),
  );
}
