import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { publishClass } from '../server/publishing/publishClass.js';
import { startServer } from '../server/start.js';
import { createCaller } from '../test/support/testServer.js';
import { seedDemoAccount } from './demoAccount.js';
import { startGateway } from './gateway.js';
import { startMailCatcher } from './mailCatcher.js';
import { startSignInProvider } from './signInProvider.js';
import { startLocalStore } from './store/localStore.js';

/** The real server, its local neighbours and their content, behind a gateway at `port`. */
export async function startStack({ port, web, env: givenEnv }) {
  const url = `http://localhost:${port}`;
  const neighbours = await Promise.all([
    startMailCatcher(),
    startLocalStore(),
    startSignInProvider(),
  ]);
  const [mail, store] = neighbours;
  const env = Object.assign(
    {
      MAIL_FROM: 'Plumbline <hello@example.com>',
      TOKEN_SECRET: randomBytes(32).toString('hex'),
      PORT: '0',
      TRUST_PROXY: 'loopback',
      LOG_LEVEL: 'warn',
      PUBLIC_URL: `${url}/api`,
      APP_REDIRECT_URLS: `${url}/sign-in`,
    },
    ...neighbours.map((neighbour) => neighbour.env),
    givenEnv,
  );

  const server = await startServer(env);
  await publishClass(join(import.meta.dirname, 'exampleClass'), env);
  await seedDemoAccount(createCaller(server.url, mail), env.DATABASE_URL);
  const gateway = await startGateway({
    port,
    web,
    serverUrl: server.url,
    storeUrl: store.url,
    mail,
  });

  async function close() {
    for (const part of [gateway, server, ...neighbours]) await part.close();
  }
  return { url, serverUrl: server.url, close };
}
