import { shouldersOver } from '../rules/arms.js';
import { kneeStraight, legGrounded } from '../rules/legs.js';
import { both } from '../rules/sides.js';
import { backLong, hipsGrounded, hipsLevel, shouldersLevel } from '../rules/trunk.js';
import { PRONE_LEG, SIDE_ON, SUPPORTING_ARM } from '../shapes.js';

const bodyLine = (band) => ({
  angle: 'chestForwardLean',
  band,
  label: 'Body in one line',
  aim: 'Keep your hips in line with your shoulders.',
  below: 'Lift your hips in line with your shoulders.',
  above: 'Lower your hips in line with your shoulders.',
});

const GROUNDED_BACKBEND = [shouldersLevel(), hipsGrounded(), ...both(legGrounded)];

export default [
  {
    family: 'plank',
    name: 'Plank',
    sanskritName: 'Phalakasana',
    instruction: 'Hands under your shoulders, step your feet back into one long line.',
    easierOption: 'For less effort, lower your knees.',
    caution: 'If your wrists or lower back hurt, rest and ignore my cues.',
    posture: { view: SIDE_ON, trunk: { lean: 75 }, legs: { lift: -72 }, arms: SUPPORTING_ARM },
    easier: { trunk: { lean: 66 }, legs: { lift: -39, bend: 50, point: 62 } },
    rules: [bodyLine([53, 97]), backLong(29), hipsLevel(), shouldersOver('wrist')],
  },
  {
    family: 'forearm-plank',
    name: 'Forearm Plank',
    sanskritName: 'Makara Adho Mukha Svanasana',
    instruction: 'Elbows under your shoulders, step your feet back into one long line.',
    easierOption: 'For less effort, lower your knees.',
    caution: 'If your lower back hurts, rest and ignore my cues.',
    posture: {
      view: SIDE_ON,
      trunk: { lean: 86 },
      legs: { lift: -82, point: -6 },
      arms: { bend: 88, planted: 0 },
    },
    easier: { trunk: { lean: 82 }, legs: { lift: -60, bend: 29, point: 62 } },
    rules: [bodyLine([68, 108]), backLong(29), hipsLevel(), shouldersOver('elbow')],
  },
  {
    family: 'sphinx',
    name: 'Sphinx',
    sanskritName: 'Salamba Bhujangasana',
    instruction: 'Lie on your front, and prop yourself on your forearms. Let your legs be heavy.',
    easierOption: 'Slide your elbows forward to come lower.',
    caution: 'Come down if your lower back pinches.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 80 },
      chest: { lean: 45 },
      head: { lean: -32 },
      legs: PRONE_LEG,
      arms: { lift: 6, bend: 82, planted: 0 },
    },
    easier: { pelvis: { lean: 84 }, chest: { lean: 60 }, arms: { lift: 42, bend: 46, planted: 0 } },
    rules: GROUNDED_BACKBEND,
  },
  {
    family: 'cobra',
    name: 'Cobra',
    sanskritName: 'Bhujangasana',
    instruction:
      'Lie on your front, hands under your shoulders. Keep your hips down, and gently lift your chest.',
    easierOption: 'Stay low, with little weight in your hands.',
    caution: 'Come down if your lower back pinches.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 68 },
      chest: { lean: 26 },
      head: { lean: -26 },
      legs: PRONE_LEG,
      arms: { lift: -23, bend: 83, planted: 0 },
    },
    easier: {
      pelvis: { lean: 84 },
      chest: { lean: 58 },
      arms: { lift: -84, bend: 120, planted: 0 },
    },
    rules: GROUNDED_BACKBEND,
  },
  {
    family: 'locust',
    name: 'Locust',
    sanskritName: 'Salabhasana',
    instruction:
      'Lie on your front, arms by your sides. Float your chest, arms and legs off the mat.',
    easierOption: 'Leave your legs down, and lift only your chest.',
    caution: 'Come down if your lower back pinches.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 90 },
      chest: { lean: 58 },
      head: { lean: -14 },
      legs: { lift: -102, bend: 6, point: 62 },
      arms: { lift: -92 },
    },
    easier: { pelvis: { lean: 86 }, chest: { lean: 72 }, legs: PRONE_LEG },
    rules: [shouldersLevel(), hipsGrounded(), ...both(kneeStraight, 40)],
  },
];
