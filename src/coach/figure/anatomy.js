// The figure's build, in centimetres. A part is a row of ellipsoids with a skin drawn round them.
// Each is [x, y, z of its centre, then its three radii], in its bone's axes: forward, left and up.

export const LIMB_LENGTHS = { leg: [42, 40], arm: [29, 25] };
export const HIP_HALF_WIDTH = 8.2;
export const SHOULDER_HALF_WIDTH = 15.5;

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

export const TORSO = {
  hips: [-1.2, 0, 0.5, 10.6, 16.6, 10],
  belly: [-0.2, 0, 0, 9.3, 14.6, 6],
  waist: [0.6, 0, 0, 8, 11.8, 5],
  ribs: [0.6, 0, 0, 9, 12.8, 5],
  breast: [1.2, 0, 0, 11, 14.2, 6],
  shoulders: [-0.6, 0, -0.5, 7.4, 15, 5.6],
};

const ball = (x, z, radius) => [x, 0, z, radius, radius, radius];

export const LIMB_FLESH = {
  leg: [
    [ball(-0.4, -1, 8.8), ball(0.4, -13, 8.3), ball(0.4, -29, 6.4), ball(0, -42, 5.1)],
    [ball(0, 0, 5.1), ball(-1, -12, 5.4), ball(-0.3, -26, 3.8), [0, 0, -35, 3.1, 3.1, 0.8]],
    [
      [-1.6, 0, -3.1, 3.4, 3, 3.4],
      [3.5, 0, -2.7, 4, 3.6, 3.8],
      [11, 0, -4.5, 3, 4.3, 2],
      [16, 0, -5.2, 2, 3.6, 1.3],
    ],
  ],
  arm: [
    [ball(0, -0.5, 4.7), ball(0, -8, 4.5), ball(0, -19, 3.8), ball(0, -29, 3.3)],
    [ball(0, 0, 3.3), ball(0, -7, 3.5), ball(0, -17, 2.6), ball(0, -25, 2.2)],
    [ball(0, 0, 2.2), [0, 0, -6, 2.2, 3.4, 3], [-0.8, 0, -14.5, 1.1, 2, 1.6]],
  ],
};
export const ANKLE = [ball(0, -33, 2.8), ball(0, -41, 2.9)];

export const THROAT = [ball(-0.6, -2, 5), ball(0, 3, 4), ball(0.3, 10, 4)];
export const HEAD = {
  face: [
    [3, 0, 8, 6.6, 6.9, 6],
    [3.6, 0, 3.6, 6.2, 6.3, 5],
    [6, 0, -0.6, 3, 3, 2.4],
  ],
  nose: [ball(8.4, 7, 0.9), ball(10, 4, 1.1)],
  hair: [
    [0.6, 0, 10.6, 9.6, 8.4, 7.6],
    [-2, 0, 6, 6.8, 7.6, 6],
  ],
  bun: [ball(-6.4, 16, 3.8), ball(-7.6, 18, 4.3)],
};
