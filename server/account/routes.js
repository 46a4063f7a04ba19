import { settingsChangeSchema } from '../../src/schema/user.js';
import { parseInput } from '../http/parseInput.js';
import { deleteAccount } from './deleteAccount.js';
import { readUser, updateUser } from './users.js';

export default async function accountRoutes(app, { db, emailCodes, identities }) {
  app.get('/profile', ({ userId }) => readUser(db, userId));

  app.patch('/profile', ({ userId, body }) =>
    updateUser(db, userId, parseInput(settingsChangeSchema, body)),
  );

  app.delete('/account', async ({ userId }, reply) => {
    await deleteAccount({ db, emailCodes, identities }, userId);
    return reply.code(204).send();
  });
}
