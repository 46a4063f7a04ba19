import * as z from 'zod';
import { cursorSchema, idParamsSchema } from '../http/inputs.js';
import { parseInput } from '../http/parseInput.js';
import { Refusal } from '../http/Refusal.js';
import { parseSession } from './parseSession.js';
import { deleteSession, listChanges, saveSession } from './sessions.js';

// Above the largest valid session in any script, and below the phone's 2 MB limit per stored value.
const SESSION_BYTES = 1_990_000;

const pageSchema = z.object({
  cursor: cursorSchema({ pattern: /^\d{1,18}$/, start: '0' }),
  limit: z.coerce.number().int().min(1).max(200).default(100),
});

export default async function sessionRoutes(app, { db }) {
  app.post('/sessions', { bodyLimit: SESSION_BYTES }, async ({ userId, body }, reply) => {
    const session = parseSession(body);
    const outcome = await saveSession(db, userId, session);
    if (outcome === 'deleted') {
      throw new Refusal(410, 'sessionDeleted', 'This practice has been deleted.');
    }
    reply.code(outcome === 'created' ? 201 : 200);
    return { id: session.id };
  });

  app.get('/sessions', async ({ userId, query }, reply) => {
    const page = await listChanges(db, userId, parseInput(pageSchema, query));
    return reply.type('application/json').send(page);
  });

  app.delete('/sessions/:id', async ({ userId, params }, reply) => {
    await deleteSession(db, userId, parseInput(idParamsSchema, params).id);
    return reply.code(204).send();
  });
}
