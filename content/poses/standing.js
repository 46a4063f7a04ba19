import { chestCentred, chestUpright, hipsLevel, within } from '../rules/trunk.js';

export default [
  {
    family: 'mountain',
    name: 'Mountain',
    sanskritName: 'Tadasana',
    instruction: 'Stand tall, with your arms by your sides.',
    easierOption: 'Widen your feet if you feel unsteady.',
    posture: { legs: { planted: 15 }, arms: { lift: 9, out: 90 } },
    easier: { legs: { lift: 6, out: 90, planted: 15 } },
    rules: [chestUpright(within(11)), chestCentred(10), hipsLevel(within(10))],
  },
  {
    family: 'upward-salute',
    name: 'Upward Salute',
    sanskritName: 'Urdhva Hastasana',
    instruction: 'Stand tall, and sweep both arms overhead.',
    easierOption: 'If your shoulders are tight, take your arms wider.',
    posture: { legs: { planted: 15 }, arms: { lift: 170, out: 90, roll: 170 } },
    easier: { arms: { lift: 145, out: 90, roll: 150 } },
    rules: [chestUpright([-20, 12]), chestCentred(), hipsLevel()],
  },
  {
    family: 'chair',
    name: 'Chair',
    sanskritName: 'Utkatasana',
    instruction: 'Bend your knees, sit your hips back, and reach your arms up.',
    easierOption: 'For less effort, sit higher.',
    posture: {
      view: { from: -90 },
      pelvis: { lean: 36 },
      chest: { lean: 27 },
      legs: { lift: 58, bend: 86, planted: 0 },
      arms: { lift: 140 },
    },
    easier: { trunk: { lean: 18 }, legs: { lift: 30, bend: 48, planted: 0 } },
    rules: [chestCentred(14), hipsLevel(within(14))],
  },
  {
    family: 'warrior-2',
    oneSided: true,
    name: 'Warrior Two',
    sanskritName: 'Virabhadrasana II',
    instruction: 'Step wide, turn your left foot out and bend that knee. Reach your arms wide.',
    easierOption: 'For less effort, shorten your stance.',
    posture: {
      head: { turn: 80 },
      leftLeg: { lift: 68, out: 85, roll: 85, bend: 68, planted: 85 },
      rightLeg: { lift: 47, out: 90, planted: 10 },
      arms: { lift: 90, out: 90 },
    },
    easier: {
      leftLeg: { lift: 42, out: 85, roll: 85, bend: 42, planted: 85 },
      rightLeg: { lift: 30, out: 90, planted: 10 },
    },
    rules: [chestUpright(), chestCentred()],
  },
];
