import { admitAndCount, forgetAttempts } from '../attempts.js';
import { hashToken, randomToken } from '../secrets.js';

const LIFETIME = '15 minutes';

/** Notes a browser that is leaving for a provider, with the secrets that its answer must match. */
export async function openVisit(tx, { provider, codeChallenge, redirectUri, network }) {
  const visit = { state: randomToken(), nonce: randomToken(), verifier: randomToken() };
  // Nobody's address is known yet, so the visit is counted under its state.
  await admitAndCount(tx, 'unfinishedVisit', { network, address: hashToken(visit.state) });
  await tx.query(
    `INSERT INTO social_visits
       (state, nonce, provider_verifier, provider, code_challenge, redirect_uri, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, now() + $7)`,
    [visit.state, visit.nonce, visit.verifier, provider, codeChallenge, redirectUri, LIFETIME],
  );
  return visit;
}

/** A visit that ends in a sign-in leaves no record of its network. */
export const discountVisit = (tx, { state }) => forgetAttempts(tx, hashToken(state));

/** The visit that this state belongs to, once. */
export async function closeVisit(db, provider, state) {
  const { rows } = await db.query(
    `DELETE FROM social_visits WHERE state = $1 AND provider = $2 AND expires_at > now()
     RETURNING state, nonce, provider_verifier AS verifier, code_challenge AS "codeChallenge",
       redirect_uri AS "redirectUri"`,
    [state, provider],
  );
  return rows[0];
}
