// How a sensor sits on its segment, as far as one standing pose and the placement diagram tell.
import { TRUNK_SLOTS } from '../../schema/slots.js';
import { Z, compose, inverse, rotate, toDegree, turnAbout } from '../rotation.js';

export function getBodyRegion(slot) {
  if (TRUNK_SLOTS.includes(slot)) return 'trunk';
  return /Thigh|Shin/.test(slot) ? 'leg' : 'arm';
}

/** Where a slot's sensor faces in mountain pose: 0° is forward and 90° is the body's left. */
export function facingDeg(slot) {
  if (slot === 'chest') return 0;
  if (slot === 'pelvis') return 180;
  return slot.startsWith('left') ? 90 : -90;
}

/** Gravity determines the segment's Z axis, and the placement diagram determines its X axis. */
export function getSegmentToSensor(slot, standingSensorToOwnWorld) {
  const [faceX, faceY] = rotate(standingSensorToOwnWorld, Z);
  const forwardDeg = toDegree(Math.atan2(faceY, faceX)) - facingDeg(slot);
  return compose(inverse(standingSensorToOwnWorld), turnAbout(Z, forwardDeg));
}
