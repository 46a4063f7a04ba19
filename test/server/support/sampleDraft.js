export const sampleDraft = (fields) => ({
  title: 'Evening wind-down',
  level: 'beginner',
  steps: [{ poseId: 'mountain', holdSec: 30, note: 'Breathe.' }],
  ...fields,
});
