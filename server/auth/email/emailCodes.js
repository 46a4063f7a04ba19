import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { LIMITS } from '../../../src/schema/limits.js';
import { findOrCreateUser } from '../../account/users.js';
import { takeTurn } from '../../database/takeTurn.js';
import { Refusal } from '../../http/Refusal.js';
import {
  admit,
  admitAndCount,
  countAttempt,
  createIdentify,
  discountAttempt,
  forgetAttempts,
  noteSuccess,
} from '../attempts.js';
import { createKeyedHash } from '../secrets.js';
import { codeMail } from './codeMail.js';
import { createMailer } from './mailer.js';

const CODE = { minutes: 10, tries: 5 };

const WRONG = 'That code isn’t right. Check the latest e-mail and try again.';
const SPENT = 'That code can’t be used any more. Ask for a new one.';

const randomCode = () =>
  String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');

export function createEmailCodes({ db, settings, signIns }) {
  const hashCode = createKeyedHash(settings.tokenSecret, 'e-mail code');
  const identify = createIdentify(settings.tokenSecret);
  const sendMail = createMailer(settings);

  // Earlier codes stay valid: otherwise a stranger's request would cancel the owner's.
  async function send({ email, ip }) {
    const caller = identify({ email, ip });
    const requestId = randomUUID();
    const code = randomCode();
    const attemptId = await db.transaction((tx) => admitAndCount(tx, 'send', caller));
    try {
      await sendMail({ to: email, ...codeMail(code, CODE.minutes) });
    } catch (refusal) {
      if (refusal.code === 'mailUnavailable') await discountAttempt(db, attemptId);
      throw refusal;
    }
    await db.query(
      `INSERT INTO email_codes (request_id, address_hash, code_hash, tries_left, expires_at)
       VALUES ($1, $2, $3, $4, now() + make_interval(mins => $5))`,
      [requestId, caller.address, hashCode(requestId + code), CODE.tries, CODE.minutes],
    );
    return { requestId };
  }

  async function tryCode(tx, caller, { requestId, code }) {
    await admit(tx, 'wrongCode', caller);
    const { rows } = await tx.query(
      `UPDATE email_codes SET tries_left = tries_left - 1
       WHERE request_id = $1 AND address_hash = $2 AND tries_left > 0 AND expires_at > now()
       RETURNING code_hash AS hash, tries_left AS "triesLeft"`,
      [requestId, caller.address],
    );
    const [live] = rows;
    if (!live) {
      await admitAndCount(tx, 'deadCode', caller);
      return { failure: SPENT };
    }
    if (!timingSafeEqual(live.hash, hashCode(requestId + code))) {
      await countAttempt(tx, 'wrongCode', caller);
      return { failure: live.triesLeft > 0 ? WRONG : SPENT };
    }
    await tx.query('DELETE FROM email_codes WHERE request_id = $1', [requestId]);
    const userId = await findOrCreateUser(tx, caller.email);
    await noteSuccess(tx, caller, userId);
    return { tokens: await signIns.begin(tx, userId) };
  }

  async function verify({ email, ip, ...answer }) {
    const caller = identify({ email, ip });
    // Thrown only after the commit, or the try would be rolled back uncounted.
    const { tokens, failure } = await db.transaction((tx) => tryCode(tx, caller, answer));
    if (failure) throw new Refusal(400, 'wrongCode', failure);
    return tokens;
  }

  /** Erases what is kept by address rather than by account. */
  async function forget(tx, email) {
    const { address } = identify({ email });
    await takeTurn(tx, address);
    await tx.query('DELETE FROM email_codes WHERE address_hash = $1', [address]);
    await forgetAttempts(tx, address);
  }

  return { send, verify, forget };
}
