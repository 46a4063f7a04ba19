import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import { createScratchDatabase } from '../../../dev/database.js';
import { exportDevEntry } from '../../../dev/expo.js';
import { startStack } from '../../../dev/stack.js';

/** The exported dev entry, and the real server on a scratch database. */
export async function startScratchStack() {
  const folder = await exportDevEntry();
  const database = await createScratchDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'plumbline-media-'));
  const env = { DATABASE_URL: database.url, MEDIA_DIR: mediaDir };
  const stack = await startStack({ port: await getPort(), web: { folder }, env });

  async function close() {
    await stack.close();
    await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
  }
  return { url: stack.url, close };
}
