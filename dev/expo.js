import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

export const DEV_ROOT = import.meta.dirname;
export const APP_ROOT = join(DEV_ROOT, '..');
export const CACHE = join(APP_ROOT, '.cache');

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const UNATTENDED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};
// Metro's default is a single worker on two cores.
const EXPORT_ARGS = ['export', '--max-workers', String(Math.min(availableParallelism(), 4))];

export const spawnExpo = (args, { env, ...options }) =>
  spawn(process.execPath, [CLI, ...args], {
    env: { ...process.env, ...UNATTENDED, ...env },
    ...options,
  });

/** Runs an Expo command to its end, and gives what it printed. */
export async function runExpo(args, options) {
  const child = spawnExpo(args, options);
  const [printed, complaints, [status]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${printed}${complaints}`);
  return printed;
}

/** Builds the dev entry for the browser, and gives its folder. */
export async function exportDevEntry() {
  await runExpo([...EXPORT_ARGS, '--platform', 'web'], { cwd: DEV_ROOT });
  return join(DEV_ROOT, 'dist');
}

/** Exports the production entry for Android and iOS. Returns each platform's bundle path. */
export async function exportProductionBundles({ minify }) {
  const outputDirectory = join(CACHE, 'production-export');
  const platformArgs = ['--platform', 'android', '--platform', 'ios'];
  // Hermes bytecode is skipped, because its compiler has no Linux Arm build.
  const outputArgs = ['--output-dir', outputDirectory, '--source-maps', '--no-bytecode'];
  if (!minify) outputArgs.push('--no-minify');
  // Metro caches inlined variables under TMPDIR. This placeholder URL must not reach a real build.
  const env = { EXPO_PUBLIC_API_URL: 'https://api.example.com', TMPDIR: CACHE };
  await mkdir(CACHE, { recursive: true });
  await runExpo([...EXPORT_ARGS, ...platformArgs, ...outputArgs], { cwd: APP_ROOT, env });
  const { fileMetadata } = JSON.parse(
    await readFile(join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  return {
    android: join(outputDirectory, fileMetadata.android.bundle),
    ios: join(outputDirectory, fileMetadata.ios.bundle),
  };
}
