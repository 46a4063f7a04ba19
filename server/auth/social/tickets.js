// A ticket travels in a link that another app could catch, so it is worth nothing without the PKCE
// verifier of the app that started the sign-in.
import { hashToken, randomToken } from '../secrets.js';

const LIFETIME = '60 seconds';

export async function issueTicket(tx, userId, codeChallenge) {
  const ticket = randomToken();
  await tx.query(
    `INSERT INTO social_tickets (hash, user_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, now() + $4)`,
    [hashToken(ticket), userId, codeChallenge, LIFETIME],
  );
  return ticket;
}

/** The id of the ticket's account, once. */
export async function spendTicket(tx, { ticket, codeVerifier }) {
  const { rows } = await tx.query(
    `DELETE FROM social_tickets WHERE hash = $1 AND code_challenge = $2 AND expires_at > now()
     RETURNING user_id AS "userId"`,
    [hashToken(ticket), hashToken(codeVerifier).toString('base64url')],
  );
  return rows[0]?.userId;
}
