import * as z from 'zod';
import { parseInput } from '../http/parseInput.js';
import { PUBLIC } from './authorise.js';

const refreshSchema = z.object({ refreshToken: z.string() });

export default async function tokenRoutes(app, { signIns }) {
  app.post('/auth/refresh', PUBLIC, ({ body }) =>
    signIns.refresh(parseInput(refreshSchema, body).refreshToken),
  );

  app.post('/auth/sign-out', PUBLIC, async ({ body }, reply) => {
    await signIns.end(parseInput(refreshSchema, body).refreshToken);
    return reply.code(204).send();
  });
}
