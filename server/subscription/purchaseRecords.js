import * as z from 'zod';

const RETRY_AT = `now() + interval '5 minutes'`;
const THIS_PURCHASE = 'store = $1 AND purchase_id = $2';
const accountIdSchema = z.guid().catch(null);

/** An account's purchases, the one that gives it the most first. */
export async function listPurchases(db, userId) {
  const { rows } = await db.query(
    `SELECT store, purchase_id AS "purchaseId", plan, status, expires_at AS "expiresAt",
       ask_again_at <= now() AS "isDue"
     FROM purchases AS own
     WHERE user_id = $1
       AND NOT EXISTS (SELECT FROM purchases WHERE store = own.store AND replaces = own.purchase_id)
     ORDER BY array_position('{active,grace,expired}', status), expires_at DESC`,
    [userId],
  );
  return rows;
}

/**
 * Keeps a store's answer, unless a later one is already here, and gives the purchase's owner: the
 * account that it was bought for or, if there is none, the first to claim it.
 */
export async function savePurchase(db, { store, purchaseId }, answer, claimantId) {
  const { plan, status, expiresAt, replaces, askedAt } = answer;
  const accountId = accountIdSchema.parse(answer.accountId);
  const buyer = '(SELECT id FROM users WHERE id = $3)';
  await db.query(
    `INSERT INTO purchases
       (store, purchase_id, user_id, plan, status, expires_at, replaces, asked_at, ask_again_at)
     SELECT $1, $2, id, $5, $6, $7, $8, $9, ${RETRY_AT}
     FROM users WHERE id = coalesce(${buyer}, $4) FOR KEY SHARE
     ON CONFLICT (store, purchase_id) DO UPDATE SET
       user_id = coalesce(${buyer}, purchases.user_id), plan = $5, status = $6, expires_at = $7,
       replaces = $8, asked_at = $9, ask_again_at = ${RETRY_AT}
     WHERE purchases.asked_at <= $9`,
    [store, purchaseId, accountId, claimantId, plan, status, expiresAt, replaces, askedAt],
  );
  const { rows } = await db.query(`SELECT user_id FROM purchases WHERE ${THIS_PURCHASE}`, [
    store,
    purchaseId,
  ]);
  return rows[0]?.user_id;
}

async function update(db, { store, purchaseId }, change, condition) {
  const { rowCount } = await db.query(
    `UPDATE purchases SET ${change} WHERE ${THIS_PURCHASE} AND (${condition})`,
    [store, purchaseId],
  );
  return rowCount === 1;
}

/** True for one caller of all that find a purchase due. If it fails, the next turn comes later. */
export const takeTurnToAsk = (db, purchase) =>
  update(db, purchase, `ask_again_at = ${RETRY_AT}`, 'ask_again_at <= now()');

/** Leaves a purchase alone for a day, or until it runs out. One that is overdue stays on retry. */
export const markSettled = (db, purchase) =>
  update(
    db,
    purchase,
    `ask_again_at = least(now() + interval '1 day', CASE WHEN status <> 'expired' THEN expires_at END)`,
    `status = 'expired' OR expires_at > now()`,
  );

export const expireIfRunOut = (db, purchase) =>
  update(db, purchase, `status = 'expired'`, 'expires_at <= now()');
