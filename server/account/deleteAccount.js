import { readUser } from './users.js';

/** Erases every record of an account in one transaction, which also ends its tokens. */
export async function deleteAccount({ db, emailCodes, identities }, userId) {
  const grants = await db.transaction(async (tx) => {
    const { email } = await readUser(tx, userId);
    if (email) await emailCodes.forget(tx, email);
    const held = await identities.grantsOf(tx, userId);
    // Every other table follows by its foreign key.
    await tx.query('DELETE FROM users WHERE id = $1', [userId]);
    return held;
  });
  await Promise.all(grants.map(identities.revoke));
}
