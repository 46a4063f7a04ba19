import { armLevel, elbowStraight, shoulderOver, shouldersOver } from '../rules/arms.js';
import { around, within } from '../rules/bands.js';
import { hipsOverKnees, legLifted } from '../rules/legs.js';
import { both } from '../rules/sides.js';
import { backLong, hipsLevel, shouldersLevel, shouldersLevelInFold } from '../rules/trunk.js';
import { KNEELING_LEG, SIDE_ON, SUPPORTING_ARM } from '../shapes.js';

const ON_ALL_FOURS = {
  view: SIDE_ON,
  trunk: { lean: 80 },
  legs: KNEELING_LEG,
  arms: SUPPORTING_ARM,
};
const STEADY_BASE = [hipsLevel(), shouldersLevel(), hipsOverKnees(), shouldersOver('wrist')];

export default [
  {
    family: 'tabletop',
    name: 'Tabletop',
    sanskritName: 'Bharmanasana',
    instruction: 'Come onto hands and knees, wrists under shoulders, with a flat back.',
    easierOption: 'For tender wrists, walk your hands a little forward.',
    posture: ON_ALL_FOURS,
    easier: { trunk: { lean: 80 }, arms: { lift: 13, planted: 0 } },
    rules: [backLong(34), hipsLevel(), shouldersLevel(), hipsOverKnees(), shouldersOver('wrist')],
  },
  {
    family: 'cat',
    name: 'Cat',
    sanskritName: 'Marjaryasana',
    instruction: 'On hands and knees, round your back, and let your head drop.',
    easierOption: 'A small curve is enough.',
    posture: { ...ON_ALL_FOURS, pelvis: { lean: 42 }, chest: { lean: 112 }, head: { lean: 38 } },
    easier: { pelvis: { lean: 60 }, chest: { lean: 98 } },
    rules: STEADY_BASE,
  },
  {
    family: 'cow',
    name: 'Cow',
    sanskritName: 'Bitilasana',
    instruction: 'On hands and knees, let your belly soften down, and look gently ahead.',
    easierOption: 'Keep looking down if your neck prefers it.',
    posture: { ...ON_ALL_FOURS, pelvis: { lean: 106 }, chest: { lean: 57 }, head: { lean: -36 } },
    easier: { pelvis: { lean: 93 }, chest: { lean: 68 }, head: {} },
    rules: STEADY_BASE,
  },
  {
    family: 'bird-dog',
    oneSided: true,
    name: 'Balancing Table',
    sanskritName: 'Dandayamana Bharmanasana',
    instruction: 'On hands and knees, reach your left leg back and your right arm forward.',
    easierOption: 'For balance, keep your back toes on the mat.',
    posture: {
      ...ON_ALL_FOURS,
      pelvis: { lean: 83 },
      chest: { lean: 76 },
      leftLeg: { lift: -90, point: 55 },
      rightArm: { lift: 94 },
    },
    easier: { leftLeg: { lift: -69 } },
    rules: [
      hipsLevel([-16, 20]),
      shouldersLevel(within(19)),
      backLong(32),
      legLifted('left', [52, 112]),
      armLevel('right', around(92, 28)),
      shoulderOver('left', 'wrist'),
    ],
  },
  {
    family: 'puppy',
    name: 'Puppy',
    sanskritName: 'Uttana Shishosana',
    instruction:
      'From hands and knees, walk your hands forward and let your chest soften. Keep your hips high.',
    easierOption: 'Stay up on your forearms.',
    caution: 'Ease off if your shoulders pinch.',
    posture: {
      ...ON_ALL_FOURS,
      pelvis: { lean: 126 },
      chest: { lean: 124 },
      head: { lean: -26 },
      arms: { lift: 56, bend: 28, planted: 0 },
    },
    easier: { trunk: { lean: 111 }, arms: { lift: 20, bend: 68, planted: 0 } },
    rules: [hipsLevel(), shouldersLevelInFold(), hipsOverKnees(28)],
  },
  {
    family: 'downward-dog',
    name: 'Downward Dog',
    sanskritName: 'Adho Mukha Svanasana',
    instruction: 'From hands and knees, tuck your toes, and lift your hips up and back.',
    easierOption: 'Bend your knees, and let your heels lift.',
    caution: 'If you’re dizzy or your wrists hurt, rest and ignore my cues.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 124 },
      chest: { lean: 142 },
      head: { lean: 8 },
      legs: { lift: -34, bend: 3, planted: 0 },
      arms: { lift: 45, planted: 0 },
    },
    easier: {
      pelvis: { lean: 116 },
      chest: { lean: 138 },
      legs: { lift: -20, bend: 44, point: -12 },
      arms: { lift: 37, planted: 0 },
    },
    rules: [
      backLong(50, 'Bend your knees and flatten your back.'),
      hipsLevel(),
      shouldersLevelInFold(within(16)),
      ...both(elbowStraight),
    ],
  },
];
