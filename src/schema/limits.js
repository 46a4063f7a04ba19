export const LIMITS = {
  idLength: 64,
  emailLength: 254,
  codeDigits: 6,
  nameLength: 40,
  heightCm: { min: 50, max: 250 },
  titleLength: 60,
  descriptionLength: 300,
  noteLength: 200,
  cueLength: 60,
  steps: 50,
  holdSec: { min: 5, max: 300 },
  rulesPerPose: 6,
  // A 300 s hold at Attentive's one cue every 3 s.
  cuesPerPose: 100,
  sessionSec: 12 * 60 * 60,
  freeCustomClasses: 3,
  lowBatteryPercent: 15,
};
