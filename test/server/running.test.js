import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { starterClasses } from '../../content/index.js';
import { readSettings } from '../../server/settings.js';
import { startServer } from '../../server/start.js';
import { sampleSession } from '../support/sampleSessions.js';
import {
  createCaller,
  createSurroundings,
  newEmail,
  startTestServer,
} from '../support/testServer.js';
import { askForCode } from './support/codes.js';
import { startDatabaseRelay } from './support/databaseRelay.js';
import { startLivedInServer } from './support/livedInServer.js';
import { assertRefused, inParallel } from './support/replies.js';
import { sampleDraft } from './support/sampleDraft.js';
import { startSocialSignIn } from './support/socialFlow.js';
import { dumpTables, letTimePass, untilBlocked } from './support/tables.js';

const example = parseEnv(readFileSync(new URL('../../.env.example', import.meta.url), 'utf8'));
const complete = { ...example, TOKEN_SECRET: 's'.repeat(32) };

test('the example settings lack only a secret, for which there is no default', () => {
  assert.throws(() => readSettings(example), /:\n {2}TOKEN_SECRET: Give at least 32[^\n]*$/);
  const { port, social } = readSettings({ ...complete, PORT: ' 8080\r' });
  assert.deepEqual([port, social.providers], [8080, []]);
});

test('every setting to fix is named at once, without its value', () => {
  assert.throws(
    () => readSettings({}),
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*TOKEN_SECRET.*MEDIA_DIR/s,
  );
  for (const [name, value, named = name] of [
    ['DATABASE_URL', 'mysql://user:hidden@host/db'],
    ['SMTP_URL', 'smtps://user:hidden#1@host'],
    ['TOKEN_SECRET', 'hidden'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['PUBLIC_URL', 'http://hidden.example'],
    ['OIDC_ISSUER', 'http://127.0.0.1.hidden.example'],
    ['APP_REDIRECT_URLS', 'plumbline://sign-in, hidden'],
    ['APPLE_PRIVATE_KEY', 'hidden.p8'],
    ['GOOGLE_CLIENT_ID', 'hidden', 'GOOGLE_CLIENT_SECRET'],
    ['GOOGLE_CLIENT_ID', 'hidden', 'PUBLIC_URL'],
  ]) {
    assert.throws(
      () => readSettings({ ...complete, [name]: value }),
      ({ message }) => message.includes(`  ${named}: `) && !/hidden|expected/.test(message),
      name,
    );
  }
});

test('copies that start together on an empty database serve one catalogue and one sign-in', async (t) => {
  const { env, mail, close } = await createSurroundings();
  const copies = await inParallel(4, () => startServer(env));
  t.after(() => Promise.all(copies.map((copy) => copy.close())).then(close));
  const [first, ...others] = copies.map(({ url }) => createCaller(url, mail));

  const account = await first.signIn();
  const listOn = (copy) => copy.request('GET', '/classes', { token: account.accessToken });
  for (const copy of others) {
    const titles = (await listOn(copy)).body.classes.map(({ title }) => title);
    assert.deepEqual(
      titles,
      starterClasses.map(({ title }) => title),
    );
  }
  await first.request('POST', '/auth/sign-out', { body: account });
  for (const copy of others) assertRefused(await listOn(copy), 401, 'unauthorized');
});

test('while the database is away requests get 503, and afterwards all goes on', async (t) => {
  const server = await startTestServer();
  const relay = await startDatabaseRelay(server.env.DATABASE_URL);
  t.after(() => server.close().then(relay.close));
  await server.restart({ DATABASE_URL: relay.url });
  const account = await server.signIn();
  const calls = [
    () => account.request('PUT', '/classes/mine', sampleDraft()),
    () => account.request('POST', '/sessions', sampleSession(1)),
    () => server.request('POST', '/auth/refresh', { body: account }),
    () => askForCode(server, newEmail()),
    () => server.request('GET', '/health'),
  ];

  await server.db.transaction(async (tx) => {
    await tx.query('LOCK classes');
    const inFlight = calls[0]();
    await untilBlocked(server.db, inFlight);
    relay.cut();
    assertRefused(await inFlight, 503, 'unavailable');
  });
  for (const call of calls) assertRefused(await call(), 503, 'unavailable');

  relay.restore();
  for (const call of calls) assert.ok((await call()).status < 300);
});

test('a query that PostgreSQL ends as it shuts down gets 503 too', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const account = await server.signIn();
  await server.db.transaction(async (tx) => {
    await tx.query('LOCK sessions');
    const inFlight = account.request('GET', '/sessions');
    await untilBlocked(server.db, inFlight);
    await tx.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`);
    assertRefused(await inFlight, 503, 'unavailable');
  });
  assert.equal((await account.request('GET', '/sessions')).status, 200);
});

test('expired rows are swept from every table that has them, and nothing else is', async (t) => {
  const server = await startLivedInServer();
  t.after(server.close);
  await server.busyAccount('Idle');
  await startSocialSignIn(server, 'oidc');
  const expected = await dumpTables(server.db);
  await server.restart();
  assert.deepEqual(await dumpTables(server.db), expected);

  // A purchase that has run out is still a record.
  const { rows } = await server.db.query(`SELECT table_name AS name FROM information_schema.columns
    WHERE column_name = 'expires_at' AND table_name <> 'purchases'`);
  for (const { name } of rows) {
    assert.notDeepEqual(expected[name], [], name);
    await letTimePass(server.db, name, '2 years');
    expected[name] = [];
  }
  await server.restart();
  assert.deepEqual(await dumpTables(server.db), expected);
});
