// How a sensor sits on its segment, as far as one standing pose and the placement diagram tell.
import { Z, compose, inverse, rotate, toDegree, turnAbout } from '../rotation.js';

/** Where a slot's sensor faces in mountain pose: 0° is forward and 90° is the body's left. */
export function facingDeg(slot) {
  if (slot === 'chest') return 0;
  if (slot === 'pelvis') return 180;
  return slot.startsWith('left') ? 90 : -90;
}

/** Gravity gives the segment's long axis. Which way is forward is taken from the diagram. */
export function mountFromStanding(slot, sensorToOwnWorld) {
  const [faceX, faceY] = rotate(sensorToOwnWorld, Z);
  const forwardDeg = toDegree(Math.atan2(faceY, faceX)) - facingDeg(slot);
  return {
    segmentToSensor: compose(inverse(sensorToOwnWorld), turnAbout(Z, forwardDeg)),
    ownWorldToWorld: turnAbout(Z, -forwardDeg),
  };
}
