import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { newEmail, newIp, startTestServer } from '../support/testServer.js';
import { askForCode } from './support/codes.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import { isStored, letTimePass } from './support/tables.js';

const server = await startTestServer();
after(server.close);

test('the mail gives the code and its lifetime as text and HTML, and not in the subject', async () => {
  const { code } = await askForCode(server, newEmail());
  const { subject, text, html } = server.mail.latest();
  assert.match(code, /^\d{6}$/);
  assert.doesNotMatch(subject, /\d/);
  for (const part of [text, html]) assert.ok(part.includes(code) && part.includes('10 minutes'));
});

test('case and spaces in the address and the code don’t matter', async () => {
  const { userId } = await server.signIn('first.last@example.com');
  const { code, answer } = await askForCode(server, 'first.last@example.com');
  const { body } = await answer({
    email: ' First.Last@EXAMPLE.com\n',
    code: ` ${code.slice(0, 3)}\u00a0${code.slice(3)} `,
  });
  assert.deepEqual(Object.keys(body), ['accessToken', 'refreshToken']);
  const profile = await server.request('GET', '/profile', { token: body.accessToken });
  assert.equal(profile.body.id, userId);
});

test('a code works once, even when it is sent twice at the same moment', async () => {
  const { answer } = await askForCode(server, newEmail());
  assert.deepEqual(tally(await inParallel(6, () => answer())), { 200: 1, 400: 5 });
});

test('the fifth try can still be right, and the sixth cannot', async () => {
  for (const [guesses, status] of [
    [4, 200],
    [5, 400],
  ]) {
    const { answer, guess } = await askForCode(server, newEmail());
    for (const reply of await inParallel(guesses, guess)) assertRefused(reply, 400, 'wrongCode');
    assert.equal((await answer()).status, status);
  }
});

test('a code lasts ten minutes, and then says to ask for another', async () => {
  const [early, late] = await inParallel(2, () => askForCode(server, newEmail()));
  await letTimePass(server.db, 'email_codes', '9 minutes');
  assert.equal((await early.answer()).status, 200);
  await letTimePass(server.db, 'email_codes', '1 minute');
  assert.match((await late.answer()).body.error.message, /Ask for a new one/);
});

test('a code is good only for its own address and request', async () => {
  const email = newEmail();
  const first = await askForCode(server, email);
  const second = await askForCode(server, email);
  assertRefused(await first.answer({ email: newEmail() }), 400, 'wrongCode');
  assertRefused(await first.answer(second.body), 400, 'wrongCode');
  assert.equal((await first.answer()).status, 200, 'a later request does not cancel it');
});

test('replies are the same whether or not the address has an account', async () => {
  async function repliesFor(email) {
    const { status, body, guess } = await askForCode(server, email);
    const wrong = await guess();
    return [status, Object.keys(body), body.requestId.length, wrong.status, wrong.body];
  }
  const { email } = await server.signIn();
  assert.deepEqual(await repliesFor(email), await repliesFor(newEmail()));
});

test('until it is answered, neither the code nor who asked for it is stored', async () => {
  const [email, ip] = [newEmail(), newIp()];
  const { code, guess } = await askForCode(server, email, ip);
  await guess();
  for (const secret of [email, ip, `,${code},`]) assert.ok(!(await isStored(server.db, secret)));
  const { rows } = await server.db.query('SELECT code_hash FROM email_codes');
  assert.ok(rows.every((row) => row.code_hash.length === 32 && !row.code_hash.includes(code)));
});

test('what is not one address is refused by field, and sends nothing', async () => {
  const before = server.mail.latest();
  const lists = ['a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'];
  for (const email of ['', 'name', null, 7, `${'a'.repeat(250)}@example.com`, ...lists]) {
    const reply = await askForCode(server, email);
    assertRefused(reply, 400, 'invalid');
    assert.match(reply.body.error.fields.email, /Enter an e-mail address/);
  }
  assert.equal(server.mail.latest(), before);
});

test('a mail outage costs the user no tries, and an unknown mailbox is named', async (t) => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, done) =>
      done(
        Object.assign(new Error('No'), { responseCode: address.startsWith('typo') ? 550 : 451 }),
      ),
  });
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  t.after(() => smtp.close());
  await server.restart({ SMTP_URL: `smtp://127.0.0.1:${socket.address().port}` });

  const typo = await askForCode(server, 'typo@example.com');
  assert.match(typo.body.error.fields.email, /can’t send mail to that address/);
  const [email, ip] = [newEmail(), newIp()];
  for (const reply of await inParallel(5, () => askForCode(server, email, ip))) {
    assertRefused(reply, 503, 'mailUnavailable');
  }

  await server.restart();
  assert.equal((await askForCode(server, email, ip)).status, 200);
});
