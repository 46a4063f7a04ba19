import { within } from '../rules/bands.js';
import { kneeStraight, kneeTracking } from '../rules/legs.js';
import { both } from '../rules/sides.js';
import { backLong, hipsLevel, shouldersLevelInFold } from '../rules/trunk.js';
import { SIDE_ON } from '../shapes.js';

export default [
  {
    family: 'forward-fold',
    name: 'Standing Forward Fold',
    sanskritName: 'Uttanasana',
    instruction: 'Stand with soft knees. Fold from your hips, and let your head hang.',
    easierOption: 'Bend your knees, and rest your hands on your shins.',
    caution: 'Stay higher if you feel dizzy or your back is sore.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 112 },
      chest: { lean: 156 },
      head: { lean: 14 },
      legs: { lift: 4, bend: 6, planted: 0 },
      arms: { lift: -10, bend: 14, planted: 0 },
    },
    easier: {
      pelvis: { lean: 85 },
      chest: { lean: 125 },
      legs: { lift: 28, bend: 40, planted: 0 },
      arms: { lift: -58, bend: 63 },
    },
    rules: [hipsLevel(), shouldersLevelInFold(), ...both(kneeTracking, [-20, 16])],
  },
  {
    family: 'half-lift',
    name: 'Halfway Lift',
    sanskritName: 'Ardha Uttanasana',
    instruction:
      'Stand with your hands on your shins. Reach your chest forward until your back is long and flat.',
    easierOption: 'Bend your knees, and rest your hands on your thighs.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 84 },
      chest: { lean: 92 },
      head: { lean: -8 },
      legs: { lift: 7, bend: 7, planted: 0 },
      arms: { lift: -38, point: -20 },
    },
    easier: {
      pelvis: { lean: 55 },
      chest: { lean: 66 },
      legs: { lift: 24, bend: 32, planted: 0 },
      arms: { lift: -47, bend: 51 },
    },
    rules: [
      backLong(45, 'Soften your knees and flatten your back.'),
      hipsLevel(),
      shouldersLevelInFold(),
      ...both(kneeTracking, [-20, 16]),
    ],
  },
  {
    family: 'pyramid',
    oneSided: true,
    name: 'Pyramid',
    sanskritName: 'Parsvottanasana',
    instruction:
      'Stand with your left foot a stride ahead. Face your hips forward, and fold over that leg.',
    easierOption: 'Soften your front knee, and stop halfway.',
    caution: 'Ease off if the back of your thigh pulls sharply.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 86 },
      chest: { lean: 122 },
      head: { lean: 8 },
      leftLeg: { lift: 32, bend: 4, planted: 0 },
      rightLeg: { lift: -30, planted: 35 },
      arms: { lift: -2, bend: 15, point: -30 },
    },
    easier: {
      pelvis: { lean: 66 },
      chest: { lean: 88 },
      leftLeg: { lift: 40, bend: 24, planted: 0 },
      arms: { lift: -46, bend: 67 },
    },
    rules: [
      hipsLevel(within(19)),
      shouldersLevelInFold(within(19)),
      kneeStraight('right', 32),
      kneeTracking('left', within(20)),
    ],
  },
];
