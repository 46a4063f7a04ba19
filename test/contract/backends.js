import { poses, starterClasses } from '../../content/index.js';
import { createMemoryBackend } from '../support/memoryBackend.js';
import { newIp, startTestServer } from '../support/testServer.js';

export const startMemoryBackend = async () => ({
  ...createMemoryBackend({ poses, classes: starterClasses }),
  close() {},
});

/** The real server, with the memory backend's `fetch` and `codeFor`. */
export async function startRealBackend() {
  const server = await startTestServer();
  return {
    ...server,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, 'x-forwarded-for': newIp() } }),
    codeFor: (email) => server.mail.latest(email).code,
  };
}
