import { SIDES } from '../../src/schema/slots.js';

/** One limb's check, made for the left and for the right. */
export const both = (check, ...settings) => SIDES.map((side) => check(side, ...settings));

export const sideLabel = (side, words) => `${side === 'left' ? 'Left' : 'Right'} ${words}`;
