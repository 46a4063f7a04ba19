import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './fields.js';
import { LIMITS } from './limits.js';

export const FEEDBACK_LEVELS = ['relaxed', 'standard', 'attentive'];

const { min, max } = LIMITS.heightCm;
const heightMessage = `Enter your height in centimetres, from ${min} to ${max}.`;

export const settingsSchema = z.object({
  displayName: textSchema('name', LIMITS.nameLength),
  heightCm: z.number(heightMessage).min(min, heightMessage).max(max, heightMessage).nullable(),
  feedbackLevel: z.enum(FEEDBACK_LEVELS),
  voiceOn: z.boolean(),
  cueVolume: z.number().min(0).max(1),
});

export const settingsChangeSchema = settingsSchema.partial();

export const userSchema = settingsSchema.extend({
  id: idSchema,
  // Null when a sign-in provider did not vouch for an address.
  email: z.string().nullable(),
  // Empty until Setup is done.
  displayName: z.string(),
  createdAt: instantSchema,
});
