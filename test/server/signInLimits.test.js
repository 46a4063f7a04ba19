import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { networkOf } from '../../server/auth/network.js';
import { startServer } from '../../server/start.js';
import { createCaller, newEmail, newIp, startTestServer } from '../support/testServer.js';
import { askForCode } from './support/codes.js';
import { assertRefused, inParallel, tally } from './support/replies.js';
import { letTimePass } from './support/tables.js';

const server = await startTestServer();
after(server.close);

const wait = (interval) =>
  letTimePass(server.db, 'sign_in_attempts', interval, ['made_at', 'expires_at']);

/** Asks for codes and guesses at them until refused. Gives the number of guesses that were heard. */
async function guessUntilRefused(email, ip) {
  for (let heard = 0; ;) {
    const { status, guess } = await askForCode(server, email, ip);
    if (status === 429) return heard;
    for (let tries = 0; tries < 5; tries++, heard++) {
      if ((await guess()).status === 429) return heard;
    }
  }
}

async function signInStatus(email, ip) {
  const { status, answer } = await askForCode(server, email, ip);
  return status === 200 ? (await answer()).status : status;
}

test('copies of the server share one allowance of sends, which comes back with time', async (t) => {
  const copy = await startServer(server.env);
  t.after(copy.close);
  const copies = [server, { ...server, ...createCaller(copy.url) }];
  const [email, ip] = [newEmail(), newIp()];

  const replies = await inParallel(12, (turn) => askForCode(copies[turn % 2], email, ip));
  assert.deepEqual(tally(replies), { 200: 5, 429: 7 });
  await wait('10 minutes');
  const refused = await askForCode(server, email, ip);
  assertRefused(refused, 429, 'tooManyAttempts');
  assert.match(refused.body.error.message, /Try again in [45] minutes\./);
  await wait(`${refused.headers.get('retry-after')} seconds`);
  assert.equal(await signInStatus(email, ip), 200);
});

test('one IPv6 prefix has one allowance, whatever addresses it writes to', async () => {
  const replies = await inParallel(34, (n) => askForCode(server, newEmail(), `2001:db8:1:${n}::1`));
  assert.deepEqual(tally(replies), { 200: 30, 429: 4 });
  assert.equal(await signInStatus(newEmail(), '2001:db8:2::1'), 200);
});

test('an address is not flooded from many networks, and its owner still gets a code', async () => {
  const [email, home] = [newEmail(), newIp()];
  await server.signIn(email, home);
  const strangers = [newIp(), newIp(), newIp()];
  await inParallel(15, (turn) => askForCode(server, email, strangers[turn % 3]));
  assert.equal(await signInStatus(email, strangers[0]), 429);
  assert.equal(await signInStatus(email, newIp()), 200);

  assert.ok(tally(await inParallel(40, () => askForCode(server, email)))[200] < 30);
  assert.equal(await signInStatus(email, home), 200);
});

test('a new code does not reset the count of wrong ones', async () => {
  const [email, ip] = [newEmail(), newIp()];
  assert.equal(await guessUntilRefused(email, ip), 10);
  assert.equal(await signInStatus(email, ip), 429, 'not even the right code is looked at');
  await wait('1 hour');
  assert.equal(await guessUntilRefused(email, ip), 10);
  await wait('1 day');
  assert.equal(await guessUntilRefused(email, ip), 0);
});

test('strangers who use up their guesses leave the owner a way in from anywhere', async () => {
  const email = newEmail();
  await inParallel(8, () => guessUntilRefused(email, newIp()));
  const { guess, answer } = await askForCode(server, email);
  assertRefused(await guess(), 400, 'wrongCode');
  assert.equal((await answer()).status, 200);
  await wait('15 minutes');
  assert.equal(await guessUntilRefused(email, newIp()), 10, 'signing in ends the run');
});

test('any number of networks get 80 guesses between them, and the owner’s own is spared', async () => {
  const [email, home] = [newEmail(), newIp()];
  await server.signIn(email, home);
  let heard = 0;
  for (let wave = 0; wave < 3; wave++) {
    for (const count of await inParallel(15, () => guessUntilRefused(email, newIp())))
      heard += count;
    await wait('1 hour');
  }
  assert.equal(heard, 80);
  assert.equal(await signInStatus(email, home), 200);
});

test('answers to no request count against their network, and not against the address', async () => {
  const [email, ip] = [newEmail(), newIp()];
  const body = { email, code: '123456', requestId: 'none' };
  const replies = await inParallel(53, () => server.request('POST', '/auth/verify', { body, ip }));
  assert.deepEqual(tally(replies), { 400: 50, 429: 3 });
  assert.equal(await guessUntilRefused(email, newIp()), 10);
});

test('without a trusted proxy, X-Forwarded-For buys no allowance', async (t) => {
  await server.restart({ TRUST_PROXY: '' });
  t.after(() => server.restart());
  const email = newEmail();
  const replies = await inParallel(7, () => askForCode(server, email, newIp()));
  assert.deepEqual(tally(replies), { 200: 5, 429: 2 });
});

test('a network has one name however its address is written', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.ipV6(), fc.string(), (v4, v6, text) => {
      assert.equal(networkOf(`::ffff:${v4}`), v4);
      assert.equal(networkOf(v6.toUpperCase()), networkOf(v6));
      assert.equal(networkOf(`not ${text}`), 'unknown');
    }),
    { seed: 1 },
  );
  assert.equal(networkOf('2001:0db8:0000:ffff::9'), networkOf('2001:db8::'));
});
