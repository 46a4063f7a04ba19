import proxy from '@fastify/http-proxy';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { addMediaPassHeader, registerMediaPassRoute } from './mediaPassCookie.js';

// In a browser, social sign-in runs in a pop-up that must keep its `window.opener`.
function allowPopupOpener(headers) {
  return { ...headers, 'cross-origin-opener-policy': 'unsafe-none' };
}

/**
 * One origin for the browser, so that the real server needs no CORS: the API at /api, the local
 * store at /store, the inbox at /dev/mail, and the app from `web`: `{ bundlerUrl }` or `{ folder }`.
 */
export async function startGateway({ port, web, serverUrl, storeUrl, mail }) {
  const app = Fastify({ forceCloseConnections: true });
  app.register(proxy, {
    prefix: '/api',
    upstream: serverUrl,
    replyOptions: { rewriteHeaders: allowPopupOpener, rewriteRequestHeaders: addMediaPassHeader },
  });
  registerMediaPassRoute(app, serverUrl);
  app.register(proxy, { prefix: '/store', upstream: storeUrl });
  app.get('/dev/mail', async ({ query }) => ({ mail: mail.latest(query.to) }));

  if (web.bundlerUrl) {
    app.register(proxy, { upstream: web.bundlerUrl, websocket: true });
  } else {
    app.register(fastifyStatic, { root: web.folder });
    app.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  }

  await app.listen({ host: 'localhost', port });
  return { close: () => app.close() };
}
