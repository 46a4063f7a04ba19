export default [
  {
    family: 'corpse',
    position: 'supine',
    name: 'Final Rest',
    sanskritName: 'Savasana',
    instruction: 'Lie on your back, close your eyes, and let your whole body be heavy.',
    easierOption: 'If your lower back aches, bend your knees.',
    posture: {
      view: { from: -90 },
      trunk: { lean: -90 },
      legs: { lift: 87, out: 8, point: 25 },
      arms: { lift: 83, out: 20 },
    },
    easier: { legs: { lift: 135, bend: 100, planted: 0 } },
    rules: [],
  },
];
