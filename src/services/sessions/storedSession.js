import * as z from 'zod';
import { instantSchema } from '../../schema/fields.js';

// Shape only. The limits in schema/session.js are the server's to judge: a session that breaks one,
// today or after a later release tightens it, is still the user's practice and is kept.
export const sessionShape = z.looseObject({
  id: z.string(),
  classId: z.string(),
  classTitle: z.string().default(''),
  startedAt: instantSchema,
  durationSec: z.number(),
  overallScore: z.number().nullable(),
  sensorsUsed: z.number(),
  feedbackLevel: z.string(),
  poses: z.array(z.looseObject({ cues: z.array(z.any()), rules: z.array(z.any()) })),
});

export const sessionRecordSchema = z.object({
  state: z.enum(['unsent', 'synced', 'rejected']),
  session: sessionShape,
});
