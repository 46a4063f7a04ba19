import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_MAIN = new URL('../../../server/main.js', import.meta.url);

/** Runs a server as a process of its own. Rejects with its output if it ends before listening. */
export async function spawnServer(env, script = SERVER_MAIN) {
  const child = spawn(process.execPath, [fileURLToPath(script)], {
    env: { ...process.env, ...env, LOG_LEVEL: 'info' },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';

  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        const address = text.match(/listening at (http:[\d./:]+)/)?.[1];
        if (address) resolve(address);
      });
    }
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
  });

  return {
    url,
    output: () => output,
    /** Asks it to stop, and gives its exit code. */
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
