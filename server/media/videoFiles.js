import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Phones cache a video by its address, so the key changes whenever the content does. */
export async function videoKeyOf(classId, path) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return `${classId}-${hash.digest('hex').slice(0, 16)}.mp4`;
}

/** The file appears under its key whole or not at all. */
export async function addVideo(mediaDir, key, sourcePath) {
  const path = join(mediaDir, key);
  if (existsSync(path)) return;
  const partial = join(mediaDir, `.${randomUUID()}.partial`);
  try {
    await mkdir(mediaDir, { recursive: true });
    await pipeline(createReadStream(sourcePath), createWriteStream(partial, { flush: true }));
    await rename(partial, path);
  } catch (cause) {
    await rm(partial).catch(() => {});
    throw new Error(`The video can’t be stored in MEDIA_DIR. ${cause.message}`, { cause });
  }
}

export const removeVideo = (mediaDir, key) => rm(join(mediaDir, key), { force: true });
