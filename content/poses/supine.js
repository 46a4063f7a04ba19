import { around, within } from '../rules/bands.js';
import { kneeBent, kneeOverAnkle, kneeTracking, legGrounded } from '../rules/legs.js';
import { both } from '../rules/sides.js';
import { hipsGrounded, hipsLevel, shouldersGrounded } from '../rules/trunk.js';
import { ON_BACK, SUPINE_LEG } from '../shapes.js';

export default [
  {
    family: 'bridge',
    name: 'Bridge',
    sanskritName: 'Setu Bandha Sarvangasana',
    instruction:
      'Lie on your back, knees bent, feet hip-width apart. Press down, and lift your hips.',
    easierOption: 'A small lift is enough.',
    caution: 'Keep your head still, looking up.',
    posture: {
      ...ON_BACK,
      pelvis: { lean: -112 },
      chest: { lean: -124 },
      head: { lean: 58 },
      legs: { lift: 112, bend: 108, planted: 0 },
      arms: { lift: 83, out: 8, bend: 4 },
    },
    easier: {
      trunk: { lean: -104 },
      head: { lean: 31 },
      legs: { lift: 128, bend: 116, planted: 0 },
      arms: { lift: 84, out: 8, bend: 4 },
    },
    rules: [
      hipsLevel(),
      shouldersGrounded,
      ...both(kneeTracking, [-20, 17]),
      ...both(kneeOverAnkle, 32),
    ],
  },
  {
    family: 'knees-to-chest',
    name: 'Knees to Chest',
    sanskritName: 'Apanasana',
    instruction: 'Lie on your back, and hug both knees softly in.',
    easierOption: 'Hold behind your thighs instead.',
    posture: {
      ...ON_BACK,
      pelvis: { lean: -104 },
      legs: { lift: 230, bend: 142, point: 40 },
      arms: { lift: 118, bend: 26, point: -15 },
      head: { lean: 12 },
    },
    easier: {
      pelvis: { lean: -96 },
      legs: { lift: 200, bend: 118, point: 30 },
      arms: { lift: 91, bend: 74 },
      head: { lean: 12 },
    },
    rules: [hipsGrounded(within(19)), shouldersGrounded],
  },
  {
    family: 'reclined-leg-stretch',
    oneSided: true,
    name: 'Reclined Leg Stretch',
    sanskritName: 'Supta Padangusthasana',
    instruction: 'Lie on your back. Raise your left leg, and hold behind the thigh.',
    easierOption: 'Bend the raised knee as much as you like.',
    caution: 'Ease off if you feel tingling.',
    posture: {
      ...ON_BACK,
      leftLeg: { lift: 186, bend: 3 },
      rightLeg: SUPINE_LEG,
      arms: { lift: 92, bend: 58 },
    },
    easier: { leftLeg: { lift: 178, bend: 45 } },
    rules: [hipsGrounded(), shouldersGrounded, legGrounded('right', around(90, 28))],
  },
  {
    family: 'supine-twist',
    oneSided: true,
    name: 'Lying Twist',
    sanskritName: 'Supta Matsyendrasana',
    instruction: 'Lie on your back, arms wide. Bend your knees, and let them sink to the left.',
    easierOption: 'Rest your knees on a cushion.',
    caution: 'Keep it small if your back is sore.',
    posture: {
      view: { from: 90, above: 24 },
      pelvis: { lean: -96, turn: 58 },
      chest: { lean: -96, turn: 4 },
      head: { lean: 5, turn: -50 },
      leftLeg: { lift: 87, out: 78, roll: 165, bend: 96, point: 30 },
      rightLeg: { lift: 82, out: -66, roll: -151, bend: 88, point: 30 },
      arms: { lift: 84, out: 90 },
    },
    easier: {
      pelvis: { lean: -96, turn: 40 },
      chest: { lean: -96, turn: 4 },
      head: { lean: 9, turn: -50 },
      arms: { lift: 85, out: 90 },
      leftLeg: { lift: 98, out: 78, roll: 155, bend: 96, point: 30 },
      rightLeg: { lift: 97, out: -66, roll: -138, bend: 88, point: 30 },
    },
    rules: [
      // Pressing the shoulder down would deepen the twist, so the knees come up instead.
      {
        ...shouldersGrounded,
        band: [-28, 17],
        below: 'Raise your knees until your right shoulder settles.',
      },
      kneeBent('right', [40, 150]),
    ],
  },
];
