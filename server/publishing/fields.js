// A class file's fields. Each schema gets the text that was written, or '' for a missing field.
import * as z from 'zod';
import { textSchema } from '../../src/schema/fields.js';
import { LIMITS } from '../../src/schema/limits.js';
import { classDraftSchema, stepDraftSchema } from '../../src/schema/yogaClass.js';
import { poseIdSchema } from './poseNames.js';
import { secondsSchema } from './times.js';

const lowerCase = z.string().toLowerCase();
const idAdvice = `Use up to ${LIMITS.idLength} letters, digits and hyphens, such as morning-flow.`;

export const CLASS_FIELDS = {
  id: lowerCase.max(LIMITS.idLength, idAdvice).regex(/^(\w[\w-]*)?$/, idAdvice),
  title: classDraftSchema.shape.title,
  teacher: textSchema('teacher’s name', LIMITS.nameLength),
  level: lowerCase.pipe(classDraftSchema.shape.level),
  premium: z.stringbool('Write yes if the class is for subscribers only, or no if it is free.'),
  description: textSchema('description', LIMITS.descriptionLength, { required: false }),
  video: textSchema('video file’s name', 255),
};

export const STEP_FIELDS = {
  pose: poseIdSchema,
  at: secondsSchema.pipe(z.number().max(LIMITS.sessionSec, 'That is longer than a class can be.')),
  hold: secondsSchema.pipe(stepDraftSchema.shape.holdSec),
  note: stepDraftSchema.shape.note,
};
