import * as z from 'zod';
import { idSchema } from './fields.js';
import { JOINT_ANGLES } from './jointAngles.js';
import { LIMITS } from './limits.js';
import { SIDES, SLOTS } from './slots.js';

const POSITIONS = ['standing', 'kneeling', 'prone', 'seated', 'supine'];
export const POSE_CATEGORIES = ['standing', 'balance', ...POSITIONS.slice(1), 'rest'];

const degrees = z.number().default(0);

// docs/content.md says what each of these angles means. All are 0 in an ideal mountain pose.
const trunkPart = z.object({ lean: degrees, side: degrees, turn: degrees }).prefault({});
const limb = z
  .object({
    lift: degrees,
    out: degrees,
    roll: degrees,
    bend: degrees,
    point: degrees,
    planted: z.number().optional(),
  })
  .prefault({});

export const postureSchema = z.object({
  view: z.object({ from: degrees, above: degrees }).prefault({}),
  pelvis: trunkPart,
  chest: trunkPart,
  head: trunkPart,
  leftLeg: limb,
  rightLeg: limb,
  leftArm: limb,
  rightArm: limb,
});

const slots = z.array(z.enum(SLOTS));
const words = z.string().min(1);
const cue = words.max(LIMITS.cueLength);

const ruleSchema = z.object({
  id: idSchema,
  poseId: idSchema,
  jointAngle: z.enum(JOINT_ANGLES),
  targetDeg: z.number(),
  toleranceDeg: z.number().positive(),
  requiredSlots: slots,
  label: words,
  cueText: cue,
  cueBelow: cue.nullable(),
  cueAbove: cue.nullable(),
  safety: z.boolean(),
});

export const poseSchema = z.object({
  id: idSchema,
  family: idSchema,
  side: z.enum(SIDES).nullable(),
  name: words,
  sanskritName: words.nullable(),
  imageKey: words,
  category: z.enum(POSE_CATEGORIES),
  position: z.enum(POSITIONS),
  instruction: words,
  easierOption: words,
  caution: words.nullable(),
  posture: postureSchema,
  easierPosture: postureSchema,
  requiredSlots: slots,
  rules: z.array(ruleSchema).max(LIMITS.rulesPerPose),
});
