import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LIMITS } from '../src/schema/limits.js';

const CODE = new RegExp(`\\b\\d{${LIMITS.codeDigits}}\\b`);

/** A loopback SMTP server that keeps what it is sent. A mail is there once its sender is answered. */
export async function startMailCatcher() {
  const mails = [];

  async function keep(stream, { envelope }) {
    const { subject, text, html } = await PostalMime.parse(await buffer(stream));
    const code = text?.match(CODE)?.[0];
    mails.push({ to: envelope.rcptTo[0].address, subject, text, html, code });
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  // A sender that is stopped mid-mail resets its connection, which harms nothing here.
  smtp.on('error', () => {});
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');

  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${socket.address().port}` },
    latest: (to) => mails.findLast((mail) => !to || mail.to === to) ?? null,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
