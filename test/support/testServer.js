import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/database.js';
import { startMailCatcher } from '../../dev/mailCatcher.js';
import { openDatabase } from '../../server/database/database.js';
import { startServer } from '../../server/start.js';

let networksUsed = 0;

/** A caller's IP that no earlier call has used, so that tests don't share sign-in limits. */
export const newIp = () => `10.0.${++networksUsed >> 8}.${networksUsed & 255}`;

export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls the API at `url` as the app would, reading sign-in codes from `mail`. */
export function createCaller(url, mail) {
  /** Gives `{ status, headers, body }`. `ip` is sent as a proxy would report it. */
  async function request(method, path, { token, body, ip, headers } = {}) {
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(ip && { 'x-forwarded-for': ip }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  /** Signs in by e-mail. The result's `request(method, path, body)` carries its token. */
  async function signIn(email = newEmail(), ip = newIp()) {
    const sent = await request('POST', '/auth/email-code', { body: { email }, ip });
    const { body: tokens } = await request('POST', '/auth/verify', {
      body: { ...sent.body, email, code: mail.latest(email).code },
      ip,
    });
    const authorised = (method, path, body) =>
      request(method, path, { token: tokens.accessToken, body });
    const profile = await authorised('GET', '/profile');
    return { ...tokens, email, userId: profile.body.id, request: authorised };
  }

  return { request, signIn };
}

/** What a server needs around it: a scratch database, a mail catcher and a media folder. */
export async function createSurroundings(extraEnv) {
  const database = await createScratchDatabase();
  const mail = await startMailCatcher();
  const mediaDir = await mkdtemp(join(tmpdir(), 'plumbline-media-'));
  const db = openDatabase(database.url);
  const env = {
    DATABASE_URL: database.url,
    MAIL_FROM: 'Plumbline <hello@example.com>',
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIR: mediaDir,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: 'loopback',
    LOG_LEVEL: 'silent',
    ...mail.env,
    ...extraEnv,
  };

  async function close() {
    await Promise.all([db.close(), mail.close(), rm(mediaDir, { recursive: true })]);
    await database.drop();
  }

  return { env, db, mail, close };
}

/** The real server in its own surroundings. `restart(change)` keeps its address and its data. */
export async function startTestServer(extraEnv) {
  const surroundings = await createSurroundings(extraEnv);
  const { env, mail } = surroundings;
  let server = await startServer(env).catch(async (error) => {
    await surroundings.close();
    throw error;
  });
  const { url } = server;

  return {
    ...surroundings,
    ...createCaller(url, mail),
    url,
    async restart(change) {
      await server.close();
      server = await startServer({ ...env, PORT: new URL(url).port, ...change });
    },
    async close() {
      await server.close();
      await surroundings.close();
    },
  };
}
