import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '../../src/schema/limits.js';
import { findOrCreateUser } from '../account/users.js';
import { Refusal } from '../http/Refusal.js';
import { createKeyedHash } from './secrets.js';

const CODE = { minutes: 10, tries: 5 };

const randomCode = () =>
  String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

export function createEmailCodes({ db, settings, mailer, signIns }) {
  const hash = createKeyedHash(settings.tokenSecret, 'e-mail code');

  async function send(email) {
    const requestId = randomUUID();
    const code = randomCode();
    await db.query(
      `INSERT INTO email_codes (request_id, address_hash, code_hash, tries_left, expires_at)
       VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
      [requestId, hash(email), hash(requestId + code), CODE.tries, CODE.minutes],
    );
    await mailer.sendMail({
      to: email,
      subject: 'Your Plumbline sign-in code',
      text: `Your code is ${code}.`,
    });
    return { requestId };
  }

  async function verify({ email, code, requestId }) {
    const tokens = await db.transaction(async (tx) => {
      const { rows } = await tx.query(
        `UPDATE email_codes SET tries_left = tries_left - 1
         WHERE request_id = $1 AND address_hash = $2 AND tries_left > 0 AND expires_at > now()
         RETURNING code_hash`,
        [requestId, hash(email)],
      );
      if (!rows[0] || !timingSafeEqual(rows[0].code_hash, hash(requestId + code))) return null;
      await tx.query('DELETE FROM email_codes WHERE request_id = $1', [requestId]);
      return signIns.begin(tx, await findOrCreateUser(tx, email));
    });
    if (!tokens) throw new Refusal(400, 'wrongCode', 'That code isn’t right, or has expired.');
    return tokens;
  }

  return { send, verify };
}
