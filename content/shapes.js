// Pieces of posture that several poses share. docs/content.md explains the angles.

export const SIDE_ON = { from: 90 };

export const STANDING_LEG = { planted: 12 };
export const SOFT_STANDING_LEG = { lift: 7, bend: 12, planted: 12 };
export const KNEELING_LEG = { bend: 89, point: 68 };
export const CROSSED_LEG = { lift: 96, out: 54, roll: 128, bend: 138, point: 40 };
export const PRONE_LEG = { lift: -85, bend: 3, point: 70 };
export const SUPINE_LEG = { lift: 85, point: 25 };
export const SUPINE_BENT_LEG = { lift: 134, bend: 105, planted: 0 };

export const OVERHEAD_ARM = { lift: 172 };
export const SUPPORTING_ARM = { planted: 0 };
export const SUPINE_ARM = { lift: 81, out: 12, bend: 6 };
export const HAND_AT_HEART = { lift: 24, out: 60, roll: -52, bend: 112, point: -20 };
export const HAND_ON_HIP = { lift: 38, out: 105, roll: -80, bend: 88 };
export const HAND_ON_KNEE = { lift: 14, out: 80, roll: 45, bend: 36, point: -20 };

export const ON_BACK = { view: SIDE_ON, trunk: { lean: -92 }, head: { lean: 6 }, arms: SUPINE_ARM };
