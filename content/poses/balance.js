import { armRaised, shoulderOver } from '../rules/arms.js';
import { within } from '../rules/bands.js';
import { kneeStraight, kneeTracking, legLifted } from '../rules/legs.js';
import {
  backLong,
  chestCentred,
  chestOpen,
  chestUpright,
  hipsLevel,
  shouldersLevel,
  shouldersLevelInFold,
  shouldersStacked,
} from '../rules/trunk.js';
import { HAND_ON_HIP, SIDE_ON, SOFT_STANDING_LEG, STANDING_LEG } from '../shapes.js';

export default [
  {
    family: 'knee-lift',
    oneSided: true,
    name: 'Standing Knee Lift',
    sanskritName: 'Eka Pada Tadasana',
    instruction:
      'Stand on your left leg, hands on your hips. Lift your right knee in front of you.',
    easierOption: 'Keep the knee low, or hold a wall.',
    posture: {
      view: { from: -62 },
      pelvis: { lean: -4, side: 2 },
      leftLeg: STANDING_LEG,
      rightLeg: { lift: 88, bend: 92, point: 25 },
      arms: HAND_ON_HIP,
    },
    easier: { rightLeg: { lift: 45, bend: 70, point: 25 } },
    rules: [
      chestUpright(),
      chestCentred(13),
      hipsLevel([-16, 11]),
      kneeStraight('left'),
      legLifted('right', [28, 128], 'knee'),
    ],
  },
  {
    family: 'tree',
    oneSided: true,
    name: 'Tree',
    sanskritName: 'Vrksasana',
    instruction:
      'Stand on your left leg. Rest your right foot on your calf or thigh, and join your palms.',
    easierOption: 'For balance, keep your right toes on the mat.',
    caution: 'Keep your foot off the knee itself.',
    posture: {
      pelvis: { side: 4 },
      leftLeg: { lift: -4, out: 90, planted: 12 },
      rightLeg: { lift: 66, out: 70, roll: 78, bend: 152, point: -1 },
      arms: { lift: 160, out: 90, roll: 90, bend: 78, point: 50 },
    },
    easier: {
      pelvis: { side: 1 },
      rightLeg: { lift: 28, out: 60, roll: 60, bend: 58, point: 30 },
    },
    rules: [hipsLevel([-18, 10]), chestCentred(), chestUpright([-20, 14]), kneeStraight('left')],
  },
  {
    family: 'warrior-3',
    oneSided: true,
    name: 'Warrior Three',
    sanskritName: 'Virabhadrasana III',
    instruction:
      'Stand on your left leg. Tip forward as your right leg lifts behind you, and reach ahead.',
    easierOption: 'Tip only part of the way, or hold a chair.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 82, turn: -5 },
      chest: { lean: 78 },
      leftLeg: { lift: 4, bend: 7, planted: 0 },
      rightLeg: { lift: -90, point: 50 },
      arms: { lift: 96 },
    },
    easier: { trunk: { lean: 50 }, leftLeg: SOFT_STANDING_LEG, rightLeg: { lift: -52, point: 40 } },
    rules: [
      hipsLevel([-24, 16]),
      shouldersLevelInFold(within(19)),
      backLong(34),
      kneeStraight('right', 30),
      legLifted('right', [34, 114]),
      kneeTracking('left'),
    ],
  },
  {
    family: 'half-moon',
    oneSided: true,
    name: 'Half Moon',
    sanskritName: 'Ardha Chandrasana',
    instruction:
      'Stand on your left leg, and take your left hand down. Lift your right leg, and open your right arm up.',
    easierOption: 'Rest your lower hand on a chair.',
    caution: 'Stay near a wall if you wobble.',
    posture: {
      pelvis: { side: 98, turn: 18 },
      chest: { side: 112, turn: 4 },
      leftLeg: { lift: 3, out: 90, roll: 90, bend: 6, planted: 88 },
      rightLeg: { lift: 93, out: 90, point: 55 },
      leftArm: { lift: 4, out: 90 },
      rightArm: { lift: 182, out: 90 },
    },
    easier: {
      pelvis: { side: 64, turn: 20 },
      chest: { side: 76, turn: 8 },
      rightLeg: { lift: 74, out: 90, point: 55 },
    },
    rules: [
      shouldersStacked(46),
      {
        ...shouldersStacked(58),
        angle: 'hipLevel',
        label: 'Stacked hips',
        aim: 'Keep one hip above the other.',
        above: 'Roll your right hip up above your left.',
      },
      legLifted('right', [56, 122]),
      kneeStraight('right', 32),
      kneeTracking('left'),
      armRaised('right', 38),
    ],
  },
  {
    family: 'dancer',
    oneSided: true,
    name: 'Dancer',
    sanskritName: 'Natarajasana',
    instruction:
      'Stand on your left leg, and hold your right foot behind you. Reach forward, and let the foot rise.',
    easierOption: 'Stay more upright, with a hand on a wall.',
    caution: 'Ease off if your lower back pinches.',
    posture: {
      view: { from: -90 },
      pelvis: { lean: 62, turn: -10 },
      chest: { lean: 30, turn: -8 },
      head: { lean: -22 },
      leftLeg: { lift: 3, bend: 6, planted: 0 },
      rightLeg: { lift: -97, bend: 97, point: 55 },
      leftArm: { lift: 122 },
      rightArm: { lift: -103, out: 4 },
    },
    easier: {
      pelvis: { lean: 30 },
      chest: { lean: 12 },
      rightLeg: { lift: -35, bend: 129, point: 55 },
      rightArm: { lift: -55, out: 4 },
    },
    rules: [
      hipsLevel([-30, 15]),
      shouldersLevel([-22, 18]),
      kneeStraight('left', 30),
      kneeTracking('left'),
    ],
  },
  {
    family: 'side-plank',
    oneSided: true,
    position: 'prone',
    name: 'Side Plank',
    sanskritName: 'Vasisthasana',
    instruction:
      'From a plank, roll onto your left hand and the edge of that foot. Reach your right arm up.',
    easierOption: 'Bring your left knee down to the mat.',
    caution: 'Come down if your wrist or shoulder hurts.',
    posture: {
      trunk: { side: 68 },
      leftLeg: { lift: -62, out: 90 },
      rightLeg: { lift: 56, out: 90 },
      leftArm: { lift: 6, out: 90, planted: 90 },
      rightArm: { lift: 174, out: 90 },
    },
    easier: {
      trunk: { side: 70 },
      leftLeg: { lift: -10, out: 90, bend: 89, point: 62 },
      rightLeg: { lift: 48, out: 90, planted: 20 },
    },
    rules: [
      {
        angle: 'chestSideLean',
        band: [50, 92],
        label: 'Lifted hips',
        aim: 'Make one line from your head to your feet.',
        below: 'Lift your hips away from the mat.',
        above: 'Lower your hips in line with your shoulders.',
      },
      chestOpen(within(28)),
      shoulderOver('left', 'wrist', 32),
      armRaised('right', 40),
    ],
  },
];
