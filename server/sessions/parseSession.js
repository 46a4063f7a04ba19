import * as z from 'zod';
import { LIMITS } from '../../src/schema/limits.js';
import { sessionSchema } from '../../src/schema/session.js';
import { parseInput } from '../http/parseInput.js';

const listOf = (max, noun) =>
  z
    .custom(Array.isArray)
    .refine((list) => list.length <= max, `There can be up to ${max} ${noun}.`);

// zod checks a list's items before its length, and a million empty items would take it seconds.
const lengthsSchema = z.compile(
  z.object({
    poses: listOf(LIMITS.steps, 'poses').pipe(
      z.array(
        z.object({
          cues: listOf(LIMITS.cuesPerPose, 'cues in a pose'),
          rules: listOf(LIMITS.rulesPerPose, 'rules in a pose'),
        }),
      ),
    ),
  }),
);

const wholeSchema = z.compile(sessionSchema);

export function parseSession(body) {
  parseInput(lengthsSchema, body);
  return parseInput(wholeSchema, body);
}
