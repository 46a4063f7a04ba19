import { newIp } from '../../support/testServer.js';

/** Asks for a code. The reply comes with `answer(change)` and `guess()`, which is always wrong. */
export async function askForCode(server, email, ip = newIp()) {
  const reply = await server.request('POST', '/auth/email-code', { body: { email }, ip });
  const code = server.mail.latest(email)?.code;
  const answer = (change) =>
    server.request('POST', '/auth/verify', { body: { ...reply.body, email, code, ...change }, ip });
  const guess = () => answer({ code: code === '000000' ? '000001' : '000000' });
  return { ...reply, code, answer, guess };
}
