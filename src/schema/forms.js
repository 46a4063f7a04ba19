// The same rules as the records, over the text that people type.
import * as z from 'zod';
import { settingsSchema } from './user.js';
import { classDraftSchema } from './yogaClass.js';

/** "172", "172,5" and "172 cm" are numbers, and nothing typed is null. The rest stays text. */
function readNumber(text, unit) {
  const digits = text.trim().replace(unit, '').trim().replace(',', '.');
  if (digits === '') return null;
  return /^\d+\.?\d*$/.test(digits) ? Number(digits) : text;
}

export const readHoldSec = (text) => readNumber(text, /(s|secs?|seconds?)\.?$/i);

export const profileFormSchema = z.preprocess(
  (form) => ({ ...form, heightCm: readNumber(form.heightCm, /cm\.?$/i) }),
  settingsSchema.pick({ displayName: true, heightCm: true }),
);

export const classFormSchema = z.preprocess(
  (form) => ({
    ...form,
    steps: form.steps.map((step) => ({ ...step, holdSec: readHoldSec(step.holdSec) })),
  }),
  classDraftSchema,
);

/** A class as it stands in the editor, finished or not. */
export const unfinishedClassSchema = z.object({
  title: z.string(),
  level: classDraftSchema.shape.level,
  steps: z.array(z.object({ poseId: z.string(), holdSec: z.string(), note: z.string() })),
});
