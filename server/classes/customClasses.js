import { LIMITS } from '../../src/schema/limits.js';
import { canAddClass } from '../../src/schema/subscription.js';
import { lockUser } from '../account/users.js';
import { Refusal } from '../http/Refusal.js';
import { findClass } from './readClasses.js';
import { storeClass } from './storeClass.js';

async function checkRoom(tx, userId, subscription) {
  const { rows } = await tx.query('SELECT count(*)::int FROM classes WHERE owner_id = $1', [
    userId,
  ]);
  if (canAddClass(rows[0].count, subscription)) return;
  throw new Refusal(
    403,
    'classLimit',
    `The free plan keeps ${LIMITS.freeCustomClasses} classes of your own. Delete one or subscribe to add more.`,
  );
}

export const saveCustomClass = (db, { userId, subscription, yogaClass }) =>
  db.transaction(async (tx) => {
    // Parallel saves take turns, or each would count the same free place.
    await lockUser(tx, userId);
    const existing = await findClass(tx, userId, yogaClass.id);
    if (existing?.ownerId === null) {
      throw new Refusal(403, 'catalogueClass', 'Only your own classes can be changed.');
    }
    if (!existing) await checkRoom(tx, userId, subscription);
    await storeClass(tx, userId, yogaClass);
    return findClass(tx, userId, yogaClass.id);
  });

export const deleteCustomClass = (db, userId, id) =>
  db.query('DELETE FROM classes WHERE owner_id = $1 AND id = $2', [userId, id]);
