import { createTransport } from 'nodemailer';
import { Refusal } from '../../http/Refusal.js';

// The app gives up after 10 s.
const TIMEOUTS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 4000,
  socketTimeout: 8000,
};

function refuse(cause) {
  if (cause.command === 'RCPT TO' && cause.responseCode >= 500) {
    const message = 'We can’t send mail to that address. Check it and try again.';
    throw new Refusal(400, 'invalid', message, { fields: { email: message }, cause });
  }
  throw new Refusal(503, 'mailUnavailable', 'We couldn’t send your code. Please try again.', {
    cause,
  });
}

/** Gives `sendMail(message)`, which rejects with a Refusal. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(
    { url: smtpUrl, ...TIMEOUTS },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return (message) => transport.sendMail(message).catch(refuse);
}
