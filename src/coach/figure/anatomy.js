// The figure's build, in centimetres. A part is a row of ellipsoids with a skin drawn round them.
// Each is [x, y, z of its centre, then its three radii], in its bone's axes: forward, left and up.

export const LIMB_LENGTHS = { leg: [42, 40], arm: [29, 24.5] };
export const HIP_HALF_WIDTH = 8.2;
export const SHOULDER = { halfWidth: 15.2, forward: -0.8, ridesUp: 2.5, ridesIn: 1.6 };

/** From the hips up: each link's length, and how far it follows the chest rather than the pelvis. */
export const SPINE = [
  { name: 'hips', length: 0, follow: 0 },
  { name: 'belly', length: 9, follow: 0.05 },
  { name: 'waist', length: 9, follow: 0.35 },
  { name: 'ribs', length: 9, follow: 0.7 },
  { name: 'breast', length: 9, follow: 0.95 },
  { name: 'shoulders', length: 10, follow: 1 },
];
export const NECK = { base: 4, length: 8 };

const ball = (x, z, radius) => [x, 0, z, radius, radius, radius];

/** Each garment's ellipsoids, by the link of the spine that carries them. */
export const TORSO = {
  leggings: [
    ['hips', [-1.1, 0, 0.3, 10.4, 16.6, 9.8]],
    ['belly', [0, 0, -1.5, 9.7, 15.3, 2]],
    ['belly', [0.2, 0, 3.4, 8.9, 13.3, 0.6]],
  ],
  top: [
    ['belly', [0.2, 0, 3, 9.1, 13.6, 0.6]],
    ['waist', [0.5, 0, 1, 8.4, 12.1, 3]],
    ['ribs', [0.5, 0, 0, 9.2, 12.7, 4]],
    ['breast', [0.9, 0, -2.5, 10.4, 13.6, 4]],
    ['breast', [0.3, 0, 3.5, 9.7, 13.4, 4]],
    ['shoulders', [-1.1, 0, 3, 6.1, 11.8, 4.4]],
  ],
};

export const LIMB_FLESH = {
  leg: [
    [[-1.2, 0, -1, 9.7, 8.7, 8.8], ball(0.4, -14, 8.2), ball(0.4, -29, 6.5), ball(0, -42, 5.1)],
    [ball(0, 0, 5.1), ball(-0.8, -12, 5.2), ball(-0.3, -25, 3.9), [0, 0, -34, 3.1, 3.1, 0.4]],
    [
      [-1.8, 0, -3.1, 2.9, 2.7, 2.9],
      [9.5, 0, -4.1, 3, 4.1, 1.9],
      [15, 0, -4.8, 2.2, 3.4, 1.2],
    ],
  ],
  arm: [
    [ball(0, 0, 4.6), ball(0, -13, 4.2), ball(0, -29, 3.3)],
    [ball(0, 0, 3.3), ball(0, -8, 3.3), ball(0, -24.5, 2.1)],
    [ball(0, 0, 2.1), [0, 0, -6, 2.1, 3, 3], [-1, 0, -14, 1.1, 1.7, 2.2]],
  ],
};
/** Runs from the shin's bone on to the foot's. */
export const INSTEP = {
  shin: [ball(0, -32, 2.9), ball(0, -40, 2.7)],
  foot: [
    [-1.8, 0, -3.1, 2.8, 2.6, 2.8],
    [0.6, 0, -1, 3.6, 2.8, 3.6],
    [9.5, 0, -4.1, 3, 4, 1.8],
  ],
};

export const SHOULDER_FLESH = {
  arm: [ball(0, 0, 4.6), ball(0, -1.5, 4.5)],
  trunk: (outward) => [
    [-1, 0, 2.8, 4.4, 6, 5.4],
    [-0.8, outward * 9, -10, 4, 4, 4],
  ],
};
export const NECKLINE = [
  [-0.2, 0, 5.8, 4.4, 7, 1.8],
  [3.8, 0, 2.4, 2.8, 6.4, 5.2],
];
export const THROAT = [[-0.4, 0, 2.4, 4.6, 5.4, 1.5], ball(0, 5.4, 3.8), ball(0.3, 10, 4)];

const CROWN = [
  [1, 0, 10.2, 9.4, 8.5, 7.8],
  [-1.4, 0, 7.6, 7.4, 8, 7.2],
];
const BUN = [ball(-7.4, 15.6, 4), ball(-8.2, 16.8, 4.3)];
const CHEEKS = [
  [3.2, 0, 7.2, 6.6, 7, 7.2],
  [4.4, 0, 2.6, 5.2, 5.8, 5.4],
];
const JAW = [ball(2.6, 2.4, 3.4), [6.4, 0, 0, 2.4, 3, 2.5]];
const NOSE = [ball(8.2, 7.4, 1.2), ball(9.8, 4.4, 1.1)];
export const HEAD = { hair: [CROWN, BUN], face: [CHEEKS, JAW, NOSE] };
