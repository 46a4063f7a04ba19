import { EncryptJWT, jwtDecrypt } from 'jose';
import { findOrCreateUser } from '../../account/users.js';
import { takeTurn } from '../../database/takeTurn.js';
import { deriveKey, hashToken } from '../secrets.js';

/** Which account a provider's person belongs to. */
export function createIdentities({ settings, providers, log }) {
  const key = deriveKey(settings.tokenSecret, 'provider grant');

  const seal = (grant) =>
    new EncryptJWT({ grant }).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(key);

  /**
   * The person's account, or null for a newcomer whose address the provider doesn't vouch for.
   * That is so whether or not the address has an account, which the answer must not reveal.
   */
  async function accountOf(tx, { provider, subject, email, isVouched, grant }) {
    const sealedGrant = grant && (await seal(grant));
    await takeTurn(tx, hashToken(subject));
    const known = await tx.query(
      `UPDATE identities SET sealed_grant = coalesce($3, sealed_grant)
       WHERE provider = $1 AND subject = $2 RETURNING user_id AS "userId"`,
      [provider, subject, sealedGrant],
    );
    if (known.rowCount === 1) return known.rows[0].userId;
    if (email && !isVouched) return null;
    const userId = await findOrCreateUser(tx, email);
    await tx.query(
      'INSERT INTO identities (provider, subject, sealed_grant, user_id) VALUES ($1, $2, $3, $4)',
      [provider, subject, sealedGrant, userId],
    );
    return userId;
  }

  async function grantsOf(tx, userId) {
    const { rows } = await tx.query(
      `SELECT provider, sealed_grant AS "sealedGrant" FROM identities
       WHERE user_id = $1 AND sealed_grant IS NOT NULL`,
      [userId],
    );
    return rows;
  }

  /** Never rejects: a provider's outage must not keep anyone from leaving. */
  async function revoke({ provider, sealedGrant }) {
    try {
      const { payload } = await jwtDecrypt(sealedGrant, key);
      await providers.get(provider).revoke(payload.grant);
    } catch (err) {
      log.warn({ err, provider }, 'a deleted account’s grant could not be revoked');
    }
  }

  return { accountOf, grantsOf, revoke };
}
