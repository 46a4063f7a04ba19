import { ON_BACK, SIDE_ON, SUPINE_ARM, SUPINE_BENT_LEG, SUPINE_LEG } from '../shapes.js';

export default [
  {
    family: 'child',
    position: 'kneeling',
    name: 'Child’s Pose',
    sanskritName: 'Balasana',
    instruction: 'Kneel, sit back towards your heels, and rest your forehead down. Breathe slowly.',
    easierOption: 'Keep your hips higher, or rest your head on a cushion.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 70 },
      chest: { lean: 120 },
      head: { lean: -4 },
      legs: { lift: 62, bend: 151, point: 62 },
      arms: { lift: 60, bend: 23, planted: 0 },
    },
    easier: {
      pelvis: { lean: 84 },
      legs: { lift: 46, bend: 135, point: 62 },
      chest: { lean: 126 },
      arms: { lift: 57, bend: 26, planted: 0 },
    },
    rules: [],
  },
  {
    family: 'constructive-rest',
    position: 'supine',
    name: 'Bent-Knee Rest',
    sanskritName: 'Ardha Savasana',
    instruction:
      'Lie on your back with your knees bent and your feet flat. Feel your breath come and go.',
    easierOption: 'Let your knees lean together.',
    posture: { ...ON_BACK, legs: SUPINE_BENT_LEG },
    easier: { legs: { ...SUPINE_BENT_LEG, roll: -12 } },
    rules: [],
  },
  {
    family: 'corpse',
    position: 'supine',
    name: 'Final Rest',
    sanskritName: 'Savasana',
    instruction: 'Lie on your back, close your eyes, and let your whole body be heavy.',
    easierOption: 'If your lower back aches, bend your knees.',
    posture: {
      ...ON_BACK,
      view: { from: 90, above: 14 },
      legs: { ...SUPINE_LEG, out: 7, roll: 20 },
      arms: { ...SUPINE_ARM, out: 20 },
    },
    easier: { legs: SUPINE_BENT_LEG },
    rules: [],
  },
];
