// A refresh token is spent once a token issued for it has been used, which proves that the reply
// arrived. Until then it can be presented again, however much later. A spent token that comes back
// means that two parties hold the sign-in, so it ends for both.
import { unauthorized } from './refusals.js';
import { hashToken, randomToken } from './secrets.js';

const LIFETIME = { unused: '90 days', absolute: '365 days' };

export function createSignIns({ db, accessTokens }) {
  async function issueTokens(tx, signIn, parentHash) {
    const refreshToken = randomToken();
    await tx.query(
      `INSERT INTO refresh_tokens (hash, parent_hash, sign_in_id, expires_at)
       VALUES ($1, $2, $3, now() + $4)`,
      [hashToken(refreshToken), parentHash, signIn.signInId, LIFETIME.unused],
    );
    return { accessToken: await accessTokens.issue(signIn), refreshToken };
  }

  /** Runs in the transaction that spends the code or ticket, so that a failure spends nothing. */
  async function begin(tx, userId) {
    const { rows } = await tx.query(
      'INSERT INTO sign_ins (user_id, expires_at) VALUES ($1, now() + $2) RETURNING id',
      [userId, LIFETIME.absolute],
    );
    return issueTokens(tx, { userId, signInId: rows[0].id }, null);
  }

  const end = (refreshToken) =>
    db.query(
      'DELETE FROM sign_ins WHERE id = (SELECT sign_in_id FROM refresh_tokens WHERE hash = $1)',
      [hashToken(refreshToken)],
    );

  async function refresh(refreshToken) {
    const hash = hashToken(refreshToken);
    const tokens = await db.transaction(async (tx) => {
      const { rows } = await tx.query(
        `UPDATE sign_ins SET last_used_hash = hash FROM refresh_tokens
         WHERE hash = $1 AND id = sign_in_id
           AND (last_used_hash = hash OR last_used_hash IS NOT DISTINCT FROM parent_hash)
           AND now() < least(sign_ins.expires_at, refresh_tokens.expires_at)
         RETURNING id AS "signInId", user_id AS "userId"`,
        [hash],
      );
      return rows[0] && issueTokens(tx, rows[0], hash);
    });
    if (tokens) return tokens;
    await end(refreshToken);
    throw unauthorized();
  }

  return { begin, refresh, end };
}
