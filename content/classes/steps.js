import { SIDES } from '../../src/schema/slots.js';

export const hold = (poseId, holdSec, note = '') => ({ poseId, holdSec, note });

/** A run of one-sided poses on the left, then the same on the right. Notes are said only once. */
export const eachSide = (...steps) =>
  SIDES.flatMap((side, index) =>
    steps.map(({ poseId, holdSec, note }) =>
      hold(`${poseId}-${side}`, holdSec, index === 0 ? note : ''),
    ),
  );

export const CAT_AND_COW = [hold('cat', 15), hold('cow', 15)];

export const HALF_SUN_SALUTE = [
  hold('upward-salute', 15),
  hold('forward-fold', 20),
  hold('half-lift', 15),
];
