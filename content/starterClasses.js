const hold = (poseId, holdSec, note = '') => ({ poseId, holdSec, note });

export const starterClasses = [
  {
    id: 'first-steps',
    title: 'First Steps',
    description: 'Five minutes to meet your coach: a few simple standing poses and a short rest.',
    level: 'beginner',
    premium: false,
    teacherName: 'Plumbline Studio',
    coverPoseId: 'warrior-2-left',
    steps: [
      hold('mountain', 20),
      hold('upward-salute', 25),
      hold('chair', 25),
      hold('warrior-2-left', 30),
      hold('warrior-2-right', 30),
      hold('corpse', 80),
    ],
  },
];
