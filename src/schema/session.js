import * as z from 'zod';
import { idSchema, instantSchema, scoreSchema, textSchema } from './fields.js';
import { LIMITS } from './limits.js';
import { SLOTS } from './slots.js';
import { FEEDBACK_LEVELS } from './user.js';

// A session carries its own wording, so that later edits to a class or pose leave it true.
const wording = (noun, maxLength = LIMITS.cueLength) =>
  textSchema(noun, maxLength, { required: false }).default('');

const secondsIntoHold = z.number().min(0).max(LIMITS.holdSec.max);

const cueEventSchema = z.object({
  ruleId: idSchema,
  text: wording('cue'),
  atSec: secondsIntoHold,
  corrected: z.boolean(),
  correctedAtSec: secondsIntoHold.nullable(),
});

const ruleResultSchema = z.object({
  ruleId: idSchema,
  label: wording('label'),
  cueText: wording('cue'),
  score: scoreSchema,
  meanDeg: z.number().min(-180).max(180),
});

const poseResultSchema = z.object({
  order: z.int().min(0).lt(LIMITS.steps),
  poseId: idSchema,
  poseName: textSchema('pose name', LIMITS.titleLength),
  score: scoreSchema,
  holdSec: secondsIntoHold.int(),
  cues: z.array(cueEventSchema).max(LIMITS.cuesPerPose),
  // Only the rules that could be measured.
  rules: z.array(ruleResultSchema).max(LIMITS.rulesPerPose),
});

export const sessionSchema = z.object({
  id: idSchema,
  classId: idSchema,
  classTitle: wording('title', LIMITS.titleLength),
  startedAt: instantSchema,
  durationSec: z.int().min(0).max(LIMITS.sessionSec),
  overallScore: scoreSchema,
  sensorsUsed: z.int().min(0).max(SLOTS.length),
  feedbackLevel: z.enum(FEEDBACK_LEVELS),
  poses: z.array(poseResultSchema).max(LIMITS.steps),
});
