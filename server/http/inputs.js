import * as z from 'zod';
import { idSchema } from '../../src/schema/fields.js';

export const idParamsSchema = z.object({ id: idSchema });

/** Where a list goes on from, which callers treat as opaque. Missing or empty, it is `start`. */
export const cursorSchema = ({ pattern, start }) =>
  z
    .preprocess(
      (cursor) => cursor || start,
      z.string().regex(pattern, 'Use the cursor from the previous page.'),
    )
    .prefault(start);
