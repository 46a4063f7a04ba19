import { within } from '../rules/bands.js';
import {
  hipOverKnee,
  hipsOverKnees,
  kneeBentAtLeast,
  kneeOverAnkle,
  kneeStraight,
  kneeTracking,
} from '../rules/legs.js';
import {
  chestCentred,
  chestInLine,
  chestOpen,
  chestSquare,
  chestUpright,
  hipsLevel,
  shouldersLevel,
} from '../rules/trunk.js';
import { KNEELING_LEG, OVERHEAD_ARM, SIDE_ON } from '../shapes.js';

export default [
  {
    family: 'low-lunge',
    oneSided: true,
    name: 'Low Lunge',
    sanskritName: 'Anjaneyasana',
    instruction:
      'From kneeling, step your left foot forward. Let your hips ease ahead, and reach up.',
    easierOption: 'Keep your hips back, and lower your arms if you like.',
    caution: 'Pad your back knee if it is tender.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 8 },
      chest: { lean: -12 },
      head: { lean: -8 },
      leftLeg: { lift: 103, bend: 111, planted: 0 },
      rightLeg: { lift: -41, bend: 48, point: 62 },
      arms: { lift: 196 },
    },
    easier: {
      chest: { lean: 4 },
      leftLeg: { lift: 91, bend: 91, planted: 0 },
      rightLeg: { lift: -14, bend: 75, point: 62 },
      arms: OVERHEAD_ARM,
    },
    rules: [
      chestUpright([-34, 20]),
      chestCentred(),
      hipsLevel(within(14)),
      kneeBentAtLeast('left', 55),
      kneeOverAnkle('left', 28),
      kneeTracking('left'),
    ],
  },
  {
    family: 'gate',
    oneSided: true,
    name: 'Gate',
    sanskritName: 'Parighasana',
    instruction:
      'Kneel, and stretch your left leg out to the side. Reach your right arm up and over it.',
    easierOption: 'A small lean is plenty.',
    caution: 'Pad your knee if it is tender.',
    posture: {
      pelvis: { side: 8 },
      chest: { side: 42 },
      leftLeg: { lift: 62, out: 88, roll: 80, planted: 80 },
      rightLeg: KNEELING_LEG,
      leftArm: { lift: 18, out: 80, roll: 70, bend: 20 },
      rightArm: { lift: 212, out: 90, roll: 90, bend: 24 },
      view: { from: 22 },
    },
    easier: {
      chest: { side: 18 },
      rightArm: { lift: 185, out: 90, roll: 90, bend: 20 },
      leftArm: { lift: 12, out: 80, roll: 70, bend: 20 },
    },
    rules: [
      chestInLine([-34, 30]),
      chestOpen([-34, 24]),
      hipOverKnee('right'),
      kneeStraight('left', 34),
    ],
  },
  {
    family: 'camel',
    name: 'Supported Camel',
    sanskritName: 'Ustrasana',
    instruction:
      'Kneel tall, with your hands on your lower back. Lift your chest, and arch gently.',
    easierOption: 'Stay nearly upright, and look ahead.',
    caution: 'Come up if your back pinches or you feel dizzy.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: -8 },
      chest: { lean: -48 },
      head: { lean: -14 },
      legs: { lift: -8, bend: 81, point: 62 },
      arms: { lift: -35, bend: 118, point: 64 },
    },
    easier: {
      pelvis: { lean: -2 },
      chest: { lean: -20 },
      head: { lean: 12 },
      arms: { lift: -53, bend: 109, point: 47 },
    },
    rules: [
      shouldersLevel(within(16)),
      hipsLevel(within(12)),
      chestSquare(within(24)),
      hipsOverKnees(),
    ],
  },
];
