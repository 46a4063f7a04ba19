import * as z from 'zod';
import { codeRequestSchema, verificationSchema } from '../../src/schema/auth.js';
import { parseInput } from '../http/parseInput.js';
import { PUBLIC } from './authorise.js';

const refreshSchema = z.object({ refreshToken: z.string() });

export default async function authRoutes(app, { emailCodes, signIns }) {
  app.post('/auth/email-code', PUBLIC, ({ body, ip }) =>
    emailCodes.send(parseInput(codeRequestSchema, body).email, ip),
  );

  app.post('/auth/verify', PUBLIC, ({ body, ip }) =>
    emailCodes.verify(parseInput(verificationSchema, body), ip),
  );

  app.post('/auth/refresh', PUBLIC, ({ body }) =>
    signIns.refresh(parseInput(refreshSchema, body).refreshToken),
  );

  app.post('/auth/sign-out', PUBLIC, async ({ body }, reply) => {
    await signIns.end(parseInput(refreshSchema, body).refreshToken);
    return reply.code(204).send();
  });

  app.get('/auth/providers', PUBLIC, () => ({ providers: [] }));
}
