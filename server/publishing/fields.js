// A class file's fields. Each schema gets the text that was written, or '' for a missing field.
import * as z from 'zod';
import { textSchema } from '../../src/schema/fields.js';
import { LIMITS } from '../../src/schema/limits.js';
import { classDraftSchema, stepDraftSchema } from '../../src/schema/yogaClass.js';
import { poseIdSchema } from './poseNames.js';
import { secondsSchema } from './times.js';

// A choice or a time means the same in capitals, in full-width letters or with a full stop.
const keyword = z
  .string()
  .normalize('NFKC')
  .toLowerCase()
  .overwrite((text) => text.replace(/\.$/, ''));
const time = keyword.pipe(secondsSchema);
const idAdvice = `Use up to ${LIMITS.idLength} letters, digits and hyphens, such as morning-flow.`;

export const CLASS_FIELDS = {
  id: keyword.max(LIMITS.idLength, idAdvice).regex(/^(\w[\w-]*)?$/, idAdvice),
  title: classDraftSchema.shape.title,
  teacher: textSchema('teacher’s name', LIMITS.nameLength),
  level: keyword.pipe(classDraftSchema.shape.level),
  premium: keyword.pipe(z.stringbool('Write yes for subscribers only, or no for a free class.')),
  description: textSchema('description', LIMITS.descriptionLength, { required: false }),
  video: textSchema('video file’s name', 255),
};

export const STEP_FIELDS = {
  pose: poseIdSchema,
  at: time.pipe(z.number().max(LIMITS.sessionSec, 'That is longer than a class can be.')),
  hold: time.pipe(stepDraftSchema.shape.holdSec),
  note: stepDraftSchema.shape.note,
};
