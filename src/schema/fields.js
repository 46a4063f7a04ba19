import * as z from 'zod';
import { LIMITS } from './limits.js';

export const idSchema = z
  .string()
  .regex(
    new RegExp(`^[\\w.-]{1,${LIMITS.idLength}}$`),
    'Use letters, digits, "-", "_" and "." only.',
  );

export const instantSchema = z.iso.datetime({ offset: true }).max(40);

export const scoreSchema = z.number().min(0).max(100).nullable();

// Control characters and half emoji cannot be shown, spoken or stored in PostgreSQL.
const UNPRINTABLE = /[\0-\x08\x0b\x0c\x0e-\x1f\ud800-\udfff]/u;

/** Text that a person typed, trimmed. `noun` names it in messages: "title" gives "Enter a title." */
export function textSchema(noun, maxLength, { required = true } = {}) {
  const missing = `Enter a ${noun}.`;
  return z
    .string(missing)
    .trim()
    .min(required ? 1 : 0, missing)
    .max(maxLength, `Keep the ${noun} to ${maxLength} characters.`)
    .refine((text) => !UNPRINTABLE.test(text), `The ${noun} has a character that can’t be shown.`);
}
