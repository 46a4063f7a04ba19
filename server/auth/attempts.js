import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { takeTurn } from '../database/takeTurn.js';
import { Refusal } from '../http/Refusal.js';
import { memorySec, secondsToWait } from './attemptLimits.js';
import { networkOf } from './network.js';
import { createKeyedHash } from './secrets.js';

const FAMILIAR_FOR = '180 days';

function tooManyAttempts(retryAfterSec) {
  const wait = formatDistanceStrict(0, retryAfterSec * 1000, { roundingMethod: 'ceil' });
  return new Refusal(429, 'tooManyAttempts', `Too many tries for now. Try again in ${wait}.`, {
    retryAfterSec,
  });
}

/** Gives `identify({ email, ip })`: a caller, with the hashes under which they are counted. */
export function createIdentify(tokenSecret) {
  const hash = createKeyedHash(tokenSecret, 'caller');
  return ({ email, ip }) => ({
    email,
    address: email ? hash(email) : null,
    network: hash(networkOf(ip)),
  });
}

/** Throws a 429 if the caller is over a limit. The answer holds until `tx` ends. */
export async function admit(tx, kind, { email, address, network }) {
  if (address) await takeTurn(tx, address);
  await takeTurn(tx, network);
  const { rows: attempts } = await tx.query(
    `SELECT address_hash = $2 AS "sameAddress", network_hash = $3 AS "sameNetwork",
       extract(epoch FROM clock_timestamp() - made_at)::float AS "ageSec"
     FROM sign_in_attempts WHERE kind = $1 AND (address_hash = $2 OR network_hash = $3)
     ORDER BY made_at DESC`,
    [kind, address, network],
  );
  const familiar = await tx.query(
    `SELECT FROM familiar_networks JOIN users ON id = user_id
     WHERE email = $1 AND network_hash = $2 AND expires_at > now()`,
    [email, network],
  );
  const waitSec = secondsToWait(kind, { attempts, isFamiliar: familiar.rowCount > 0 });
  if (waitSec > 0) throw tooManyAttempts(waitSec);
}

/** Gives the attempt's id. */
export async function countAttempt(tx, kind, { address, network }) {
  const { rows } = await tx.query(
    `INSERT INTO sign_in_attempts (kind, address_hash, network_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(secs => $4)) RETURNING id`,
    [kind, address, network, memorySec(kind)],
  );
  return rows[0].id;
}

export async function admitAndCount(tx, kind, caller) {
  await admit(tx, kind, caller);
  return countAttempt(tx, kind, caller);
}

export const discountAttempt = (db, id) =>
  db.query('DELETE FROM sign_in_attempts WHERE id = $1', [id]);

export const forgetAttempts = (tx, address) =>
  tx.query('DELETE FROM sign_in_attempts WHERE address_hash = $1', [address]);

/** A right code ends the address's run of wrong ones, and shows a network that its owner uses. */
export async function noteSuccess(tx, { address, network }, userId) {
  await tx.query("DELETE FROM sign_in_attempts WHERE kind = 'wrongCode' AND address_hash = $1", [
    address,
  ]);
  await tx.query(
    `INSERT INTO familiar_networks (user_id, network_hash, expires_at) VALUES ($1, $2, now() + $3)
     ON CONFLICT (user_id, network_hash) DO UPDATE SET expires_at = excluded.expires_at`,
    [userId, network, FAMILIAR_FOR],
  );
}
