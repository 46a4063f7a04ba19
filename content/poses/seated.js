import { within } from '../rules/bands.js';
import {
  backLong,
  chestCentred,
  chestUpright,
  hipsGrounded,
  shouldersLevel,
  shouldersLevelInFold,
  sittingTall,
} from '../rules/trunk.js';
import { CROSSED_LEG, HAND_ON_KNEE, SIDE_ON } from '../shapes.js';

const SEATED_PELVIS = { lean: -8 };
const LONG_LEG = { lift: 87, point: 8 };
const EASED_LONG_LEG = { lift: 105, bend: 36, point: 15 };
const SITTING_UP = [chestUpright([-15, 17]), chestCentred(), sittingTall, hipsGrounded(within(12))];

export default [
  {
    family: 'easy-seat',
    name: 'Easy Seat',
    sanskritName: 'Sukhasana',
    instruction: 'Sit cross-legged, hands on your knees. Grow tall, and breathe slowly.',
    easierOption: 'Let your knees stay high, or sit on a cushion.',
    posture: { pelvis: SEATED_PELVIS, chest: { lean: 2 }, legs: CROSSED_LEG, arms: HAND_ON_KNEE },
    easier: {
      pelvis: { lean: -20 },
      legs: { lift: 110, out: 35, roll: 113, bend: 145, point: 39 },
      arms: { lift: 24, out: 52, roll: 17, bend: 75, point: 15 },
    },
    rules: SITTING_UP,
  },
  {
    family: 'seated-twist',
    oneSided: true,
    name: 'Seated Twist',
    sanskritName: 'Parivrtta Sukhasana',
    instruction:
      'Sit cross-legged. Take your right hand to your left knee, and turn gently to the left.',
    easierOption: 'A small turn is plenty.',
    caution: 'Don’t pull with your arms.',
    posture: {
      pelvis: SEATED_PELVIS,
      chest: { turn: 38 },
      head: { turn: 42 },
      legs: CROSSED_LEG,
      leftArm: { lift: 34, out: 112, point: 25 },
      rightArm: { lift: 49, out: -76, roll: -4, bend: 34, point: -10 },
    },
    easier: { pelvis: { lean: -18 }, chest: { turn: 20 } },
    rules: [chestUpright(within(17)), chestCentred(14), sittingTall, hipsGrounded(within(13))],
  },
  {
    family: 'bound-angle',
    name: 'Butterfly',
    sanskritName: 'Baddha Konasana',
    instruction: 'Sit tall with the soles of your feet together, and let your knees fall open.',
    easierOption: 'Slide your feet further away.',
    caution: 'Never press your knees down.',
    posture: {
      view: { above: 8 },
      pelvis: SEATED_PELVIS,
      chest: { lean: 9 },
      head: { lean: -9 },
      legs: { lift: 111, out: 58, roll: 131, bend: 148, point: 4 },
      arms: { lift: 22, out: 75, roll: -43, bend: 67, point: -12 },
    },
    easier: {
      pelvis: { lean: -20 },
      legs: { lift: 104, out: 54, roll: 129, bend: 125, point: 21 },
      arms: { lift: 34, out: 21, roll: -49, bend: 36, point: -1 },
    },
    rules: [chestUpright([-14, 26]), chestCentred(), sittingTall, hipsGrounded(within(12))],
  },
  {
    family: 'staff',
    name: 'Staff',
    sanskritName: 'Dandasana',
    instruction: 'Sit tall with your legs out in front, and your hands beside your hips.',
    easierOption: 'Bend your knees a little, or sit on a cushion.',
    posture: {
      view: SIDE_ON,
      pelvis: SEATED_PELVIS,
      chest: { lean: 1 },
      legs: LONG_LEG,
      arms: { lift: -7, planted: 0 },
    },
    easier: { pelvis: { lean: -20 }, legs: EASED_LONG_LEG },
    rules: [chestUpright([-19, 17]), chestCentred(), sittingTall, hipsGrounded(within(12))],
  },
  {
    family: 'seated-fold',
    name: 'Seated Forward Fold',
    sanskritName: 'Paschimottanasana',
    instruction:
      'Sit with your legs out in front. Fold from your hips, and rest your hands where they land.',
    easierOption: 'Bend your knees, and stay higher.',
    caution: 'Stay upright if your back is sore.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 22 },
      chest: { lean: 58 },
      head: { lean: 6 },
      legs: LONG_LEG,
      arms: { lift: 37, bend: 36 },
    },
    easier: {
      pelvis: { lean: -8 },
      chest: { lean: 28 },
      legs: EASED_LONG_LEG,
      arms: { lift: 40, bend: 30 },
    },
    rules: [shouldersLevelInFold(), hipsGrounded(within(14))],
  },
  {
    family: 'boat',
    name: 'Boat',
    sanskritName: 'Navasana',
    instruction: 'Sit and lean back a little. Lift your legs, and reach your arms forward.',
    easierOption: 'Bend your knees, and hold behind your thighs.',
    caution: 'If your back strains, lower your feet and ignore my cues.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: -42 },
      chest: { lean: -27 },
      head: { lean: 20 },
      legs: { lift: 138, bend: 6, point: 50 },
      arms: { lift: 88 },
    },
    easier: { legs: { lift: 138, bend: 56, point: 40 }, arms: { lift: 41, bend: 62 } },
    rules: [
      {
        angle: 'chestForwardLean',
        band: [-52, -2],
        label: 'Chest angle',
        aim: 'Lean back a little, with your chest lifted.',
        below: 'Lift your chest a little higher.',
        above: 'Lean your chest back a little.',
      },
      backLong(52, 'Broaden your chest and flatten your back.'),
      shouldersLevel(within(14)),
      {
        angle: 'leftThighTilt',
        band: [110, 168],
        label: 'Knee height',
        aim: 'Hold your knees at a steady height.',
        below: 'Lift both knees a little higher.',
        above: 'Lower both knees, away from your chest.',
      },
    ],
  },
];
