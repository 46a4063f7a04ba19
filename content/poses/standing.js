import { armLevel, armRaised } from '../rules/arms.js';
import { around, within } from '../rules/bands.js';
import { kneeTracking, kneesBent } from '../rules/legs.js';
import { both } from '../rules/sides.js';
import {
  chestCentred,
  chestInLine,
  chestLeaning,
  chestOpen,
  chestUpright,
  chestUprightArmsRaised,
  hipsLevel,
  shouldersLevel,
} from '../rules/trunk.js';
import { SIDE_ON, STANDING_LEG } from '../shapes.js';

export default [
  {
    family: 'mountain',
    name: 'Mountain',
    sanskritName: 'Tadasana',
    instruction: 'Stand tall, with your arms by your sides.',
    easierOption: 'Widen your feet if you feel unsteady.',
    posture: { legs: STANDING_LEG, arms: { lift: 11, out: 90 } },
    easier: { legs: { lift: 6, out: 90, planted: 12 } },
    rules: [chestUpright(within(12)), chestCentred(10), hipsLevel(within(10))],
  },
  {
    family: 'upward-salute',
    name: 'Upward Salute',
    sanskritName: 'Urdhva Hastasana',
    instruction: 'Stand tall, and sweep both arms overhead.',
    easierOption: 'If your shoulders are tight, take your arms wider.',
    posture: {
      chest: { lean: -6 },
      legs: STANDING_LEG,
      arms: { lift: 168, out: 90, roll: 90, bend: 6 },
    },
    easier: { arms: { lift: 145, out: 90, roll: 90, bend: 10 } },
    rules: [chestUprightArmsRaised, chestCentred(11), hipsLevel(within(11)), ...both(armRaised)],
  },
  {
    family: 'standing-side-bend',
    oneSided: true,
    name: 'Standing Side Bend',
    sanskritName: 'Parsva Tadasana',
    instruction:
      'Stand with your left hand on your hip. Reach your right arm up, and lean to the left.',
    easierOption: 'A small lean is plenty.',
    posture: {
      pelvis: { side: 4 },
      chest: { side: 28 },
      leftLeg: { lift: 8, out: 90, planted: 12 },
      rightLeg: { lift: -2, out: 90, planted: 12 },
      leftArm: { lift: 40, out: 117, roll: -64, bend: 118, point: 19 },
      rightArm: { lift: 196, out: 90, roll: 90, bend: 28 },
    },
    easier: {
      chest: { side: 14 },
      rightArm: { lift: 178, out: 90, roll: 90, bend: 20 },
      leftArm: { lift: 44, out: 113, roll: -64, bend: 107, point: 6 },
    },
    rules: [
      chestInLine([-26, 19]),
      chestOpen(within(24)),
      hipsLevel([-20, 12]),
      armRaised('right', 58),
    ],
  },
  {
    family: 'chair',
    name: 'Chair',
    sanskritName: 'Utkatasana',
    instruction: 'Feet hip-width apart. Bend your knees, sit back, and reach your arms up.',
    easierOption: 'For less effort, sit higher.',
    caution: 'If your knees hurt, come up and ignore my cues.',
    posture: {
      view: SIDE_ON,
      pelvis: { lean: 36 },
      chest: { lean: 27 },
      head: { lean: -14 },
      legs: { lift: 59, bend: 86, planted: 0 },
      arms: { lift: 146 },
    },
    easier: { trunk: { lean: 18 }, legs: { lift: 34, bend: 54, planted: 0 } },
    rules: [
      chestLeaning([3, 51]),
      chestCentred(16),
      hipsLevel(within(14)),
      kneesBent([38, 118]),
      ...both(kneeTracking, [-24, 18]),
    ],
  },
  {
    family: 'goddess',
    name: 'Goddess',
    sanskritName: 'Utkata Konasana',
    instruction:
      'Step wide, toes turned out, and bend your knees. Lift your elbows wide, fingers up.',
    easierOption: 'For less effort, bend your knees less.',
    posture: {
      pelvis: { lean: 8 },
      legs: { lift: 66, out: 65, roll: 65, bend: 68, planted: 60 },
      arms: { lift: 88, out: 90, roll: 90, bend: 88 },
    },
    easier: { legs: { lift: 42, out: 60, roll: 60, bend: 42, planted: 55 } },
    rules: [
      chestUpright([-17, 20]),
      hipsLevel(within(12)),
      ...both(kneeTracking, [-22, 17]),
      ...both(armLevel, around(86, 24)),
    ],
  },
  {
    family: 'garland',
    name: 'Garland',
    sanskritName: 'Malasana',
    instruction:
      'Feet a little wider than your hips, toes out. Squat down, and bring your palms together.',
    easierOption: 'Stay higher, or sit on a low stool.',
    caution: 'If your knees hurt, leave this out and ignore my cues.',
    posture: {
      pelvis: { lean: 12 },
      chest: { lean: 20 },
      head: { lean: -16 },
      legs: { lift: 116, out: 42, roll: 42, bend: 142, planted: 40 },
      arms: { lift: 24, out: 70, roll: -70, bend: 124, point: -71 },
    },
    easier: { trunk: { lean: 30 }, legs: { lift: 88, out: 38, roll: 38, bend: 110, planted: 38 } },
    rules: [
      chestLeaning([-10, 52]),
      shouldersLevel(within(14)),
      hipsLevel(within(14)),
      ...both(kneeTracking, [-28, 20]),
    ],
  },
];
