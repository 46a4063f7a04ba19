import { accountDeleted } from '../auth/refusals.js';

const USER = `id, email, display_name AS "displayName", height_cm AS "heightCm",
  feedback_level AS "feedbackLevel", voice_on AS "voiceOn", cue_volume AS "cueVolume",
  created_at AS "createdAt"`;

// An account can be deleted between a request's authorisation and its query.
function theUser({ rows }) {
  if (rows.length === 0) throw accountDeleted();
  return rows[0];
}

/** The id of the account with this proven address. A null address always makes a new account. */
export async function findOrCreateUser(db, email) {
  const { rows } = await db.query(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at RETURNING id`,
    [email],
  );
  return rows[0].id;
}

export const readUser = (db, userId) =>
  db.query(`SELECT ${USER} FROM users WHERE id = $1`, [userId]).then(theUser);

/** Makes other transactions that lock this account wait for this one. */
export const lockUser = (tx, userId) =>
  tx.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]).then(theUser);

export const updateUser = (db, userId, change) =>
  db
    .query(
      `UPDATE users SET
         display_name = coalesce($2, display_name),
         feedback_level = coalesce($3, feedback_level),
         voice_on = coalesce($4, voice_on),
         cue_volume = coalesce($5, cue_volume),
         height_cm = CASE WHEN $6 THEN $7 ELSE height_cm END
       WHERE id = $1 RETURNING ${USER}`,
      [
        userId,
        change.displayName,
        change.feedbackLevel,
        change.voiceOn,
        change.cueVolume,
        change.heightCm !== undefined,
        change.heightCm,
      ],
    )
    .then(theUser);
