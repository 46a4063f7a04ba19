// npm run dev
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import open from 'open';
import { ensureDatabase } from './database.js';
import { CACHE, DEV_ROOT, spawnExpo } from './expo.js';
import { startStack } from './stack.js';

// Kept between runs, so that a restart signs nobody out.
function localSecret() {
  const file = join(CACHE, 'token-secret');
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

function startBundler(port) {
  const bundler = spawnExpo(['start', '--web', '--localhost', '--port', port], {
    cwd: DEV_ROOT,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // Its own address has no server behind it, so only the gateway's is shown.
  createInterface(bundler.stdout).on(
    'line',
    (line) => line.includes(`:${port}`) || console.log(line),
  );
  bundler.on('exit', (status) => process.exit(status ?? 0));
  process.on('exit', () => bundler.kill());
  return `http://localhost:${port}`;
}

async function untilServing(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  const DATABASE_URL = await ensureDatabase();
  const MEDIA_DIR = join(CACHE, 'media');
  mkdirSync(MEDIA_DIR, { recursive: true });
  const { url, serverUrl } = await startStack({
    port: await getPort({ port: 8081 }),
    web: { bundlerUrl: startBundler(await getPort()) },
    env: {
      DATABASE_URL,
      MEDIA_DIR,
      TOKEN_SECRET: localSecret(),
      HOST: process.env.DEV_API_HOST,
      PORT: await getPort({ port: 3000 }),
    },
  });
  await untilServing(url);
  console.log(
    `\nPlumbline is at ${url}\nIts server is at ${serverUrl}. Ctrl-C stops everything.\n`,
  );
  if (process.stdout.isTTY && process.env.BROWSER !== 'none') await open(url);
} catch (error) {
  console.error(`\n${error.message}\n`);
  process.exit(1);
}
