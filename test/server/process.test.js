import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sampleSession } from '../support/sampleSessions.js';
import { createCaller, createSurroundings, newEmail } from '../support/testServer.js';
import { assertRefused } from './support/replies.js';
import { spawnServer } from './support/spawnServer.js';
import { untilBlocked } from './support/tables.js';

const { env, db, mail, close } = await createSurroundings();
after(close);

test('a server with a wrong setting says so and ends', async () => {
  await assert.rejects(spawnServer({ ...env, TOKEN_SECRET: '' }), /Exit code 1: .*TOKEN_SECRET/s);
});

test('a server that is told to stop, even twice, answers what it has begun, then ends cleanly', async (t) => {
  const { url, stop } = await spawnServer(env);
  t.after(stop);
  const account = await createCaller(url, mail).signIn();
  const isListening = () => fetch(`${url}/health`).then(Boolean, () => false);

  const { saving, stopping } = await db.transaction(async (tx) => {
    await tx.query('LOCK sessions');
    const inFlight = account.request('POST', '/sessions', sampleSession(1));
    await untilBlocked(db, inFlight);
    stop();
    while (await isListening());
    return { saving: inFlight, stopping: stop() };
  });
  assert.equal((await saving).status, 201);
  assert.equal(await stopping, 0);
});

test('the log names routes and faults, and nothing about a person, even in errors', async (t) => {
  const { url, stop, output } = await spawnServer(env);
  t.after(stop);
  const { request, signIn } = createCaller(url, mail);
  const [email, ip, mark] = [newEmail(), '10.98.76.54', 'confidential'];

  const account = await signIn(email, ip);
  await request('POST', '/auth/refresh', { body: account, ip });
  await account.request('PATCH', '/profile', { displayName: mark, heightCm: 183.25 });
  await account.request('PATCH', '/profile', { feedbackLevel: mark });
  await account.request('POST', '/sessions', sampleSession(1, { id: mark, overallScore: 61.75 }));
  for (const path of [
    `/sessions?cursor=${mark}`,
    `/classes/${mark}`,
    `/${mark}`,
    `/classes/${mark}%`,
  ]) {
    await account.request('GET', path);
  }
  const headers = { 'content-type': 'application/json' };
  await fetch(`${url}/auth/verify`, { method: 'POST', headers, body: `{"email": ${mark}` });
  // An error whose message quotes the whole row, on a line that looks like part of a stack.
  await db.query(`
    CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN RAISE E'%\\n    at %', NEW, NEW USING DETAIL = NEW; END $$;
    CREATE TRIGGER failing BEFORE UPDATE ON users FOR EACH ROW EXECUTE FUNCTION quote_row()`);
  const failed = await account.request('PATCH', '/profile', { voiceOn: false });
  assertRefused(failed, 500, 'internal');
  await stop();

  const lines = output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.ok(lines.some(({ req, status }) => req?.route === '/classes/:id' && status === 404));
  assert.ok(lines.some(({ err }) => err?.code === 'P0001' && err.frames.length > 0));
  const told = JSON.stringify([
    failed.body,
    lines.slice(1).map(({ time, pid, hostname, ...line }) => line),
  ]);
  const { accessToken, refreshToken, userId } = account;
  const secrets = [email, ip, '127.0.0.1', mail.latest(email).code, accessToken, refreshToken];
  for (const secret of [...secrets, userId, mark, '183.25', '61.75']) {
    assert.ok(!told.includes(secret), secret);
  }
});
