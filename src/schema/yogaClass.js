import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './fields.js';
import { LIMITS } from './limits.js';

export const CLASS_LEVELS = ['beginner', 'intermediate', 'advanced'];

const { min, max } = LIMITS.holdSec;
const holdMessage = `Hold for ${min} to ${max} whole seconds.`;

export const stepDraftSchema = z.object({
  poseId: idSchema,
  holdSec: z.int(holdMessage).min(min, holdMessage).max(max, holdMessage),
  note: textSchema('note', LIMITS.noteLength, { required: false }).default(''),
});

/** What an author writes. Steps are in the order that they are practised. */
export const classDraftSchema = z.object({
  title: textSchema('title', LIMITS.titleLength),
  level: z.enum(CLASS_LEVELS, `Choose a level: ${CLASS_LEVELS.join(', ')}.`),
  steps: z
    .array(stepDraftSchema, 'Add at least one pose.')
    .min(1, 'Add at least one pose.')
    .max(LIMITS.steps, `A class holds up to ${LIMITS.steps} poses.`),
});

const stepSchema = stepDraftSchema.extend({
  order: z.int().min(0),
  // Where the hold starts in the teacher's video.
  holdAtSec: z.number().min(0).optional(),
});

export const yogaClassSchema = classDraftSchema.extend({
  id: idSchema,
  description: z.string(),
  ownerId: idSchema.nullable(),
  teacherName: z.string().nullable(),
  premium: z.boolean(),
  videoKey: z.string().nullable(),
  // Empty while the class is locked.
  steps: z.array(stepSchema),
  durationSec: z.int(),
  coverPoseId: idSchema,
  updatedAt: instantSchema,
});
