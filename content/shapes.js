// Pieces of posture that several poses share. docs/content.md explains the angles.

export const SIDE_ON = { from: 90 };

export const STANDING_LEG = { planted: 12 };
export const SOFT_STANDING_LEG = { lift: 7, bend: 12, planted: 12 };
export const KNEELING_LEG = { bend: 90, point: 62 };
export const CROSSED_LEG = { lift: 100, out: 37, roll: 117, bend: 139, point: 47 };
export const PRONE_LEG = { lift: -84, bend: 6, point: 62 };
export const SUPINE_LEG = { lift: 86, point: 25 };
export const SUPINE_BENT_LEG = { lift: 134, bend: 105, planted: 0 };

export const OVERHEAD_ARM = { lift: 186 };
export const SUPPORTING_ARM = { planted: 0 };
export const SUPINE_ARM = { lift: 80, out: 12, bend: 6 };
export const HAND_ON_HIP = { lift: 51, out: 115, roll: -58, bend: 104, point: -4 };
export const HAND_ON_KNEE = { lift: 16, out: 52, roll: 17, bend: 69, point: 15 };

export const ON_BACK = {
  view: SIDE_ON,
  trunk: { lean: -92 },
  head: { lean: 11 },
  arms: SUPINE_ARM,
};
