import { armLevel, armRaised } from '../rules/arms.js';
import { around, within } from '../rules/bands.js';
import { hipsSquare, kneeBent, kneeOverAnkle, kneeStraight, kneeTracking } from '../rules/legs.js';
import {
  chestCentred,
  chestFacingSideways,
  chestInLine,
  chestOpen,
  chestUpright,
  hipsLevel,
} from '../rules/trunk.js';
import { OVERHEAD_ARM, SIDE_ON } from '../shapes.js';

const FRONT_KNEE = [kneeBent('left', around(70, 34)), kneeOverAnkle('left'), kneeTracking('left')];

const WIDE_LUNGE = {
  leftLeg: { lift: 71, out: 85, roll: 85, bend: 70, planted: 85 },
  rightLeg: { lift: 48, out: 90, planted: 25 },
};
const SHORT_WIDE_LUNGE = {
  leftLeg: { lift: 50, out: 85, roll: 85, bend: 50, planted: 85 },
  rightLeg: { lift: 33, out: 90, planted: 25 },
};

export default [
  {
    family: 'high-lunge',
    oneSided: true,
    name: 'High Lunge',
    sanskritName: 'Ashta Chandrasana',
    instruction: 'Step your right foot far back, heel lifted. Bend your left knee, and reach up.',
    easierOption: 'Shorten your stance, and soften your back knee.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 12, turn: -4 },
      chest: { lean: -6 },
      leftLeg: { lift: 72, bend: 74, planted: 0 },
      rightLeg: { lift: -52, bend: 14, point: 5 },
      arms: OVERHEAD_ARM,
    },
    easier: {
      leftLeg: { lift: 50, bend: 52, planted: 0 },
      rightLeg: { lift: -26, bend: 36, point: 5 },
    },
    rules: [chestUpright([-24, 16]), hipsLevel(within(13)), ...FRONT_KNEE, hipsSquare([-30, 24])],
  },
  {
    family: 'warrior-1',
    oneSided: true,
    name: 'Warrior One',
    sanskritName: 'Virabhadrasana I',
    instruction:
      'Step your right foot back, heel down. Bend your left knee, and reach your arms up.',
    easierOption: 'For less effort, shorten your stance.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 12, turn: -14 },
      chest: { lean: -6, turn: -4 },
      head: { lean: -10 },
      leftLeg: { lift: 72, bend: 72, planted: 0 },
      rightLeg: { lift: -48, roll: 20, bend: 4, planted: 45 },
      arms: OVERHEAD_ARM,
    },
    easier: {
      leftLeg: { lift: 50, bend: 50, planted: 0 },
      rightLeg: { lift: -33, roll: 20, bend: 4, planted: 45 },
    },
    rules: [chestUpright([-24, 15]), chestCentred(), ...FRONT_KNEE, kneeStraight('right', 30)],
  },
  {
    family: 'warrior-2',
    oneSided: true,
    name: 'Warrior Two',
    sanskritName: 'Virabhadrasana II',
    instruction:
      'Step wide, turn your left foot out and bend that knee. Reach your arms out level.',
    easierOption: 'For less effort, shorten your stance.',
    posture: {
      pelvis: { lean: 6, side: 5, turn: 14 },
      head: { turn: 80 },
      ...WIDE_LUNGE,
      arms: { lift: 91, out: 90 },
    },
    easier: SHORT_WIDE_LUNGE,
    rules: [chestCentred(), chestUpright(within(15)), ...FRONT_KNEE, armLevel('right')],
  },
  {
    family: 'reverse-warrior',
    oneSided: true,
    name: 'Reverse Warrior',
    sanskritName: 'Viparita Virabhadrasana',
    instruction:
      'Feet wide, left knee bent. Rest your right hand on your back leg, and sweep your left arm up.',
    easierOption: 'Shorten your stance, and stay more upright.',
    posture: {
      pelvis: { side: -6, turn: 14 },
      chest: { lean: -4, side: -34 },
      head: { turn: 65, side: -8 },
      ...WIDE_LUNGE,
      rightLeg: { lift: 50, out: 90, planted: 25 },
      leftArm: { lift: 196, out: 90, roll: 90, bend: 25 },
      rightArm: { lift: 8, out: 80, roll: 80, bend: 14 },
    },
    easier: { pelvis: { side: 5, turn: 14 }, chest: { side: -14 }, ...SHORT_WIDE_LUNGE },
    rules: [chestInLine([-34, 22]), hipsLevel([-20, 24]), ...FRONT_KNEE, armRaised('left', 55)],
  },
  {
    family: 'side-angle',
    oneSided: true,
    name: 'Side Angle',
    sanskritName: 'Utthita Parsvakonasana',
    instruction:
      'Feet wide, left knee bent. Rest your left forearm on your thigh, and reach your right arm over.',
    easierOption: 'Stay higher, with your hand on your thigh.',
    posture: {
      pelvis: { side: 42, turn: 14 },
      chest: { side: 55 },
      head: { turn: -30 },
      leftLeg: { lift: 79, out: 85, roll: 85, bend: 79, planted: 85 },
      rightLeg: { lift: 45, out: 90, planted: 25 },
      leftArm: { lift: 24, out: 8, roll: -48, bend: 78, point: 10 },
      rightArm: { lift: 232, out: 90, roll: 90, bend: 4 },
    },
    easier: {
      pelvis: { side: 28, turn: 14 },
      chest: { side: 42 },
      leftLeg: { lift: 58, out: 85, roll: 85, bend: 56, planted: 85 },
      rightLeg: { lift: 32, out: 90, planted: 25 },
      leftArm: { lift: 51, out: 121, roll: -58, bend: 90, point: -3 },
    },
    rules: [
      chestFacingSideways,
      chestOpen([-50, 18]),
      kneeBent('left', around(76, 36)),
      kneeOverAnkle('left'),
      kneeTracking('left'),
      kneeStraight('right'),
    ],
  },
  {
    family: 'triangle',
    oneSided: true,
    name: 'Triangle',
    sanskritName: 'Utthita Trikonasana',
    instruction:
      'Feet wide, legs long, left foot turned out. Take your left hand to your shin, and your right arm up.',
    easierOption: 'Stay higher, with your hand on your thigh.',
    caution: 'Look down if your neck is tender.',
    posture: {
      pelvis: { side: 61, turn: 14 },
      chest: { side: 74 },
      head: { turn: -40 },
      leftLeg: { lift: 44, out: 88, roll: 88, bend: 5, planted: 85 },
      rightLeg: { lift: 26, out: 90, planted: 25 },
      leftArm: { lift: 9, out: 55 },
      rightArm: { lift: 180, out: 90 },
    },
    easier: {
      pelvis: { side: 34, turn: 14 },
      chest: { side: 52 },
      leftLeg: { lift: 42, out: 88, roll: 88, bend: 14, planted: 85 },
      rightLeg: { lift: 23, out: 90, planted: 25 },
      rightArm: { lift: 165, out: 90 },
      leftArm: { lift: 4, out: 60, bend: 8 },
    },
    rules: [
      chestFacingSideways,
      chestOpen([-50, 18]),
      kneeStraight('right'),
      kneeTracking('left', within(22)),
      armRaised('right', 36),
    ],
  },
];
